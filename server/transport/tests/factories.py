import json
from itertools import count

from django.utils import timezone

from communes.catalog import find_commune_by_name
from dev.upstream.providers.subway import build_network
from sources.models import ProviderStatus
from transport.fuel.parser import parse_stations
from transport.fuel.services import store_stations
from transport.subway.parser import parse_lines
from transport.subway.services import store_lines
from transport.traffic.models import TrafficCategory
from transport.traffic.reports import TrafficReport
from transport.traffic.services import store_reports

_ids = count(1)


def encode_json(value):
    return json.dumps(value).encode()


def record_success(provider_key):
    ProviderStatus(key=provider_key, last_success_at=timezone.now()).save()


def build_price(code="93", price=1500, **overrides):
    return {
        "nombre_corto": code,
        "precio": f"{price:.3f}",
        "unidad_cobro": "$/L",
        "precio_fecha": f"{timezone.localtime():%Y-%m-%d %H:%M:%S}",
        **overrides,
    }


def build_station(comuna="Ñuñoa", prices=None, **overrides):
    """Build a provider row at the commune's town point. `prices` maps fuel codes to pesos."""
    lat, lng = find_commune_by_name(comuna).position
    return {
        "id": next(_ids),
        "marca": 5,
        "direccion": "AV. GRECIA 100",
        "latitud": str(lat),
        "longitud": str(lng),
        "comuna": comuna,
        "en_mantenimiento_bandera": 0,
        "combustibles": [build_price(*item) for item in (prices or {"93": 1500}).items()],
        **overrides,
    }


def parse_station_rows(*stations):
    return parse_stations(encode_json({"data": stations}), now=timezone.now())


def store_fuel(*stations):
    store_stations(parse_station_rows(*stations))
    record_success("cne")


def build_subway_body(**overrides_by_line):
    """Build a synthetic response in normal service, then apply `l4={"estado": "4"}` and so on."""
    network = build_network()
    for line, overrides in overrides_by_line.items():
        network[line] = {**network.get(line, {}), **overrides}
    return encode_json(network)


def store_subway(**overrides_by_line):
    store_lines(parse_lines(build_subway_body(**overrides_by_line)))
    record_success("metro")


def build_traffic_report(**overrides):
    fields = {
        "external_id": str(next(_ids)),
        "category": TrafficCategory.INCIDENT,
        "place": "Alameda",
        "text": "Choque en la pista derecha.",
        "published_on": timezone.localdate(),
    }
    return TrafficReport(**{**fields, **overrides})


def store_traffic(*reports, provider_key="transporte_informa"):
    store_reports(provider_key, list(reports))
    record_success(provider_key)


def store_traffic_report(**overrides):
    store_traffic(build_traffic_report(**overrides))
