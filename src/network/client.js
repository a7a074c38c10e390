import createClient from "openapi-fetch";

import i18n from "~/i18n";
import { getDeviceId } from "~/storage/deviceId";
import { setOnline } from "~/stores/connection";

import ApiError from "./ApiError";

const REQUEST_TIMEOUT_MS = 10_000;

/** @type {import("openapi-fetch").Client<import("./schema").paths>} */
const client = createClient({ fetch: (request) => fetch(request) });

let apiUrl;

export function setApiUrl(url) {
  apiUrl = url;
}

export function getApiUrl() {
  return apiUrl;
}

/** Adds an openapi-fetch middleware. Its `onResponse` must return nothing. */
export function addMiddleware(middleware) {
  client.use(middleware);
}

async function sendRequest(
  method,
  path,
  { timeoutMs = REQUEST_TIMEOUT_MS, ...options },
) {
  const headers = {
    "Accept-Language": i18n.language,
    "X-Device-Id": await getDeviceId(),
  };
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const result = await client.request(method, path, {
      ...options,
      baseUrl: apiUrl,
      headers: { ...headers, ...options.headers },
      signal: controller.signal,
    });
    setOnline(true);
    return result;
  } catch (error) {
    setOnline(false);
    const code = controller.signal.aborted ? "timeout" : "network";
    throw new ApiError({ code, detail: error.message });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Resolves with the response body, or rejects with an ApiError.
 *
 * @param {"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} method
 * @param {keyof import("./schema").paths} path
 * @param {object} [options] `params` and `body` as in openapi-fetch, and `timeoutMs`.
 */
export async function requestApi(method, path, options = {}) {
  const { data, error, response } = await sendRequest(method, path, options);
  if (!response.ok) {
    throw new ApiError({
      // A proxy's error page has no code.
      code: error?.code ?? "server_error",
      detail: error?.detail,
      fields: error?.fields,
      status: response.status,
      retryAfterSeconds:
        Number(response.headers.get("Retry-After")) || undefined,
    });
  }
  return data ?? null;
}
