from datetime import timedelta

from django.utils import timezone

from sources.http import fetch_body
from sources.registry import Provider, register_source
from transport.fuel.parser import ReportedStation, parse_stations
from transport.fuel.services import store_stations


def fetch_stations() -> list[ReportedStation]:
    body = fetch_body(
        "cne",
        "/api/busqueda_estacion_filtro",
        timeout_seconds=60,
        max_bytes=50_000_000,
        headers={"Accept": "application/json"},
    )
    return parse_stations(body, now=timezone.now())


FUEL_SOURCE = register_source(
    "fuel",
    Provider(
        key="cne",
        name="CNE",
        credit="Comisión Nacional de Energía (CNE), Bencina en Línea",
        url="https://www.bencinaenlinea.cl/",
        interval=timedelta(hours=3),
        fetch=fetch_stations,
        store=store_stations,
    ),
)
