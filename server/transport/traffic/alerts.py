"""Notifies new street incidents and road closures."""

from functools import partial

from django.utils.translation import gettext as _

from notifications.alerts import Message
from transport.alerts import record_traffic_alert
from transport.traffic.models import TrafficAlert, TrafficCategory

# Works, bus detours and passable damage are planned or long-running.
URGENT_CATEGORIES = (TrafficCategory.INCIDENT, TrafficCategory.ROAD_CLOSURE)


def record_street_alerts(new_alerts: list[TrafficAlert]) -> None:
    for alert in new_alerts:
        # Without a time, the item is old or comes from a first import.
        if alert.has_time and alert.category in URGENT_CATEGORIES:
            record_traffic_alert(
                event_key=f"traffic:{alert.id}", render_message=partial(_render_message, alert)
            )


def _render_message(alert: TrafficAlert) -> Message:
    title = _("Traffic: %(place)s") % {"place": alert.place or "Santiago"}
    return Message(title=title, body=alert.text)
