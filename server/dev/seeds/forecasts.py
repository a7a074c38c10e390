from django.conf import settings

from communes.catalog import get_communes
from core.response_cache import invalidate_tag
from weather.services import store_forecasts
from weather.source import WEATHER_SOURCE, fetch_forecasts

BATCH_SIZE = 100


def load_seed() -> None:
    """Give every commune a forecast at once. The schedule takes two hours to reach them all."""
    # These requests would spend most of the real provider's quota for one minute.
    if not settings.USES_SAMPLE_DATA:
        return
    communes = list(get_communes().values())
    for index in range(0, len(communes), BATCH_SIZE):
        store_forecasts(fetch_forecasts(communes[index : index + BATCH_SIZE]))
    invalidate_tag(WEATHER_SOURCE.name)
