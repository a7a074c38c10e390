import json
from datetime import timedelta

import factory
from django.utils import timezone

from pharmacies.models import Schedule, Shift


class ShiftFactory(factory.django.DjangoModelFactory):
    """A shift in Ñuñoa that is open now."""

    class Meta:
        model = Shift

    class Params:
        opens_later = factory.Trait(
            opens_at=factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1))
        )

    pharmacy_id = factory.Sequence(str)
    date = factory.LazyFunction(timezone.localdate)
    name = "Farmacia Plaza"
    address = "Av. Irarrázaval 3420"
    commune_code = "13120"
    lat = -33.4545
    lng = -70.5975
    phone = "+56222345678"
    schedule = Schedule.SHIFT
    opens_at = factory.LazyFunction(lambda: timezone.now() - timedelta(hours=1))
    closes_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=8))


def build_row(*, opens="09:00:00", closes="21:00:00", **overrides):
    return {
        "fecha": "2026-07-14",
        "local_id": "10",
        "local_nombre": "FARMACIA PLAZA",
        "local_direccion": "AV. IRARRAZAVAL 3420",
        "comuna_nombre": "ÑUÑOA",
        "funcionamiento_hora_apertura": opens,
        "funcionamiento_hora_cierre": closes,
        "local_telefono": "+56222345678",
        "local_lat": "-33.4545",
        "local_lng": "-70.5975",
        **overrides,
    }


def build_body(*rows):
    return json.dumps(rows).encode()
