"""Normalizes display names and detects those that impersonate the app or an agency."""

import re
import unicodedata

from core.text import collapse_whitespace, fold_text

# Refused as a word, or as consecutive words, anywhere in a name.
RESERVED_TERMS = (
    "altiro", "moderador", "moderadora", "moderator", "admin", "administrador", "administradora",
    "senapred", "onemi", "shoa", "csn", "sismologia", "centro sismologico", "sernageomin", "conaf",
    "meteochile", "direccion meteorologica", "carabineros", "pdi", "bomberos", "samu", "minsal",
    "seremi", "ministerio", "gobierno", "municipalidad", "delegacion presidencial", "fiscalia",
    "armada de chile", "ejercito de chile", "banco central", "metro de santiago", "red movilidad",
    "transporte informa",
)  # fmt: skip
# Refused only as the whole name: "Asistente social Ana" is a person.
RESERVED_NAMES = ("asistente", "assistant", "metro", "soporte", "support")
# Digits and Cyrillic letters that pass for Latin letters.
HOMOGLYPHS = str.maketrans("01345аеіорсѕтм", "oieasaeiopcstm")

ZERO_WIDTH_JOINER = "\u200d"
HANGUL_FILLERS = "\u115f\u1160\u3164\uffa0"


def normalize_display_name(name: str) -> str:
    """Return `name` composed, on one line, and without invisible or direction characters."""
    characters = unicodedata.normalize("NFC", collapse_whitespace(name))
    return collapse_whitespace("".join(filter(_is_allowed_character, characters)))


def _is_allowed_character(character: str) -> bool:
    # Emoji sequences need the joiner.
    return character == ZERO_WIDTH_JOINER or (
        unicodedata.category(character) not in ("Cc", "Cf") and character not in HANGUL_FILLERS
    )


def is_reserved_name(name: str) -> bool:
    folded_name = fold_text(name)
    return _has_reserved_words(folded_name) or _has_reserved_words(
        folded_name.translate(HOMOGLYPHS)
    )


def _has_reserved_words(folded_name: str) -> bool:
    words = re.findall("[a-z]+", folded_name)
    # Joining consecutive words also finds "Al Tiro" and "S.H.O.A.".
    phrases = {"".join(words[start:end]) for end in range(len(words) + 1) for start in range(end)}
    return "".join(words) in RESERVED_NAMES or any(
        term.replace(" ", "") in phrases for term in RESERVED_TERMS
    )
