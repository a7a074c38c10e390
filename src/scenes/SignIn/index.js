import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import useBackHandler from "~/hooks/useBackHandler";
import { signIn } from "~/network/account";
import { setPendingAction, useSessionStore } from "~/stores/session";
import { showToast } from "~/stores/toast";

import CodeStep from "./CodeStep";
import EmailStep from "./EmailStep";
import ProfileStep from "./ProfileStep";

export default function SignIn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [step, setStep] = useState("email");
  // After an expired session, the member's address is already filled in.
  const [email, setEmail] = useState(
    () => useSessionStore.getState().user?.email ?? "",
  );
  // A new user's token stays here until they have a name and have accepted the rules.
  const [newUserToken, setNewUserToken] = useState(null);

  const editEmail = () => setStep("email");
  useBackHandler(step === "code" ? editEmail : null);
  useEffect(() => () => setPendingAction(null), []);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setStep("code");
  }

  async function finishSignIn(session) {
    await signIn(session);
    showToast(t("auth.signedIn", { name: session.user.displayName }));
    if (navigation.isFocused()) {
      const { pendingAction } = useSessionStore.getState();
      navigation.goBack();
      pendingAction?.();
    }
  }

  async function handleVerified({ token, user }) {
    if (user.hasAcceptedRules) {
      await finishSignIn({ token, user });
    } else {
      setNewUserToken(token);
      setStep("profile");
    }
  }

  return (
    <Screen
      testID="sign-in-screen"
      title={t("auth.signIn")}
      onBack={step === "code" ? editEmail : () => navigation.goBack()}
    >
      <ScrollContent key={step}>
        {step === "email" && (
          <EmailStep defaultEmail={email} onCodeSent={handleCodeSent} />
        )}
        {step === "code" && (
          <CodeStep
            email={email}
            onVerified={handleVerified}
            onEditEmail={editEmail}
          />
        )}
        {step === "profile" && (
          <ProfileStep token={newUserToken} onSaved={finishSignIn} />
        )}
      </ScrollContent>
    </Screen>
  );
}
