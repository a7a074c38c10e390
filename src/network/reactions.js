import { applyReaction } from "~/lib/posts";

import { requestById, restartPostFetches, updatePost } from "./community";
import { showErrorToast } from "./errorMessages";

// The member's latest choice by post id, while a request for that post is in flight.
const requestedKinds = new Map();

function sendReaction(postId, kind) {
  return kind
    ? requestById("PUT", "/posts/{id}/reaction", postId, { kind })
    : requestById("DELETE", "/posts/{id}/reaction", postId);
}

/**
 * Shows `kind`, or no reaction for null, at once. Requests for one post go one at a time, so the
 * last tap wins, and a failure restores the last reaction that the server confirmed.
 */
export async function setReaction({ id, myReaction }, kind) {
  const isInFlight = requestedKinds.has(id);
  requestedKinds.set(id, kind);
  updatePost(id, (post) => applyReaction(post, kind));
  if (isInFlight) {
    return;
  }

  let confirmedKind = myReaction;
  try {
    let response;
    do {
      const nextKind = requestedKinds.get(id);
      response = await sendReaction(id, nextKind);
      confirmedKind = nextKind;
    } while (requestedKinds.get(id) !== confirmedKind);
    updatePost(id, () => ({
      myReaction: response.myReaction,
      reactionCounts: response.reactionCounts,
    }));
    restartPostFetches();
  } catch (error) {
    updatePost(id, (post) => applyReaction(post, confirmedKind));
    showErrorToast(error);
  } finally {
    requestedKinds.delete(id);
  }
}

/** Applies a `reaction:update` event, unless it could undo a reaction that is still in flight. */
export function receiveReactionCounts({ postId, reactionCounts }) {
  if (!requestedKinds.has(postId)) {
    updatePost(postId, () => ({ reactionCounts }));
  }
}
