import Text from "~/components/Text";
import useNumberFormat from "~/hooks/useNumberFormat";

const LIKELY_PERCENT = 30;

export default function RainChance({ percent, ...props }) {
  const { formatPercent } = useNumberFormat();
  const isLikely = percent >= LIKELY_PERCENT;

  return (
    <Text
      variant={isLikely ? "captionStrong" : "caption"}
      color={isLikely ? "primary" : "secondaryText"}
      {...props}
    >
      {percent === null ? "–" : formatPercent(percent)}
    </Text>
  );
}
