import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { MAX_PHOTO_COUNT } from "~/lib/posts";
import { showErrorToast } from "~/network/errorMessages";
import { uploadPhoto } from "~/network/media";
import { getPostDraft, updatePostDraft } from "~/stores/drafts";

/** The promise of each upload in flight, by photo key. It outlives the Compose screen. */
export const useUploadsStore = create(() => ({}));

function setMediaId(key, mediaId) {
  updatePostDraft({
    photos: getPostDraft().photos.map((photo) =>
      photo.key === key ? { ...photo, mediaId } : photo,
    ),
  });
}

async function sendPhoto({ key, uri }) {
  try {
    const { id } = await uploadPhoto(uri);
    setMediaId(key, id);
    return id;
  } finally {
    useUploadsStore.setState({ [key]: null });
  }
}

/** Resolves with the media id of a draft's photo, uploading it unless that is done or under way. */
export async function ensureUploaded(photo) {
  if (photo.mediaId) {
    return photo.mediaId;
  }
  if (!useUploadsStore.getState()[photo.key]) {
    useUploadsStore.setState({ [photo.key]: sendPhoto(photo) });
  }
  return useUploadsStore.getState()[photo.key];
}

export function startUpload(photo) {
  ensureUploaded(photo).catch(showErrorToast);
}

export function addPhotos(pickedPhotos) {
  const { photos } = getPostDraft();
  const newPhotos = pickedPhotos
    .slice(0, MAX_PHOTO_COUNT - photos.length)
    .map(({ uri }) => ({ key: randomUUID(), uri }));
  updatePostDraft({ photos: [...photos, ...newPhotos] });
  newPhotos.forEach(startUpload);
}

export function removePhoto(key) {
  updatePostDraft({
    photos: getPostDraft().photos.filter((photo) => photo.key !== key),
  });
}

export function forgetUploads() {
  getPostDraft().photos.forEach(({ key }) => setMediaId(key, null));
}
