import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Skeleton from "~/components/Skeleton";
import Text from "~/components/Text";
import PharmacySummary from "~/containers/PharmacySummary";
import SourceCard from "~/containers/SourceCard";
import usePharmacies from "~/hooks/usePharmacies";
import { describeError } from "~/network/errorMessages";

export default function PharmacyTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, pharmacies } = usePharmacies();
  const [pharmacy] = pharmacies;
  const headerProps = { icon: "medical-bag", title: t("pharmacies.tileTitle") };
  const cardProps = {
    testID: "home-pharmacy",
    onPress: () => navigation.navigate("Pharmacies"),
  };

  if (query.isLoading) {
    return <Skeleton rowCounts={[2]} />;
  }

  if (!query.source) {
    return (
      <Card {...cardProps}>
        <CardHeader {...headerProps} />
        <Text variant="caption" color="secondaryText">
          {describeError(query.error)}
        </Text>
      </Card>
    );
  }

  const isNearest = pharmacy?.isOpen && pharmacy.distanceMeters !== null;
  return (
    <SourceCard
      source={query.source}
      caption={isNearest ? t("pharmacies.nearest") : undefined}
      {...headerProps}
      {...cardProps}
    >
      {pharmacy ? (
        <PharmacySummary pharmacy={pharmacy} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t("pharmacies.empty.text")}
        </Text>
      )}
    </SourceCard>
  );
}
