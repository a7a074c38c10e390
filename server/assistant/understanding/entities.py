"""Finds subway lines, fuel types, plate digits and names in a normalized question."""

import re
from collections.abc import Iterable

from rapidfuzz.distance import OSA

from assistant.understanding.matching import find_values, look_up_word
from assistant.understanding.normalization import (
    build_sound_key,
    get_max_edit_distance,
    normalize_text,
)
from transport.fuel.models import FuelType

_LINE = "(?:linea|line|la|the|l) ?"
# Line 4A comes first, because its name starts with that of Line 4.
LINES = {
    f"(?:{_LINE})?4a|{_LINE}(?:4|cuatro) a$|(?:linea|la) celeste|light blue line": "L4A",
    f"{_LINE}(?:1|uno|one)|(?:linea|la) roja|red line": "L1",
    f"{_LINE}(?:2|dos|two)|(?:linea|la) amarilla|yellow line": "L2",
    f"{_LINE}(?:3|tres|three)|linea cafe|brown line": "L3",
    f"{_LINE}(?:4|cuatro|four)|(?:linea|la) azul|blue line": "L4",
    f"{_LINE}(?:5|cinco|five)|(?:linea|la) verde|green line": "L5",
    f"{_LINE}(?:6|seis|six)|(?:linea|la) morada|purple line": "L6",
}
FUEL_TYPES = {
    "93|noventa y tres": FuelType("93"),
    "95|noventa y cinco": FuelType("95"),
    "97|noventa y siete": FuelType("97"),
    "diesel|petroleo": FuelType("diesel"),
    "parafina|paraffin|kerosene|keroseno|queroseno": FuelType("kerosene"),
}
DIGITS = {
    "0|cero|zero": 0,
    "1|uno|one": 1,
    "2|dos|two": 2,
    "3|tres|three": 3,
    "4|cuatro|four": 4,
    "5|cinco|five": 5,
    "6|seis|six": 6,
    "7|siete|seven": 7,
    "8|ocho|eight": 8,
    "9|nueve|nine": 9,
}
# Times, dates and routes, whose numbers are not plate digits.
OTHER_NUMBER_PATTERN = re.compile(
    r"\b(?:(?:las|at|ruta|route|linea|line) \d+(?: \d\d)?"
    r"|\d+ (?:am(?! i\b)|pm|horas|de (?!patente)\w+))\b"
)
PLATE_PATTERN = re.compile(
    r"\b(?:termin\w+|acaba\w*|ends|ending|patente|placa|plate)(?: [a-z]+){0,3} (?:\d+ )*?"
    r"(?!(?:19|20)\d\d\b)\d*(\d)\b(?! \d)"
)


def find_lines(text: str) -> list[str]:
    return find_values(LINES, text)


def find_fuel_types(text: str) -> list[FuelType]:
    return find_values(FUEL_TYPES, text)


def find_plate_digit(text: str) -> int | None:
    """Return the last digit of a plate, or a digit that stands alone."""
    text = OTHER_NUMBER_PATTERN.sub("", text)
    if match := PLATE_PATTERN.search(text):
        return int(match[1])
    match = re.search(rf"\b(?:{'|'.join(DIGITS)})\b", text)
    return look_up_word(DIGITS, match[0]) if match else None


def find_name(names: Iterable[str], text: str) -> str | None:
    """Return the longest of `names` that `text` contains, allowing for typos."""
    tokens = build_sound_key(text).split()
    for name in sorted(names, key=len, reverse=True):
        normalized_name = normalize_text(name)
        token_count = normalized_name.count(" ") + 1
        windows = (" ".join(tokens[start : start + token_count]) for start in range(len(tokens)))
        max_distance = get_max_edit_distance(normalized_name[2:])
        sound = build_sound_key(normalized_name)
        if any(OSA.distance(window, sound) <= max_distance for window in windows):
            return name
    return None
