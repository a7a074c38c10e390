import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { spacing } from "~/theme";

import Button from "./Button";
import Text from "./Text";

export default function ConfirmDialog({
  isVisible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading = false,
  onConfirm,
  onDismiss,
}) {
  const { t } = useTranslation();

  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondaryText" style={styles.text}>
            {text}
          </Text>
          <Button
            testID="dialog-confirm"
            mode={isDestructive ? "danger" : "filled"}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            testID="dialog-cancel"
            mode="text"
            label={cancelLabel ?? t("common.cancel")}
            onPress={onDismiss}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  content: {
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
  text: { marginBottom: spacing.small },
});
