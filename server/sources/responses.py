from collections.abc import Callable
from typing import Any

from sources.registry import Source
from sources.serializers import SourceStateSerializer
from sources.status import SourceState, get_source_state

SourceResponse = dict[str, Any]


def build_source_response(source: Source, serialize_data: Callable[[], Any]) -> SourceResponse:
    return build_state_response(get_source_state(source), serialize_data)


def build_state_response(state: SourceState, serialize_data: Callable[[], Any]) -> SourceResponse:
    """Return `{data, source}`. `data` is None until the first successful refresh."""
    return {
        "data": serialize_data() if state.fetched_at else None,
        "source": SourceStateSerializer(state).data,
    }
