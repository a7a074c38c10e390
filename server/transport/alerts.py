"""What the subway and street rules of the Santiago traffic notification share."""

from collections.abc import Callable
from datetime import timedelta

from django.utils import timezone

from communes.catalog import get_communes
from notifications.alerts import AlertKind, Audience, Message, record_alert

HOURLY_LIMIT = 3
ALERT_LIFETIME = timedelta(minutes=30)


def record_traffic_alert(*, event_key: str, render_message: Callable[[], Message]) -> None:
    commune_codes = [code for code, item in get_communes().items() if item.is_greater_santiago]
    record_alert(
        kind=AlertKind.TRAFFIC,
        event_key=event_key,
        expires_at=timezone.now() + ALERT_LIFETIME,
        path="transport",
        audience=Audience(commune_codes=commune_codes),
        render_message=lambda commune: render_message(),
        hourly_limit=HOURLY_LIMIT,
    )
