import { createNavigationContainerRef } from "@react-navigation/native";

/** Navigates from outside a screen: a notification tap, an expired session. */
export const navigationRef = createNavigationContainerRef();
