import { randomUUID } from "expo-crypto";

import { normalizeText } from "~/lib/posts";
import { requestApi } from "~/network/client";
import { clearPostDraft, getPostDraft, updatePostDraft } from "~/stores/drafts";

import { ensureUploaded, forgetUploads } from "./photoUploads";

async function sendDraft(communeCode) {
  const { id, text, photos, location } = getPostDraft();
  const mediaIds = await Promise.all(photos.map(ensureUploaded));
  return requestApi("POST", "/posts", {
    body: {
      id,
      text: normalizeText(text),
      mediaIds,
      commune: communeCode,
      lat: location?.lat,
      lng: location?.lng,
    },
  });
}

async function sendDraftWithFreshPhotos(communeCode) {
  try {
    return await sendDraft(communeCode);
  } catch (error) {
    if (error.code !== "photo_unavailable") {
      throw error;
    }
    // The server purges the photos of a draft that is a day old.
    forgetUploads();
    return sendDraft(communeCode);
  }
}

function isSameContent(post, draft) {
  return (
    post.text === normalizeText(draft.text) &&
    post.photos.length === draft.photos.length
  );
}

/**
 * Publishes the draft and clears it. If an earlier attempt succeeded without a response, the server
 * returns that post; a draft edited since then is kept, and `isDraftKept` is true.
 */
export default async function publishDraft(communeCode) {
  try {
    const post = await sendDraftWithFreshPhotos(communeCode);
    const isDraftKept = !isSameContent(post, getPostDraft());
    if (isDraftKept) {
      updatePostDraft({ id: randomUUID() });
    } else {
      clearPostDraft();
    }
    return { post, isDraftKept };
  } catch (error) {
    if (error.code === "id_conflict") {
      updatePostDraft({ id: randomUUID() });
    }
    throw error;
  }
}
