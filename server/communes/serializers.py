from math import isnan
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from communes.catalog import Commune, get_communes
from core.geo import Position


@extend_schema_field({"type": "string", "pattern": "^[0-9]{5}$", "example": "13120"})
class CommuneField(serializers.Field):
    """A five-digit code on the wire, a Commune in Python."""

    def to_internal_value(self, data: Any) -> Commune:
        commune = get_communes().get(str(data).strip())
        if commune is None:
            raise serializers.ValidationError(
                "Expected the five-digit code of a commune.", code="unknown_commune"
            )
        return commune

    def to_representation(self, value: Commune) -> str:
        return value.code


class CoordinateField(serializers.FloatField):
    def __init__(self, *, max_degrees: int, **kwargs: Any) -> None:
        super().__init__(min_value=-max_degrees, max_value=max_degrees, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        # NaN passes the range validators.
        if isnan(degrees):
            self.fail("invalid")
        return degrees


class PositionSerializer(serializers.Serializer):
    lat = CoordinateField(max_degrees=90)
    lng = CoordinateField(max_degrees=180)


class OptionalPositionSerializer(serializers.Serializer):
    """Base class that turns `lat` and `lng` into `position`, which is None without them."""

    lat = CoordinateField(max_degrees=90, required=False, allow_null=True)
    lng = CoordinateField(max_degrees=180, required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        lat, lng = attrs.pop("lat", None), attrs.pop("lng", None)
        if (lat is None) != (lng is None):
            missing_field = "lat" if lat is None else "lng"
            raise serializers.ValidationError(
                {missing_field: "lat and lng must be sent together."}, code="required"
            )
        return {**attrs, "position": None if lat is None else Position(lat, lng)}


class CommuneQuerySerializer(serializers.Serializer):
    commune = CommuneField()


class CommuneSerializer(serializers.Serializer):
    code = serializers.CharField()
    name = serializers.CharField()
    region_code = serializers.CharField()
    region_name = serializers.CharField()
    lat = serializers.FloatField(source="position.lat")
    lng = serializers.FloatField(source="position.lng")
    time_zone = serializers.CharField(source="time_zone.key")
    is_greater_santiago = serializers.BooleanField()
    population = serializers.IntegerField()
    aliases = serializers.ListField(child=serializers.CharField())
