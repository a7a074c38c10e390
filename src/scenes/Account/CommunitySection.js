import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";

export default function CommunitySection({ user }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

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
    </>
  );
}
