"""Rules that catch an emergency whatever the classifier says. They favour recall."""

import re
from enum import Enum, auto
from functools import cache

from assistant.understanding.normalization import normalize_text, split_tokens
from assistant.understanding.resources import read_table


class EmergencyKind(Enum):
    SELF_HARM = auto()
    GENERAL = auto()
    TSUNAMI = auto()


def find_emergency_kinds(question: str) -> set[EmergencyKind]:
    # Correcting the spelling can reveal an emergency, but it can also hide one.
    spellings = (" ".join(split_tokens(question)), normalize_text(question))
    texts = [_get_pattern("harmless").sub("", spelling) for spelling in spellings]
    return {
        kind for kind in EmergencyKind if any(map(_get_pattern(kind.name.lower()).search, texts))
    }


@cache
def _get_pattern(group: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{'|'.join(read_table('emergencies')[group])})\b")
