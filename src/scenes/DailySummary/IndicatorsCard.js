import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Text from "~/components/Text";
import IndicatorChange from "~/containers/IndicatorChange";
import useNumberFormat from "~/hooks/useNumberFormat";
import { getDecimalCount } from "~/lib/indicators";
import { spacing } from "~/theme";

export default function IndicatorsCard({ indicators }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPesos } = useNumberFormat();

  return (
    <Card onPress={() => navigation.navigate("Explore", { tab: "finance" })}>
      <CardHeader icon="chart-line" title={t("assistant.summary.indicators")} />
      {indicators.map((indicator) => (
        <View key={indicator.code} style={styles.row}>
          <Text style={styles.name}>
            {t(`finance.names.${indicator.code}`)}
          </Text>
          <Text variant="rowTitle">
            {formatPesos(indicator.value, getDecimalCount(indicator.code))}
          </Text>
          <IndicatorChange indicator={indicator} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.gap,
  },
  name: { flexGrow: 1 },
});
