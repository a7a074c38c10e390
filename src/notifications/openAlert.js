import { getActionFromState, getStateFromPath } from "@react-navigation/native";

import { linking } from "~/navigation/linking";
import { navigationRef } from "~/navigation/navigationRef";
import { markEventOpened } from "~/stores/inbox";

function navigateToPath(path) {
  // A newer server can link to a screen that this version does not have.
  const state =
    getStateFromPath(path, linking.config) ??
    getStateFromPath("inbox", linking.config);
  navigationRef.dispatch(getActionFromState(state, linking.config));
}

/** Opens the screen of an alert. On a cold start, it waits for the navigator. */
export default function openAlert({ eventKey, path }) {
  markEventOpened(eventKey);
  if (navigationRef.isReady()) {
    navigateToPath(path);
    return;
  }
  const unsubscribe = navigationRef.addListener("ready", () => {
    unsubscribe();
    navigateToPath(path);
  });
}
