from typing import Any

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.response_cache import get_cached_response
from core.views import PublicView
from sources.registry import get_sources
from sources.serializers import SourceSerializer
from sources.status import get_provider_states


class SourceListView(PublicView):
    @extend_schema(responses=SourceSerializer(many=True))
    def get(self, request: Request) -> HttpResponse:
        return get_cached_response(
            request, key="sources", tags=list(get_sources()), build_body=_serialize_sources
        )


def _serialize_sources() -> Any:
    sources = [
        {"name": source.name, "providers": get_provider_states(source)}
        for source in get_sources().values()
    ]
    return SourceSerializer(sources, many=True).data
