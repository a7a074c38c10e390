import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ConfirmDialog from "~/components/ConfirmDialog";
import DisplayNameField, {
  showProfileError,
} from "~/containers/DisplayNameField";
import ScrollContent from "~/containers/ScrollContent";
import useRequireMember from "~/hooks/useRequireMember";
import { updateAccount } from "~/network/account";
import { refreshCommunity } from "~/network/community";
import { uploadPhoto } from "~/network/media";
import { getCurrentUser } from "~/stores/session";
import { showToast } from "~/stores/toast";

import AvatarField from "./AvatarField";

async function saveProfile({ displayName, avatarUri }, isAvatarChanged) {
  const changes = { displayName };
  if (isAvatarChanged) {
    changes.avatarMediaId = avatarUri && (await uploadPhoto(avatarUri)).id;
  }
  await updateAccount(changes);
  refreshCommunity();
}

export default function ProfileForm({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const [blockedAction, setBlockedAction] = useState(null);
  const { control, handleSubmit, setError, formState } = useForm({
    mode: "onTouched",
    defaultValues: { displayName: user.displayName, avatarUri: user.avatarUrl },
  });
  const { isDirty, dirtyFields } = formState;

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values) => saveProfile(values, dirtyFields.avatarUri),
    onSuccess: () => showToast(t("auth.editProfile.saved")),
    onError: (error) => showProfileError(error, setError),
  });

  function handleSave(values) {
    // Someone else can be the one who signs in, and these edits are not theirs.
    requireMember(() => getCurrentUser().id === user.id && mutate(values));
  }

  usePreventRemove(isDirty && !isSuccess, ({ data }) =>
    setBlockedAction(data.action),
  );

  // After the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ScrollContent>
      <AvatarField control={control} user={user} disabled={isPending} />
      <Card>
        <DisplayNameField control={control} />
      </Card>
      <Button
        testID="edit-profile-save"
        icon="check"
        label={t("common.save")}
        disabled={!isDirty}
        isLoading={isPending}
        onPress={handleSubmit(handleSave)}
      />
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={t("auth.editProfile.discard.title")}
        text={t("auth.editProfile.discard.text")}
        confirmLabel={t("auth.editProfile.discard.action")}
        cancelLabel={t("auth.editProfile.discard.cancel")}
        onConfirm={handleDiscard}
        onDismiss={() => setBlockedAction(null)}
      />
    </ScrollContent>
  );
}
