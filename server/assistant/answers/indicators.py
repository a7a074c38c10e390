from datetime import date
from decimal import Decimal

from django.utils.text import capfirst
from django.utils.translation import gettext as _

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import describe_day
from assistant.understanding.amounts import Amount, Unit, find_amount, find_units
from core.formatting import format_number, format_pesos
from indicators.models import IndicatorCode, IndicatorValue
from indicators.selectors import Indicator, find_indicator
from indicators.source import INDICATORS_SOURCE
from sources.status import get_source_state

SYMBOLS = {Unit.UF: "UF", Unit.DOLLAR: "USD", Unit.UTM: "UTM"}
MAX_AMOUNT_DECIMAL_COUNT = 4


def answer_indicators(question: Question) -> Section:
    state = get_source_state(INDICATORS_SOURCE)
    units = [unit for unit in find_units(question.text) if unit in SYMBOLS]
    if not units:
        units = (
            [Unit.DOLLAR] if question.has_words("pesos?|cambio|divisa|lucas?") else list(SYMBOLS)
        )
    indicators = [find_indicator(IndicatorCode(unit)) for unit in units]
    available = [indicator for indicator in indicators if indicator]
    if not available:
        return build_section([], state)

    amount = find_amount(question.text, question.language)
    day = next(iter(question.find_days(is_past=True)), question.today)
    sentences = [_describe_indicator(question, item, day, amount) for item in available]
    missing = _("I have no value for the rest.") if len(available) < len(units) else None
    return build_section([*sentences, missing], state)


def describe_value(code: str, value: Decimal | float) -> str:
    """Return `$39.485,65`. The UTM is published in whole pesos."""
    return format_pesos(value, decimal_count=0 if code == IndicatorCode.UTM else 2)


def get_indicator_name(code: str) -> str:
    return {"uf": _("the UF"), "dolar": _("the dollar"), "utm": _("the UTM")}[code]


def _describe_indicator(
    question: Question, indicator: Indicator, day: date, amount: Amount | None
) -> str:
    name = get_indicator_name(indicator.code)
    entry = next((item for item in reversed(indicator.history) if item.date <= day), None)
    if entry is None or day > question.today:
        values = {"name": name, "day": describe_day(day, question.today)}
        return _("I do not know what %(name)s is worth %(day)s.") % values

    is_this_month = (entry.date.year, entry.date.month) == (
        question.today.year,
        question.today.month,
    )
    is_monthly = indicator.code == IndicatorCode.UTM and is_this_month
    values = {
        "name": name,
        "value": describe_value(indicator.code, entry.value),
        "day": _("this month") if is_monthly else describe_day(entry.date, question.today),
    }
    if conversion := _convert_amount(amount, entry):
        return _("%(conversion)s, with %(name)s at %(value)s %(day)s.") % {
            **values,
            "conversion": conversion,
        }
    change = _describe_change(indicator) if entry == indicator.latest else ""
    is_current = is_monthly or entry.date == question.today
    template = (
        _("%(name)s is at %(value)s %(day)s%(change)s.")
        if is_current
        else _("%(name)s was at %(value)s %(day)s%(change)s.")
    )
    return capfirst(template % {**values, "change": change})


def _convert_amount(amount: Amount | None, entry: IndicatorValue) -> str | None:
    unit = Unit(entry.code)
    if amount is None or amount == Amount(Decimal(1), unit):
        return None
    if amount.unit is Unit.PESO:
        source = format_pesos(amount.value)
        result = f"{format_number(amount.value / entry.value, decimal_count=2)} {SYMBOLS[unit]}"
    elif amount.unit is unit:
        decimals = f"{amount.value:.{MAX_AMOUNT_DECIMAL_COUNT}f}".rstrip("0").partition(".")[2]
        source = f"{format_number(amount.value, decimal_count=len(decimals))} {SYMBOLS[unit]}"
        result = format_pesos(amount.value * entry.value)
    else:
        return None
    return _("%(source)s is %(result)s") % {"source": source, "result": result}


def _describe_change(indicator: Indicator) -> str:
    if indicator.previous is None or indicator.previous.value == indicator.latest.value:
        return ""
    change = indicator.latest.value - indicator.previous.value
    template = _(", up %(change)s") if change > 0 else _(", down %(change)s")
    return template % {"change": describe_value(indicator.code, abs(change))}
