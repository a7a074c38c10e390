import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyMessage from "~/components/EmptyMessage";
import { useCurrentUser } from "~/stores/session";

import ScrollContent from "./ScrollContent";

/** Renders `children(user)`, or invites a guest to sign in. `prompt` overrides props of EmptyMessage. */
export default function MemberContent({ prompt, children }) {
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
        {...prompt}
      />
    </ScrollContent>
  );
}
