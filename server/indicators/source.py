from datetime import timedelta
from functools import partial

from indicators.models import IndicatorCode
from indicators.parser import SeriesEntry, parse_series
from indicators.services import store_entries
from sources.http import fetch_body
from sources.registry import Provider, register_source

REFRESH_INTERVAL = timedelta(hours=1)


def fetch_entries(provider_key: str) -> list[SeriesEntry]:
    entries = []
    for code in IndicatorCode:
        body = fetch_body(provider_key, f"/api/{code}", timeout_seconds=30)
        entries += parse_series(body, code)
    return entries


INDICATORS_SOURCE = register_source(
    "indicators",
    Provider(
        key="mindicador",
        name="mindicador.cl",
        credit="mindicador.cl, Banco Central de Chile",
        url="https://mindicador.cl/",
        interval=REFRESH_INTERVAL,
        fetch=partial(fetch_entries, "mindicador"),
        store=store_entries,
    ),
    Provider(
        key="findic",
        name="findic.cl",
        credit="findic.cl, Banco Central de Chile",
        url="https://findic.cl/",
        interval=REFRESH_INTERVAL,
        fetch=partial(fetch_entries, "findic"),
        store=store_entries,
        is_fallback=True,
    ),
)
