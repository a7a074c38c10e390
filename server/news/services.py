from datetime import timedelta

from django.utils import timezone

from news.models import NewsItem
from news.parser import Headline

RETENTION = timedelta(days=7)


def store_headlines(headlines: list[Headline]) -> None:
    """Add `headlines` to the earlier ones: a feed covers only a few hours."""
    now = timezone.now()
    items = NewsItem.objects.bulk_create(
        [
            NewsItem(
                url=headline.url,
                title=headline.title,
                outlet_key=headline.outlet_key,
                # A date in the future would keep a headline first in the list.
                published_at=min(headline.published_at, now),
            )
            for headline in headlines
        ],
        update_conflicts=True,
        unique_fields=["url"],
        update_fields=["title"],
    )
    if items:
        newest_time = max(item.published_at for item in items)
        NewsItem.objects.filter(published_at__lt=newest_time - RETENTION).delete()
