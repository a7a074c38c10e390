import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import { spacing } from "~/theme";

/** Names the providers in use and the time of their data. */
export default function SourceFooter({ source }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const providerNames = source.providers
    .filter((provider) => provider.isAvailable || !source.isAvailable)
    .map((provider) => provider.name);

  return (
    <Text
      testID="source-footer"
      variant="caption"
      color="secondaryText"
      style={styles.footer}
    >
      {providerNames.join(", ")} ·{" "}
      {t("common.updatedAt", { time: formatDateTime(source.fetchedAt) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.tiny, textAlign: "center" },
});
