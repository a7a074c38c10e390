"""Writes the daily summary."""

from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from assistant.answers.indicators import describe_value, get_indicator_name
from assistant.answers.wording import join_items
from assistant.models import DailySummary
from assistant.selectors import SUMMARY_PERIOD, get_last_summary_time, get_top_stories
from assistant.serializers import (
    SummaryEarthquakeSerializer,
    SummaryIndicatorSerializer,
    SummaryStorySerializer,
)
from core.formatting import format_number
from core.response_cache import invalidate_tag
from earthquakes.models import Earthquake
from earthquakes.places import format_place
from earthquakes.source import EARTHQUAKES_SOURCE
from indicators.selectors import Indicator, get_indicators
from indicators.source import INDICATORS_SOURCE
from news.source import NEWS_SOURCE
from news.stories import Story
from sources.models import ProviderStatus

SUMMARY_TAG = "daily_summary"
NOTABLE_MAGNITUDE = 4.5
MAX_EARTHQUAKE_COUNT = 3
SUMMARY_RETENTION = timedelta(days=30)


def write_summary_if_due() -> None:
    """Write the summary if none was written since the last 07:00, as on the first start."""
    is_written = DailySummary.objects.filter(created_at__gte=get_last_summary_time()).exists()
    if not is_written and _have_sources_been_attempted():
        write_summary()


def write_summary() -> None:
    """Write or replace today's summary in every language. Without news, write nothing."""
    stories = get_top_stories()
    if not stories:
        return

    now = timezone.now()
    earthquakes = list(
        Earthquake.objects.filter(
            magnitude__gte=NOTABLE_MAGNITUDE, time__gte=now - SUMMARY_PERIOD
        ).order_by("-magnitude")[:MAX_EARTHQUAKE_COUNT]
    )
    indicators = [indicator for indicator in get_indicators() if not indicator.is_stale]
    with transaction.atomic():
        for language, _name in settings.LANGUAGES:
            with translation.override(language):
                content = {
                    "text": _compose_text(stories, earthquakes, indicators),
                    "stories": SummaryStorySerializer(map(_flatten_story, stories), many=True).data,
                    "earthquakes": SummaryEarthquakeSerializer(
                        map(_flatten_earthquake, earthquakes), many=True
                    ).data,
                    "indicators": SummaryIndicatorSerializer(
                        map(_flatten_indicator, indicators), many=True
                    ).data,
                }
            DailySummary.objects.update_or_create(
                date=timezone.localdate(now),
                locale=language,
                defaults={**content, "created_at": now},
            )
        DailySummary.objects.filter(created_at__lt=now - SUMMARY_RETENTION).delete()
    invalidate_tag(SUMMARY_TAG)


def _have_sources_been_attempted() -> bool:
    """On the first start, a summary must wait for the first refresh of each of its providers."""
    keys = [
        provider.key
        for source in (NEWS_SOURCE, EARTHQUAKES_SOURCE, INDICATORS_SOURCE)
        for provider in source.providers
        if not provider.is_fallback
    ]
    return ProviderStatus.objects.filter(key__in=keys).count() == len(keys)


def _flatten_story(story: Story) -> dict[str, object]:
    lead = story.lead
    return {
        "title": lead.title,
        "source": lead.source,
        "url": lead.url,
        "published_at": lead.published_at,
        "outlet_count": story.outlet_count,
    }


def _flatten_earthquake(earthquake: Earthquake) -> dict[str, object]:
    return {
        "id": earthquake.id,
        "magnitude": earthquake.magnitude,
        "place": format_place(earthquake.place),
        "time": earthquake.time,
    }


def _flatten_indicator(indicator: Indicator) -> dict[str, object]:
    return {
        "code": indicator.code,
        "value": indicator.latest.value,
        "prev_value": indicator.previous.value if indicator.previous else None,
    }


def _compose_text(
    stories: list[Story], earthquakes: list[Earthquake], indicators: list[Indicator]
) -> str:
    lines = [
        _("Most covered stories (headlines in Spanish):"),
        *(f"• {story.lead.title} ({story.lead.source})" for story in stories),
    ]
    if earthquakes:
        events = join_items(
            f"{format_number(item.magnitude, decimal_count=1)} ({format_place(item.place)})"
            for item in earthquakes
        )
        lines.append(_("Notable earthquakes: %(events)s.") % {"events": events})
    if indicators:
        values = join_items(
            _("%(name)s at %(value)s")
            % {
                "name": get_indicator_name(item.code),
                "value": describe_value(item.code, item.latest.value),
            }
            for item in indicators
        )
        lines.append(_("Indicators: %(values)s.") % {"values": values})
    return "\n".join([*lines, _("Informational only")])
