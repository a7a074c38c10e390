from datetime import timedelta

from django.utils import timezone

from pharmacies.parser import ShiftEntry, parse_shifts
from pharmacies.services import store_shifts
from sources.http import fetch_body
from sources.registry import Provider, register_source


def fetch_shifts() -> list[ShiftEntry]:
    body = fetch_body("minsal", "/farmacia_v2/WS/getLocalesTurnos.php", timeout_seconds=30)
    return parse_shifts(body, today=timezone.localdate())


PHARMACIES_SOURCE = register_source(
    "pharmacies",
    Provider(
        key="minsal",
        name="Ministerio de Salud",
        credit="Ministerio de Salud (MINSAL), farmacias de turno",
        url="https://seremienlinea.minsal.cl/asdigital/index.php?mfarmacias",
        interval=timedelta(minutes=30),
        fetch=fetch_shifts,
        store=store_shifts,
    ),
)
