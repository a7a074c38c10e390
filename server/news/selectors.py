from collections import Counter
from datetime import datetime, timedelta

from django.db.models import Max

from news.models import NewsItem
from news.stories import Story, group_stories

DEFAULT_STORY_COUNT = 30
LATEST_WINDOW = timedelta(hours=24)
# Keeps the most frequent publisher from filling the list with stories that no other one carries.
MAX_EXCLUSIVE_STORIES_PER_OUTLET = 10


def get_stories(
    *, since: datetime, until: datetime, limit: int = DEFAULT_STORY_COUNT
) -> list[Story]:
    """Return the stories published in the period: most outlets first, then newest first."""
    items = NewsItem.objects.filter(published_at__range=(since, until))
    stories = group_stories(items.order_by("-published_at", "id"))
    stories.sort(key=lambda story: story.outlet_count, reverse=True)
    return _limit_exclusive_stories(stories)[:limit]


def get_latest_stories(*, limit: int = DEFAULT_STORY_COUNT) -> list[Story]:
    # The window ends at the newest headline, so the last stories outlast a long outage.
    until = NewsItem.objects.aggregate(newest=Max("published_at"))["newest"]
    return get_stories(since=until - LATEST_WINDOW, until=until, limit=limit) if until else []


def _limit_exclusive_stories(stories: list[Story]) -> list[Story]:
    exclusive_counts: Counter[str] = Counter()
    kept_stories = []
    for story in stories:
        if story.outlet_count == 1:
            exclusive_counts[story.lead.outlet_key] += 1
            if exclusive_counts[story.lead.outlet_key] > MAX_EXCLUSIVE_STORIES_PER_OUTLET:
                continue
        kept_stories.append(story)
    return kept_stories
