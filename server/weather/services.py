from django.utils import timezone

from weather.forecast import Forecast
from weather.models import CommuneForecast


def store_forecasts(forecasts: dict[str, Forecast]) -> None:
    """Replace the forecast of each commune code in `forecasts`."""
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
