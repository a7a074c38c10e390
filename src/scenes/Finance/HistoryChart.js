import { View } from "react-native";
import Svg, { Polygon, Polyline } from "react-native-svg";

import { useTheme } from "~/theme";

const VIEW_WIDTH = 300;
const HEIGHT = 56;
const MARGIN = 4;

/** Draws `values`, oldest first, scaled between their minimum and maximum. */
export default function HistoryChart({ values, label }) {
  const { colors } = useTheme();
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;

  const points = values
    .map((value, index) => {
      const level = range === 0 ? 0.5 : (value - minimum) / range;
      const x = (index / (values.length - 1)) * VIEW_WIDTH;
      return `${x},${MARGIN + (1 - level) * (HEIGHT - 2 * MARGIN)}`;
    })
    .join(" ");

  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${VIEW_WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Polygon
          points={`0,${HEIGHT} ${points} ${VIEW_WIDTH},${HEIGHT}`}
          fill={colors.primaryContainer}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
