from collections.abc import Callable, Sized
from dataclasses import dataclass
from datetime import timedelta
from typing import Any


@dataclass(frozen=True, kw_only=True)
class Provider:
    # Also the key of the base URL in `settings.PROVIDER_URLS`.
    key: str
    # Short name for labels, full attribution, and the site that users can open.
    name: str
    credit: str
    url: str
    interval: timedelta
    # Downloads and parses, stores nothing, and raises ProviderError on failure.
    fetch: Callable[[], Sized]
    # Saves the result of `fetch`. Runs in one transaction with the status update.
    store: Callable[[Any], None]
    # A fallback is fetched only while every other provider of its source is unavailable.
    is_fallback: bool = False


@dataclass(frozen=True)
class Source:
    name: str
    # Fallbacks come last.
    providers: tuple[Provider, ...]


_sources: dict[str, Source] = {}


def register_source(name: str, *providers: Provider) -> Source:
    _sources[name] = Source(name, providers)
    return _sources[name]


def get_sources() -> dict[str, Source]:
    """Return every source by name."""
    return _sources
