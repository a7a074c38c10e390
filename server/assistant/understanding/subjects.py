"""Searches texts, such as headlines, for the subject of a question."""

from collections.abc import Callable, Sequence
from functools import cache
from typing import TypeVar

from assistant.understanding.normalization import normalize_text, split_tokens
from assistant.understanding.resources import read_table, split_terms

Item = TypeVar("Item")

MIN_WORD_LENGTH = 4
# A prefix of this length joins most inflections.
STEM_LENGTH = 6


def select_matches(
    question: str, items: Sequence[Item], get_text: Callable[[Item], str]
) -> list[Item]:
    """Return the items that share the most distinctive words with `question`, in their order."""
    question_stems = _extract_stems(normalize_text(question).split())
    counts = [len(question_stems & _extract_stems(split_tokens(get_text(item)))) for item in items]
    best_count = max(counts, default=0)
    return [item for item, count in zip(items, counts, strict=True) if 0 < count == best_count]


def has_subject(text: str) -> bool:
    return bool(_extract_stems(split_tokens(text)))


def _extract_stems(tokens: list[str]) -> set[str]:
    return {
        token[:STEM_LENGTH]
        for token in tokens
        if (len(token) >= MIN_WORD_LENGTH or (token.isdigit() and len(token) > 1))
        and token not in _get_stop_words()
    }


@cache
def _get_stop_words() -> frozenset[str]:
    return frozenset(split_terms(read_table("stop_words")["words"]))
