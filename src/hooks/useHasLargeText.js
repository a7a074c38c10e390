import { useWindowDimensions } from "react-native";

const MIN_SCALED_WIDTH = 250;

/** Returns whether the system's text size leaves too little width for an icon beside the text. */
export default function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
