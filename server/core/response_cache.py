"""Caches rendered JSON responses in Redis, with ETags and invalidation by tag."""

import gzip
import logging
from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from hashlib import sha256
from typing import Any, cast
from uuid import uuid4

from django.http import HttpResponse, HttpResponseNotModified
from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from redis import RedisError
from rest_framework.request import Request

from core.redis import build_redis_key, get_redis_client

logger = logging.getLogger(__name__)

MAX_AGE_SECONDS = 60
REBUILD_TIMEOUT_SECONDS = 3
LOCK_POLL_SECONDS = 0.02


@dataclass(frozen=True, kw_only=True)
class ResponsePart:
    """One field of a composed response, which is also cached by itself under `key`."""

    name: str
    key: str
    tags: Sequence[str]
    build_value: Callable[[], Any]


def get_cached_response(
    request: Request, *, key: str, tags: Sequence[str], build_body: Callable[[], Any]
) -> HttpResponse:
    """Respond with `build_body()`, reused under `key` until it expires or a tag is invalidated."""

    def build_entry() -> bytes:
        return render_body(build_body())

    return _respond_from_cache(request, key, tags, build_entry, build_fallback=build_entry)


def get_composed_response(
    request: Request, *, key: str, parts: Sequence[ResponsePart]
) -> HttpResponse:
    """Respond with an object of `parts`. Renewing it rebuilds only the parts that are outdated.

    Without an invalidation, a value can be up to twice MAX_AGE_SECONDS old.
    """
    return _respond_from_cache(
        request,
        key,
        [tag for part in parts for tag in part.tags],
        lambda: _compress(b"{%b}" % b",".join(map(_get_or_build_field, parts))),
        build_fallback=lambda: render_body({part.name: part.build_value() for part in parts}),
    )


def invalidate_tag(tag: str) -> None:
    # Without Redis, entries still expire after MAX_AGE_SECONDS.
    with suppress(RedisError):
        get_redis_client().set(_build_version_key(tag), uuid4().hex)


def render_body(body: Any) -> bytes:
    return _compress(CamelCaseJSONRenderer().render(body))


def _respond_from_cache(
    request: Request,
    key: str,
    tags: Sequence[str],
    build_entry: Callable[[], bytes],
    *,
    build_fallback: Callable[[], bytes],
) -> HttpResponse:
    try:
        compressed_body = _get_or_build_entry(key, tags, build_entry)
    except RedisError as error:
        logger.warning("Response cache is unavailable: %s", type(error).__name__)
        compressed_body = build_fallback()
    return _build_http_response(request, compressed_body)


def _get_or_build_field(part: ResponsePart) -> bytes:
    """Return `"name":value` as JSON."""
    json_object = _get_or_build_entry(
        f"part:{part.name}:{part.key}",
        part.tags,
        lambda: CamelCaseJSONRenderer().render({part.name: part.build_value()}),
    )
    return json_object.removeprefix(b"{").removesuffix(b"}")


def _get_or_build_entry(key: str, tags: Sequence[str], build_entry: Callable[[], bytes]) -> bytes:
    entry_key = build_redis_key(f"response:{key}")
    version, content = _read_entry(entry_key, tags)
    if content is not None:
        return content

    client = get_redis_client()
    with client.lock(
        f"{entry_key}:lock",
        timeout=REBUILD_TIMEOUT_SECONDS,
        sleep=LOCK_POLL_SECONDS,
        raise_on_release_error=False,
    ):
        # The previous holder of the lock may have rebuilt the entry.
        version, content = _read_entry(entry_key, tags)
        if content is None:
            content = build_entry()
            client.set(entry_key, version + content, ex=MAX_AGE_SECONDS)
            logger.debug("Rebuilt %s", key)
        return content


def _read_entry(entry_key: str, tags: Sequence[str]) -> tuple[bytes, bytes | None]:
    """Return the current version of `tags`, and the content if it was built at that version."""
    keys = [entry_key, *map(_build_version_key, tags)]
    entry, *tag_versions = cast(list[bytes | None], get_redis_client().mget(keys))
    version = b",".join(tag_version or b"" for tag_version in tag_versions) + b"\n"
    if entry is None or not entry.startswith(version):
        return version, None
    return version, entry.removeprefix(version)


def _build_version_key(tag: str) -> str:
    return build_redis_key(f"response-version:{tag}")


def _compress(content: bytes) -> bytes:
    # A fixed `mtime` gives equal bodies equal bytes, and therefore equal ETags.
    return gzip.compress(content, compresslevel=6, mtime=0)


def _build_http_response(request: Request, compressed_body: bytes) -> HttpResponse:
    etag = f'W/"{sha256(compressed_body).hexdigest()[:32]}"'
    headers = {
        "ETag": etag,
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding, Accept-Language",
    }
    if etag in request.META.get("HTTP_IF_NONE_MATCH", ""):
        return HttpResponseNotModified(headers=headers)

    if "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", ""):
        body = compressed_body
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(compressed_body)
    return HttpResponse(body, content_type="application/json", headers=headers)
