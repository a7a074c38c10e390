from datetime import datetime

from django.db import models

from communes.catalog import Commune, get_commune
from core.geo import Position


class Schedule(models.TextChoices):
    # Open from `opens_at` to `closes_at`.
    SHIFT = "shift"
    # Open 24 hours every day, for as long as MINSAL lists it. It has no `opens_at` or `closes_at`.
    PERMANENT = "permanent"
    # On duty on `date`, at hours that MINSAL does not give. The timestamps span that day.
    UNCONFIRMED = "unconfirmed"


class Shift(models.Model):
    """One pharmacy's duty, starting on `date`."""

    pharmacy_id = models.CharField(max_length=12)
    date = models.DateField()
    name = models.TextField()
    address = models.TextField()
    commune_code = models.CharField(max_length=5)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    # E.164, or empty when the published number is not valid.
    phone = models.CharField(max_length=12, blank=True)
    schedule = models.CharField(max_length=11, choices=Schedule)
    opens_at = models.DateTimeField(null=True)
    closes_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["pharmacy_id", "date"], name="unique_pharmacy_date"),
        )

    @property
    def commune(self) -> Commune:
        return get_commune(self.commune_code)

    @property
    def position(self) -> Position | None:
        return None if self.lat is None or self.lng is None else Position(self.lat, self.lng)

    def is_open_at(self, instant: datetime) -> bool:
        if self.opens_at is None or self.closes_at is None:
            return True
        return self.schedule == Schedule.SHIFT and self.opens_at <= instant < self.closes_at
