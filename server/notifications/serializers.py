from math import isnan

from django.conf import settings
from django.core.validators import RegexValidator
from rest_framework import serializers

from communes.serializers import CommuneField, OptionalPositionSerializer
from notifications.models import MAX_PUSH_TOKEN_LENGTH, AlertKind, Platform

# Chile's longest distance, from Arica to the Antarctic commune, is below this.
MAX_DISTANCE_KM = 10_000


class PreferencesSerializer(serializers.Serializer):
    quake = serializers.BooleanField(source="is_earthquake_enabled")
    daily_weather = serializers.BooleanField(source="is_daily_weather_enabled")
    extreme_weather = serializers.BooleanField(source="is_extreme_weather_enabled")
    traffic = serializers.BooleanField(source="is_traffic_enabled")
    followed = serializers.BooleanField(source="is_followed_enabled")
    min_magnitude = serializers.FloatField(min_value=0, max_value=10, default=5.0)
    max_distance_km = serializers.IntegerField(
        min_value=1, max_value=MAX_DISTANCE_KM, allow_null=True, default=None
    )

    def validate_min_magnitude(self, value: float) -> float:
        # NaN passes the range validators.
        if isnan(value):
            raise serializers.ValidationError("Expected a number.")
        # A slider's 5.300000000000001 must not mute an event of magnitude 5.3.
        return round(value, 1)


class DeviceUpdateSerializer(OptionalPositionSerializer):
    commune = CommuneField()
    locale = serializers.ChoiceField(choices=settings.LANGUAGES)
    prefs = PreferencesSerializer()
    push_token = serializers.CharField(
        max_length=MAX_PUSH_TOKEN_LENGTH,
        allow_blank=True,
        allow_null=True,
        default=None,
        validators=[RegexValidator(r"^[!-~]+$", "Expected printable ASCII without spaces.")],
    )
    platform = serializers.ChoiceField(choices=Platform.choices, allow_null=True, default=None)


class DeviceSerializer(serializers.Serializer):
    commune = serializers.CharField(source="commune_code")
    locale = serializers.ChoiceField(choices=settings.LANGUAGES)
    prefs = PreferencesSerializer(source="*")
    has_relay_delivery = serializers.BooleanField(
        help_text="Whether a push wakes this device's app when it is closed."
    )


class InboxEntrySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    event_key = serializers.CharField()
    kind = serializers.ChoiceField(choices=AlertKind.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    path = serializers.CharField(help_text="The app's link path that a tap opens.")
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField(help_text="After it, the entry raises no notification.")
