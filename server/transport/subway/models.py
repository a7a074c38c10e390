from dataclasses import dataclass

from django.db import models

LINE_NAMES = ("L1", "L2", "L3", "L4", "L4A", "L5", "L6")


class LineState(models.TextChoices):
    NORMAL = "normal"
    DELAYED = "delayed"
    PARTIAL = "partial"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class StationState(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"
    ENTRANCES_CLOSED = "entrances_closed"
    INTERCHANGE_CLOSED = "interchange_closed"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class Station:
    name: str
    state: str


class SubwayLine(models.Model):
    name = models.CharField(primary_key=True, max_length=3)
    # What Metro reports, which does not reflect the nightly closure.
    state = models.CharField(max_length=7, choices=LineState)
    message = models.TextField(blank=True)
    # The fields of each Station, from one terminal to the other.
    stations = models.JSONField()
    updated_at = models.DateTimeField()
    # The state that the push rule last handled, and the last service day that confirmed it.
    announced_state = models.CharField(max_length=7, choices=LineState)
    announced_on = models.DateField()
