import { notifyManager } from "@tanstack/react-query";
import { create } from "zustand";

import { applyReaction } from "~/lib/posts";

import { requestById, restartPostFetches, updatePost } from "./community";
import { showErrorToast } from "./errorMessages";

// The member's latest choice by post id, while a request for that post is in flight. It stays out
// of the query cache, where the response of a refetch would overwrite it.
const usePendingKindsStore = create(() => ({}));

function getPendingKind(postId) {
  return usePendingKindsStore.getState()[postId];
}

function sendReaction(postId, kind) {
  return kind
    ? requestById("PUT", "/posts/{id}/reaction", postId, { kind })
    : requestById("DELETE", "/posts/{id}/reaction", postId);
}

/** Resolves once the cache has notified the screens, so that no render shows the old reaction. */
function cacheReactions(postId, { myReaction, reactionCounts }) {
  return new Promise((resolve) =>
    notifyManager.batch(() => {
      updatePost(postId, () => ({ myReaction, reactionCounts }));
      restartPostFetches();
      notifyManager.schedule(resolve);
    }),
  );
}

/** Returns `{ myReaction, reactionCounts }` of `post`, including a choice that is in flight. */
export function useReactions(post) {
  const pendingKind = usePendingKindsStore((kinds) => kinds[post.id]);
  return pendingKind === undefined ? post : applyReaction(post, pendingKind);
}

/** Sets the reaction to `kind`, or null. Requests go one at a time, so the last tap wins. */
export async function setReaction(postId, kind) {
  const isInFlight = getPendingKind(postId) !== undefined;
  usePendingKindsStore.setState({ [postId]: kind });
  if (isInFlight) {
    return;
  }

  try {
    let sentKind;
    do {
      sentKind = getPendingKind(postId);
      await cacheReactions(postId, await sendReaction(postId, sentKind));
    } while (getPendingKind(postId) !== sentKind);
  } catch (error) {
    showErrorToast(error);
  } finally {
    usePendingKindsStore.setState({ [postId]: undefined });
  }
}

/** Applies a `reaction:update` event, unless it could count a reaction in flight a second time. */
export function receiveReactionCounts({ postId, reactionCounts }) {
  if (getPendingKind(postId) === undefined) {
    updatePost(postId, () => ({ reactionCounts }));
  }
}
