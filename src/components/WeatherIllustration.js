import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { weatherColors } from "~/theme/weatherColors";

// Every shape is drawn on a 96 by 96 grid.
const CLOUD =
  "M27 72a17 17 0 0 1-2.5-33.8 23 23 0 0 1 44.6 4.1A15 15 0 0 1 70 72Z";
const MOON = "M44 18a30 30 0 1 0 34 38A25 25 0 0 1 44 18Z";
const SUN_RAYS =
  "M48 8v8M48 80v8M8 48h8M80 48h8M20 20l5.5 5.5M70.5 70.5 76 76M20 76l5.5-5.5M70.5 25.5 76 20";
const LIGHTNING = "M50 52 37 75h10l-4 18 19-26H51l7-15Z";

const RAIN = { d: "M33 71l-5 14M50 71l-5 14M67 71l-5 14", stroke: "rain" };
const STROKES_BELOW_CLOUD = {
  fog: { d: "M20 72h56M30 83h36", stroke: "distantCloud" },
  drizzle: { d: "M33 72l-2 5M49 78l-2 5M66 72l-2 5", stroke: "rain" },
  rain: RAIN,
  showers: RAIN,
  snow: { d: "M30 73h1M47 74h1M65 73h1M38 85h1M57 85h1", stroke: "cloud" },
};

function SkyBody({ isNight }) {
  const { moon, sun } = weatherColors;
  return isNight ? (
    <Path d={MOON} fill={moon} />
  ) : (
    <>
      <Circle cx={48} cy={48} r={22} fill={sun} />
      <Path d={SUN_RAYS} stroke={sun} />
    </>
  );
}

function Cloud({ color = "cloud", transform }) {
  return <Path d={CLOUD} fill={weatherColors[color]} transform={transform} />;
}

function Shapes({ name, isNight }) {
  if (name === "clear" || name === "mostlyClear") {
    return <SkyBody isNight={isNight} />;
  }
  if (name === "partlyCloudy") {
    return (
      <>
        <G transform="translate(30 0) scale(0.7)">
          <SkyBody isNight={isNight} />
        </G>
        <Cloud transform="translate(-6 10)" />
      </>
    );
  }
  if (name === "cloudy") {
    return (
      <>
        <Cloud color="distantCloud" transform="translate(33 3) scale(0.72)" />
        <Cloud transform="translate(-6 8)" />
      </>
    );
  }

  const strokes = STROKES_BELOW_CLOUD[name];
  return (
    <>
      <Cloud transform="translate(0 -11)" />
      {strokes && <Path d={strokes.d} stroke={weatherColors[strokes.stroke]} />}
      {name === "storm" && <Path d={LIGHTNING} fill={weatherColors.sun} />}
    </>
  );
}

/** A decorative drawing of the condition `name`, for a sky gradient. */
export default function WeatherIllustration({ name, isNight, size }) {
  if (name === "unknown") {
    return null;
  }

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G strokeWidth={5} strokeLinecap="round">
          <Shapes name={name} isNight={isNight} />
        </G>
      </Svg>
    </View>
  );
}
