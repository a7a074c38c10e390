import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "~/components/Avatar";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import PagedList from "~/containers/PagedList";
import usePagedQuery from "~/hooks/usePagedQuery";
import {
  buildPagedOptions,
  refreshCommunity,
  requestById,
} from "~/network/community";
import { showErrorToast } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";
import { spacing } from "~/theme";

function BlockedRow({ user }) {
  const { t } = useTranslation();
  const name = user.displayName;
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestById("DELETE", "/blocks/{id}", user.id),
    onSuccess() {
      showToast(t("auth.blocked.unblocked", { name }));
      return refreshCommunity();
    },
    onError: showErrorToast,
  });

  return (
    <Card testID="blocked-row" style={styles.row}>
      <View style={styles.person}>
        <Avatar user={user} />
        <Text variant="rowTitle" style={styles.name}>
          {name}
        </Text>
      </View>
      <Button
        testID="blocked-unblock"
        mode="tonal"
        isCompact
        label={t("auth.blocked.unblock")}
        aria-label={t("auth.blocked.unblockName", { name })}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </Card>
  );
}

export default function BlockedList() {
  const { t } = useTranslation();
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
      skeletonRowCounts={[1, 1, 1]}
      empty={{
        testID: "blocked-empty",
        icon: "account-heart-outline",
        title: t("auth.blocked.empty.title"),
        text: t("auth.blocked.empty.text"),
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
    justifyContent: "flex-end",
    marginBottom: spacing.small,
    paddingVertical: spacing.gap,
  },
  person: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  name: { flex: 1 },
});
