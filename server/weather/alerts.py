"""The extreme weather rule: each alert is pushed once, and a type at most once a day."""

from datetime import date, datetime, time

from django.utils import timezone
from django.utils.translation import gettext as _

from communes.catalog import Commune
from notifications.alerts import AlertKind, Audience, Message, record_alert
from weather.messages import describe_alert
from weather.models import AlertAnnouncement
from weather.selectors import Snapshot
from weather.thresholds import ONE_DAY, Alert

# A new day enters the alert horizon at midnight; its alerts wait until people are awake.
EARLIEST_ADVANCE_NOTICE = time(7)


def record_weather_alerts(snapshots: list[Snapshot]) -> None:
    for snapshot in snapshots:
        now = timezone.localtime(timezone=snapshot.commune.time_zone)
        for alert in snapshot.alerts:
            is_due = alert.date == now.date() or now.time() >= EARLIEST_ADVANCE_NOTICE
            if is_due and _claim_push(alert, snapshot.commune, push_date=now.date()):
                _record_push(alert, snapshot.commune, push_date=now.date())

    AlertAnnouncement.objects.filter(alert_date__lt=timezone.localdate() - ONE_DAY).delete()


def _claim_push(alert: Alert, commune: Commune, *, push_date: date) -> bool:
    """Return False if `alert` was pushed before, or another of its type was on `push_date`."""
    announcements = AlertAnnouncement.objects.filter(commune_code=commune.code, type=alert.type)
    if announcements.filter(push_date=push_date).exists():
        return False
    _announcement, is_new = announcements.get_or_create(
        commune_code=commune.code,
        type=alert.type,
        alert_date=alert.date,
        defaults={"push_date": push_date},
    )
    return is_new


def _record_push(alert: Alert, commune: Commune, *, push_date: date) -> None:
    # The text says "today" or "tomorrow", which is false after midnight.
    midnight = datetime.combine(push_date + ONE_DAY, time.min, commune.time_zone)
    record_alert(
        kind=AlertKind.EXTREME_WEATHER,
        event_key=f"extreme-weather:{commune.code}:{alert.type}:{push_date}",
        # A device that changes commune must not get the type again.
        dedupe_key=f"extreme-weather:{alert.type}:{push_date}",
        expires_at=min(alert.ends_at, midnight),
        path="weather",
        audience=Audience(commune_codes=[commune.code]),
        render_message=lambda commune: _render_message(alert, commune),
    )


def _render_message(alert: Alert, commune: Commune) -> Message:
    title, text = describe_alert(alert, commune)
    return Message(
        title=_("%(alert)s in %(commune)s") % {"alert": title, "commune": commune.name}, body=text
    )
