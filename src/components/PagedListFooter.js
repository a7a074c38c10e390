import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "~/theme";

import Button from "./Button";
import Text from "./Text";

/** Ends a `usePagedQuery` list: a button that loads or retries the next page, and then `endText`. */
export default function PagedListFooter({ query, endText }) {
  const { t } = useTranslation();

  if (query.hasNextPage) {
    return (
      <Button
        testID="load-more"
        mode="text"
        label={t("community.feed.loadMore")}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    );
  }

  return (
    endText && (
      <Text variant="caption" color="secondaryText" style={styles.end}>
        {endText}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  end: { paddingHorizontal: spacing.large, textAlign: "center" },
});
