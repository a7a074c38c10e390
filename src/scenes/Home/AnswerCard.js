import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import AssistantText from "~/containers/AssistantText";
import { setExchange } from "~/stores/assistant";
import { MIN_TOUCH_SIZE, spacing, useTheme } from "~/theme";

import AnswerActions, { isPhoneLink } from "./AnswerActions";

/** `response` is null while the answer is pending. Emergency numbers come before the text. */
export default function AnswerCard({ question, response }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEmergency = response?.topics.includes("emergency");
  const tone = isEmergency ? "critical" : "info";

  return (
    <Card
      testID={response ? "ask-answer" : "ask-pending"}
      style={[styles.card, { borderColor: colors.tones[tone].text }]}
    >
      <View style={styles.header}>
        <Icon
          name={isEmergency ? "alert" : "creation"}
          size={18}
          color={tone}
        />
        <Text
          variant="label"
          color={tone}
          numberOfLines={4}
          style={styles.question}
        >
          {question}
        </Text>
        {response && (
          <IconButton
            testID="ask-close"
            icon="close"
            size={20}
            color="secondaryText"
            label={t("assistant.closeAnswer")}
            onPress={() => setExchange(null)}
            style={styles.close}
          />
        )}
      </View>
      {response ? (
        <View style={styles.answer}>
          <AnswerActions links={response.links.filter(isPhoneLink)} />
          <AssistantText text={response.answer} />
          <AnswerActions
            links={response.links.filter((link) => !isPhoneLink(link))}
            topics={response.topics}
            communeCode={response.commune}
          />
        </View>
      ) : (
        <View accessible role="progressbar" style={styles.pending}>
          <ActivityIndicator size="small" color={colors.primary} />
          <Text color="secondaryText" style={styles.status}>
            {t("assistant.pending")}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tiny },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
  },
  question: { flex: 1, paddingVertical: spacing.small },
  answer: { gap: spacing.gap },
  status: { flex: 1 },
  close: { marginRight: -spacing.gap },
  pending: { flexDirection: "row", alignItems: "center", gap: spacing.small },
});
