import { getContrastRatio } from "~/testing/contrast";

import { AVATAR_FILLS, AVATAR_TEXT_COLOR } from "./avatarColors";
import { lightPalette } from "./colors";
import { posterPalettes } from "./posterColors";
import { subwayColors } from "./subwayColors";
import { skyGradients } from "./weatherColors";

const { onHeader } = lightPalette;
const skyStops = Object.values(skyGradients).flatMap(Object.values).flat();

test.each([
  ...skyStops.map((fill) => ["sky", onHeader, fill]),
  ...posterPalettes.map(({ ground }) => ["poster", onHeader, ground]),
  ...AVATAR_FILLS.map((fill) => ["avatar", AVATAR_TEXT_COLOR, fill]),
  ...Object.values(subwayColors).map(({ text, fill }) => ["line", text, fill]),
])("%s text %s on %s has a contrast of 4.5", (_subject, text, fill) => {
  expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
});
