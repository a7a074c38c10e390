from rest_framework import serializers

from earthquakes.models import Agency, Earthquake
from earthquakes.places import format_place


class EarthquakeSerializer(serializers.Serializer):
    id = serializers.CharField()
    magnitude = serializers.FloatField()
    magnitude_type = serializers.CharField()
    depth_km = serializers.FloatField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    place = serializers.SerializerMethodField()
    time = serializers.DateTimeField()
    is_felt = serializers.BooleanField()
    agency = serializers.ChoiceField(Agency.values)
    url = serializers.URLField()

    def get_place(self, earthquake: Earthquake) -> str:
        return format_place(earthquake.place)
