import useSocketEvent from "~/hooks/useSocketEvent";
import { refreshQueries, removePost, updatePost } from "~/network/community";
import { receiveReactionCounts } from "~/network/reactions";

function receiveReplyChange({ postId, replyCount }) {
  updatePost(postId, () => ({ replyCount }));
  refreshQueries("/posts/{id}/replies", { id: postId });
}

function receiveAssistantReply(event) {
  updatePost(event.postId, () => ({
    assistantState: "answered",
    assistantReply: event.reply,
  }));
  receiveReplyChange(event);
}

/** Applies the server's events to the cached posts, whichever screen is open. */
export default function useCommunityEvents() {
  useSocketEvent("post:removed", ({ postId }) => removePost(postId));
  useSocketEvent("reaction:update", receiveReactionCounts);
  useSocketEvent("reply:new", receiveReplyChange);
  useSocketEvent("reply:removed", receiveReplyChange);
  useSocketEvent("assistant:reply", receiveAssistantReply);
}
