from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from communes.catalog import Commune
from sources.responses import SourceResponse


@dataclass(frozen=True, kw_only=True)
class HomeTile:
    """One field of the `/home` response."""

    name: str
    # The OpenAPI description, from `build_response_schema`.
    schema: Any
    # Invalidating one of these tags renews `/home`. A source's name is its tag.
    tags: tuple[str, ...]
    # Takes the commune and the language. Returns None where the tile does not apply.
    build_response: Callable[[Commune, str], SourceResponse | None]
    # Takes the same arguments. Calls with an equal key share one cached response.
    build_cache_key: Callable[[Commune, str], str] = lambda commune, language: (
        f"{commune.code}:{language}"
    )
