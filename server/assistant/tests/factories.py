from django.conf import settings
from django.utils import timezone

from assistant.models import DailySummary


def create_daily_summary(*, title="Sistema frontal llega a la zona central", date=None):
    story = {
        "title": title,
        "source": "Cooperativa",
        "url": "https://example.cl/sistema-frontal",
        "published_at": timezone.now().isoformat(),
        "outlet_count": 3,
    }
    for language, _name in settings.LANGUAGES:
        DailySummary.objects.create(
            date=date or timezone.localdate(),
            locale=language,
            text=title,
            stories=[story],
            earthquakes=[],
            indicators=[],
        )
