import { useState } from "react";
import { RefreshControl } from "react-native";

import { showErrorToast } from "~/network/errorMessages";
import { useTheme } from "~/theme";

/** Returns a `refreshControl` that spins for the user's pull only, not for background refetches. */
export default function useRefreshControl(refetch) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const result = await refetch();
    setIsRefreshing(false);
    if (result?.error) {
      showErrorToast(result.error);
    }
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
