import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import SectionTitle from "~/components/SectionTitle";
import {
  ACCOUNT_DELETION_KEY,
  deleteAccount,
  signOut,
} from "~/network/account";

import ConfirmedActionRow from "./ConfirmedActionRow";

export default function SessionSection() {
  const { t } = useTranslation();

  return (
    <>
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
