import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import ListRow from "~/components/ListRow";
import MagnitudeBadge from "~/containers/MagnitudeBadge";
import useDateFormat from "~/hooks/useDateFormat";
import { spacing } from "~/theme";

export default function EarthquakesCard({ earthquakes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();

  return (
    <Card>
      <CardHeader icon="pulse" title={t("assistant.summary.earthquakes")} />
      <View style={styles.rows}>
        {earthquakes.map((earthquake, index) => (
          <ListRow
            key={earthquake.id}
            leading={<MagnitudeBadge earthquake={earthquake} />}
            title={earthquake.place}
            subtitle={formatDateTime(earthquake.time)}
            hasDivider={index > 0}
            onPress={() =>
              navigation.navigate("EarthquakeDetail", { id: earthquake.id })
            }
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.gap } });
