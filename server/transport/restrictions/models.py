from datetime import time

from django.db import models

# The regular season, as (month, day).
SEASON_START = (5, 1)
SEASON_END = (8, 31)


class RestrictionCalendar(models.Model):
    """One year's permanent restriction. A row overrides the bundled calendar of its year."""

    year = models.PositiveSmallIntegerField(primary_key=True)
    start_date = models.DateField()
    end_date = models.DateField()
    start_time = models.TimeField(default=time(7, 30))
    end_time = models.TimeField(default=time(21, 0))
    # Five lists of last plate digits, Monday to Friday.
    catalytic_digits = models.JSONField()
    non_catalytic_digits = models.JSONField()
    # ISO dates of holidays that the `holidays` package does not list.
    extra_holidays = models.JSONField(default=list)
    credit = models.TextField()


class EpisodeLevel(models.TextChoices):
    """From the mildest to the most severe."""

    ALERT = "alerta"
    PRE_EMERGENCY = "preemergencia"
    EMERGENCY = "emergencia"


class Episode(models.Model):
    """A pollution episode. The authority chooses its extra digits, and only `url` lists them."""

    date = models.DateField(primary_key=True)
    level = models.CharField(max_length=13, choices=EpisodeLevel)
    url = models.TextField()

    @property
    def may_add_digits(self) -> bool:
        return self.level == EpisodeLevel.EMERGENCY

    @property
    def may_add_non_catalytic_digits(self) -> bool:
        return self.level != EpisodeLevel.ALERT
