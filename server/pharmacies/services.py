from dataclasses import asdict, fields

from django.utils import timezone

from pharmacies.models import Schedule, Shift
from pharmacies.parser import ShiftEntry

KEY_FIELDS = ["pharmacy_id", "date"]


def store_shifts(entries: list[ShiftEntry]) -> None:
    """Keep each shift until it ends: after midnight, MINSAL may omit one that is still open."""
    # A permanent row has no end, so only its absence from the list can retire it.
    Shift.objects.filter(schedule=Schedule.PERMANENT).delete()
    Shift.objects.bulk_create(
        [Shift(**asdict(entry)) for entry in entries],
        update_conflicts=True,
        unique_fields=KEY_FIELDS,
        update_fields=[field.name for field in fields(ShiftEntry) if field.name not in KEY_FIELDS],
    )
    Shift.objects.filter(closes_at__lte=timezone.now()).delete()
