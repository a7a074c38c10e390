from django.http import HttpResponse
from drf_spectacular.utils import inline_serializer
from rest_framework.request import Request

from communes.requests import extend_commune_schema, get_query_commune
from core.requests import get_request_language
from core.response_cache import get_cached_response
from core.views import PublicView
from home.tiles import HOME_TILES

HOME_TAGS = sorted({tag for tile in HOME_TILES for tag in tile.tags})
HOME_SCHEMA = inline_serializer(
    "HomeResponse", {tile.name: type(tile.schema)(allow_null=True) for tile in HOME_TILES}
)


class HomeView(PublicView):
    @extend_commune_schema(HOME_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        commune = get_query_commune(request)
        language = get_request_language(request)
        return get_cached_response(
            request,
            key=f"home:{commune.code}:{language}",
            tags=HOME_TAGS,
            build_body=lambda: {
                tile.name: tile.build_response(commune, language) for tile in HOME_TILES
            },
        )
