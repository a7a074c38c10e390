"""Turns a text into the features of the classifier."""

import re
from functools import cache
from itertools import combinations, pairwise

from assistant.topics import Topic
from assistant.understanding.normalization import correct_spelling
from assistant.understanding.places import mask_communes
from assistant.understanding.resources import read_keywords, read_word_classes

CHARACTER_GRAM_LENGTHS = (3, 4, 5)
KEYWORD_WEIGHT = 0.6
GROUP_WEIGHT = 0.4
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


def extract_features(text: str) -> dict[str, float]:
    """Return the classifier's input: words, character n-grams, keywords and word classes."""
    prepared_text = prepare_text(text)
    words = prepared_text.split()
    topics, word_classes = find_keyword_topics(prepared_text), find_word_classes(prepared_text)
    group_pairs = map("+".join, combinations(sorted([*word_classes, *topics]), 2))
    character_grams = [
        f" {word} "[start : start + length]
        for word in words
        for length in CHARACTER_GRAM_LENGTHS
        for start in range(len(word) + 3 - length)
    ]
    return {
        **_build_unit_vector("word", [*words, *map(" ".join, pairwise(words))]),
        **_build_unit_vector("characters", character_grams),
        **{f"keyword:{topic}": KEYWORD_WEIGHT for topic in topics},
        **{f"group:{name}": GROUP_WEIGHT for name in [*word_classes, *group_pairs]},
    }


def _build_unit_vector(prefix: str, names: list[str]) -> dict[str, float]:
    """Weight `names` equally, so that a long text does not outscore a short one."""
    distinct_names = dict.fromkeys(names)
    return {f"{prefix}:{name}": round(len(distinct_names) ** -0.5, 3) for name in distinct_names}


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
