import { useTranslation } from "react-i18next";

import MemberContent from "~/containers/MemberContent";
import Screen from "~/containers/Screen";

import BlockedList from "./BlockedList";

export default function BlockedUsers() {
  const { t } = useTranslation();

  return (
    <Screen testID="blocked-screen" title={t("auth.blocked.title")}>
      <MemberContent>{() => <BlockedList />}</MemberContent>
    </Screen>
  );
}
