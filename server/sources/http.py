import time
from collections.abc import Mapping
from datetime import timedelta

import requests
from django.conf import settings
from urllib3.exceptions import HTTPError

from sources.errors import ProviderError, ProviderHttpError

DEFAULT_MAX_BYTES = 2_000_000
CHUNK_BYTES = 65_536


def fetch_body(
    provider_key: str,
    path: str,
    *,
    timeout_seconds: float,
    max_bytes: int = DEFAULT_MAX_BYTES,
    query: Mapping[str, str | int | float] | None = None,
    form: Mapping[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> bytes:
    """GET `path` from a provider, or POST `form` to it. Raise ProviderError on any failure."""
    deadline = time.monotonic() + timeout_seconds
    try:
        with requests.request(
            "GET" if form is None else "POST",
            settings.PROVIDER_URLS[provider_key] + path,
            params=query,
            data=form,
            headers={"User-Agent": settings.PROVIDER_USER_AGENT, **(headers or {})},
            timeout=timeout_seconds,
            stream=True,
        ) as response:
            if response.status_code != requests.codes.ok:
                raise ProviderHttpError(response.status_code, _read_retry_after(response))
            return _read_body(response, max_bytes=max_bytes, deadline=deadline)
    except (requests.RequestException, HTTPError) as error:
        # The original message holds the URL, which can hold an API key.
        raise ProviderError(f"request failed with {type(error).__name__}") from None


def _read_body(response: requests.Response, *, max_bytes: int, deadline: float) -> bytes:
    body = bytearray()
    # `read1` returns whatever has arrived, so a slow stream cannot outlast the deadline.
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        body += chunk
        if len(body) > max_bytes:
            raise ProviderError(f"body exceeds max_bytes={max_bytes}")
        if time.monotonic() > deadline:
            raise ProviderError("body did not arrive within timeout_seconds")
    return bytes(body)


def _read_retry_after(response: requests.Response) -> timedelta | None:
    seconds = response.headers.get("Retry-After", "")
    return timedelta(seconds=int(seconds)) if seconds.isdecimal() and len(seconds) < 8 else None
