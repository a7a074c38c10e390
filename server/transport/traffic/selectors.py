from datetime import timedelta

from django.db.models import Window
from django.db.models.functions import RowNumber
from django.utils import timezone

from transport.traffic.models import TrafficAlert, TrafficCategory

# Keeps one provider's long list from displacing the others.
MAX_ALERTS_PER_PROVIDER = 15
# Works, detours and road damage last for months, but a listed incident is soon history.
MAX_INCIDENT_AGE = timedelta(days=3)


def get_traffic_alerts() -> list[TrafficAlert]:
    """Return the listed alerts of every provider, newest first."""
    ordering = ["-created_at", "id"]
    return list(
        TrafficAlert.objects.filter(is_listed=True)
        .exclude(
            category=TrafficCategory.INCIDENT, created_at__lt=timezone.now() - MAX_INCIDENT_AGE
        )
        .annotate(rank=Window(RowNumber(), partition_by="provider_key", order_by=ordering))
        .filter(rank__lte=MAX_ALERTS_PER_PROVIDER)
        .order_by(*ordering)
    )
