from django.db import models

from communes.catalog import get_commune

NATIONAL_AREA_CODE = "CL"


class FuelType(models.TextChoices):
    GASOLINE_93 = "93"
    GASOLINE_95 = "95"
    GASOLINE_97 = "97"
    DIESEL = "diesel"
    KEROSENE = "kerosene"


class FuelStation(models.Model):
    id = models.IntegerField(primary_key=True)
    commune_code = models.CharField(max_length=5, db_index=True)
    brand = models.TextField(blank=True)
    address = models.TextField(blank=True)
    lat = models.FloatField(null=True, db_index=True)
    lng = models.FloatField(null=True)
    # `{price, is_self_service, reported_at}` by fuel type.
    offers = models.JSONField()

    @property
    def commune_name(self) -> str:
        return get_commune(self.commune_code).name


class FuelMedian(models.Model):
    # A commune code, a region code or NATIONAL_AREA_CODE.
    area_code = models.CharField(max_length=5)
    fuel_type = models.CharField(max_length=8, choices=FuelType)
    price = models.PositiveIntegerField()
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["area_code", "fuel_type"], name="unique_fuel_median"),
        )
