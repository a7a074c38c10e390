from django.utils.translation import gettext as _

from assistant.answers.base import Link, Question, Section, build_section
from assistant.answers.wording import describe_instant
from core.formatting import format_number
from pharmacies.models import Schedule
from pharmacies.selectors import Pharmacy, get_pharmacies
from pharmacies.source import PHARMACIES_SOURCE
from sources.status import get_source_state


def answer_pharmacy(question: Question) -> Section:
    if question.is_commune_private:
        # An address would publish the commune that the author left out of the post.
        return Section([_("Name a commune, or add your location, and I will find its pharmacy.")])

    state = get_source_state(PHARMACIES_SOURCE)
    pharmacies = get_pharmacies(question.commune, question.position)
    if not pharmacies:
        return build_section([], state)

    pharmacy = pharmacies[0]
    shift = pharmacy.shift
    is_elsewhere = question.position is None and shift.commune != question.commune
    section = build_section(
        [
            _describe_pharmacy(pharmacy),
            _("Its phone is %(phone)s.") % {"phone": shift.phone} if shift.phone else None,
            _("None is listed as open in %(place)s now.") % {"place": question.place_name}
            if is_elsewhere
            else None,
        ],
        state,
    )
    if shift.phone:
        section.links.append(Link(_("Call the pharmacy"), f"tel:{shift.phone}"))
    return section


def _describe_pharmacy(pharmacy: Pharmacy) -> str:
    shift = pharmacy.shift
    if shift.opens_at is None or shift.closes_at is None:
        hours = _("is open 24 hours")
    elif shift.schedule == Schedule.UNCONFIRMED:
        hours = _("is on duty, with unconfirmed hours")
    elif pharmacy.is_open:
        closing_time = describe_instant(shift.closes_at, shift.commune.time_zone)
        hours = _("is open until %(time)s") % {"time": closing_time}
    else:
        opening_time = describe_instant(shift.opens_at, shift.commune.time_zone)
        hours = _("is closed now and opens %(time)s") % {"time": opening_time}
    return _("%(name)s, at %(address)s%(distance)s, %(hours)s.") % {
        "name": shift.name,
        "address": f"{shift.address}, {shift.commune.name}",
        "distance": _format_distance(pharmacy.distance_km),
        "hours": hours,
    }


def _format_distance(distance_km: float | None) -> str:
    if distance_km is None:
        return ""
    metres = round(distance_km * 1000)
    distance = (
        f"{metres} m" if metres < 1000 else f"{format_number(distance_km, decimal_count=1)} km"
    )
    return _(" (%(distance)s away)") % {"distance": distance}
