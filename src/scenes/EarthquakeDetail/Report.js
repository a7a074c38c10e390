import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "~/adapters";
import { openUrl, shareText } from "~/adapters/systemActions";
import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Card from "~/components/Card";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import EarthquakeGuidance from "~/containers/EarthquakeGuidance";
import EarthquakeMap from "~/containers/EarthquakeMap";
import MagnitudeBadge from "~/containers/MagnitudeBadge";
import ScrollContent from "~/containers/ScrollContent";
import SourceWarning from "~/containers/SourceWarning";
import useDateFormat from "~/hooks/useDateFormat";
import useEarthquakeFormat from "~/hooks/useEarthquakeFormat";
import useHasLargeText from "~/hooks/useHasLargeText";
import { fitRegion } from "~/lib/mapRegion";
import { capitalizeText } from "~/lib/text";
import { spacing } from "~/theme";

import Facts from "./Facts";

const REGION_DEGREES = 3;

export default function Report({ earthquake, query }) {
  const { t } = useTranslation();
  const { formatAge, formatDate, formatTime, getLocalDate } = useDateFormat();
  const { formatDepth, formatDistance, formatTitle } = useEarthquakeFormat();
  const hasLargeText = useHasLargeText();
  const { id, place, time, agency, url } = earthquake;
  const region = useMemo(
    () => fitRegion([earthquake], REGION_DEGREES),
    [earthquake],
  );
  const agencyName = agency.toUpperCase();
  const shareMessage = t("earthquakes.detail.shareMessage", {
    title: formatTitle(earthquake),
    place,
    date: formatDate(getLocalDate(time)),
    time: formatTime(time),
    depth: formatDepth(earthquake),
    agency: agencyName,
    url,
  });

  return (
    <ScrollContent onRefresh={query.refetch}>
      {getAdapters().maps.isAvailable && (
        <View style={styles.map}>
          <EarthquakeMap
            region={region}
            isInteractive={false}
            earthquakes={[earthquake]}
            selectedId={id}
          />
        </View>
      )}
      <Card>
        <View style={hasLargeText ? styles.stackedSummary : styles.summary}>
          <MagnitudeBadge earthquake={earthquake} isLarge />
          <View style={styles.heading}>
            <Text role="heading" variant="figure">
              {place}
            </Text>
            <Text
              testID="earthquake-distance"
              variant="caption"
              color="secondaryText"
            >
              {capitalizeText(formatAge(time))} · {formatDistance(earthquake)}
            </Text>
            {earthquake.isFelt && (
              <Pill icon="vibrate" label={t("earthquakes.detail.felt")} />
            )}
          </View>
        </View>
        <Facts earthquake={earthquake} />
        <ButtonRow>
          <Button
            testID="earthquake-share"
            isCompact
            icon="share-variant"
            label={t("common.share")}
            onPress={() => shareText(shareMessage)}
          />
          <Button
            testID="earthquake-report"
            isCompact
            role="link"
            mode="outlined"
            icon="open-in-new"
            label={t("earthquakes.detail.report", { agency: agencyName })}
            onPress={() => openUrl(url)}
          />
        </ButtonRow>
      </Card>
      <SourceWarning source={query.source} />
      <EarthquakeGuidance />
      <Text variant="caption" color="secondaryText" style={styles.credit}>
        {t(`earthquakes.detail.credits.${agency}`)}{" "}
        {t("earthquakes.detail.revisable")}
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 240,
    marginTop: -spacing.medium,
    marginHorizontal: -spacing.medium,
    marginBottom: spacing.tiny,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
  stackedSummary: { alignItems: "flex-start", gap: spacing.small },
  heading: { flexShrink: 1, alignItems: "flex-start", gap: spacing.tiny },
  credit: { textAlign: "center" },
});
