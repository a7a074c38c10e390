"""Finds an amount and its unit in a normalized question."""

import re
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from assistant.understanding.matching import find_values, look_up_word


class Unit(StrEnum):
    # The first three equal the codes of the indicators.
    UF = "uf"
    DOLLAR = "dolar"
    UTM = "utm"
    PESO = "peso"
    LITRE = "litre"


@dataclass(frozen=True)
class Amount:
    value: Decimal
    unit: Unit


UNITS = {
    "ufs?|uefes?|unidad(?:es)? de fomento": Unit.UF,
    "utms?|unidad(?:es)? tributarias?": Unit.UTM,
    "dolar(?:es|cito)?|dollars?|usd|us|bucks?|verdes?|tipo de cambio|exchange rate": Unit.DOLLAR,
    "pesos?|clp": Unit.PESO,
    "litros?|lts?|liters?|litres?": Unit.LITRE,
}
NUMBER_WORDS = {
    "medio|media|half an?": "0.5",
    "un|una|uno|one": "1",
    "dos|two": "2",
    "tres|three": "3",
    "cuatro|four": "4",
    "cinco|five": "5",
    "seis|six": "6",
    "siete|seven": "7",
    "ocho|eight": "8",
    "nueve|nine": "9",
    "diez|ten": "10",
    "quince|fifteen": "15",
    "veinte|twenty": "20",
    "treinta|thirty": "30",
    "cuarenta|forty": "40",
    "cincuenta|fifty": "50",
    "cien|a hundred": "100",
    "doscient[oa]s": "200",
    "trescient[oa]s": "300",
    "quinient[oa]s": "500",
}
MULTIPLIERS = {
    "mil|thousand|lucas?": 1000,
    "millon|millones|millions?|palos?": 1_000_000,
    "hundred": 100,
}
MAX_AMOUNT = 10**12

AMOUNT_PATTERN = re.compile(
    rf"(?<!\S)(?:(?P<prefix>us \$|usd|uf|utm|clp|\$) )?"
    rf"(?:(?P<number>[0-9][0-9.,]*|{'|'.join(NUMBER_WORDS)})|(?=mil ))"
    rf"(?P<multipliers>(?: ?\b(?:{'|'.join(MULTIPLIERS)}))*)"
    rf"(?: (?:de )?(?P<suffix>{'|'.join(UNITS)}))?(?!\S)"
    # In "uf 14 de julio", the number is a date.
    rf"(?(suffix)|(?! de ))"
)
# The tail of a number in words that NUMBER_WORDS cannot read, such as "treinta y cinco".
COMPOUND_NUMBER_PATTERN = re.compile(r"(?:nta y|ciento|cient[oa]s|\w+ty|mil|hundred|thousand) $")


def find_amount(text: str, language: str) -> Amount | None:
    """Return the first number that has a unit. `language` decides what `1.500` means."""
    for match in AMOUNT_PATTERN.finditer(text):
        unit = _read_unit(match)
        value = _read_number(match["number"] or "1", language)
        if unit is None or value is None or COMPOUND_NUMBER_PATTERN.search(text[: match.start()]):
            continue
        for word in match["multipliers"].split():
            value *= look_up_word(MULTIPLIERS, word)
        if 0 < value <= MAX_AMOUNT:
            return Amount(value, unit)
    return None


def find_units(text: str) -> list[Unit]:
    """Return the units that `text` names, in order of appearance."""
    return find_values(UNITS, text)


def _read_unit(match: re.Match[str]) -> Unit | None:
    if units := find_units(match["suffix"] or match["prefix"] or ""):
        return units[0]
    # "20 lucas", "15 mil" and "$500" are pesos.
    return Unit.PESO if match["prefix"] or match["multipliers"] else None


def _read_number(text: str, language: str) -> Decimal | None:
    if not text[0].isdigit():
        return Decimal(look_up_word(NUMBER_WORDS, text))
    for separator in ".," if language == "es" else ",.":
        # In "1,500" and "1.500", only the language's own separator groups thousands.
        is_grouping = separator == ("." if language == "es" else ",") or len(text) > len("999.999")
        grouped_pattern = (
            rf"[1-9][0-9]{{0,2}}(?:\{separator}[0-9]{{3}})+(?:[^0-9{separator}][0-9]+)?"
        )
        if is_grouping and re.fullmatch(grouped_pattern, text):
            text = text.replace(separator, "")
            break
    is_valid = re.fullmatch(r"[0-9]+(?:[.,][0-9]+)?", text)
    return Decimal(text.replace(",", ".")) if is_valid else None
