"""Helpers that make a parser raise ParseError and nothing else."""

import json
import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime
from typing import Any, TypeVar
from urllib.parse import urljoin, urlsplit

from bs4 import BeautifulSoup, ParserRejectedMarkup

from core.geo import Position
from core.text import collapse_whitespace
from sources.errors import ParseError

logger = logging.getLogger(__name__)

Row = TypeVar("Row")
Instant = TypeVar("Instant", bound=date)

DEFAULT_MAX_TEXT_LENGTH = 600
PLAUSIBLE_YEARS = range(2000, 2200)

# What indexing into or converting a value of an unexpected shape raises.
MALFORMED_DATA_ERRORS = (
    ArithmeticError,
    AttributeError,
    LookupError,
    ParserRejectedMarkup,
    RecursionError,
    TypeError,
    ValueError,
)


@contextmanager
def convert_parse_errors(description: str) -> Iterator[None]:
    """Turn a failure to read `description` into ParseError."""
    try:
        yield
    except MALFORMED_DATA_ERRORS as error:
        raise ParseError(f"unrecognised {description}: {error!r:.200}") from error


def parse_json(body: bytes, *path: str) -> Any:
    """Decode `body`, with or without a BOM, and return the value under the keys in `path`."""
    with convert_parse_errors("JSON body"):
        value = json.loads(body)
        for key in path:
            value = value[key]
        return value


def parse_rows(
    raw_rows: Any, parse_row: Callable[[Any], Row], *, allow_empty: bool = False
) -> list[Row]:
    """Parse each item of the list `raw_rows`, skipping and logging the invalid ones.

    Raise ParseError when no row is valid, unless the list is empty and `allow_empty` is set.
    """
    if not isinstance(raw_rows, list):
        raise ParseError(f"expected a list of rows, got {type(raw_rows).__name__}")

    rows = []
    for index, raw_row in enumerate(raw_rows):
        try:
            with convert_parse_errors("row"):
                rows.append(parse_row(raw_row))
        except ParseError as error:
            logger.warning("Skipped row %d: %s", index, error)

    if not rows and (raw_rows or not allow_empty):
        raise ParseError(f"no valid row among {len(raw_rows)}")
    return rows


def parse_number(value: Any, *, name: str, minimum: float, maximum: float) -> float:
    """Convert `value` to a float within the plausible range. NaN is out of range."""
    with convert_parse_errors(name):
        number = float(value)
    if isinstance(value, bool) or not minimum <= number <= maximum:
        raise ParseError(f"{name}={value!r:.40} is outside {minimum}..{maximum}")
    return number


def parse_text(value: Any, *, max_length: int = DEFAULT_MAX_TEXT_LENGTH) -> str:
    """Return a nullable string on one line, truncated to `max_length` and safe for PostgreSQL."""
    with convert_parse_errors("text"):
        # JSON can escape a lone surrogate, which UTF-8 cannot encode.
        text = collapse_whitespace((value or "").encode(errors="ignore").decode())
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def parse_position(lat: Any, lng: Any) -> Position | None:
    """Accept spaces and a decimal comma. Return None unless the point is in Chile's extent."""
    try:
        return Position(
            parse_number(str(lat).replace(",", "."), name="lat", minimum=-56.5, maximum=-17),
            parse_number(str(lng).replace(",", "."), name="lng", minimum=-110, maximum=-66),
        )
    except ParseError:
        return None


def parse_epoch_milliseconds(value: Any) -> datetime:
    """Return the instant in UTC, rounded down to a second."""
    milliseconds = parse_number(value, name="timestamp", minimum=0, maximum=1e13)
    return validate_year(datetime.fromtimestamp(milliseconds // 1000, UTC))


def validate_year(instant: Instant) -> Instant:
    """Return `instant`, unless its year is implausible."""
    if instant.year not in PLAUSIBLE_YEARS:
        raise ParseError(f"year={instant.year} is implausible")
    return instant


def parse_html_page(body: bytes) -> BeautifulSoup:
    """Like `parse_html`, for a whole page."""
    # The HTML parser closes open tags, so it cannot reveal a truncated page.
    if b"</html>" not in body.lower():
        raise ParseError("page has no closing html tag")
    return parse_html(body)


def parse_html(body: bytes | str) -> BeautifulSoup:
    """Parse UTF-8 HTML and remove its scripts and styles."""
    with convert_parse_errors("HTML body"):
        document = BeautifulSoup(body.decode() if isinstance(body, bytes) else body, "lxml")
    for element in document(["script", "style"]):
        element.decompose()
    return document


def parse_plain_text(markup: str) -> str:
    """Return the text of an HTML fragment on one line, with entities decoded."""
    return collapse_whitespace(parse_html(f"<div>{markup}</div>").get_text(" "))


def parse_https_url(link: str, *, base_url: str = "") -> str:
    """Resolve `link` against `base_url`. Raise ParseError unless the result is an https URL."""
    with convert_parse_errors("link"):
        url = urljoin(base_url, link.strip())
        parts = urlsplit(url)
    if parts.scheme != "https" or not parts.hostname or not url.isprintable():
        raise ParseError(f"link={link!r:.80} is not an https URL")
    return url
