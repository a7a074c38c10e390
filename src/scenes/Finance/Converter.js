import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Chip from "~/components/Chip";
import ChipRow from "~/components/ChipRow";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import useNumberFormat from "~/hooks/useNumberFormat";
import { spacing } from "~/theme";

import parseAmount from "./parseAmount";

const MAX_AMOUNT = 10_000_000_000;
const MAX_DECIMAL_COUNT = 6;
const PESO = { code: "clp", value: 1 };

function countDecimals(amount) {
  return amount.toFixed(MAX_DECIMAL_COUNT).replace(/0+$/, "").split(".")[1]
    .length;
}

export default function Converter({ indicators }) {
  const { t, i18n } = useTranslation();
  const { formatNumber, formatPesos } = useNumberFormat();
  const [text, setText] = useState("1");
  const [unitCode, setUnitCode] = useState(indicators[0].code);

  const units = [PESO, ...indicators];
  const unit = units.find(({ code }) => code === unitCode) ?? PESO;
  const amount = parseAmount(text, i18n.language);

  function findProblem() {
    if (amount === null) {
      return text.trim() ? t("finance.converter.problems.format") : null;
    }
    return amount > MAX_AMOUNT
      ? t("finance.converter.problems.tooLarge", {
          maximum: formatNumber(MAX_AMOUNT),
        })
      : null;
  }

  function formatResult(target) {
    const result = (amount * unit.value) / target.value;
    return target === PESO
      ? formatPesos(result)
      : formatNumber(result, result < 1 ? 4 : 2);
  }

  const problem = findProblem();

  return (
    <Card testID="converter">
      <CardHeader icon="swap-horizontal" title={t("finance.converter.title")} />
      <TextField
        testID="converter-amount"
        label={t("finance.converter.amount")}
        value={text}
        onChangeText={setText}
        errorText={problem}
        inputMode="decimal"
        maxLength={24}
        selectTextOnFocus
      />
      <ChipRow>
        {units.map(({ code }) => (
          <Chip
            key={code}
            testID={`converter-unit-${code}`}
            label={t(`finance.names.${code}`)}
            isSelected={code === unit.code}
            onPress={() => setUnitCode(code)}
          />
        ))}
      </ChipRow>
      {amount !== null && !problem && (
        <View aria-live="polite" style={styles.results}>
          <Text variant="caption" color="secondaryText">
            {t(`finance.converter.readAs.${unit.code}`, {
              amount: formatNumber(amount, countDecimals(amount)),
            })}
          </Text>
          {units
            .filter((target) => target !== unit)
            .map((target) => (
              <View key={target.code} style={styles.result}>
                <Text>{t(`finance.names.${target.code}`)}</Text>
                <Text
                  testID={`converter-result-${target.code}`}
                  variant="figure"
                  selectable
                >
                  {formatResult(target)}
                </Text>
              </View>
            ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.small },
  result: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
});
