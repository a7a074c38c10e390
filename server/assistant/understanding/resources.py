"""Reads the files in `assistant/data`."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from assistant.topics import Topic

DATA_DIRECTORY = Path(__file__).parent.parent / "data"


@cache
def read_table(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def split_terms(terms: str) -> list[str]:
    return [" ".join(term.split()) for term in terms.split(",")]


def read_keywords() -> dict[Topic, list[str]]:
    return {Topic(name): split_terms(terms) for name, terms in read_table("keywords").items()}


def read_word_classes() -> dict[str, list[str]]:
    return {name: split_terms(terms) for name, terms in read_table("word_classes").items()}


def read_phrases(topic: Topic) -> list[str]:
    return (DATA_DIRECTORY / "phrases" / f"{topic}.txt").read_text(encoding="utf-8").splitlines()
