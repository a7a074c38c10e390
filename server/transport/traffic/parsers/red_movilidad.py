"""Parses the table of bus detours on Red Movilidad's service status page."""

import re
from datetime import date
from typing import Any
from urllib.parse import urlsplit

from sources.errors import ParseError
from sources.parsing import parse_html_page, parse_https_url, parse_rows, parse_text
from transport.dates import MONTH_PREFIXES, parse_spanish_month
from transport.traffic.models import TrafficCategory
from transport.traffic.reports import TrafficReport

SITE_URL = "https://www.red.cl/estado-del-servicio/"
DATE_PATTERN = re.compile(rf"(\d{{1,2}}) ({'|'.join(MONTH_PREFIXES)})\w* (\d{{4}})", re.IGNORECASE)


def parse_detours(body: bytes, *, today: date) -> list[TrafficReport]:
    """Return the detours that have not ended by `today`."""
    for table in parse_html_page(body)("table"):
        first_header = table.find("th")
        if first_header and first_header.get_text(strip=True) == "Fecha":
            # The header has no `td`, and a "no detours" row has a single one.
            rows = [row for row in table("tr") if len(row("td")) > 1]
            detours = parse_rows(rows, lambda row: _parse_row(row, today), allow_empty=True)
            return [detour for detour in detours if detour]
    raise ParseError('no table starts with the header "Fecha"')


def _parse_row(row: Any, today: date) -> TrafficReport | None:
    # The start date is followed by an end date or by free text.
    start_date, *end_dates = (
        date(int(year), parse_spanish_month(month), int(day))
        for day, month, year in DATE_PATTERN.findall(parse_text(row.td.get_text(" ")))
    )
    if end_dates and end_dates[0] < today:
        return None

    url = parse_https_url(row.select_one("a.ampliar-info")["href"], base_url=SITE_URL)
    routes = [link.get_text(strip=True) for link in row.select("td.recorrido a")]
    return TrafficReport(
        external_id=urlsplit(url).path.rstrip("/").rpartition("/")[2],
        category=TrafficCategory.BUS_DETOUR,
        place=parse_text(", ".join(routes)),
        text=parse_text(row.select_one("td.descripcion").get_text(" ")),
        published_on=start_date,
        url=url,
    )
