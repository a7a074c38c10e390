"""Prepares a text for the classifier, and finds its keywords and word classes."""

import re
from functools import cache
from itertools import combinations

from assistant.topics import Topic
from assistant.understanding.normalization import correct_spelling
from assistant.understanding.places import mask_communes
from assistant.understanding.resources import read_keywords, read_word_classes

COMMUNE_PLACEHOLDER = "xx"
# Line numbers and octane ratings identify a topic. Other numbers do not.
NEUTRAL_NUMBER_PATTERN = re.compile(r"\b(?!(?:[1-6]|9[357])\b)[0-9][0-9.,]*\b")
COURTESY_PATTERN = re.compile(
    r"\b(?:hola|wena|buenas (?:tardes|noches)|buenos dias|oye|oiga|oe|por favor|porfa\w*|gracias"
    r"|po|poh|wn|weon|compadre|altiro|cachai|sabes|alguien sabe|me (?:puedes|podrias) decir|dime"
    r"|quiero saber|una consulta|hi|hey|hello|please|pls|thanks|(?:can you )?tell me|do you know)\b"
)


def prepare_text(text: str) -> str:
    """Return `text` normalized, without the communes, numbers and courtesies that mislead."""
    tokens = map(correct_spelling, mask_communes(text, COMMUNE_PLACEHOLDER))
    return _mask_numbers(" ".join(COURTESY_PATTERN.sub("", " ".join(tokens)).split()))


def find_keyword_topics(prepared_text: str) -> list[Topic]:
    return [Topic(name) for name in _get_keyword_lexicon().find_groups(prepared_text)]


def find_word_classes(prepared_text: str) -> list[str]:
    return _get_word_class_lexicon().find_groups(prepared_text)


def find_group_features(prepared_text: str) -> list[str]:
    """Return each word class in `prepared_text`, and each pair among its classes and topics."""
    word_classes = find_word_classes(prepared_text)
    groups = sorted([*word_classes, *find_keyword_topics(prepared_text)])
    return [*word_classes, *map("+".join, combinations(groups, 2))]


class Lexicon:
    def __init__(self, terms_by_group: dict[str, list[str]]) -> None:
        self._groups_by_term = {
            _mask_numbers(term): group for group, terms in terms_by_group.items() for term in terms
        }
        # Longest first, so that "metro cuadrado" wins over "metro".
        terms = sorted(self._groups_by_term, key=len, reverse=True)
        self._pattern = re.compile(rf"\b(?:{'|'.join(terms)})\b")

    def find_groups(self, text: str) -> list[str]:
        """Return the groups that have a term in `text`, in order of appearance."""
        return list(
            dict.fromkeys(self._groups_by_term[term] for term in self._pattern.findall(text))
        )


@cache
def _get_keyword_lexicon() -> Lexicon:
    return Lexicon({topic.value: terms for topic, terms in read_keywords().items()})


@cache
def _get_word_class_lexicon() -> Lexicon:
    return Lexicon(read_word_classes())


def _mask_numbers(text: str) -> str:
    return NEUTRAL_NUMBER_PATTERN.sub("0", text)
