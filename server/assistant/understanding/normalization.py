"""Turns text as people type it into lower-case, unaccented, space-separated tokens."""

import re
from collections.abc import Iterable
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from assistant.topics import Topic
from assistant.understanding.resources import (
    read_keywords,
    read_phrases,
    read_table,
    read_word_classes,
)
from core.text import fold_text

# A line such as "l4a", a number with its separators, a word, or a currency sign.
TOKEN_PATTERN = re.compile(r"\bl?4a\b|\bl[1-6]\b|\b2day\b|[0-9]+(?:[.,][0-9]+)*|[a-z]+|\$")
# Spellings that sound the same in Chilean Spanish, applied in order.
HOMOPHONES = [
    (r"(?<!c)h", ""),
    (r"ll", "y"),
    (r"v", "b"),
    (r"z|c(?=[ei])", "s"),
    (r"qu|c(?!h)", "k"),
    (r"g(?=[ei])", "j"),
    (r"n(?=[bp])", "m"),
    (r"(.)\1+", r"\1"),
]
MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_ONE_EDIT = 6
MIN_LENGTH_FOR_TWO_EDITS = 10
# Words that are worth correcting, although they are no topic's keyword.
OTHER_CORRECTED_WORDS = (
    *("manana", "tomorrow", "miercoles", "viernes", "sabado", "domingo"),
    *("ambulancia", "evacuar", "evacuate", "medicine", "exchange", "jacket", "grados"),
)


def split_tokens(text: str) -> list[str]:
    """Return the tokens of `text`, with abbreviations expanded and spelling unchanged."""
    folded_text = re.sub(r"['’´`]", "", fold_text(text).replace("u.f", "uf"))
    folded_text = re.sub(r"(?<=[0-9])k\b", " mil", folded_text)
    abbreviations = read_table("abbreviations")
    tokens = TOKEN_PATTERN.findall(re.sub(r"([a-z])\1{2,}", r"\1", folded_text))
    return " ".join(abbreviations.get(token, token) for token in tokens).split()


def normalize_text(text: str) -> str:
    return " ".join(map(correct_spelling, split_tokens(text)))


def is_known_word(token: str) -> bool:
    return token in _get_known_words()


@lru_cache(maxsize=4096)
def correct_spelling(token: str) -> str:
    """Return the keyword that an unknown `token` misspells, or `token` itself."""
    if len(token) < MIN_CORRECTED_LENGTH or not token.isalpha() or token in _get_keyword_words():
        return token
    keywords = _get_keywords_by_sound()
    max_distance = get_max_edit_distance(token)
    if is_known_word(token):
        # Only a long known word is edited: "restricion" is a typo, but "dolor" is not "dolar".
        max_distance = max(max_distance - 1, 0)
    if match := _find_closest(build_sound_key(token), keywords.keys(), max_distance):
        return keywords[match]
    # A slip of the finger can change the sound by more than one edit: "luleve".
    return _find_closest(token, keywords.values(), max_distance) or token


def _find_closest(text: str, choices: Iterable[str], max_distance: int) -> str | None:
    match = process.extractOne(text, list(choices), scorer=OSA.distance, score_cutoff=max_distance)
    return match[0] if match else None


def get_max_edit_distance(text: str) -> int:
    return (len(text) >= MIN_LENGTH_FOR_ONE_EDIT) + (len(text) >= MIN_LENGTH_FOR_TWO_EDITS)


def build_sound_key(text: str) -> str:
    for pattern, replacement in HOMOPHONES:
        text = re.sub(pattern, replacement, text)
    return text


@cache
def _get_keyword_words() -> frozenset[str]:
    terms = [term for terms in read_keywords().values() for term in terms]
    return frozenset([*" ".join(terms).split(), *OTHER_CORRECTED_WORDS])


@cache
def _get_keywords_by_sound() -> dict[str, str]:
    words = [word for word in sorted(_get_keyword_words()) if len(word) >= MIN_CORRECTED_LENGTH]
    return {build_sound_key(word): word for word in words}


@cache
def _get_known_words() -> frozenset[str]:
    phrases = [phrase for topic in Topic for phrase in read_phrases(topic)]
    terms = [term for terms in read_word_classes().values() for term in terms]
    return _get_keyword_words().union(split_tokens(" ".join([*phrases, *terms])))
