from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, ngettext

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import describe_instant, join_items, shorten_quote
from assistant.understanding.entities import find_lines, find_name
from sources.status import get_source_state
from transport.source import SUBWAY_SOURCE
from transport.subway.models import LineState, StationState
from transport.subway.selectors import LineStatus, get_line_statuses, get_station_names_by_line

LINE_STATES = {
    LineState.NORMAL.value: gettext_lazy("Line %(line)s is running normally"),
    LineState.DELAYED.value: gettext_lazy("Line %(line)s is delayed"),
    LineState.PARTIAL.value: gettext_lazy("Line %(line)s has partial service"),
    LineState.CLOSED.value: gettext_lazy("Line %(line)s is closed"),
    LineState.UNKNOWN.value: gettext_lazy("Line %(line)s has no confirmed status"),
}
STATION_STATES = {
    StationState.OPEN.value: gettext_lazy("%(station)s is open"),
    StationState.CLOSED.value: gettext_lazy("%(station)s is closed"),
    StationState.ENTRANCES_CLOSED.value: gettext_lazy("%(station)s has closed entrances"),
    StationState.INTERCHANGE_CLOSED.value: gettext_lazy("%(station)s has no interchange"),
    StationState.UNKNOWN.value: gettext_lazy("%(station)s has no confirmed status"),
}
HOURS_WORDS = "(que|hasta que) hora|horarios?|ultimo tren|what time|hours|last train"
MAX_LISTED_STATION_COUNT = 4


def answer_subway(question: Question) -> Section:
    state = get_source_state(SUBWAY_SOURCE)
    statuses = get_line_statuses()
    if not statuses:
        return build_section([], state)
    if not statuses[0].is_in_service_hours:
        return build_section([_describe_hours(statuses[0])], state)

    hours = _describe_hours(statuses[0]) if question.has_words(HOURS_WORDS) else None
    names_by_line = get_station_names_by_line()
    station = find_name({name for names in names_by_line.values() for name in names}, question.text)
    lines = find_lines(question.text)
    if station:
        selected = [status for status in statuses if station in names_by_line[status.line]]
        sentences = [_describe_station(station, selected), _describe_lines(selected)]
    elif selected := [status for status in statuses if status.line in lines]:
        sentences = [_describe_lines(selected), _describe_affected_stations(selected)]
    else:
        sentences = _describe_network(statuses)
    return build_section([hours, *sentences], state)


def _describe_hours(status: LineStatus) -> str:
    hours, time_zone = status.service_hours[0], ZoneInfo(settings.TIME_ZONE)
    if status.is_in_service_hours:
        closing_time = describe_instant(hours.closes_at, time_zone)
        return _("The Metro's regular service ends %(time)s.") % {"time": closing_time}
    opening_time = describe_instant(hours.opens_at, time_zone)
    return _("Every Metro line is closed at this hour, until %(time)s.") % {"time": opening_time}


def _describe_network(statuses: list[LineStatus]) -> list[str | None]:
    disrupted = [status for status in statuses if status.state != LineState.NORMAL]
    normal_lines = [status.line for status in statuses if status.state == LineState.NORMAL]
    if disrupted:
        template = ngettext(
            "%(lines)s is running normally.", "%(lines)s are running normally.", len(normal_lines)
        )
    else:
        template = _("Every Santiago Metro line is running normally: %(lines)s.")
    return [
        _describe_lines(disrupted),
        _describe_affected_stations(statuses),
        template % {"lines": join_items(normal_lines)} if normal_lines else None,
    ]


def _describe_lines(statuses: list[LineStatus]) -> str | None:
    if not statuses:
        return None
    first_line, *other_lines = [
        LINE_STATES[status.state] % {"line": status.line.removeprefix("L")} for status in statuses
    ]
    text = "; ".join([first_line, *(line[0].lower() + line[1:] for line in other_lines)])
    has_message = not other_lines and statuses[0].message and statuses[0].state != LineState.NORMAL
    return f"{text}: “{shorten_quote(statuses[0].message)}”." if has_message else f"{text}."


def _describe_station(name: str, statuses: list[LineStatus]) -> str:
    descriptions = []
    for status in statuses:
        states = {station.name: station.state for station in status.affected_stations}
        # The state of a station does not reflect the closure of its whole line.
        is_line_closed = status.state == LineState.CLOSED
        state = StationState.CLOSED if is_line_closed else states.get(name, StationState.OPEN)
        descriptions.append(STATION_STATES[state] % {"station": f"{name} ({status.line})"})
    return f"{'; '.join(descriptions)}."


def _describe_affected_stations(statuses: list[LineStatus]) -> str | None:
    stations = [station for status in statuses for station in status.affected_stations]
    if len(stations) > MAX_LISTED_STATION_COUNT:
        return _("%(count)s stations are affected.") % {"count": len(stations)}
    descriptions = dict.fromkeys(
        STATION_STATES[station.state] % {"station": station.name} for station in stations
    )
    return f"{'; '.join(descriptions)}." if descriptions else None
