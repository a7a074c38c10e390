import HeaderActions from "~/navigation/HeaderActions";

import Screen from "./Screen";

/** The frame of a bottom tab: no back button, and the inbox and account on the right. */
export default function TabScreen(props) {
  return <Screen onBack={null} actions={<HeaderActions />} {...props} />;
}
