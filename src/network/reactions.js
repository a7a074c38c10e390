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

function setPendingKind(postId, kind) {
  usePendingKindsStore.setState({ [postId]: kind });
}

function sendReaction(postId, kind) {
  return kind
    ? requestById("PUT", "/posts/{id}/reaction", postId, { kind })
    : requestById("DELETE", "/posts/{id}/reaction", postId);
}

async function sendPendingReaction(postId) {
  const kind = getPendingKind(postId);
  try {
    const { myReaction, reactionCounts } = await sendReaction(postId, kind);
    updatePost(postId, () => ({ myReaction, reactionCounts }));
    restartPostFetches();
  } catch (error) {
    setPendingKind(postId, undefined);
    showErrorToast(error);
    return;
  }

  // Queued behind the cache's notification, so that no render shows the previous reaction.
  notifyManager.schedule(() => {
    if (getPendingKind(postId) === kind) {
      setPendingKind(postId, undefined);
    } else {
      sendPendingReaction(postId);
    }
  });
}

/** Returns `{ myReaction, reactionCounts }` of `post`, including a choice that is in flight. */
export function useReactions(post) {
  const pendingKind = usePendingKindsStore((kinds) => kinds[post.id]);
  return pendingKind === undefined ? post : applyReaction(post, pendingKind);
}

/** Sets the reaction to `kind`, or null. Requests go one at a time, so the last tap wins. */
export function setReaction(postId, kind) {
  const isInFlight = getPendingKind(postId) !== undefined;
  setPendingKind(postId, kind);
  if (!isInFlight) {
    sendPendingReaction(postId);
  }
}

/** Applies a `reaction:update` event, unless it could count a reaction in flight a second time. */
export function receiveReactionCounts({ postId, reactionCounts }) {
  if (getPendingKind(postId) === undefined) {
    updatePost(postId, () => ({ reactionCounts }));
  }
}
