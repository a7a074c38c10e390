"""Groups the headlines that report the same story."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from core.text import fold_text
from news.models import NewsItem

MIN_SHARED_KEYWORD_COUNT = 3
# Of the keywords of the shorter headline.
MIN_SHARED_KEYWORD_RATIO = 0.4
# A prefix of this length joins most inflections: "aprobó", "aprobación".
STEM_LENGTH = 5
# Function words, and words that unrelated national headlines have in common.
STOP_WORD_PATTERN = re.compile(
    "ante|antes|anos|aun|como|con|contra|cual|cuando|del|desde|donde|dos|durante|entre|est[aeo]s?"
    "|fue|fueron|hacia|han|hasta|hay|las|los|mas|mil|millones|muy|nuev[ao]s?|para|pero|por|que"
    "|segun|ser|sera|sin|sobre|son|sus|tiene|tod[ao]s?|tras|tres|una|uno"
    "|anuncia|carabineros|chile|gobierno|ministr[ao]|nacional|pais|personas|president[ae]|region"
    "|lunes|martes|miercoles|jueves|viernes|sabado|domingo"
)


@dataclass(frozen=True)
class Story:
    # The newest headline.
    lead: NewsItem
    # The other headlines, newest first.
    related: list[NewsItem]

    @property
    def items(self) -> list[NewsItem]:
        return [self.lead, *self.related]

    @property
    def outlet_names(self) -> list[str]:
        return list(dict.fromkeys(item.source for item in self.items))

    @property
    def outlet_count(self) -> int:
        return len(self.outlet_names)


def group_stories(items: Iterable[NewsItem]) -> list[Story]:
    """Group `items`, which are sorted newest first.

    A headline is compared with leads only, so a chain of similar titles cannot join two stories.
    """
    groups: list[tuple[set[str], Story]] = []
    for item in items:
        keywords = _extract_keywords(item.title)
        for lead_keywords, story in groups:
            if _is_same_story(keywords, lead_keywords):
                story.related.append(item)
                break
        else:
            groups.append((keywords, Story(item, [])))
    return [story for _keywords, story in groups]


def _extract_keywords(title: str) -> set[str]:
    words = re.findall(r"\w{3,}", fold_text(title))
    return {word[:STEM_LENGTH] for word in words if not STOP_WORD_PATTERN.fullmatch(word)}


def _is_same_story(first: set[str], second: set[str]) -> bool:
    ratio_minimum = MIN_SHARED_KEYWORD_RATIO * min(len(first), len(second))
    return len(first & second) >= max(MIN_SHARED_KEYWORD_COUNT, ratio_minimum)
