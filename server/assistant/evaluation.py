"""Scores the understanding of labelled questions."""

import json
from dataclasses import dataclass
from pathlib import Path

from assistant.topics import Topic
from assistant.understanding.questions import understand_question
from communes.catalog import find_commune_by_name, get_commune


class EvaluationFileError(ValueError):
    pass


@dataclass(frozen=True)
class Outcome:
    question: str
    expected_topics: set[Topic]
    actual_topics: set[Topic]
    expected_commune: str | None
    actual_commune: str | None

    @property
    def has_exact_topics(self) -> bool:
        return self.actual_topics == self.expected_topics

    @property
    def has_wrong_topic(self) -> bool:
        """Whether the answer covers a topic that was not asked. Declining is not a wrong topic."""
        return bool(self.actual_topics - self.expected_topics - {Topic.UNSUPPORTED})

    @property
    def has_exact_commune(self) -> bool:
        return self.actual_commune == self.expected_commune


def evaluate_file(path: Path) -> list[Outcome]:
    """Understand each line of `path`: JSON with `question`, `topics` and `commune`."""
    lines = path.read_text(encoding="utf-8").splitlines()
    outcomes = [_evaluate_line(line, index + 1) for index, line in enumerate(lines) if line.strip()]
    if not outcomes:
        raise EvaluationFileError(f"{path} has no questions")
    return outcomes


def _evaluate_line(line: str, line_number: int) -> Outcome:
    try:
        row = json.loads(line)
        question, expected_commune = str(row["question"]), _read_commune_name(row["commune"])
        expected_topics = set(map(Topic, row["topics"]))
    except (KeyError, TypeError, ValueError) as error:
        raise EvaluationFileError(f"Line {line_number} is invalid: {error!r}") from error

    understanding = understand_question(question)
    return Outcome(
        question=question,
        expected_topics=expected_topics,
        actual_topics=set(understanding.topics),
        expected_commune=expected_commune,
        actual_commune=understanding.commune.name if understanding.commune else None,
    )


def _read_commune_name(label: object) -> str | None:
    """Resolve `label`, which is a commune's name, its code, or None."""
    if label is None:
        return None
    return (find_commune_by_name(str(label)) or get_commune(str(label))).name
