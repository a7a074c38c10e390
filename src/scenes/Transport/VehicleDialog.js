import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import RadioRow from "~/components/RadioRow";
import Text from "~/components/Text";
import { removeVehicle, saveVehicle, VEHICLE_GROUPS } from "~/stores/vehicle";
import { spacing } from "~/theme";

import DigitPicker from "./DigitPicker";

export default function VehicleDialog({ vehicle, onClose }) {
  const { t } = useTranslation();
  const [digit, setDigit] = useState(vehicle?.digit ?? null);
  const [group, setGroup] = useState(vehicle?.group ?? null);

  function handleSave() {
    saveVehicle({ digit, group });
    onClose();
  }

  function handleRemove() {
    removeVehicle();
    onClose();
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {t("transport.vehicle.title")}
          </Text>
          <Text variant="label" color="secondaryText">
            {t("transport.vehicle.digit")}
          </Text>
          <DigitPicker value={digit} onChange={setDigit} />
          <View role="radiogroup" aria-label={t("transport.vehicle.group")}>
            {VEHICLE_GROUPS.map((option, index) => (
              <RadioRow
                key={option}
                testID={`vehicle-group-${option}`}
                isSelected={option === group}
                hasDivider={index > 0}
                title={t(`transport.vehicle.groups.${option}.title`)}
                subtitle={t(`transport.vehicle.groups.${option}.text`)}
                onPress={() => setGroup(option)}
              />
            ))}
          </View>
          {vehicle && (
            <Button
              testID="vehicle-remove"
              isCompact
              mode="danger"
              label={t("transport.vehicle.remove")}
              onPress={handleRemove}
            />
          )}
        </ScrollView>
        <ButtonRow style={styles.actions}>
          <Button
            isCompact
            mode="text"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <Button
            testID="vehicle-save"
            isCompact
            label={t("common.save")}
            disabled={digit === null || group === null}
            onPress={handleSave}
          />
        </ButtonRow>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "92%", marginHorizontal: spacing.medium },
  content: { gap: spacing.small, paddingHorizontal: spacing.medium },
  actions: { padding: spacing.medium },
});
