from dataclasses import asdict
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from core.pagination import Cursor, Page, paginate
from notifications.delivery import build_payload
from notifications.models import AlertKind, Delivery

INBOX_PAGE_SIZE = 30


def get_inbox_page(*, device_id: UUID, language: str, cursor: Cursor | None) -> Page:
    """Return a device's entries in `language`, newest first. An unknown device has none."""
    deliveries = (
        Delivery.objects.filter(device__public_id=device_id)
        # Such an entry quotes a post, which must be unreachable from the moment it expires.
        .exclude(alert__kind=AlertKind.FOLLOWED, alert__expires_at__lte=timezone.now())
        .select_related("message__alert")
        # `paginate` breaks ties by `id`; an alert's id is unique within one inbox.
        .annotate(id=F("alert_id"))
    )
    page = paginate(deliveries, cursor=cursor, page_size=INBOX_PAGE_SIZE)
    entries = [
        {**asdict(build_payload(delivery.message, language)), "created_at": delivery.created_at}
        for delivery in page.results
    ]
    return Page(results=entries, next=page.next)
