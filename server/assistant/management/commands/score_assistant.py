from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from assistant.evaluation import EvaluationFileError, Outcome, evaluate_file
from assistant.topics import Topic


class Command(BaseCommand):
    help = "Score the assistant on a JSON Lines file of {question, topics, commune}."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("path", type=Path)
        parser.add_argument("--show-errors", action="store_true", help="List each mismatch.")

    def handle(self, *args: Any, path: Path, show_errors: bool, **options: Any) -> None:
        try:
            outcomes = evaluate_file(path)
        except (EvaluationFileError, OSError, UnicodeDecodeError) as error:
            raise CommandError(error) from error

        emergencies = [item for item in outcomes if Topic.EMERGENCY in item.expected_topics]
        self._write_rate("Exact topics", [item.has_exact_topics for item in outcomes])
        self._write_rate("Wrong topic", [item.has_wrong_topic for item in outcomes])
        self._write_rate("Exact commune", [item.has_exact_commune for item in outcomes])
        if emergencies:
            results = [Topic.EMERGENCY in item.actual_topics for item in emergencies]
            self._write_rate("Emergencies caught", results)
        if show_errors:
            for outcome in outcomes:
                self._write_mismatch(outcome)

    def _write_rate(self, label: str, results: list[bool]) -> None:
        match_count, total_count = sum(results), len(results)
        self.stdout.write(f"{label}: {match_count}/{total_count} ({match_count / total_count:.1%})")

    def _write_mismatch(self, outcome: Outcome) -> None:
        if outcome.has_exact_topics and outcome.has_exact_commune:
            return
        expected = f"{'+'.join(sorted(outcome.expected_topics))} {outcome.expected_commune}"
        actual = f"{'+'.join(sorted(outcome.actual_topics))} {outcome.actual_commune}"
        self.stdout.write(f"{outcome.question!r}: expected {expected}, got {actual}")
