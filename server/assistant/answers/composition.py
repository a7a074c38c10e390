"""Composes the answer to an understood question from cached data."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone, translation
from django.utils.translation import gettext as _

from assistant.answers.base import Citation, Link, Question, Section
from assistant.answers.earthquakes import answer_earthquake
from assistant.answers.fixed import answer_emergency, answer_unsupported
from assistant.answers.fuel import answer_fuel
from assistant.answers.indicators import answer_indicators
from assistant.answers.movies import answer_movies
from assistant.answers.news import answer_news
from assistant.answers.pharmacies import answer_pharmacy
from assistant.answers.restrictions import answer_restriction
from assistant.answers.subway import answer_subway
from assistant.answers.traffic import answer_traffic
from assistant.answers.weather import answer_weather
from assistant.topics import Topic
from assistant.understanding.places import find_commune
from assistant.understanding.questions import Intent, Understanding
from communes.catalog import Commune
from core.formatting import format_date, format_time
from core.geo import Position

ANSWERERS: dict[Topic, Callable[[Question], Section]] = {
    Topic.EARTHQUAKE: answer_earthquake,
    Topic.WEATHER: answer_weather,
    Topic.FUEL: answer_fuel,
    Topic.SUBWAY: answer_subway,
    Topic.RESTRICTION: answer_restriction,
    Topic.TRAFFIC: answer_traffic,
    Topic.PHARMACY: answer_pharmacy,
    Topic.MOVIES: answer_movies,
    Topic.INDICATORS: answer_indicators,
    Topic.NEWS: answer_news,
    Topic.EMERGENCY: answer_emergency,
    Topic.UNSUPPORTED: answer_unsupported,
}


@dataclass(frozen=True, kw_only=True)
class Asker:
    language: str
    commune: Commune
    position: Position | None = None
    # The answer is public and must not name `commune`.
    is_commune_private: bool = False


@dataclass(frozen=True, kw_only=True)
class Answer:
    # One line per topic, then a line with the sources and the disclaimer.
    text: str
    topics: list[Topic]
    commune: Commune
    citations: list[Citation]
    links: list[Link]


def compose_answer(understanding: Understanding, asker: Asker) -> Answer:
    # What can be answered comes first.
    intents = sorted(understanding.intents, key=lambda intent: intent.topic is Topic.UNSUPPORTED)
    commune = understanding.commune or asker.commune
    with translation.override(asker.language):
        sections = [_answer_intent(intent, understanding, asker) for intent in intents]
        citations = [citation for section in sections for citation in section.citations]
        lines = [" ".join(section.sentences) for section in sections]
        lines.append(_format_footer(citations, commune))
    return Answer(
        text="\n".join(lines),
        topics=understanding.topics,
        commune=commune,
        citations=citations,
        links=[link for section in sections for link in section.links],
    )


def compose_failure_text(language: str) -> str:
    with translation.override(language):
        apology = _(
            "I could not answer. Try again in a moment; in an emergency, call 131, 132 or 133."
        )
        return f"{apology}\n{_('Informational only')}"


def _answer_intent(intent: Intent, understanding: Understanding, asker: Asker) -> Section:
    if intent.topic is Topic.UNSUPPORTED and len(understanding.intents) > 1:
        return Section([_("I cannot answer the other part with the data I have.")])

    named_commune = find_commune(intent.text) or understanding.commune
    question = Question(
        raw_text=intent.text,
        language=asker.language,
        commune=named_commune or asker.commune,
        is_commune_named=named_commune is not None,
        is_commune_private=asker.is_commune_private and named_commune is None,
        position=asker.position if named_commune in (None, asker.commune) else None,
    )
    return ANSWERERS[intent.topic](question)


def _format_footer(citations: list[Citation], commune: Commune) -> str:
    names_by_time: dict[datetime | None, list[str]] = {}
    for citation in citations:
        names_by_time.setdefault(citation.fetched_at, []).append(citation.name)
    credits = [
        ", ".join([*names, _format_fetch_time(fetched_at, commune)] if fetched_at else names)
        for fetched_at, names in names_by_time.items()
    ]
    return " · ".join([*credits, _("Informational only")])


def _format_fetch_time(fetched_at: datetime, commune: Commune) -> str:
    time = format_time(fetched_at, commune.time_zone)
    day = timezone.localdate(fetched_at, commune.time_zone)
    is_today = day == timezone.localdate(timezone=commune.time_zone)
    return time if is_today else f"{format_date(day)} {time}"
