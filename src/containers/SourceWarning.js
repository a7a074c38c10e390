import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import useDateFormat from "~/hooks/useDateFormat";

/** Heads a screen while it shows the last value of an unavailable source. */
export default function SourceWarning({ source }) {
  const { t } = useTranslation();
  const { formatAge } = useDateFormat();

  if (source.isAvailable) {
    return null;
  }

  return (
    <Notice
      testID="source-warning"
      tone="warning"
      icon="alert-outline"
      title={t("common.sourceUnavailable")}
      text={t("common.lastValue", { age: formatAge(source.fetchedAt) })}
    />
  );
}
