import { randomUUID } from "expo-crypto";

import { STORAGE_KEYS } from "~/storage/keys";
import { createPersistedStore } from "~/storage/persistedStore";

// A draft's `id` is sent with every attempt, so the server stores it once.
// A photo is `{ key, uri, mediaId? }`, and `location` is `{ lat, lng, place }`.
const EMPTY_POST = { id: null, text: "", photos: [], location: null };
const MAX_REPLY_DRAFT_COUNT = 20;

export const useDraftsStore = createPersistedStore(STORAGE_KEYS.drafts, {
  post: EMPTY_POST,
  // `{ id, postId, text }`, most recently edited first.
  replies: [],
});

export function getPostDraft() {
  return useDraftsStore.getState().post;
}

export function updatePostDraft(changes) {
  useDraftsStore.setState(({ post }) => ({
    post: { ...post, id: post.id ?? randomUUID(), ...changes },
  }));
}

export function clearPostDraft() {
  useDraftsStore.setState({ post: EMPTY_POST });
}

function findReplyDraft({ replies }, postId) {
  return replies.find((draft) => draft.postId === postId);
}

export function useReplyDraft(postId) {
  return useDraftsStore((state) => findReplyDraft(state, postId));
}

export function getReplyDraft(postId) {
  return findReplyDraft(useDraftsStore.getState(), postId);
}

export function updateReplyDraft(postId, changes) {
  useDraftsStore.setState(({ replies }) => {
    const draft = getReplyDraft(postId) ?? {
      id: randomUUID(),
      postId,
    };
    const otherDrafts = replies.filter((reply) => reply !== draft);
    return {
      replies: [{ ...draft, ...changes }, ...otherDrafts].slice(
        0,
        MAX_REPLY_DRAFT_COUNT,
      ),
    };
  });
}

export function clearReplyDraft(postId) {
  useDraftsStore.setState(({ replies }) => ({
    replies: replies.filter((draft) => draft.postId !== postId),
  }));
}

export function clearDrafts() {
  useDraftsStore.setState({ post: EMPTY_POST, replies: [] });
}
