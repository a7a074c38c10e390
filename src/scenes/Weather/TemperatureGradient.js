import { Defs, LinearGradient, Stop } from "react-native-svg";

import { temperatureScale } from "~/theme/weatherColors";

const [COLDEST_C] = temperatureScale[0];
const [HOTTEST_C] = temperatureScale.at(-1);

/** Defines the SVG gradient `id`. `getPoint` maps a temperature to `{ x, y }` in the drawing. */
export default function TemperatureGradient({ id, getPoint }) {
  const start = getPoint(COLDEST_C);
  const end = getPoint(HOTTEST_C);

  return (
    <Defs>
      <LinearGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
      >
        {temperatureScale.map(([celsius, color]) => (
          <Stop
            key={celsius}
            offset={(celsius - COLDEST_C) / (HOTTEST_C - COLDEST_C)}
            stopColor={color}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
}
