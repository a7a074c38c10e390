import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import IconButton from "~/components/IconButton";
import SectionTitle from "~/components/SectionTitle";
import Skeleton from "~/components/Skeleton";
import PagedList from "~/containers/PagedList";
import Screen from "~/containers/Screen";
import useDateFormat from "~/hooks/useDateFormat";
import { spacing } from "~/theme";

import EntryRow from "./EntryRow";
import useInboxRows from "./useInboxRows";

export default function Inbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const query = useInboxRows();
  const openSettings = () => navigation.navigate("NotificationSettings");

  return (
    <Screen
      testID="inbox-screen"
      title={t("notifications.inbox.title")}
      updatedAt={query.updatedAt}
      actions={
        <IconButton
          testID="inbox-settings"
          icon="cog-outline"
          label={t("notifications.inbox.settings")}
          color="onHeader"
          onPress={openSettings}
        />
      }
    >
      <PagedList
        testID="inbox-list"
        query={query}
        keyExtractor={(row) => row.entry.id}
        renderItem={({ item: { date, ...row } }) => (
          <>
            {row.isFirst && (
              <SectionTitle title={formatDay(date)} style={styles.day} />
            )}
            <EntryRow {...row} />
          </>
        )}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
        skeleton={<Skeleton rowCounts={[2, 3]} />}
        endText={t("notifications.inbox.retention")}
        empty={{
          testID: "inbox-empty",
          icon: "bell-check-outline",
          title: t("notifications.inbox.emptyTitle"),
          text: t("notifications.inbox.emptyText"),
          action: {
            label: t("notifications.inbox.settings"),
            onPress: openSettings,
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: 0, marginBottom: spacing.small },
});
