import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ConfirmDialog from "~/components/ConfirmDialog";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import {
  ACCOUNT_DELETION_KEY,
  deleteAccount,
  signOut,
} from "~/network/account";
import { showErrorToast } from "~/network/errorMessages";
import { useCurrentUser } from "~/stores/session";
import { showToast } from "~/stores/toast";

/** A row that runs `mutation` after a confirmation. Its text is under `textKey`. */
function ConfirmedActionRow({ textKey, mutation, ...rowProps }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    ...mutation,
    onSuccess: () => showToast(t(`${textKey}.done`)),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        title={t(`${textKey}.action`)}
        onPress={() => setIsConfirming(true)}
        {...rowProps}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`${textKey}.title`)}
        text={t(`${textKey}.text`)}
        confirmLabel={t(`${textKey}.action`)}
        isDestructive={rowProps.tone === "critical"}
        isLoading={isPending}
        onConfirm={() => mutate()}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

export default function MemberActions() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useCurrentUser();

  if (!user) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t("common.tabs.Community")} />
      <Card isList>
        <ListRow
          testID="account-profile"
          icon="account-outline"
          title={t("auth.ownProfile.title")}
          subtitle={t("auth.ownProfile.hint")}
          onPress={() => navigate("Profile", { id: user.id })}
        />
        <ListRow
          testID="account-blocked"
          hasDivider
          icon="account-cancel-outline"
          title={t("auth.blocked.title")}
          onPress={() => navigate("BlockedUsers")}
        />
        {user.role === "moderator" && (
          <ListRow
            testID="account-moderation"
            hasDivider
            icon="shield-check-outline"
            title={t("moderation.title")}
            subtitle={t("moderation.hint")}
            onPress={() => navigate("Moderation")}
          />
        )}
      </Card>

      <SectionTitle title={t("auth.yourAccount")} />
      <Card isList>
        <ConfirmedActionRow
          testID="account-sign-out"
          icon="logout"
          textKey="auth.signOut"
          mutation={{ mutationFn: signOut }}
        />
        <ConfirmedActionRow
          testID="account-delete"
          hasDivider
          icon="delete-outline"
          tone="critical"
          textKey="auth.deletion"
          mutation={{
            mutationKey: ACCOUNT_DELETION_KEY,
            mutationFn: deleteAccount,
          }}
        />
      </Card>
    </>
  );
}
