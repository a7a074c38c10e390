"""Finds the commune that a question names."""

import re
from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from assistant.understanding.normalization import (
    build_sound_key,
    correct_spelling,
    get_max_edit_distance,
    is_known_word,
    split_tokens,
)
from assistant.understanding.resources import read_table, split_terms
from communes.catalog import Commune, get_communes

MAX_NAME_TOKEN_COUNT = 5
MIN_MISSPELLED_LENGTH = 4
MIN_EDITED_NAME_LENGTH = 6
PLACE_PREPOSITIONS = {"en", "de", "para", "por", "a", "in", "at", "near", "for", "around", "comuna"}
# "Clima Coronel" names a commune as clearly as "clima en Coronel".
PLACE_SUBJECTS = {"clima", "tiempo", "turno", "farmacia", "farmacias", "cartelera", "weather"}
STREET_PREFIXES = {"av", "avda", "avenida", "calle", "estacion", "metro", "plaza"}


@dataclass(frozen=True)
class PlaceMatch:
    commune: Commune
    # The matched slice of the question's tokens.
    start: int
    end: int


def find_commune(text: str) -> Commune | None:
    """Return the commune in `text`. Of several, the first one after "en" or "in" wins."""
    tokens = split_tokens(text)
    matches = _find_matches(text, tokens)
    matches.sort(key=lambda match: _get_previous_token(tokens, match.start) not in {"en", "in"})
    return matches[0].commune if matches else None


def mask_communes(text: str, placeholder: str) -> list[str]:
    """Return the tokens of `text`, with `placeholder` instead of each commune."""
    tokens = split_tokens(text)
    for match in reversed(_find_matches(text, tokens)):
        tokens[match.start : match.end] = [placeholder]
    return tokens


def _find_matches(text: str, tokens: list[str]) -> list[PlaceMatch]:
    # A capital letter marks a proper name, except at the start of a sentence.
    capitalized_words = re.findall(r"(?<=[\w,] )[A-ZÁÉÍÓÚÑ][^\WA-Z]+", text)
    capitalized_tokens = set(split_tokens(" ".join(capitalized_words)))
    matches = []
    start = 0
    while start < len(tokens):
        end, name = _match_longest_name(tokens, start)
        commune = _get_communes_by_name().get(name)
        is_capitalized = tokens[end - 1] in capitalized_tokens
        if commune and _is_used_as_place(name, _get_previous_token(tokens, start), is_capitalized):
            matches.append(PlaceMatch(commune, start, end))
        start = end
    return matches


def _match_longest_name(tokens: list[str], start: int) -> tuple[int, str]:
    """Return the end index and standard spelling of the name at `start`; "" if there is none."""
    is_after_preposition = _get_previous_token(tokens, start) in PLACE_PREPOSITIONS
    for end in range(min(len(tokens), start + MAX_NAME_TOKEN_COUNT), start, -1):
        candidate = " ".join(tokens[start:end])
        if candidate in _get_communes_by_name() or candidate in _get_names("excluded"):
            return end, candidate
        if name := _find_misspelled_name(tokens[start:end], is_after_preposition):
            return end, name
    return start + 1, ""


def _find_misspelled_name(tokens: list[str], is_after_preposition: bool) -> str | None:
    candidate = "".join(tokens)
    if (
        len(candidate) < MIN_MISSPELLED_LENGTH
        # "a Temuco" is one edit away from "Temuco".
        or min(len(tokens[0]), len(tokens[-1])) == 1
        or all(is_known_word(correct_spelling(token)) for token in tokens)
    ):
        return None
    # Without a preposition, a short word is more likely a word than a misspelled name.
    max_distance = get_max_edit_distance(candidate if is_after_preposition else candidate[2:])
    names = _get_names_by_sound()
    match = process.extractOne(
        build_sound_key(candidate),
        list(names),
        scorer=OSA.distance,
        score_cutoff=max_distance if len(tokens) == 1 else min(max_distance, 1),
    )
    if match is None:
        return None
    sound, distance, _index = match
    name = names[sound]
    # One edit turns "arriba" into Arica, and "cocina" into Colina.
    is_distinctive = len(sound) >= MIN_EDITED_NAME_LENGTH and name not in _get_names("ambiguous")
    return name if distance == 0 or is_distinctive else None


def _is_used_as_place(name: str, previous_token: str, is_capitalized: bool) -> bool:
    if previous_token in STREET_PREFIXES:
        return False
    is_after_marker = previous_token in PLACE_PREPOSITIONS | PLACE_SUBJECTS
    if name in _get_names("seasonal"):
        return is_capitalized and is_after_marker
    return name not in _get_names("ambiguous") or is_capitalized or is_after_marker


def _get_previous_token(tokens: list[str], index: int) -> str:
    return tokens[index - 1] if index else ""


@cache
def _get_names(group: str) -> frozenset[str]:
    return frozenset(split_terms(read_table("places")[group]))


@cache
def _get_communes_by_name() -> dict[str, Commune]:
    communes = {
        name: commune
        for commune in get_communes().values()
        for name in (commune.name, *commune.aliases)
    }
    for nickname, name in read_table("places")["nicknames"].items():
        communes[nickname] = communes[name]
    return {" ".join(split_tokens(name)): commune for name, commune in communes.items()}


@cache
def _get_names_by_sound() -> dict[str, str]:
    return {build_sound_key(name.replace(" ", "")): name for name in _get_communes_by_name()}
