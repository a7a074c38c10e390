from datetime import datetime, time, timedelta

from django.utils import timezone

from communes.catalog import Commune

DAILY_QUESTION_LIMIT = 20
DAILY_MENTION_LIMIT = 20
# A mobile carrier puts many devices behind one address.
DAILY_ADDRESS_LIMIT = 2000


def get_next_midnight(commune: Commune) -> datetime:
    """Return the instant at which the daily limits reset in `commune`."""
    tomorrow = timezone.localdate(timezone=commune.time_zone) + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, tzinfo=commune.time_zone)
