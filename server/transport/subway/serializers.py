from rest_framework import serializers

from transport.subway.models import LINE_NAMES, LineState, StationState


class SubwayStationSerializer(serializers.Serializer):
    name = serializers.CharField()
    state = serializers.ChoiceField(StationState.values)


class SubwayServiceHoursSerializer(serializers.Serializer):
    opens_at = serializers.DateTimeField()
    closes_at = serializers.DateTimeField()


class SubwayLineSerializer(serializers.Serializer):
    line = serializers.ChoiceField(LINE_NAMES)
    state = serializers.ChoiceField(LineState.values, help_text="`closed` outside service hours.")
    reported_state = serializers.ChoiceField(LineState.values, help_text="Ignores the clock.")
    message = serializers.CharField()
    terminals = serializers.ListField(child=serializers.CharField())
    affected_stations = SubwayStationSerializer(many=True)
    service_hours = SubwayServiceHoursSerializer(many=True)
    updated_at = serializers.DateTimeField()
