import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "~/components/Avatar";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Skeleton from "~/components/Skeleton";
import Text from "~/components/Text";
import PagedList from "~/containers/PagedList";
import usePagedQuery from "~/hooks/usePagedQuery";
import useUnblock from "~/hooks/useUnblock";
import { buildPagedOptions } from "~/network/community";
import { spacing } from "~/theme";

function BlockedRow({ user }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useUnblock(user);

  return (
    <Card testID="blocked-row" style={styles.row}>
      <View style={styles.person}>
        <Avatar user={user} />
        <Text variant="rowTitle" style={styles.name}>
          {user.displayName}
        </Text>
      </View>
      <Button
        testID="blocked-unblock"
        mode="tonal"
        isCompact
        label={t("community.block.undo")}
        aria-label={t("community.block.undoWithName", {
          name: user.displayName,
        })}
        isLoading={isPending}
        onPress={() => mutate()}
        style={styles.unblock}
      />
    </Card>
  );
}

export default function BlockedList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery({
    ...buildPagedOptions("/blocks", {}, {}),
    staleTime: 0,
  });

  return (
    <PagedList
      query={query}
      // `key` stops a recycled row from keeping another person's pending request.
      renderItem={({ item }) => <BlockedRow key={item.id} user={item} />}
      ListHeaderComponent={
        <Text variant="caption" color="secondaryText" style={styles.intro}>
          {t("auth.blocked.text")}
        </Text>
      }
      skeleton={<Skeleton rowCounts={[1, 1, 1]} />}
      empty={{
        testID: "blocked-empty",
        icon: "account-heart-outline",
        title: t("auth.blocked.empty.title"),
        text: t("auth.blocked.empty.text"),
        action: { label: t("common.back"), onPress: () => navigation.goBack() },
      }}
    />
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.gap, marginHorizontal: spacing.tiny },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginBottom: spacing.gap,
    paddingVertical: spacing.gap,
  },
  // The button fills a line of its own when it wraps, and otherwise barely grows.
  unblock: { flexGrow: 1 },
  person: {
    flexGrow: 100,
    flexBasis: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  name: { flex: 1 },
});
