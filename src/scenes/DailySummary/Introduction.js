import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import useDateFormat from "~/hooks/useDateFormat";
import { capitalizeText } from "~/lib/text";
import { spacing } from "~/theme";

export default function Introduction({ date }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="title">
        {capitalizeText(formatDate(date, "long"))}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t("assistant.summary.description")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.tiny },
});
