from dataclasses import replace
from datetime import timedelta

from django.utils import timezone

from assistant.selectors import SUMMARY_PERIOD, find_latest_summary, get_last_summary_time
from assistant.serializers import DailySummarySerializer
from assistant.services.summaries import SUMMARY_TAG
from news.source import NEWS_SOURCE
from sources.responses import SourceResponse
from sources.serializers import SourceStateSerializer, build_response_schema
from sources.status import get_source_state
from sources.tiles import HomeTile

# How long after 07:00 the previous summary still counts as current.
WRITING_MARGIN = timedelta(minutes=5)

SUMMARY_SCHEMA = build_response_schema(
    "DailySummaryResponse", DailySummarySerializer(allow_null=True)
)


def build_summary_response(language: str) -> SourceResponse:
    """`source` lists the news outlets, and is available while the summary is current."""
    summary = find_latest_summary(language)
    due_at = get_last_summary_time()
    if timezone.now() < due_at + WRITING_MARGIN:
        due_at -= SUMMARY_PERIOD
    state = replace(
        get_source_state(NEWS_SOURCE),
        is_available=summary is not None and summary.created_at >= due_at,
        fetched_at=summary.created_at if summary else None,
    )
    return {
        "data": DailySummarySerializer(summary).data if summary else None,
        "source": SourceStateSerializer(state).data,
    }


HOME_TILE = HomeTile(
    name="daily_summary",
    schema=SUMMARY_SCHEMA,
    tags=(SUMMARY_TAG,),
    build_cache_key=lambda commune, language: language,
    build_response=lambda commune, language: build_summary_response(language),
)
