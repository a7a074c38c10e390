from django.db import transaction
from django.utils import timezone

from weather.alerts import record_weather_alerts
from weather.forecast import Forecast
from weather.models import CommuneForecast
from weather.selectors import get_current_snapshots


@transaction.atomic
def store_forecasts(forecasts: dict[str, Forecast]) -> None:
    """Replace the forecast of each commune code in `forecasts`, and push its new alerts."""
    now = timezone.now()
    CommuneForecast.objects.bulk_create(
        [
            CommuneForecast(
                commune_code=commune_code,
                fetched_at=now,
                hours=[vars(hour) for hour in forecast.hours],
                days=[vars(day) for day in forecast.days],
            )
            for commune_code, forecast in forecasts.items()
        ],
        update_conflicts=True,
        unique_fields=["commune_code"],
        update_fields=["fetched_at", "hours", "days"],
    )
    record_weather_alerts(get_current_snapshots(forecasts.keys()))
