import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import { useCurrentUser } from "~/stores/session";

import ScrollContent from "./ScrollContent";

/** Renders `children(user)`. A guest, who arrives by link or by an expired session, signs in. */
export default function MemberContent({ children }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useCurrentUser();

  if (user) {
    return children(user);
  }

  return (
    <ScrollContent>
      <EmptyMessage
        testID="members-only"
        icon="account-lock-outline"
        title={t("auth.membersOnly.title")}
        text={t("auth.membersOnly.text")}
        action={{
          label: t("auth.signIn"),
          icon: "email-outline",
          onPress: () => navigate("SignIn"),
        }}
      />
    </ScrollContent>
  );
}
