"""Parses an outlet's RSS 2.0 feed."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from xml.etree import ElementTree

from news.models import MAX_TITLE_LENGTH, MAX_URL_LENGTH
from news.outlets import Outlet
from sources.errors import ParseError
from sources.parsing import convert_parse_errors, parse_https_url, parse_plain_text, parse_rows


@dataclass(frozen=True)
class Headline:
    outlet_key: str
    url: str
    title: str
    published_at: datetime


def parse_feed(body: bytes, outlet: Outlet) -> list[Headline]:
    """Return the national headlines, one per link, newest first."""
    headlines = parse_rows(_find_items(body), lambda item: _parse_item(item, outlet))
    headlines_by_url = {item.url: item for item in headlines if outlet.section_path in item.url}
    return sorted(headlines_by_url.values(), key=lambda item: item.published_at, reverse=True)


def _find_items(body: bytes) -> list[ElementTree.Element]:
    # ElementTree never loads external entities, and rejects a truncated document.
    with convert_parse_errors("feed"):
        try:
            return ElementTree.fromstring(body.lstrip()).findall("channel/item")
        except ElementTree.ParseError as error:
            raise ParseError(f"feed is not well-formed XML: {error}") from error


def _parse_item(item: ElementTree.Element, outlet: Outlet) -> Headline:
    url = parse_https_url(item.findtext("link", ""))
    outlet_pattern = rf"https://([a-z0-9-]+\.)*{re.escape(outlet.domain)}/"
    if not re.match(outlet_pattern, url) or len(url) > MAX_URL_LENGTH:
        raise ParseError(f"link={url!r:.80} is not an article on {outlet.domain}")

    title = parse_plain_text(item.findtext("title", ""))
    if not 0 < len(title) <= MAX_TITLE_LENGTH:
        raise ParseError(f"title length {len(title)} is outside 1..{MAX_TITLE_LENGTH}")

    published_at = parsedate_to_datetime(item.findtext("pubDate", "").strip())
    # RFC 2822 writes UTC with an unknown local zone as -0000, which parses as a naive time.
    published_at = published_at.replace(tzinfo=published_at.tzinfo or UTC)
    return Headline(outlet.key, url, title, published_at.astimezone(UTC))
