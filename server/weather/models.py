from datetime import date, datetime
from typing import Any

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from weather.forecast import Day, Forecast, Hour

# The fields of Hour and Day that JSON holds as ISO 8601 text.
TEMPORAL_FIELD_TYPES: dict[str, type[date]] = {
    "date": date,
    "time": datetime,
    "starts_at": datetime,
    "sunrise": datetime,
    "sunset": datetime,
}


class AlertType(models.TextChoices):
    STORM = "storm"
    RAIN = "rain"
    WIND = "wind"
    HEAT = "heat"
    COLD = "cold"


class CommuneForecast(models.Model):
    """A commune's latest forecast. It is always read and replaced whole, so it is one row."""

    commune_code = models.CharField(primary_key=True, max_length=5)
    fetched_at = models.DateTimeField()
    hours = models.JSONField(encoder=DjangoJSONEncoder)
    days = models.JSONField(encoder=DjangoJSONEncoder)

    def decode_forecast(self) -> Forecast:
        return Forecast(
            hours=[Hour(**_decode_fields(hour)) for hour in self.hours],
            days=[Day(**_decode_fields(day)) for day in self.days],
        )


class AlertAnnouncement(models.Model):
    """Assigns an alert to the one local day on which it is pushed."""

    commune_code = models.CharField(max_length=5)
    type = models.CharField(max_length=5, choices=AlertType)
    alert_date = models.DateField()
    push_date = models.DateField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["commune_code", "type", "alert_date"], name="unique_weather_alert"
            ),
            models.UniqueConstraint(
                fields=["commune_code", "type", "push_date"], name="unique_weather_push_per_day"
            ),
        )


def _decode_fields(fields: dict[str, Any]) -> dict[str, Any]:
    return fields | {
        name: field_type.fromisoformat(fields[name])
        for name, field_type in TEMPORAL_FIELD_TYPES.items()
        if fields.get(name)
    }
