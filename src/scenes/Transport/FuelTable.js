import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Text from "~/components/Text";
import useCommune from "~/hooks/useCommune";
import useNumberFormat from "~/hooks/useNumberFormat";
import { spacing } from "~/theme";

const PRICE_COLUMN_WIDTH = 72;

/** With `isRegional`, the local column holds the region's medians throughout. */
export default function FuelTable({ rows, isRegional }) {
  const { t } = useTranslation();
  const { formatPesos } = useNumberFormat();
  const commune = useCommune();
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.price, { width: PRICE_COLUMN_WIDTH * fontScale }];
  const priceProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    style: columnStyle,
  };
  const regionLabel = t("transport.fuel.region");
  const isException = (row) => !isRegional && row.scope === "region";

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" color="secondaryText" style={styles.areaName}>
          {isRegional ? regionLabel : commune.name}
        </Text>
        <Text variant="caption" color="secondaryText" style={columnStyle}>
          Chile
        </Text>
      </View>
      {rows.map((row) => {
        const name = t(`transport.fuel.names.${row.fuelType}`);
        const price = row.scope
          ? formatPesos(row.pricePerLitreClp)
          : t("transport.fuel.noPrice");
        const nationalPrice = formatPesos(row.nationalPricePerLitreClp);
        const area = row.scope === "region" ? regionLabel : commune.name;
        return (
          <View
            key={row.fuelType}
            accessible
            testID={`fuel-row-${row.fuelType}`}
            aria-label={`${name}. ${area}: ${price}. Chile: ${nationalPrice}`}
            style={styles.row}
          >
            <Text variant="label" style={styles.name}>
              {name}
              {isException(row) && "*"}
            </Text>
            <View style={styles.prices}>
              <Text variant="rowTitle" {...priceProps}>
                {price}
              </Text>
              <Text color="secondaryText" {...priceProps}>
                {nationalPrice}
              </Text>
            </View>
          </View>
        );
      })}
      <Text variant="caption" color="secondaryText">
        {t("transport.fuel.method")}
        {rows.some(isException) &&
          ` * ${t("transport.fuel.regionalPrice", { commune: commune.name })}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.gap },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "flex-end",
    columnGap: spacing.gap,
  },
  areaName: { flex: 1, textAlign: "right" },
  name: { flexGrow: 1 },
  prices: { maxWidth: "100%", flexDirection: "row", gap: spacing.gap },
  price: { flexShrink: 1, textAlign: "right" },
});
