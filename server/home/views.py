from functools import partial

from django.http import HttpResponse
from drf_spectacular.utils import inline_serializer
from rest_framework.request import Request

from communes.requests import extend_commune_schema, get_query_commune
from core.requests import get_request_language
from core.response_cache import ResponsePart, get_composed_response
from core.views import PublicView
from home.tiles import HOME_TILES

HOME_SCHEMA = inline_serializer(
    "HomeResponse", {tile.name: type(tile.schema)(allow_null=True) for tile in HOME_TILES}
)


class HomeView(PublicView):
    @extend_commune_schema(HOME_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        commune = get_query_commune(request)
        language = get_request_language(request)
        parts = [
            ResponsePart(
                name=tile.name,
                key=tile.build_cache_key(commune, language),
                tags=tile.tags,
                build_value=partial(tile.build_response, commune, language),
            )
            for tile in HOME_TILES
        ]
        return get_composed_response(request, key=f"home:{commune.code}:{language}", parts=parts)
