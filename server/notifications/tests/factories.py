from datetime import timedelta
from uuid import uuid4

import factory
from django.utils import timezone
from django.utils.translation import get_language

from notifications.alerts import AlertKind, Audience, Message, record_alert
from notifications.models import Device


class DeviceFactory(factory.django.DjangoModelFactory):
    """A device in Ñuñoa with every kind switched on. `user=` signs it in."""

    class Meta:
        model = Device

    public_id = factory.LazyFunction(uuid4)
    commune_code = "13120"
    locale = "es"
    wants_earthquakes = True
    wants_daily_weather = True
    wants_extreme_weather = True
    wants_traffic = True
    wants_followed = True
    min_magnitude = 5.0
    last_seen_at = factory.LazyFunction(timezone.now)


def record_test_alert(**overrides):
    """Record an earthquake alert for every device, whose text names its language and commune."""
    defaults = {
        "kind": AlertKind.EARTHQUAKE,
        "event_key": "earthquake:1",
        "expires_at": timezone.now() + timedelta(hours=1),
        "path": "earthquakes/1",
        "audience": Audience(),
        "render_message": lambda commune: Message(title=get_language(), body=commune.name),
    }
    record_alert(**{**defaults, **overrides})
