from datetime import datetime, time, timedelta
from hashlib import sha256

from django.utils import timezone

from sources.models import ProviderStatus
from transport.dates import build_santiago_time
from transport.traffic.alerts import record_street_alerts
from transport.traffic.models import TrafficAlert
from transport.traffic.reports import TrafficReport

# After a longer gap, an item that is new to us may have been published hours ago.
MAX_POLL_GAP = timedelta(minutes=90)
UNLISTED_RETENTION = timedelta(days=30)
REVISABLE_FIELDS = ["category", "place", "text", "url", "lat", "lng", "is_listed", "last_listed_at"]


def store_reports(provider_key: str, reports: list[TrafficReport]) -> None:
    """Replace the listed alerts of one provider, and notify the new ones."""
    now = timezone.now()
    previous_poll_at = (
        ProviderStatus.objects.filter(key=provider_key, last_success_at__gte=now - MAX_POLL_GAP)
        .values_list("last_success_at", flat=True)
        .first()
    )
    alerts = [_build_alert(provider_key, report, now, previous_poll_at) for report in reports]
    alerts_by_id = {alert.id: alert for alert in alerts}

    stored_alerts = TrafficAlert.objects.filter(provider_key=provider_key)
    known_ids = set(stored_alerts.values_list("id", flat=True))
    stored_alerts.update(is_listed=False)
    TrafficAlert.objects.bulk_create(
        alerts_by_id.values(),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=REVISABLE_FIELDS,
    )
    stored_alerts.filter(last_listed_at__lt=now - UNLISTED_RETENTION).delete()
    record_street_alerts([alert for alert in alerts_by_id.values() if alert.id not in known_ids])


def _build_alert(
    provider_key: str, report: TrafficReport, now: datetime, previous_poll_at: datetime | None
) -> TrafficAlert:
    today = timezone.localdate(now)
    # A detour can be announced ahead of its start date.
    published_on = min(report.published_on or today, today)
    # Providers give only a date. An item that appeared since the previous poll is from about now.
    has_time = (
        previous_poll_at is not None
        and report.published_on is not None
        and published_on >= timezone.localdate(previous_poll_at)
    )
    lat, lng = report.position or (None, None)
    return TrafficAlert(
        id=sha256(f"{provider_key}:{report.external_id}".encode()).hexdigest()[:24],
        provider_key=provider_key,
        category=report.category,
        place=report.place,
        text=report.text,
        url=report.url,
        lat=lat,
        lng=lng,
        created_at=now if has_time else build_santiago_time(published_on, time.min),
        has_time=has_time,
        is_listed=True,
        last_listed_at=now,
    )
