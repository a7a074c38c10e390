import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import ProviderWarning from "~/containers/ProviderWarning";
import SourceCard from "~/containers/SourceCard";
import useDateFormat from "~/hooks/useDateFormat";
import { spacing } from "~/theme";

import TrafficAlertRow from "./TrafficAlertRow";

const COLLAPSED_ALERT_COUNT = 4;

export default function TrafficCard({ data: alerts, ...cardProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { source } = cardProps;
  const hiddenCount = alerts.length - COLLAPSED_ALERT_COUNT;
  const visibleAlerts = isExpanded
    ? alerts
    : alerts.slice(0, COLLAPSED_ALERT_COUNT);

  return (
    <SourceCard
      caption={t("common.updatedAt", {
        time: formatDateTime(source.fetchedAt),
      })}
      {...cardProps}
    >
      <ProviderWarning source={source} />
      {alerts.length === 0 ? (
        <View>
          <Text variant="rowTitle">{t("transport.traffic.emptyTitle")}</Text>
          <Text color="secondaryText">{t("transport.traffic.emptyText")}</Text>
        </View>
      ) : (
        <View style={styles.rows}>
          {visibleAlerts.map((alert, index) => (
            <TrafficAlertRow
              key={alert.id}
              alert={alert}
              hasDivider={index > 0}
            />
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <Button
          testID="traffic-toggle"
          isCompact
          mode="tonal"
          aria-expanded={isExpanded}
          label={
            isExpanded
              ? t("transport.traffic.showLess")
              : t("transport.traffic.showMore", { count: hiddenCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </SourceCard>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.small } });
