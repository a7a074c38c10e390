"""Weather text for users, in the language of `translation.override`."""

from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from communes.catalog import Commune
from core.formatting import format_number, format_time
from weather.models import AlertType
from weather.thresholds import ONE_DAY, Alert

# WMO codes.
CONDITION_NAMES = [
    (range(0, 1), gettext_lazy("Clear")),
    (range(1, 2), gettext_lazy("Mostly clear")),
    (range(2, 3), gettext_lazy("Partly cloudy")),
    (range(3, 4), gettext_lazy("Cloudy")),
    (range(45, 50), gettext_lazy("Fog")),
    (range(50, 60), gettext_lazy("Drizzle")),
    (range(60, 70), gettext_lazy("Rain")),
    (range(70, 80), gettext_lazy("Snow")),
    (range(80, 85), gettext_lazy("Showers")),
    (range(85, 87), gettext_lazy("Snow")),
    (range(95, 100), gettext_lazy("Thunderstorm")),
]
ALERT_NAMES = {
    AlertType.STORM: gettext_lazy("Thunderstorm"),
    AlertType.RAIN: gettext_lazy("Heavy rain"),
    AlertType.WIND: gettext_lazy("Strong wind"),
    AlertType.HEAT: gettext_lazy("Extreme heat"),
    AlertType.COLD: gettext_lazy("Extreme cold"),
}
ALERT_TEXTS = {
    AlertType.STORM: gettext_lazy("Thunderstorms are expected %(period)s."),
    AlertType.RAIN: gettext_lazy("%(value)s mm expected %(period)s."),
    AlertType.WIND: gettext_lazy("Gusts of up to %(value)s km/h %(period)s."),
    AlertType.HEAT: gettext_lazy("Up to %(value)s °C %(period)s."),
    AlertType.COLD: gettext_lazy("Down to %(value)s °C %(period)s."),
}


def describe_condition(weather_code: int | None) -> str | None:
    return next((str(name) for codes, name in CONDITION_NAMES if weather_code in codes), None)


def format_temperature(temp_c: float) -> str:
    return f"{format_number(temp_c)}°"


def describe_alert(alert: Alert, commune: Commune) -> tuple[str, str]:
    """Return the title and the text of an alert for today or tomorrow."""
    is_today = alert.date == timezone.localdate(timezone=commune.time_zone)
    title = _("%(name)s today") if is_today else _("%(name)s tomorrow")
    values = {"value": format_number(alert.value), "period": _describe_period(alert, commune)}
    return title % {"name": ALERT_NAMES[alert.type]}, ALERT_TEXTS[alert.type] % values


def _describe_period(alert: Alert, commune: Commune) -> str:
    if alert.ends_at - alert.starts_at >= ONE_DAY:
        return _("during the day")
    start = format_time(alert.starts_at, commune.time_zone)
    end = format_time(alert.ends_at, commune.time_zone)
    return _("between %(start)s and %(end)s") % {"start": start, "end": end}
