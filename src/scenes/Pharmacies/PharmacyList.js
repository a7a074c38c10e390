import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openUrl } from "~/adapters/systemActions";
import EmptyMessage from "~/components/EmptyMessage";
import RecyclingList from "~/components/RecyclingList";
import Text from "~/components/Text";
import ScrollContent from "~/containers/ScrollContent";
import SourceFooter from "~/containers/SourceFooter";
import SourceWarning from "~/containers/SourceWarning";
import useRefreshControl from "~/hooks/useRefreshControl";
import { spacing } from "~/theme";

import PharmacyCard from "./PharmacyCard";
import ScopeNotice from "./ScopeNotice";

export default function PharmacyList({
  query,
  pharmacies,
  position,
  hasTopPadding,
}) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const { source } = query;

  if (pharmacies.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <SourceWarning source={source} />
        <EmptyMessage
          testID="pharmacies-empty"
          icon="medical-bag"
          title={t("pharmacies.empty.title")}
          text={t("pharmacies.empty.text")}
          action={{
            label: t("pharmacies.empty.action"),
            icon: "open-in-new",
            onPress: () => openUrl(source.providers[0].url),
          }}
        />
      </ScrollContent>
    );
  }

  return (
    <RecyclingList
      testID="pharmacies-list"
      data={pharmacies}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PharmacyCard pharmacy={item} style={styles.card} />
      )}
      refreshControl={refreshControl}
      // The nearest pharmacy must stay at the top when the position arrives.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: hasTopPadding ? spacing.medium : 0,
        paddingHorizontal: spacing.medium,
      }}
      ListHeaderComponent={
        source.isAvailable && position ? null : (
          <View style={styles.header}>
            <SourceWarning source={source} />
            {!position && <ScopeNotice pharmacies={pharmacies} />}
          </View>
        )
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <Text variant="caption" color="secondaryText" style={styles.advice}>
            {t("pharmacies.advice")}
          </Text>
          <SourceFooter source={source} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  card: { marginBottom: spacing.gap },
  footer: { paddingBottom: spacing.medium },
  advice: { textAlign: "center" },
});
