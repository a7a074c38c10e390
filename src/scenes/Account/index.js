import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import SectionTitle from "~/components/SectionTitle";
import LanguageSelector from "~/containers/LanguageSelector";
import Screen from "~/containers/Screen";
import ScrollContent from "~/containers/ScrollContent";
import { usePreferencesStore } from "~/stores/preferences";

import DeviceDataRow from "./DeviceDataRow";
import MemberActions from "./MemberActions";
import MemberCard from "./MemberCard";

export default function Account() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { commune, isCommunePicked } = usePreferencesStore();

  return (
    <Screen testID="account-screen" title={t("account.title")}>
      <ScrollContent>
        <MemberCard />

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
            title={t("home.safety")}
            onPress={() => navigate("Safety")}
          />
          <ListRow
            testID="account-sources"
            hasDivider
            icon="information-outline"
            title={t("home.sources")}
            onPress={() => navigate("Sources")}
          />
          <DeviceDataRow />
        </Card>

        <MemberActions />
      </ScrollContent>
    </Screen>
  );
}
