"""Rules that catch an emergency whatever the classifier says. They favour recall."""

import re
from enum import Enum, auto
from functools import cache

from assistant.understanding.normalization import split_tokens
from assistant.understanding.resources import read_table


class EmergencyKind(Enum):
    SELF_HARM = auto()
    GENERAL = auto()
    TSUNAMI = auto()


def find_emergency_kinds(question: str) -> set[EmergencyKind]:
    text = _get_pattern("harmless").sub("", " ".join(split_tokens(question)))
    return {kind for kind in EmergencyKind if _get_pattern(kind.name.lower()).search(text)}


@cache
def _get_pattern(group: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{'|'.join(read_table('emergencies')[group])})\b")
