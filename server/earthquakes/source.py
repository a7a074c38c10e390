from datetime import timedelta

from earthquakes.csn import fetch_csn_solutions
from earthquakes.models import Agency
from earthquakes.parser import CSN_SITE_URL, Solution, parse_usgs_query
from earthquakes.selectors import LIST_LENGTH
from earthquakes.services import store_solutions
from sources.http import fetch_body
from sources.registry import Provider, register_source

REFRESH_INTERVAL = timedelta(seconds=60)
USGS_QUERY: dict[str, str | float] = {
    "format": "geojson",
    "orderby": "time",
    "limit": LIST_LENGTH,
    "minmagnitude": 2.5,
    "minlatitude": -56,
    "maxlatitude": -17,
    "minlongitude": -76,
    "maxlongitude": -66,
}


def fetch_usgs_solutions() -> list[Solution]:
    body = fetch_body(Agency.USGS, "/fdsnws/event/1/query", query=USGS_QUERY, timeout_seconds=15)
    return parse_usgs_query(body)


EARTHQUAKES_SOURCE = register_source(
    "earthquakes",
    Provider(
        key=Agency.CSN.value,
        name="Centro Sismológico Nacional",
        credit="Centro Sismológico Nacional de la Universidad de Chile",
        url=CSN_SITE_URL,
        interval=REFRESH_INTERVAL,
        fetch=fetch_csn_solutions,
        store=store_solutions,
    ),
    Provider(
        key=Agency.USGS.value,
        name="USGS",
        credit="U.S. Geological Survey",
        url="https://earthquake.usgs.gov/",
        interval=REFRESH_INTERVAL,
        fetch=fetch_usgs_solutions,
        store=store_solutions,
        is_fallback=True,
    ),
)
