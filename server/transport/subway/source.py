from datetime import timedelta

from sources.http import fetch_body
from sources.registry import Provider, register_source
from transport.subway.parser import ReportedLine, parse_lines
from transport.subway.services import store_lines


def fetch_lines() -> list[ReportedLine]:
    return parse_lines(fetch_body("metro", "/api/estadoRedDetalle.php", timeout_seconds=15))


SUBWAY_SOURCE = register_source(
    "subway",
    Provider(
        key="metro",
        name="Metro de Santiago",
        credit="Metro de Santiago (metro.cl)",
        url="https://www.metro.cl/el-viaje/estado-red",
        interval=timedelta(minutes=2),
        fetch=fetch_lines,
        store=store_lines,
    ),
)
