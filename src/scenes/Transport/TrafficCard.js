import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import SourceCard from "~/containers/SourceCard";
import useDateFormat from "~/hooks/useDateFormat";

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
  const failedProviderNames = source.providers
    .filter((provider) => !provider.isAvailable)
    .map((provider) => provider.name);

  return (
    <SourceCard
      caption={t("common.updatedAt", {
        time: formatDateTime(source.fetchedAt),
      })}
      {...cardProps}
    >
      {source.isAvailable && failedProviderNames.length > 0 && (
        <Notice
          testID="traffic-provider-warning"
          tone="warning"
          icon="alert-outline"
          text={t("transport.traffic.providersUnavailable", {
            names: failedProviderNames.join(", "),
          })}
        />
      )}
      <View>
        {visibleAlerts.map((alert, index) => (
          <TrafficAlertRow key={alert.id} alert={alert} isFirst={index === 0} />
        ))}
        {alerts.length === 0 && (
          <>
            <Text variant="rowTitle">{t("transport.traffic.emptyTitle")}</Text>
            <Text color="secondaryText">
              {t("transport.traffic.emptyText")}
            </Text>
          </>
        )}
      </View>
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
