"""Helpers that make a parser raise ParseError and nothing else."""

import json
import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any, TypeVar
from urllib.parse import urljoin, urlsplit

from bs4 import BeautifulSoup, ParserRejectedMarkup

from core.text import collapse_whitespace
from sources.errors import ParseError

logger = logging.getLogger(__name__)

Row = TypeVar("Row")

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
