"""Parses a daily catalogue page of CSN and a GeoJSON query result of USGS."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from bs4 import Tag

from earthquakes.models import Agency
from sources.errors import ParseError
from sources.parsing import (
    parse_epoch_milliseconds,
    parse_html_page,
    parse_https_url,
    parse_json,
    parse_number,
    parse_rows,
    parse_text,
    validate_year,
)

CSN_SITE_URL = "https://www.sismologia.cl/"
CSN_REPORT_PATTERN = re.compile(r"/([0-9]{1,12})\.html$")
USGS_ID_PATTERN = re.compile(r"[\w-]{1,40}", re.ASCII)
MAX_TEXT_LENGTH = 120


@dataclass(frozen=True, kw_only=True)
class Solution:
    """One agency's estimate of an event."""

    # Each is `<agency>-<id>`. The agency's preferred id comes first.
    ids: tuple[str, ...]
    agency: Agency
    time: datetime
    magnitude: float
    magnitude_type: str
    depth_km: float
    lat: float
    lng: float
    place: str
    is_felt: bool
    url: str


def parse_csn_page(body: bytes, *, allow_empty: bool = False) -> list[Solution]:
    table = parse_html_page(body).select_one("table.sismologia.detalle")
    if table is None:
        raise ParseError("page has no table.sismologia.detalle")
    return parse_rows(list(table.select("tr:has(td)")), _parse_csn_row, allow_empty=allow_empty)


def parse_usgs_query(body: bytes) -> list[Solution]:
    return parse_rows(parse_json(body, "features"), _parse_usgs_feature)


def _parse_csn_row(row: Tag) -> Solution:
    # The first cell has the time in Santiago, which repeats when daylight saving ends.
    (_local_time, *place), (utc_time,), (lat, lng), (depth,), (magnitude_text,) = (
        list(cell.stripped_strings) for cell in row.select("td")
    )
    url = parse_https_url(str(row.select("a")[0]["href"]), base_url=CSN_SITE_URL)
    magnitude, *magnitude_type = magnitude_text.split()
    return Solution(
        ids=(f"{Agency.CSN}-{CSN_REPORT_PATTERN.findall(url)[0]}",),
        agency=Agency.CSN,
        time=validate_year(datetime.strptime(f"{utc_time}Z", "%Y-%m-%d %H:%M:%S%z")),
        magnitude_type=parse_text(" ".join(magnitude_type), max_length=MAX_TEXT_LENGTH),
        place=parse_text(" ".join(place), max_length=MAX_TEXT_LENGTH),
        is_felt="percibido" in row.get_attribute_list("class"),
        url=url,
        **_parse_measurements(magnitude, depth.removesuffix("km"), lat, lng),
    )


def _parse_usgs_feature(feature: Any) -> Solution:
    properties = feature["properties"]
    lng, lat, depth = feature["geometry"]["coordinates"]
    ids = dict.fromkeys([feature["id"], *filter(None, (properties.get("ids") or "").split(","))])
    if not all(map(USGS_ID_PATTERN.fullmatch, ids)):
        raise ParseError(f"ids={list(ids)!r:.80} has an invalid id")
    return Solution(
        ids=tuple(f"{Agency.USGS}-{event_id}" for event_id in ids),
        agency=Agency.USGS,
        time=parse_epoch_milliseconds(properties["time"]),
        magnitude_type=parse_text(properties.get("magType"), max_length=MAX_TEXT_LENGTH),
        place=parse_text(properties.get("place"), max_length=MAX_TEXT_LENGTH),
        is_felt=bool(properties.get("felt")),
        url=parse_https_url(properties["url"]),
        **_parse_measurements(properties["mag"], depth, lat, lng),
    )


def _parse_measurements(magnitude: Any, depth: Any, lat: Any, lng: Any) -> dict[str, float]:
    # CSN also lists Antarctica and the open Pacific, so coordinates have no Chilean bounds.
    return {
        "magnitude": round(parse_number(magnitude, name="magnitude", minimum=0, maximum=10), 1),
        "depth_km": round(parse_number(depth, name="depth", minimum=-10, maximum=800), 1),
        "lat": round(parse_number(lat, name="lat", minimum=-90, maximum=90), 3),
        "lng": round(parse_number(lng, name="lng", minimum=-180, maximum=180), 3),
    }
