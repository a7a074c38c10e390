from collections.abc import Callable
from datetime import date
from itertools import dropwhile, takewhile

from django.utils.text import capfirst
from django.utils.translation import gettext as _

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import describe_day
from assistant.understanding.matching import find_values
from core.formatting import format_number, format_time
from weather.forecast import Day, Hour
from weather.messages import describe_alert, describe_condition, format_temperature
from weather.responses import get_weather_state
from weather.selectors import Snapshot, find_snapshot

DayDescriber = Callable[[Question, Day], str | None]

LIKELY_RAIN_PERCENT = 50
POSSIBLE_RAIN_PERCENT = 25
MAX_SENTENCE_COUNT = 3
NIGHT_START_HOUR = 20
NIGHT_END_HOUR = 8
# WMO codes.
SNOW_CODES = {*range(70, 80), 85, 86}
RAIN_WORDS = (
    r"llu\w+|llov\w+|paraguas|chubascos?|precipitaciones|agua|mojar\w*|chispe\w+|garua|milimetros"
    r"|impermeable|ropa|rain\w*|umbrella|showers|wet|dry|drizzle|pour\w*|laundry"
)
DRY_WEATHER_WORDS = "ropa|tender|colgar|lavar|secar?|seco|laundry|dry|sin paraguas|sin lluvia"
SUN_WORDS = (
    r"oscurec\w+|anochec\w+|atardecer|ocaso|puesta de sol|(?:sale|pone|esconde) el sol"
    r"|hora (?:amanece|aclara)|amanecer|sunrise|sunset|dark|dusk|dawn|sun (?:come|go|set|rise)"
)
TEMPERATURE_WORDS = r"frio|calor|grados|temperaturas?|maxima|minima|cold|hot|degrees|temperature"
ALERT_WORDS = "alertas?|avisos?|temporal|tormentas?|alerts?|warnings?|storms?"
NEXT_RAIN_WORDS = r"(?<!hasta )cuando|when|semana|week"


def answer_weather(question: Question) -> Section:
    snapshot = find_snapshot(question.commune)
    state = get_weather_state(snapshot)
    if snapshot is None or not snapshot.days:
        return build_section([], state)

    sentences = _describe_forecast(question, snapshot)
    alerts = [": ".join(describe_alert(alert, question.commune)) for alert in snapshot.alerts]
    if question.has_words(ALERT_WORDS):
        no_alerts = _("The forecast shows no extreme weather in %(place)s today or tomorrow.")
        sentences = [*(alerts or [no_alerts % {"place": question.place_name}]), *sentences]
    else:
        sentences += alerts[:1]
    return build_section([item for item in sentences if item][:MAX_SENTENCE_COUNT], state)


def _describe_forecast(question: Question, snapshot: Snapshot) -> list[str | None]:
    dates = question.find_days()
    describers = find_values(DESCRIBERS, question.text) or [_describe_outlook]
    if not dates and describers == [_describe_rain] and question.has_words(NEXT_RAIN_WORDS):
        return [_describe_next_rain(question, snapshot)]
    is_about_tonight = dates in ([], [question.today]) and question.has_words("noche|tonight")
    if is_about_tonight and describers[0] in (_describe_outlook, _describe_rain):
        return [_describe_night(question, snapshot)]
    if not dates and question.has_words("semana|week|proximos dias|next days"):
        dates = [day.date for day in snapshot.days]

    days = [day for day in snapshot.days if day.date in (dates or [question.today])]
    if not days:
        return [_describe_missing_forecast(question, (dates or [question.today])[0])]
    sentences = [describe(question, day) for day in days for describe in describers]
    is_about_now = dates in ([], [question.today]) and not question.has_words(
        "maxima|minima|helar|heladas?|frost"
    )
    if is_about_now and describers[0] is _describe_outlook:
        sentences.insert(0, _describe_current_hour(question, snapshot))
    return sentences


def _describe_missing_forecast(question: Question, missing_date: date) -> str:
    day = describe_day(missing_date, question.today)
    return _("I have no forecast of the weather %(day)s, only of the next few days.") % {"day": day}


def _describe_current_hour(question: Question, snapshot: Snapshot) -> str | None:
    hour = snapshot.current
    if hour is None or hour.temp_c is None:
        return None
    return _("It is %(temperature)s in %(place)s%(condition)s.") % {
        "temperature": format_temperature(hour.temp_c),
        "place": question.place_name,
        "condition": _format_condition(hour.weather_code),
    }


