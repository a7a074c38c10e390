from rest_framework import serializers

from transport.fuel.models import FuelType
from transport.fuel.selectors import EstimateScope


class FuelStationOfferSerializer(serializers.Serializer):
    id = serializers.IntegerField(source="station.id")
    brand = serializers.CharField(source="station.brand")
    address = serializers.CharField(source="station.address")
    commune_name = serializers.CharField(source="station.commune_name")
    lat = serializers.FloatField(source="station.lat", allow_null=True)
    lng = serializers.FloatField(source="station.lng", allow_null=True)
    price_per_litre_clp = serializers.IntegerField(source="price")
    is_self_service = serializers.BooleanField()
    updated_at = serializers.DateTimeField(source="reported_at")


class FuelPriceSerializer(serializers.Serializer):
    region = serializers.CharField(source="commune.region_code")
    city = serializers.CharField(source="commune.code")
    fuel_type = serializers.ChoiceField(FuelType.values)
    scope = serializers.ChoiceField([scope.value for scope in EstimateScope], allow_null=True)
    price_per_litre_clp = serializers.IntegerField(source="price", allow_null=True)
    national_price_per_litre_clp = serializers.IntegerField(source="national_price")
    updated_at = serializers.DateTimeField(help_text="When the median was computed.")
    cheapest_stations = FuelStationOfferSerializer(source="cheapest_offers", many=True)
