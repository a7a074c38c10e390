import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Skeleton from "~/components/Skeleton";
import Text from "~/components/Text";
import SourceCard from "~/containers/SourceCard";
import { describeError } from "~/network/errorMessages";

import FuelCard from "./FuelCard";
import RestrictionCard from "./RestrictionCard";
import SubwayCard from "./SubwayCard";
import TrafficCard from "./TrafficCard";

const SECTIONS = {
  subway: { Content: SubwayCard, icon: "subway-variant", rowCount: 4 },
  restriction: { Content: RestrictionCard, icon: "car-off", rowCount: 2 },
  fuel: { Content: FuelCard, icon: "gas-station", rowCount: 4 },
  traffic: { Content: TrafficCard, icon: "traffic-cone", rowCount: 3 },
};

/** One subject's card. Each loads and fails by itself. */
export default function Section({ name, query }) {
  const { t } = useTranslation();
  const { Content, icon, rowCount } = SECTIONS[name];
  const cardProps = {
    testID: `transport-${name}`,
    icon,
    title: t(`transport.${name}.title`),
    source: query.source,
  };

  if (query.data) {
    return <Content data={query.data} {...cardProps} />;
  }
  if (query.source) {
    return <SourceCard {...cardProps} />;
  }
  if (query.isLoading) {
    return <Skeleton rowCounts={[rowCount]} />;
  }
  return (
    <Card testID={`${cardProps.testID}-failure`}>
      <CardHeader icon={icon} title={cardProps.title} />
      <Text color="secondaryText">{describeError(query.error)}</Text>
      <Button
        isCompact
        mode="tonal"
        icon="refresh"
        label={t("common.retry")}
        onPress={() => query.refetch()}
      />
    </Card>
  );
}
