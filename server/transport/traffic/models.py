from django.db import models

PROVIDER_NAMES = {
    "transporte_informa": "Transporte Informa",
    "red_movilidad": "Red Movilidad",
    "mop": "MOP Vialidad",
}


class TrafficCategory(models.TextChoices):
    INCIDENT = "incident"
    ROADWORK = "roadwork"
    BUS_DETOUR = "bus_detour"
    ROAD_CLOSURE = "road_closure"
    ROAD_DAMAGE = "road_damage"


class TrafficAlert(models.Model):
    # A hash of the provider's key and its own id for the item.
    id = models.CharField(primary_key=True, max_length=24)
    provider_key = models.CharField(max_length=40)
    category = models.CharField(max_length=12, choices=TrafficCategory)
    # A street, a road, or the routes of a bus detour.
    place = models.TextField(blank=True)
    text = models.TextField()
    url = models.TextField(blank=True)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    created_at = models.DateTimeField()
    # False when only the date of `created_at` is known.
    has_time = models.BooleanField()
    # An unlisted row is kept for a while, so that an item that reappears is not new.
    is_listed = models.BooleanField()
    last_listed_at = models.DateTimeField()

    @property
    def provider_name(self) -> str:
        return PROVIDER_NAMES[self.provider_key]
