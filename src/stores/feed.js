import { create } from "zustand";

export const useFeedStore = create(() => ({
  // `nearby` or `following`.
  feed: "nearby",
  // The feed returns to its top when this changes.
  lastPublishedId: null,
}));

export function selectFeed(feed) {
  useFeedStore.setState({ feed });
}

export function revealPublishedPost(postId) {
  useFeedStore.setState({ feed: "nearby", lastPublishedId: postId });
}
