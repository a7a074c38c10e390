import { create } from "zustand";

/** `exchange` is null, or `{ question, response }`, whose `response` is null while pending. */
export const useAssistantStore = create(() => ({ draft: "", exchange: null }));

export function setQuestionDraft(draft) {
  useAssistantStore.setState({ draft });
}

export function setExchange(exchange) {
  useAssistantStore.setState({ exchange });
}
