from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework.request import Request

from communes.serializers import CommuneQuerySerializer
from core.requests import get_request_language, validate_query
from core.response_cache import get_cached_response
from core.serializers import ErrorSerializer
from core.views import PublicView
from home.tiles import HOME_TILES

HOME_TAGS = sorted({tag for tile in HOME_TILES for tag in tile.tags})
HOME_SCHEMA = inline_serializer(
    "HomeResponse", {tile.name: type(tile.schema)(allow_null=True) for tile in HOME_TILES}
)


class HomeView(PublicView):
    @extend_schema(
        parameters=[CommuneQuerySerializer], responses={200: HOME_SCHEMA, 400: ErrorSerializer}
    )
    def get(self, request: Request) -> HttpResponse:
        commune = validate_query(request, CommuneQuerySerializer)["commune"]
        language = get_request_language(request)
        return get_cached_response(
            request,
            key=f"home:{commune.code}:{language}",
            tags=HOME_TAGS,
            build_body=lambda: {
                tile.name: tile.build_response(commune, language) for tile in HOME_TILES
            },
        )
