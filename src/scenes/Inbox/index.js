import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import IconButton from "~/components/IconButton";
import LoadFailure from "~/components/LoadFailure";
import Skeleton from "~/components/Skeleton";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import { useInbox } from "~/notifications/inbox";

import EntryList from "./EntryList";

export default function Inbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox();
  const { data: entries, dataUpdatedAt, isPending, error, refetch } = inbox;
  const openSettings = () => navigation.navigate("NotificationSettings");

  return (
    <Screen
      testID="inbox-screen"
      title={t("notifications.inbox.title")}
      updatedAt={dataUpdatedAt}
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
      {entries?.length > 0 ? (
        <EntryList inbox={inbox} />
      ) : (
        <ScrollContent onRefresh={refetch}>
          {isPending && <Skeleton rowCounts={[2, 3]} />}
          {!isPending && !entries && (
            <LoadFailure error={error} onRetry={refetch} />
          )}
          {entries && (
            <EmptyMessage
              testID="inbox-empty"
              icon="bell-check-outline"
              title={t("notifications.inbox.emptyTitle")}
              text={t("notifications.inbox.emptyText")}
              action={{
                label: t("notifications.inbox.settings"),
                onPress: openSettings,
              }}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
