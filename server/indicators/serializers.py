from rest_framework import serializers

from indicators.models import IndicatorCode


class IndicatorValueSerializer(serializers.Serializer):
    date = serializers.DateField()
    value = serializers.FloatField()


class IndicatorSerializer(serializers.Serializer):
    code = serializers.ChoiceField(IndicatorCode.values)
    value = serializers.FloatField(source="latest.value")
    date = serializers.DateField(source="latest.date")
    prev_value = serializers.FloatField(source="previous.value", allow_null=True)
    prev_date = serializers.DateField(source="previous.date", allow_null=True)
    is_stale = serializers.BooleanField()
    history = IndicatorValueSerializer(many=True)
