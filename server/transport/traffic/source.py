from datetime import timedelta
from functools import partial

from django.conf import settings
from django.utils import timezone

from sources.http import fetch_body
from sources.registry import Provider, register_source
from transport.traffic.models import PROVIDER_NAMES
from transport.traffic.parsers import mop, red_movilidad, transporte_informa
from transport.traffic.reports import TrafficReport
from transport.traffic.services import store_reports


def fetch_street_incidents() -> list[TrafficReport]:
    reports = []
    for zone_slug in settings.TRANSPORTE_INFORMA_ZONES:
        body = fetch_body(
            "transporte_informa",
            "/wp-admin/admin-ajax.php",
            timeout_seconds=15,
            form={
                "action": "get_incidents",
                "zone_slug": zone_slug,
                "category_slug": "",
                "number_posts": "24",
            },
        )
        reports += transporte_informa.parse_cards(body)
    return reports


def fetch_bus_detours() -> list[TrafficReport]:
    body = fetch_body("red_movilidad", "/estado-del-servicio/", timeout_seconds=30)
    return red_movilidad.parse_detours(body, today=timezone.localdate())


def fetch_road_emergencies() -> list[TrafficReport]:
    body = fetch_body(
        "mop",
        "/arcgis/rest/services/VIALIDAD/Emergencias_Vialidad/MapServer/0/query",
        timeout_seconds=45,
        max_bytes=5_000_000,
        # A region name matches no row, and `f=geojson` returns an empty body.
        query={
            "where": "REGION='13'",
            "outFields": "*",
            "returnGeometry": "true",
            "outSR": 4326,
            "f": "json",
        },
    )
    return mop.parse_road_emergencies(body)


TRAFFIC_SOURCE = register_source(
    "traffic",
    Provider(
        key="transporte_informa",
        name=PROVIDER_NAMES["transporte_informa"],
        credit="Transporte Informa, Ministerio de Transportes y Telecomunicaciones (UOCT)",
        url=transporte_informa.SITE_URL,
        interval=timedelta(minutes=10),
        fetch=fetch_street_incidents,
        store=partial(store_reports, "transporte_informa"),
    ),
    Provider(
        key="red_movilidad",
        name=PROVIDER_NAMES["red_movilidad"],
        credit="Red Movilidad, Directorio de Transporte Público Metropolitano (DTPM)",
        url=red_movilidad.SITE_URL,
        interval=timedelta(minutes=30),
        fetch=fetch_bus_detours,
        store=partial(store_reports, "red_movilidad"),
    ),
    Provider(
        key="mop",
        name=PROVIDER_NAMES["mop"],
        credit="Ministerio de Obras Públicas, Dirección de Vialidad",
        url="https://vialidad.mop.gob.cl/",
        interval=timedelta(hours=1),
        fetch=fetch_road_emergencies,
        store=partial(store_reports, "mop"),
    ),
)
