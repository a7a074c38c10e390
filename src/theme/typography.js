export const fontFamilies = {
  light: "OpenSans_300Light",
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

const { light, regular, semibold, bold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: light, fontSize: 48, lineHeight: 58 },
  headline: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: semibold, fontSize: 20, lineHeight: 28 },
  figure: { fontFamily: semibold, fontSize: 17, lineHeight: 24 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12.5, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 12.5, lineHeight: 18 },
};
