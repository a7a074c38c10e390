import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import Button from "~/components/Button";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import { spacing } from "~/theme";

/** Picks one of `options`, which are `{ value, title, subtitle }`. */
export default function OptionDialog({
  title,
  options,
  value,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.ScrollArea style={styles.options}>
          <ScrollView role="radiogroup" contentContainerStyle={styles.content}>
            {options.map((option) => {
              const isSelected = option.value === value;
              return (
                <ListRow
                  key={option.value}
                  testID="movies-option"
                  role="radio"
                  aria-checked={isSelected}
                  title={option.title}
                  subtitle={option.subtitle}
                  trailing={
                    <Icon
                      name={isSelected ? "radiobox-marked" : "radiobox-blank"}
                      color={isSelected ? "primary" : "control"}
                    />
                  }
                  onPress={() => {
                    onChange(option.value);
                    onClose();
                  }}
                />
              );
            })}
          </ScrollView>
        </Dialog.ScrollArea>
        <Dialog.Actions style={styles.actions}>
          <Button mode="text" label={t("common.cancel")} onPress={onClose} />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "80%" },
  options: { marginBottom: 0, paddingHorizontal: 0 },
  content: { paddingHorizontal: spacing.large },
  actions: { paddingHorizontal: spacing.small, paddingBottom: spacing.tiny },
});
