import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyMessage from "~/components/EmptyMessage";
import Header from "~/components/Header";
import ScrollContent from "~/containers/ScrollContent";
import { queryClient } from "~/network/queryClient";
import { useTheme } from "~/theme";

export default function CrashScreen({ resetError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function handleRetry() {
    // A cached response that a screen cannot render would crash it again.
    queryClient.clear();
    resetError();
  }

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Header title="Altiro" />
      <ScrollContent>
        <EmptyMessage
          icon="alert-circle-outline"
          title={t("common.crash.title")}
          text={t("common.crash.text")}
          action={{
            label: t("common.retry"),
            icon: "refresh",
            onPress: handleRetry,
          }}
        />
      </ScrollContent>
    </View>
  );
}
