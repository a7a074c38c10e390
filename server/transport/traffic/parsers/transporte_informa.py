"""Parses the HTML cards that Transporte Informa's filter form returns inside JSON."""

import re
from datetime import date
from typing import Any

from sources.errors import ParseError
from sources.parsing import (
    convert_parse_errors,
    parse_html,
    parse_https_url,
    parse_json,
    parse_rows,
    parse_text,
)
from transport.dates import parse_spanish_month
from transport.traffic.models import TrafficCategory
from transport.traffic.reports import TrafficReport

SITE_URL = "https://www.transporteinforma.cl/"
DATE_PATTERN = re.compile(r"(\d{1,2}) de (\w+) de (\d{4})")
DESCRIPTION_LABEL = re.compile(r"^Descripción\s*:?\s*")
NO_RESULTS_PATTERN = re.compile(r"no hay|no se (han )?encontr|no existen", re.IGNORECASE)


def parse_cards(body: bytes) -> list[TrafficReport]:
    reply = parse_json(body)
    with convert_parse_errors("reply"):
        if reply["success"] is not True or not isinstance(reply["data"], str):
            raise ParseError("expected success=true and HTML in data")
        document = parse_html(reply["data"].encode(errors="ignore"))

    # An icon's text is its name, such as "location_on".
    for icon in document("i"):
        icon.decompose()
    cards = list(document.select("div.card--state"))
    text = document.get_text(" ", strip=True)
    if not cards and text and not NO_RESULTS_PATTERN.search(text):
        raise ParseError("data has neither a card nor a no-results message")
    return parse_rows(cards, _parse_card, allow_empty=True)


def _parse_card(card: Any) -> TrafficReport:
    paragraphs = [parse_text(item.get_text(" ")) for item in card.select(".card--state__text p")]
    descriptions = [text for text in paragraphs if DESCRIPTION_LABEL.match(text)]
    details = " ".join(text for text in paragraphs if text not in descriptions)
    day, month, year = DATE_PATTERN.findall(details)[0]
    place = card.select_one(".card--state__header p")
    url = parse_https_url(card.select_one(".card--state__text a")["href"], base_url=SITE_URL)
    return TrafficReport(
        external_id=url,
        category=TrafficCategory.ROADWORK if "Trabajos" in details else TrafficCategory.INCIDENT,
        place=parse_text(place and place.get_text(" ")),
        text=DESCRIPTION_LABEL.sub("", descriptions[0]),
        published_on=date(int(year), parse_spanish_month(month), int(day)),
        url=url,
    )
