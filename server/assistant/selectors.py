from dataclasses import dataclass
from datetime import datetime, time, timedelta

from django.utils import timezone

from assistant.models import DailySummary
from news.selectors import get_stories
from news.stories import Story

SUMMARY_TIME = time(7)
SUMMARY_PERIOD = timedelta(days=1)
SUMMARY_STORY_COUNT = 5


@dataclass(frozen=True)
class LeadStory:
    # The outlet's own headline, which is in Spanish for every user.
    title: str
    source: str
    url: str


def find_lead_story() -> LeadStory | None:
    """Return the first story of today's summary, or None without recent news."""
    if summary := DailySummary.objects.filter(date=timezone.localdate()).first():
        story = summary.stories[0]
        return LeadStory(story["title"], story["source"], story["url"])
    # In winter, 07:30 in Magallanes is 06:30 in Santiago, before the summary is written.
    lead = next((story.lead for story in get_top_stories()), None)
    return LeadStory(lead.title, lead.source, lead.url) if lead else None


def find_latest_summary(language: str) -> DailySummary | None:
    return DailySummary.objects.filter(locale=language).order_by("-date").first()


def get_top_stories() -> list[Story]:
    now = timezone.now()
    return get_stories(since=now - SUMMARY_PERIOD, until=now, limit=SUMMARY_STORY_COUNT)


def get_last_summary_time() -> datetime:
    """Return the most recent SUMMARY_TIME in Santiago."""
    now = timezone.localtime()
    day = now.date() if now.time() >= SUMMARY_TIME else now.date() - SUMMARY_PERIOD
    return timezone.make_aware(datetime.combine(day, SUMMARY_TIME))
