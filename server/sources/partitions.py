"""For a source whose parts, such as communes or cinemas, are refreshed separately."""

from dataclasses import replace
from datetime import datetime, timedelta

from django.utils import timezone

from sources.registry import Source
from sources.status import SourceState, get_source_state


def get_partition_state(
    source: Source, *, fetched_at: datetime | None, max_age: timedelta
) -> SourceState:
    """Return the state of `source` for the part that was last stored at `fetched_at`."""
    state = get_source_state(source)
    is_current = fetched_at is not None and timezone.now() - fetched_at <= max_age
    return SourceState(
        is_available=state.is_available and is_current,
        fetched_at=fetched_at,
        providers=[
            replace(provider, is_available=provider.is_available and is_current)
            for provider in state.providers
        ],
    )
