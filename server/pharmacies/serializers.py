from rest_framework import serializers

from communes.serializers import CommuneQuerySerializer, OptionalPositionSerializer
from core.formatting import format_time
from pharmacies.models import Schedule
from pharmacies.selectors import Pharmacy


class PharmacyQuerySerializer(CommuneQuerySerializer, OptionalPositionSerializer):
    pass


class PharmacySerializer(serializers.Serializer):
    id = serializers.CharField(source="shift.pharmacy_id")
    name = serializers.CharField(source="shift.name")
    address = serializers.CharField(source="shift.address")
    commune = serializers.CharField(source="shift.commune_code")
    commune_name = serializers.CharField(source="shift.commune.name")
    lat = serializers.FloatField(source="shift.lat", allow_null=True)
    lng = serializers.FloatField(source="shift.lng", allow_null=True)
    phone = serializers.SerializerMethodField()
    date = serializers.DateField(source="shift.date")
    schedule = serializers.ChoiceField(Schedule.values, source="shift.schedule")
    opens = serializers.SerializerMethodField()
    closes = serializers.SerializerMethodField()
    opens_at = serializers.DateTimeField(source="shift.opens_at", allow_null=True)
    closes_at = serializers.DateTimeField(source="shift.closes_at", allow_null=True)
    is_open = serializers.BooleanField()

    def get_phone(self, pharmacy: Pharmacy) -> str | None:
        return pharmacy.shift.phone or None

    def get_opens(self, pharmacy: Pharmacy) -> str:
        """Local time as HH:MM."""
        shift = pharmacy.shift
        return format_time(shift.opens_at, shift.commune.time_zone) if shift.opens_at else "00:00"

    def get_closes(self, pharmacy: Pharmacy) -> str:
        """Local time as HH:MM."""
        shift = pharmacy.shift
        return format_time(shift.closes_at, shift.commune.time_zone) if shift.closes_at else "23:59"
