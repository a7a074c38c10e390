import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader say each new non-empty `message`. `role="alert"` announces nothing on a
 * phone, and `aria-live` works only on an Android View.
 */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
