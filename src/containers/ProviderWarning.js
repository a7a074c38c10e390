import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";

/** Names the failed providers of a source that merges several, while the others still answer. */
export default function ProviderWarning({ source }) {
  const { t } = useTranslation();
  const names = source.providers
    .filter((provider) => !provider.isAvailable)
    .map((provider) => provider.name);

  if (!source.isAvailable || names.length === 0) {
    return null;
  }

  return (
    <Notice
      testID="provider-warning"
      tone="warning"
      icon="alert-outline"
      text={t("common.providersUnavailable", { names: names.join(", ") })}
    />
  );
}
