import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import MagnitudeBadge from "~/containers/MagnitudeBadge";
import SourceCard from "~/containers/SourceCard";
import useDateFormat from "~/hooks/useDateFormat";
import useEarthquakeFormat from "~/hooks/useEarthquakeFormat";

export default function EarthquakeTile({ response: { data, source } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useDateFormat();
  const { formatDepth, formatDistance } = useEarthquakeFormat();
  const earthquake = data?.[0];
  const age = earthquake && formatAge(earthquake.time);

  return (
    <SourceCard
      testID="home-earthquake"
      source={source}
      icon="pulse"
      title={t("earthquakes.latest")}
      caption={earthquake?.agency === "usgs" ? `USGS · ${age}` : age}
      onPress={() => navigation.navigate("Earthquakes")}
    >
      {earthquake && (
        <ListRow
          leading={<MagnitudeBadge earthquake={earthquake} />}
          title={earthquake.place}
          // The warning pill takes the place of the caption, so the age moves here.
          subtitle={
            source.isAvailable
              ? formatDepth(earthquake)
              : `${age} · ${formatDepth(earthquake)}`
          }
          trailing={<Icon name="chevron-right" color="secondaryText" />}
          style={styles.row}
        >
          <Text variant="caption" color="secondaryText">
            {formatDistance(earthquake)}
          </Text>
        </ListRow>
      )}
    </SourceCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
