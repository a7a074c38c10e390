import { getAdapters } from "~/adapters";

import ApiError from "./ApiError";
import { requestApi } from "./client";

// Four photos share a mobile uplink, which the default of 10 s does not allow for.
const UPLOAD_TIMEOUT_MS = 45_000;

/** Uploads the local photo at `uri`, and resolves with its `{ id, url }`. */
export async function uploadPhoto(uri) {
  const file = await getAdapters()
    .photos.openFile(uri)
    .catch((error) => {
      throw new ApiError({ code: "photo_unreadable", detail: error.message });
    });
  const body = new FormData();
  body.append("file", file, "photo.jpg");
  return requestApi("POST", "/media", { body, timeoutMs: UPLOAD_TIMEOUT_MS });
}
