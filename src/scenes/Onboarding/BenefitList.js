import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ListRow from "~/components/ListRow";

/** `icons` maps each key under `onboarding.benefits` to its icon. */
export default function BenefitList({ icons }) {
  const { t } = useTranslation();

  return (
    <View>
      {Object.entries(icons).map(([key, icon]) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`onboarding.benefits.${key}.title`)}
          subtitle={t(`onboarding.benefits.${key}.text`)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 8 } });
