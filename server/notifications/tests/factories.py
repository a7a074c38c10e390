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
    is_earthquake_enabled = True
    is_daily_weather_enabled = True
    is_extreme_weather_enabled = True
    is_traffic_enabled = True
    is_followed_enabled = True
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
