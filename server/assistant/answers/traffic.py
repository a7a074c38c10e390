import re

from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import describe_age, describe_day, shorten_quote
from assistant.understanding.subjects import has_subject, select_matches
from sources.status import get_source_state
from transport.source import TRAFFIC_SOURCE
from transport.traffic.models import TrafficAlert, TrafficCategory
from transport.traffic.selectors import get_traffic_alerts

PLACE_PATTERN = re.compile(r"\b(?:en|por|esta|viene|on|in) (.+)")
QUOTED_ALERT_COUNT = 2


def answer_traffic(question: Question) -> Section:
    state = get_source_state(TRAFFIC_SOURCE)
    if state.fetched_at is None:
        return build_section([], state)
    if question.is_commune_named and not question.commune.is_greater_santiago:
        return Section([_("I only have traffic reports for Santiago.")])

    alerts = get_traffic_alerts()
    if not alerts:
        text = _("There are no traffic reports for Santiago, which does not rule out congestion.")
        return build_section([text], state)

    alerts.sort(key=lambda alert: alert.category != TrafficCategory.INCIDENT)
    place = PLACE_PATTERN.search(question.text)
    has_place = place is not None and has_subject(place[1])
    # A crash on another street does not answer a question about a crash on this one.
    search_text = place[1] if place and has_place else question.text
    if question.is_commune_named:
        search_text += f" {question.commune.name}"
    if matches := select_matches(search_text, alerts, lambda item: f"{item.place} {item.text}"):
        return build_section(
            [_describe_alert(item) for item in matches[:QUOTED_ALERT_COUNT]], state
        )

    no_match = _("I have no report that names that place.") if has_place else None
    count = ngettext(
        "There is %(count)s traffic report for Santiago.",
        "There are %(count)s traffic reports for Santiago.",
        len(alerts),
    )
    return build_section(
        [no_match, count % {"count": len(alerts)}, _describe_alert(alerts[0])], state
    )


def _describe_alert(alert: TrafficAlert) -> str:
    if alert.has_time:
        age = describe_age(alert.created_at)
    else:
        age = describe_day(timezone.localdate(alert.created_at), timezone.localdate())
    heading = shorten_quote(alert.place) or alert.provider_name
    return f"{heading} ({age}): “{shorten_quote(alert.text)}”."
