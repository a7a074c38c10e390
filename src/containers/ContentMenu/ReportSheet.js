import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import RadioRow from "~/components/RadioRow";
import Text from "~/components/Text";
import useAnnouncement from "~/hooks/useAnnouncement";
import { requestApi } from "~/network/client";
import { describeError } from "~/network/errorMessages";
import { showToast } from "~/stores/toast";
import { spacing } from "~/theme";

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
  const errorText = report.error && describeError(report.error);
  useAnnouncement(errorText);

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
        {REASONS.map((option, index) => (
          <RadioRow
            key={option}
            testID={`report-reason-${option}`}
            title={t(`community.report.reasons.${option}`)}
            isSelected={option === reason}
            hasDivider={index > 0}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      {errorText && (
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {errorText}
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
  reasons: { marginVertical: spacing.small },
  error: { marginBottom: spacing.gap },
});
