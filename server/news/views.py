from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.response_cache import get_cached_response
from core.views import PublicView
from news.responses import NEWS_SCHEMA, build_news_response
from news.source import NEWS_SOURCE


class NewsView(PublicView):
    @extend_schema(responses=NEWS_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        return get_cached_response(
            request,
            key="news",
            tags=[NEWS_SOURCE.name],
            build_body=build_news_response,
        )
