"""Matches regular expressions against whole words of normalized text."""

import re
from collections.abc import Mapping
from typing import TypeVar

Value = TypeVar("Value")


def has_match(pattern: str, text: str) -> bool:
    return re.search(rf"\b(?:{pattern})\b", text) is not None


def find_values(values_by_pattern: Mapping[str, Value], text: str) -> list[Value]:
    """Return the distinct values whose patterns occur in `text`, in order of appearance."""
    matches = re.finditer(rf"\b(?:{'|'.join(values_by_pattern)})\b", text)
    return list(dict.fromkeys(look_up_word(values_by_pattern, match[0]) for match in matches))


def look_up_word(values_by_pattern: Mapping[str, Value], word: str) -> Value:
    """Return the value of the first pattern that matches `word`, which must have one."""
    return next(
        value for pattern, value in values_by_pattern.items() if re.fullmatch(pattern, word)
    )
