import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { getCurrentUser, setPendingAction } from "~/stores/session";

/** Returns `requireMember(action)`: a member runs `action` now, a guest after signing in. */
export default function useRequireMember() {
  const navigation = useNavigation();

  return useCallback(
    (action) => {
      if (getCurrentUser()) {
        action();
      } else {
        setPendingAction(action);
        navigation.navigate("SignIn");
      }
    },
    [navigation],
  );
}
