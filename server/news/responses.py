from news.selectors import get_latest_stories
from news.serializers import StorySerializer, TopStorySerializer
from news.source import NEWS_SOURCE
from sources.responses import SourceResponse, build_source_response
from sources.serializers import build_response_schema
from sources.tiles import HomeTile

# The app shows three, after it skips those in the daily summary card.
TILE_STORY_COUNT = 6

NEWS_SCHEMA = build_response_schema("NewsResponse", StorySerializer(many=True, allow_null=True))


def build_news_response() -> SourceResponse:
    return build_source_response(
        NEWS_SOURCE, lambda: StorySerializer(get_latest_stories(), many=True).data
    )


def build_tile_response() -> SourceResponse:
    return build_source_response(
        NEWS_SOURCE,
        lambda: TopStorySerializer(get_latest_stories(limit=TILE_STORY_COUNT), many=True).data,
    )


HOME_TILE = HomeTile(
    name="news",
    schema=build_response_schema(
        "NewsTileResponse", TopStorySerializer(many=True, allow_null=True)
    ),
    tags=(NEWS_SOURCE.name,),
    build_response=lambda commune, language: build_tile_response(),
    build_cache_key=lambda commune, language: "",
)
