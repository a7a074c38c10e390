"""The push rule. `notifications` compares the magnitude with each device's minimum and radius."""

from datetime import timedelta
from functools import partial

from django.utils.translation import gettext

from communes.catalog import Commune
from core.formatting import format_number, format_time
from core.geo import compute_distance_km
from earthquakes.models import Earthquake
from earthquakes.places import format_place
from notifications.alerts import AlertKind, Audience, Message, record_alert

ALERT_LIFETIME = timedelta(minutes=60)


def record_earthquake_alert(earthquake: Earthquake) -> None:
    record_alert(
        kind=AlertKind.EARTHQUAKE,
        # The id survives revisions and merges, so a device gets the event once.
        event_key=f"earthquake:{earthquake.id}",
        expires_at=earthquake.time + ALERT_LIFETIME,
        path=f"earthquakes/{earthquake.id}",
        audience=Audience(magnitude=earthquake.magnitude, origin=earthquake.position),
        render_message=partial(_render_message, earthquake),
    )


def _render_message(earthquake: Earthquake, commune: Commune) -> Message:
    title = gettext("Magnitude %(magnitude)s earthquake") % {
        "magnitude": format_number(earthquake.magnitude, decimal_count=1)
    }
    body = gettext(
        "%(place)s, at %(time)s. %(distance)s km from %(commune)s. Source: %(agency)s."
    ) % {
        "place": format_place(earthquake.place),
        "time": format_time(earthquake.time, commune.time_zone),
        "distance": format_number(compute_distance_km(commune.position, earthquake.position)),
        "commune": commune.name,
        "agency": earthquake.agency.upper(),
    }
    return Message(title=title, body=body)
