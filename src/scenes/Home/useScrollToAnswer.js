import { useEffect, useRef } from "react";

import { useAssistantStore } from "~/stores/assistant";

/** Returns the ref of Home's scroll view, which a new question scrolls up to the answer. */
export default function useScrollToAnswer() {
  const scrollRef = useRef(null);
  const exchange = useAssistantStore((state) => state.exchange);

  useEffect(() => {
    if (exchange) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [exchange]);

  return scrollRef;
}
