"""What every topic's answer takes and returns."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cached_property

from django.utils import timezone
from django.utils.translation import gettext as _

from assistant.understanding.days import find_days
from assistant.understanding.matching import has_match
from assistant.understanding.normalization import normalize_text
from communes.catalog import Commune
from core.geo import Position
from sources.status import SourceState


@dataclass(frozen=True, kw_only=True)
class Question:
    raw_text: str
    language: str
    commune: Commune
    is_commune_named: bool
    # The answer is public, and the asker has not made `commune` public.
    is_commune_private: bool
    # None for a public answer, and for a question about another commune.
    position: Position | None

    @cached_property
    def text(self) -> str:
        return normalize_text(self.raw_text)

    @property
    def today(self) -> date:
        return timezone.localdate(timezone=self.commune.time_zone)

    @property
    def place_name(self) -> str:
        return _("your area") if self.is_commune_private else self.commune.name

    def has_words(self, pattern: str) -> bool:
        return has_match(pattern, self.text)

    def find_days(self, *, is_past: bool = False) -> list[date]:
        return find_days(self.text, self.today, is_past=is_past)


@dataclass(frozen=True, kw_only=True)
class Citation:
    name: str
    url: str
    is_available: bool
    fetched_at: datetime | None


@dataclass(frozen=True)
class Link:
    title: str
    url: str


@dataclass(frozen=True)
class Section:
    """The answer to one topic."""

    sentences: list[str]
    citations: list[Citation] = field(default_factory=list)
    links: list[Link] = field(default_factory=list)


def build_section(sentences: Sequence[str | None], state: SourceState) -> Section:
    """Drop the missing `sentences` and cite `state`. With none left, say that there is no data."""
    kept_sentences = [sentence for sentence in sentences if sentence]
    if not kept_sentences:
        kept_sentences = [_("I have no data for that right now.")]
    if not state.is_available:
        kept_sentences.append(
            _("The source is unavailable, so this may be out of date.")
            if any(sentences)
            else _("The source is unavailable.")
        )
    return Section(kept_sentences, cite_source(state))


def cite_source(state: SourceState) -> list[Citation]:
    return [
        Citation(
            name=item.provider.name,
            url=item.provider.url,
            is_available=item.is_available and state.is_available,
            fetched_at=state.fetched_at,
        )
        for item in state.providers
        if item.is_available or not state.is_available
    ]
