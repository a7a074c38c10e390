from dataclasses import dataclass

from django.utils import timezone

from assistant.models import DailySummary


@dataclass(frozen=True)
class LeadStory:
    # The outlet's own headline, which is in Spanish for every user.
    title: str
    source: str
    url: str


def find_lead_story() -> LeadStory | None:
    """Return the first story of today's summary, or None until that summary is written."""
    summary = DailySummary.objects.filter(date=timezone.localdate()).first()
    if summary is None:
        return None
    story = summary.stories[0]
    return LeadStory(title=story["title"], source=story["source"], url=story["url"])


def find_latest_summary(language: str) -> DailySummary | None:
    return DailySummary.objects.filter(locale=language).order_by("-date").first()
