import { useTranslation } from "react-i18next";

import Button from "./Button";

/** Ends a `usePagedQuery` list. It spins while scrolling loads a page, and retries a failed one. */
export default function LoadMoreButton({ query }) {
  const { t } = useTranslation();

  return (
    query.hasNextPage && (
      <Button
        testID="load-more"
        mode="text"
        label={t("community.feed.loadMore")}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    )
  );
}
