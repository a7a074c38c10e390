import { getContrastRatio } from "~/testing/contrast";

import { darkPalette, lightPalette } from "./colors";

describe.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("%s palette", (_name, palette) => {
  const textPairs = ["text", "secondaryText", "primary"].flatMap((text) =>
    ["background", "surface", "primaryContainer"].map((fill) => [text, fill]),
  );

  test.each([
    ...textPairs,
    ["onPrimary", "primary"],
    ["onHeader", "header"],
    ["onHeader", "headerEnd"],
  ])("%s on %s has a contrast of 4.5", (text, fill) => {
    expect(
      getContrastRatio(palette[text], palette[fill]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(palette.tones))(
    "the %s tone has a contrast of 4.5 on every fill",
    (_tone, { text, fill }) => {
      const ratios = [fill, palette.surface, palette.background].map((color) =>
        getContrastRatio(text, color),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("the outline of an input has a contrast of 3", () => {
    expect(
      getContrastRatio(palette.control, palette.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
