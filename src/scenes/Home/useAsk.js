import { AccessibilityInfo, Keyboard } from "react-native";

import useCommune from "~/hooks/useCommune";
import usePosition from "~/hooks/usePosition";
import { requestApi } from "~/network/client";
import { showErrorToast } from "~/network/errorMessages";
import {
  setExchange,
  setQuestionDraft,
  useAssistantStore,
} from "~/stores/assistant";

/** Returns `ask(question)`, which clears an equal draft only once it is answered. */
export default function useAsk() {
  const commune = useCommune();
  const position = usePosition();
  const isPending = useAssistantStore(
    (state) => state.exchange?.response === null,
  );

  async function ask(question) {
    const previousExchange = useAssistantStore.getState().exchange;
    if (previousExchange?.response === null) {
      return;
    }
    Keyboard.dismiss();
    setExchange({ question, response: null });
    try {
      const response = await requestApi("POST", "/assistant/ask", {
        body: {
          question,
          commune: commune.code,
          lat: position?.lat,
          lng: position?.lng,
        },
      });
      setExchange({ question, response });
      AccessibilityInfo.announceForAccessibility(response.answer);
      if (useAssistantStore.getState().draft.trim() === question) {
        setQuestionDraft("");
      }
    } catch (error) {
      setExchange(previousExchange);
      showErrorToast(error);
    }
  }

  return { ask, isPending };
}
