import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";

import InboxButton from "./InboxButton";

export default function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <InboxButton />
      <IconButton
        testID="header-account"
        icon="account-circle-outline"
        label={t("account.title")}
        color="onHeader"
        onPress={() => navigation.navigate("Account")}
      />
    </>
  );
}
