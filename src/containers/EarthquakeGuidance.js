import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import Notice from "~/components/Notice";

/** The link to the safety screen, and the statement that the app is not an official alert. */
export default function EarthquakeGuidance() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Card isList>
        <ListRow
          testID="earthquake-safety"
          icon="shield-check-outline"
          title={t("safety.title")}
          subtitle={t("safety.summary")}
          onPress={() => navigation.navigate("Safety")}
        />
      </Card>
      <Notice text={t("safety.notOfficial")} />
    </>
  );
}
