from textwrap import shorten
from typing import Any

from core.text import collapse_whitespace

MAX_TEXT_LENGTH = 600


def parse_text(value: Any) -> str:
    """Return a provider's nullable string on one line, bounded, and safe for PostgreSQL."""
    # JSON can escape a lone surrogate, which UTF-8 cannot encode.
    text = collapse_whitespace(value or "").encode(errors="ignore").decode()
    return text if len(text) <= MAX_TEXT_LENGTH else shorten(text, MAX_TEXT_LENGTH, placeholder="…")
