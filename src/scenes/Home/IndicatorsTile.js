import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import IndicatorChange from "~/containers/IndicatorChange";
import SourceCard from "~/containers/SourceCard";
import useDateFormat from "~/hooks/useDateFormat";
import useNumberFormat from "~/hooks/useNumberFormat";
import { getDecimalCount } from "~/lib/indicators";
import { spacing } from "~/theme";

export default function IndicatorsTile({ response: { data, source } }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useDateFormat();
  const { formatNumber, formatPesos } = useNumberFormat();
  const indicators = data ?? [];
  // Three "CLP" prefixes do not fit in one row, so English names the currency once.
  const isCurrencyInTitle = i18n.language === "en";
  const formatValue = isCurrencyInTitle ? formatNumber : formatPesos;
  const fallback = source.providers
    .slice(1)
    .find((provider) => provider.isAvailable);
  const day = indicators[0] && formatDay(indicators[0].date, "short");

  return (
    <SourceCard
      testID="home-indicators"
      source={source}
      icon="chart-line"
      title={t("finance.tileTitle")}
      caption={fallback ? `${fallback.name} · ${day}` : day}
      onPress={() => navigation.navigate("Explore", { tab: "finance" })}
    >
      <View style={styles.columns}>
        {indicators.map((indicator) => (
          <View key={indicator.code}>
            <Text variant="caption" color="secondaryText">
              {t(`finance.names.${indicator.code}`)}
            </Text>
            <Text variant="rowTitle">
              {formatValue(indicator.value, getDecimalCount(indicator.code))}
            </Text>
            <IndicatorChange indicator={indicator} />
          </View>
        ))}
      </View>
    </SourceCard>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.small,
  },
});
