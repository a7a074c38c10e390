import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useTheme } from "~/theme";

import IconButton from "./IconButton";
import Text from "./Text";

/** `title` is a string or an element. `children` go below the title row. */
export default function Header({
  title,
  onBack,
  backIcon = "arrow-left",
  actions,
  color,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: top, backgroundColor: color ?? colors.header }}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            testID="header-back"
            icon={backIcon}
            label={t("common.back")}
            color="onHeader"
            onPress={onBack}
          />
        )}
        <View style={styles.title}>
          {typeof title === "string" ? (
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 6,
  },
  title: { flex: 1, paddingLeft: 10, paddingVertical: spacing.tiny },
});
