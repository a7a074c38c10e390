import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { spacing } from "~/theme";

/** Scrolls once to the route's `section`. Each section reports its top with `setSectionOffset`. */
export default function useSectionScroll() {
  const navigation = useNavigation();
  const section = useRoute().params?.section;
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const offset = offsets[section];

  useEffect(() => {
    if (offset !== undefined) {
      scrollRef.current.scrollTo({ y: offset - spacing.gap, animated: false });
      navigation.setParams({ section: undefined });
    }
  }, [navigation, offset]);

  return {
    scrollRef,
    setSectionOffset: (name, y) =>
      setOffsets((current) => ({ ...current, [name]: y })),
  };
}
