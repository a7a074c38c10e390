import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Text from "~/components/Text";
import IndicatorChange from "~/containers/IndicatorChange";
import useDateFormat from "~/hooks/useDateFormat";
import useNumberFormat from "~/hooks/useNumberFormat";
import { getDecimalCount } from "~/lib/indicators";
import { spacing } from "~/theme";

import HistoryChart from "./HistoryChart";

const ICONS = {
  uf: "home-city-outline",
  dolar: "currency-usd",
  utm: "bank-outline",
};

export default function IndicatorCard({ indicator }) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useDateFormat();
  const { formatPesos } = useNumberFormat();
  const { code, value, date, prevValue, prevDate, history } = indicator;

  const name = t(`finance.names.${code}`);
  const formatValue = (amount) => formatPesos(amount, getDecimalCount(code));
  // The UTM has one value per month.
  const formatEntryDate = (entryDate) =>
    code === "utm"
      ? formatDate(entryDate, "monthAndYear")
      : formatDay(entryDate, "short");

  return (
    <Card testID={`indicator-${code}`}>
      <CardHeader
        icon={ICONS[code]}
        title={name}
        caption={formatEntryDate(date)}
      />
      <View>
        <View style={styles.row}>
          <Text testID={`indicator-${code}-value`} variant="title" selectable>
            {formatValue(value)}
          </Text>
          <IndicatorChange indicator={indicator} />
        </View>
        <Text variant="caption" color="secondaryText">
          {t(`finance.descriptions.${code}`)}
        </Text>
      </View>
      {prevValue !== null && (
        <View style={styles.history}>
          <HistoryChart
            values={history.map((entry) => entry.value)}
            label={t("finance.chart", {
              name,
              first: formatValue(history[0].value),
              last: formatValue(value),
            })}
          />
          <View style={styles.row}>
            <Text variant="caption" color="secondaryText">
              {formatEntryDate(history[0].date)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {t("finance.previous", {
                value: formatValue(prevValue),
                date: formatEntryDate(prevDate),
              })}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  history: { gap: spacing.tiny },
});
