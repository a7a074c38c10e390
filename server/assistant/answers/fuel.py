from django.utils.translation import gettext as _

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import join_items
from assistant.understanding.amounts import Unit, find_amount
from assistant.understanding.entities import find_fuel_types
from core.formatting import format_number, format_pesos
from sources.status import get_source_state
from transport.fuel.selectors import EstimateScope, FuelEstimate, get_fuel_estimates
from transport.source import FUEL_SOURCE

GASOLINE_TYPES = ["93", "95", "97"]
CHEAPEST_WORDS = r"donde|barat\w+|economic\w+|conviene|where|cheap\w*"
NATIONAL_WORDS = "nacional|pais|chile|national|country|nationwide"


def answer_fuel(question: Question) -> Section:
    state = get_source_state(FUEL_SOURCE)
    fuel_types = find_fuel_types(question.text) or GASOLINE_TYPES
    estimates = [
        item for item in get_fuel_estimates(question.commune) if item.fuel_type in fuel_types
    ]
    if not estimates:
        return build_section([], state)

    local = _describe_local_prices(question, estimates)
    national = _("The national median is %(prices)s.") % {
        "prices": join_items(_format_price(item, item.national_price) for item in estimates)
    }
    cheapest = _describe_cheapest_offer(question, estimates[0])
    if question.has_words(NATIONAL_WORDS):
        sentences = [national, local]
    elif question.has_words(CHEAPEST_WORDS) and cheapest:
        sentences = [cheapest, local]
    else:
        sentences = [local, national]
    return build_section([_describe_purchase(question, estimates[0]), *sentences], state)


def _describe_local_prices(question: Question, estimates: list[FuelEstimate]) -> str:
    prices = [_format_price(item, item.price) for item in estimates if item.price]
    if not prices:
        return _("I have no price for %(place)s.") % {"place": question.place_name}
    values = {"prices": join_items(prices), "place": question.place_name}
    if any(item.scope is EstimateScope.REGION for item in estimates):
        return _("A litre costs about %(prices)s in the region of %(place)s.") % values
    return _("A litre costs about %(prices)s in %(place)s.") % values


def _describe_cheapest_offer(question: Question, estimate: FuelEstimate) -> str | None:
    if question.is_commune_private or not estimate.cheapest_offers:
        return None
    offer = estimate.cheapest_offers[0]
    station = offer.station
    return _("The lowest price nearby is %(price)s, at %(station)s.") % {
        "price": _format_price(estimate, offer.price),
        "station": ", ".join(filter(None, [station.brand, station.address, station.commune_name])),
    }


def _describe_purchase(question: Question, estimate: FuelEstimate) -> str | None:
    amount = find_amount(question.text, question.language)
    if amount is None or estimate.price is None or amount.value == 1:
        return None
    if amount.unit is Unit.LITRE:
        template = _("%(litres)s litres of %(fuel)s cost about %(pesos)s.")
        litres, pesos = amount.value, amount.value * estimate.price
    elif amount.unit is Unit.PESO:
        template = _("%(pesos)s buys about %(litres)s litres of %(fuel)s.")
        litres, pesos = amount.value / estimate.price, amount.value
    else:
        return None
    return template % {
        "litres": format_number(litres, decimal_count=1 if litres % 1 else 0),
        "fuel": _get_fuel_name(estimate),
        "pesos": format_pesos(pesos),
    }


def _format_price(estimate: FuelEstimate, price: int) -> str:
    return f"{format_pesos(price)} ({_get_fuel_name(estimate)})"


def _get_fuel_name(estimate: FuelEstimate) -> str:
    names = {"diesel": _("diesel"), "kerosene": _("kerosene")}
    return names.get(estimate.fuel_type, estimate.fuel_type)