def _describe_night(question: Question, snapshot: Snapshot) -> str | None:
    """Describe the hours until the next morning, which no single day of the forecast covers."""

    def is_night(hour: Hour) -> bool:
        local_hour = hour.time.astimezone(question.commune.time_zone).hour
        return not NIGHT_END_HOUR <= local_hour < NIGHT_START_HOUR

    hours = list(takewhile(is_night, dropwhile(lambda hour: not is_night(hour), snapshot.hours)))
    temperatures = [hour.temp_c for hour in hours if hour.temp_c is not None]
    percents = [hour.rain_prob for hour in hours if hour.rain_prob is not None]
    if not temperatures or not percents:
        return None
    return _("Tonight in %(place)s: down to %(low)s, with a %(percent)s%% chance of rain.") % {
        "place": question.place_name,
        "low": format_temperature(min(temperatures)),
        "percent": max(percents),
    }


def _describe_snow(question: Question, day: Day) -> str | None:
    if day.weather_code is None:
        return None
    if day.weather_code in SNOW_CODES:
        return _("Yes, snow is forecast %(day)s in %(place)s.") % _get_context(question, day)
    return _("No snow is forecast %(day)s in %(place)s.") % _get_context(question, day)


def _describe_outlook(question: Question, day: Day) -> str | None:
    if day.min_c is None or day.max_c is None:
        return None
    rain = _(", with a %(percent)s%% chance of rain") % {"percent": day.rain_prob}
    return capfirst(
        _("%(day)s in %(place)s: low of %(low)s and high of %(high)s%(condition)s%(rain)s.")
        % {
            **_get_context(question, day),
            "low": format_temperature(day.min_c),
            "high": format_temperature(day.max_c),
            "condition": _format_condition(day.weather_code),
            "rain": "" if day.rain_prob is None else rain,
        }
    )


def _describe_rain(question: Question, day: Day) -> str | None:
    if day.rain_prob is None:
        return None
    if question.has_words(DRY_WEATHER_WORDS):
        # "Yes, it will rain" would read as "yes, hang out the laundry".
        template = _("There is a %(percent)s%% chance of rain %(day)s in %(place)s%(amount)s.")
    elif day.rain_prob >= LIKELY_RAIN_PERCENT:
        template = _("Yes, %(percent)s%% chance of rain %(day)s in %(place)s%(amount)s.")
    elif day.rain_prob >= POSSIBLE_RAIN_PERCENT:
        template = _("Probably not: %(percent)s%% chance of rain %(day)s in %(place)s%(amount)s.")
    else:
        template = _("No, %(percent)s%% chance of rain %(day)s in %(place)s%(amount)s.")
    amount = f" ({format_number(day.rain_mm, decimal_count=1)} mm)" if day.rain_mm else ""
    return template % {**_get_context(question, day), "percent": day.rain_prob, "amount": amount}


def _describe_next_rain(question: Question, snapshot: Snapshot) -> str | None:
    wettest_day = max(snapshot.days, key=lambda day: min(day.rain_prob or 0, LIKELY_RAIN_PERCENT))
    if wettest_day.rain_prob is None or wettest_day.rain_prob >= LIKELY_RAIN_PERCENT:
        return _describe_rain(question, wettest_day)
    return _("Rain is unlikely in %(place)s in the next few days: %(percent)s%% at most.") % {
        "place": question.place_name,
        "percent": wettest_day.rain_prob,
    }


def _describe_wind(question: Question, day: Day) -> str | None:
    if day.gust_kmh is None:
        return None
    values = {**_get_context(question, day), "speed": format_number(day.gust_kmh)}
    return _("Gusts of up to %(speed)s km/h %(day)s in %(place)s.") % values


def _describe_sun(question: Question, day: Day) -> str | None:
    if day.sunrise is None or day.sunset is None:
        return None
    return _("The sun rises at %(sunrise)s and sets at %(sunset)s %(day)s in %(place)s.") % {
        **_get_context(question, day),
        "sunrise": format_time(day.sunrise, question.commune.time_zone),
        "sunset": format_time(day.sunset, question.commune.time_zone),
    }


def _describe_uv_index(question: Question, day: Day) -> str | None:
    if day.uv_index is None:
        return None
    values = {**_get_context(question, day), "index": format_number(day.uv_index)}
    return _("The UV index peaks at %(index)s %(day)s in %(place)s.") % values


def _get_context(question: Question, day: Day) -> dict[str, str]:
    return {"day": describe_day(day.date, question.today), "place": question.place_name}


def _format_condition(weather_code: int | None) -> str:
    condition = describe_condition(weather_code)
    return f", {condition.lower()}" if condition else ""


DESCRIBERS: dict[str, DayDescriber] = {
    RAIN_WORDS: _describe_rain,
    r"niev\w+|nev[aoe]\w*|snow\w*": _describe_snow,
    SUN_WORDS: _describe_sun,
    TEMPERATURE_WORDS: _describe_outlook,
    r"vientos?|vento\w+|rafagas|rachas|wind|windy|gusts": _describe_wind,
    "uv|bloqueador|radiacion|sunscreen": _describe_uv_index,
}
