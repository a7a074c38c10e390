from uuid import uuid4

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import User

MAX_PUSH_TOKEN_LENGTH = 1024


class AlertKind(models.TextChoices):
    """The values are the app's preference names and Android channel ids."""

    EARTHQUAKE = "quake"
    DAILY_WEATHER = "dailyWeather"
    EXTREME_WEATHER = "extremeWeather"
    TRAFFIC = "traffic"
    FOLLOWED = "followed"


PREFERENCE_FIELDS: dict[str, str] = {
    AlertKind.EARTHQUAKE: "is_earthquake_enabled",
    AlertKind.DAILY_WEATHER: "is_daily_weather_enabled",
    AlertKind.EXTREME_WEATHER: "is_extreme_weather_enabled",
    AlertKind.TRAFFIC: "is_traffic_enabled",
    AlertKind.FOLLOWED: "is_followed_enabled",
}


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(models.Model):
    # The app's X-Device-Id. It is a credential: never log it or show it to another client.
    public_id = models.UUIDField(unique=True)
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="devices")
    # Revoking this session unlinks `user`.
    session_id = models.UUIDField(null=True)
    commune_code = models.CharField(max_length=5)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    locale = models.CharField(max_length=2, choices=settings.LANGUAGES)
    platform = models.CharField(max_length=7, choices=Platform, blank=True)
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, blank=True)
    is_earthquake_enabled = models.BooleanField()
    is_daily_weather_enabled = models.BooleanField()
    is_extreme_weather_enabled = models.BooleanField()
    is_traffic_enabled = models.BooleanField()
    is_followed_enabled = models.BooleanField()
    min_magnitude = models.FloatField()
    # Null covers all of Chile.
    max_distance_km = models.PositiveSmallIntegerField(null=True)
    last_seen_at = models.DateTimeField()

    class Meta:
        indexes = (models.Index(fields=["commune_code"]), models.Index(fields=["push_token"]))


class Alert(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    event_key = models.CharField(max_length=200, unique=True)
    kind = models.CharField(max_length=14, choices=AlertKind)
    path = models.CharField(max_length=200)
    magnitude = models.FloatField(null=True)
    # A device gets one of the alerts that share a non-empty value.
    dedupe_key = models.CharField(max_length=200, blank=True)
    hourly_limit = models.PositiveSmallIntegerField(null=True)
    # A device with a higher id registered after the event, so no revision reaches it.
    last_device_id = models.BigIntegerField()
    expires_at = models.DateTimeField(db_index=True)


class AlertMessage(models.Model):
    """The text of an alert for one commune."""

    alert = models.ForeignKey(Alert, models.CASCADE, related_name="messages", db_index=False)
    commune_code = models.CharField(max_length=5)
    # From the commune to the alert's origin, or 0 for an alert without one.
    distance_km = models.FloatField()
    # `{language: {"title": ..., "body": ...}}`
    translations = models.JSONField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["alert", "commune_code"], name="unique_alert_message"),
        )


class PendingBatch(models.Model):
    """Part of an alert's audience. The row exists until each of its devices has been sent to."""

    alert = models.ForeignKey(Alert, models.CASCADE, related_name="batches")
    device_ids = ArrayField(models.BigIntegerField())
    # The AlertMessage of the device at the same index.
    message_ids = ArrayField(models.BigIntegerField())


class Delivery(models.Model):
    """The record that a device has an alert, and its inbox entry.

    The foreign keys have no constraints, which would add three lookups to every row of a fan-out.
    """

    pk = models.CompositePrimaryKey("alert_id", "device_id")
    alert = models.ForeignKey(
        Alert, models.CASCADE, related_name="deliveries", db_constraint=False, db_index=False
    )
    device = models.ForeignKey(
        Device, models.CASCADE, related_name="deliveries", db_constraint=False
    )
    message = models.ForeignKey(
        AlertMessage, models.DO_NOTHING, related_name="+", db_constraint=False, db_index=False
    )
    created_at = models.DateTimeField()
    is_sent = models.BooleanField()
