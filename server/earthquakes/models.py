from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models

from core.geo import Position

MAX_ID_LENGTH = 48


class Agency(models.TextChoices):
    CSN = "csn"
    USGS = "usgs"


class Earthquake(models.Model):
    """One event, with the values of its preferred solution."""

    # The id of the first solution. It never changes, so links and pushes stay valid.
    id = models.CharField(primary_key=True, max_length=MAX_ID_LENGTH)
    # Every id that an agency has given to the event, as `<agency>-<id>`.
    aliases = ArrayField(models.CharField(max_length=MAX_ID_LENGTH))
    agency = models.CharField(max_length=4, choices=Agency)
    time = models.DateTimeField(db_index=True)
    magnitude = models.FloatField()
    magnitude_type = models.TextField(blank=True)
    depth_km = models.FloatField()
    lat = models.FloatField()
    lng = models.FloatField()
    # The agency's own text. `places.format_place` translates it.
    place = models.TextField(blank=True)
    is_felt = models.BooleanField(default=False)
    url = models.TextField()

    class Meta:
        ordering = ("-time", "id")
        indexes = (GinIndex(fields=["aliases"], name="earthquake_aliases"),)

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)
