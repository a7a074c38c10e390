from typing import Any

from rest_framework import serializers

from weather.models import AlertType
from weather.thresholds import Severity


class WeatherHourSerializer(serializers.Serializer):
    time = serializers.DateTimeField()
    temp_c = serializers.FloatField(allow_null=True)
    weather_code = serializers.IntegerField(allow_null=True)
    rain_prob = serializers.IntegerField(allow_null=True)
    wind_kmh = serializers.FloatField(allow_null=True)


class WeatherDaySerializer(serializers.Serializer):
    date = serializers.DateField()
    weather_code = serializers.IntegerField(allow_null=True)
    min_c = serializers.FloatField(allow_null=True)
    max_c = serializers.FloatField(allow_null=True)
    rain_prob = serializers.IntegerField(allow_null=True)
    rain_mm = serializers.FloatField(allow_null=True)
    gust_kmh = serializers.FloatField(allow_null=True)
    uv_index = serializers.FloatField(allow_null=True)
    sunrise = serializers.DateTimeField(allow_null=True)
    sunset = serializers.DateTimeField(allow_null=True)


class WeatherAlertSerializer(serializers.Serializer):
    type = serializers.ChoiceField(AlertType.values)
    severity = serializers.ChoiceField([severity.value for severity in Severity])
    date = serializers.DateField()
    value = serializers.FloatField(help_text="In mm, km/h or °C; the WMO code for a storm.")

    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be declared above.
        return {
            **super().get_fields(),
            "from": serializers.DateTimeField(source="starts_at"),
            "to": serializers.DateTimeField(source="ends_at"),
        }


class WeatherSnapshotSerializer(serializers.Serializer):
    city = serializers.CharField(source="commune.code")
    temp_c = serializers.FloatField(source="current.temp_c", allow_null=True)
    tomorrow_min_c = serializers.FloatField(source="tomorrow.min_c", allow_null=True)
    tomorrow_max_c = serializers.FloatField(source="tomorrow.max_c", allow_null=True)
    rain_prob = serializers.IntegerField(
        source="tomorrow.rain_prob", allow_null=True, help_text="For tomorrow, in percent."
    )
    sunrise = serializers.DateTimeField(source="today.sunrise", allow_null=True)
    sunset = serializers.DateTimeField(source="today.sunset", allow_null=True)
    fetched_at = serializers.DateTimeField()
    alerts = WeatherAlertSerializer(many=True)
    hours = WeatherHourSerializer(many=True)
    days = WeatherDaySerializer(many=True)
