import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import SectionTitle from "~/components/SectionTitle";
import Text from "~/components/Text";
import useBottomInset from "~/hooks/useBottomInset";
import useDateFormat from "~/hooks/useDateFormat";
import useRefreshControl from "~/hooks/useRefreshControl";
import { isEntryUnread, markInboxRead, useInboxStore } from "~/stores/inbox";
import { spacing } from "~/theme";

import EntryRow from "./EntryRow";

export default function EntryList({ inbox }) {
  const { data: entries, refetch, hasNextPage, fetchNextPage } = inbox;
  const { t } = useTranslation();
  const { formatDay, getLocalDate } = useDateFormat();
  const refreshControl = useRefreshControl(refetch);
  const paddingBottom = spacing.medium + useBottomInset();
  const isFocused = useIsFocused();
  const openedEventKeys = useInboxStore((state) => state.openedEventKeys);
  // Opening the inbox clears the bell, but new entries stay highlighted during this visit.
  const [lastReadAtMs] = useState(() => useInboxStore.getState().lastReadAtMs);
  const newestCreatedAt = entries[0].createdAt;

  useEffect(() => {
    if (isFocused) {
      markInboxRead(newestCreatedAt);
    }
  }, [isFocused, newestCreatedAt]);

  const dates = entries.map((entry) => getLocalDate(entry.createdAt));
  const rows = entries.map((entry, index) => ({
    entry,
    date: dates[index],
    isFirst: dates[index] !== dates[index - 1],
    isLast: dates[index] !== dates[index + 1],
    isUnread: isEntryUnread(entry, { lastReadAtMs, openedEventKeys }),
  }));

  function loadNextPage() {
    if (hasNextPage && !inbox.isFetching) {
      fetchNextPage();
    }
  }

  return (
    <FlashList
      testID="inbox-list"
      data={rows}
      keyExtractor={(row) => row.entry.id}
      renderItem={({ item: { date, ...row } }) => (
        <View>
          {row.isFirst && (
            <SectionTitle title={formatDay(date)} style={styles.day} />
          )}
          <EntryRow {...row} />
        </View>
      )}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            mode="text"
            label={t("notifications.inbox.loadMore")}
            isLoading={inbox.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : (
          <Text variant="caption" color="secondaryText" style={styles.footer}>
            {t("notifications.inbox.retention")}
          </Text>
        )
      }
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: spacing.medium,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  day: { marginTop: spacing.medium, marginBottom: spacing.small },
  footer: { marginTop: spacing.medium, textAlign: "center" },
});
