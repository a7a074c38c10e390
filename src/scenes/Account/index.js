import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import LanguageSelector from "~/containers/LanguageSelector";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import { usePreferencesStore } from "~/stores/preferences";
import { useCurrentUser } from "~/stores/session";

import CommunitySection from "./CommunitySection";
import DeviceDataRow from "./DeviceDataRow";
import MemberCard from "./MemberCard";
import SessionSection from "./SessionSection";

export default function Account() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const { commune, isCommunePicked } = usePreferencesStore();

  return (
    <Screen testID="account-screen" title={t("account.title")}>
      <ScrollContent>
        <MemberCard user={user} />
        {user && <CommunitySection user={user} />}

        <SectionTitle title={t("account.language")} />
        <LanguageSelector />

        <SectionTitle title={t("account.preferences")} />
        <Card isList>
          <ListRow
            testID="account-city"
            icon="map-marker-outline"
            title={commune.name}
            subtitle={t(
              isCommunePicked ? "account.cityPicked" : "account.cityDetected",
            )}
            onPress={() => navigate("CityPicker")}
          />
          <ListRow
            testID="account-notifications"
            hasDivider
            icon="bell-outline"
            title={t("account.notifications")}
            subtitle={t("account.notificationsHint")}
            onPress={() => navigate("NotificationSettings")}
          />
        </Card>

        <SectionTitle title={t("account.information")} />
        <Card isList>
          <ListRow
            testID="account-safety"
            icon="shield-alert-outline"
            title={t("safety.title")}
            onPress={() => navigate("Safety")}
          />
          <ListRow
            testID="account-sources"
            hasDivider
            icon="information-outline"
            title={t("home.sources")}
            onPress={() => navigate("Sources")}
          />
          {!user && <DeviceDataRow />}
        </Card>

        {user && <SessionSection />}
      </ScrollContent>
    </Screen>
  );
}
