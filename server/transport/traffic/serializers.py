from rest_framework import serializers

from transport.traffic.models import TrafficCategory


class TrafficAlertSerializer(serializers.Serializer):
    id = serializers.CharField()
    category = serializers.ChoiceField(TrafficCategory.values)
    place = serializers.CharField()
    text = serializers.CharField()
    url = serializers.CharField(help_text="Empty when the provider has no page for the alert.")
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    provider_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    has_time = serializers.BooleanField(help_text="False when only the date is known.")
