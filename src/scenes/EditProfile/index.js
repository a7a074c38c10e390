import { useTranslation } from "react-i18next";

import Screen from "~/containers/Screen";
import { useSessionStore } from "~/stores/session";

import ProfileForm from "./ProfileForm";

export default function EditProfile() {
  const { t } = useTranslation();
  // The stored user outlives an expired session, so the edits survive signing in again.
  const user = useSessionStore((state) => state.user);

  return (
    <Screen testID="edit-profile-screen" title={t("auth.editProfile.title")}>
      {user && <ProfileForm key={user.id} user={user} />}
    </Screen>
  );
}
