import re
from datetime import timedelta

from django.utils import timezone
from django.utils.translation import gettext as _

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import describe_age, describe_day
from core.formatting import format_number
from core.geo import compute_distance_km
from earthquakes.models import Earthquake
from earthquakes.places import format_place
from earthquakes.selectors import get_recent_earthquakes
from earthquakes.source import EARTHQUAKES_SOURCE
from sources.status import get_source_state

NEARBY_RADIUS_KM = 200
NEARBY_WORDS = "cerca|aca|aqui|mi zona|near|nearby|here"
STRONGEST_WORDS = "mas (fuerte|grande|intenso)|mayor magnitud|strongest|biggest|largest"
COUNT_WORDS = "cuant[oa]s (?!grados|km|kilometros)\\w+|how many"
MIN_MAGNITUDE_PATTERN = re.compile(
    r"\b(?:sobre|mas de|mayor(?:es)? (?:a|de)|above|over) (\d(?:[.,]\d)?)\b"
)


def answer_earthquake(question: Question) -> Section:
    state = get_source_state(EARTHQUAKES_SOURCE)
    recent = get_recent_earthquakes()
    if not recent:
        return build_section([], state)

    matches, conditions = _filter_earthquakes(question, recent)
    scope = "".join(f" {condition}" for condition in conditions)
    if not matches:
        sentences = [
            _("I have no earthquake listed%(scope)s.") % {"scope": scope},
            _("The latest in Chile was %(event)s.") % {"event": describe_event(recent[0])},
        ]
    elif question.has_words(STRONGEST_WORDS):
        strongest = max(matches, key=lambda earthquake: earthquake.magnitude)
        values = {"scope": scope, "event": describe_event(strongest)}
        sentences = [_("The strongest recent earthquake%(scope)s was %(event)s.") % values]
    else:
        values = {"scope": scope, "event": describe_event(matches[0])}
        sentences = [_("The latest earthquake%(scope)s was %(event)s.") % values]
        if question.has_words(COUNT_WORDS):
            counts = {"scope": scope, "count": len(matches), "total": len(recent)}
            sentences = [
                _("I count %(count)s%(scope)s among the last %(total)s listed.") % counts,
                _("The latest was %(event)s.") % values,
            ]
    return build_section([*sentences, _("A very recent one may not be listed yet.")], state)


def describe_event(earthquake: Earthquake) -> str:
    return _("magnitude %(magnitude)s, %(age)s, %(place)s, %(depth)s km deep") % {
        "magnitude": format_number(earthquake.magnitude, decimal_count=1),
        "age": describe_age(earthquake.time),
        "place": format_place(earthquake.place),
        "depth": format_number(earthquake.depth_km),
    }


def _filter_earthquakes(
    question: Question, earthquakes: list[Earthquake]
) -> tuple[list[Earthquake], list[str]]:
    """Return the events that fit `question`, and a description of each filter."""
    conditions = []
    if match := MIN_MAGNITUDE_PATTERN.search(question.text):
        magnitude = float(match[1].replace(",", "."))
        earthquakes = [item for item in earthquakes if item.magnitude >= magnitude]
        values = {"magnitude": format_number(magnitude, decimal_count=1)}
        conditions.append(_("of %(magnitude)s or more") % values)

    if question.is_commune_named or question.has_words(NEARBY_WORDS):
        center = question.commune.position
        earthquakes = [
            item
            for item in earthquakes
            if compute_distance_km(center, item.position) <= NEARBY_RADIUS_KM
        ]
        values = {"radius": str(NEARBY_RADIUS_KM), "place": question.place_name}
        conditions.append(_("within %(radius)s km of %(place)s") % values)

    if question.has_words("anoche|last night"):
        # A night spans two dates.
        since = timezone.now() - timedelta(hours=24)
        earthquakes = [item for item in earthquakes if item.time >= since]
        conditions.append(_("in the last 24 hours"))
    elif days := question.find_days(is_past=True):
        zone = question.commune.time_zone
        earthquakes = [item for item in earthquakes if item.time.astimezone(zone).date() == days[0]]
        conditions.append(describe_day(days[0], question.today))
    return earthquakes, conditions
