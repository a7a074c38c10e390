import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import CardHeader from "~/components/CardHeader";
import Pill from "~/components/Pill";
import Text from "~/components/Text";

import SourceFooter from "./SourceFooter";

/**
 * A titled card for one source. While the source is unavailable it keeps `children`, the last
 * value, and adds a warning pill and that value's time.
 */
export default function SourceCard({
  source,
  icon,
  title,
  caption,
  trailing,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const warning = <Pill tone="warning" label={t("common.sourceUnavailable")} />;

  return (
    <Card {...props}>
      <CardHeader
        icon={icon}
        title={title}
        caption={caption}
        trailing={source.isAvailable ? trailing : warning}
      />
      {source.fetchedAt ? (
        children
      ) : (
        <Text variant="caption" color="secondaryText">
          {t("common.noData")}
        </Text>
      )}
      {source.fetchedAt && !source.isAvailable && (
        <SourceFooter source={source} />
      )}
    </Card>
  );
}
