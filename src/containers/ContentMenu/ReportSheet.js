import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { requestApi } from "~/network/client";
import { describeError } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";
import { MIN_TOUCH_SIZE, spacing } from "~/theme";

const REASONS = [
  "false_information",
  "abuse",
  "spam",
  "personal_data",
  "other",
];

export default function ReportSheet({ post, reply, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const report = useMutation({
    mutationFn: () =>
      requestApi("POST", "/reports", {
        body: { postId: post.id, replyId: reply?.id, reason },
      }),
    onSuccess() {
      onClose();
      showToast(t("community.report.sent"));
    },
  });

  return (
    <BottomSheet
      testID="report-sheet"
      title={t("community.report.title")}
      onDismiss={onClose}
    >
      <Text variant="caption" color="secondaryText">
        {t("community.report.text")}
      </Text>
      <View role="radiogroup" style={styles.reasons}>
        {REASONS.map((option) => (
          <Touchable
            key={option}
            testID={`report-reason-${option}`}
            role="radio"
            aria-checked={option === reason}
            onPress={() => setReason(option)}
            style={styles.reason}
          >
            <Icon
              name={option === reason ? "radiobox-marked" : "radiobox-blank"}
              size={24}
              color={option === reason ? "primary" : "control"}
            />
            <Text style={styles.label}>
              {t(`community.report.reasons.${option}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {report.error && (
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {describeError(report.error)}
        </Text>
      )}
      <Button
        testID="report-submit"
        icon="flag-outline"
        label={t("community.report.submit")}
        disabled={!reason}
        isLoading={report.isPending}
        onPress={() => report.mutate()}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { marginVertical: spacing.gap },
  reason: {
    minHeight: MIN_TOUCH_SIZE + spacing.tiny,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  label: { flex: 1 },
  error: { marginBottom: spacing.gap },
});
