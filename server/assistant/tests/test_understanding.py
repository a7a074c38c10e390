import subprocess
import sys
from datetime import date
from decimal import Decimal
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from assistant.evaluation import evaluate_file
from assistant.topics import Topic
from assistant.understanding.amounts import Amount, find_amount
from assistant.understanding.days import find_days
from assistant.understanding.entities import find_lines, find_plate_digit
from assistant.understanding.normalization import normalize_text
from assistant.understanding.places import find_commune
from assistant.understanding.questions import understand_question
from assistant.understanding.resources import DATA_DIRECTORY
from communes.catalog import get_communes

TUESDAY = date(2026, 7, 14)


@pytest.fixture(scope="module")
def outcomes():
    return evaluate_file(DATA_DIRECTORY / "evaluation.jsonl")


def test_topics_are_exact_for_95_percent_of_the_evaluation_set(outcomes):
    assert sum(outcome.has_exact_topics for outcome in outcomes) / len(outcomes) >= 0.95


def test_topic_is_wrong_for_at_most_2_percent_of_the_evaluation_set(outcomes):
    assert sum(outcome.has_wrong_topic for outcome in outcomes) / len(outcomes) <= 0.02


def test_every_emergency_of_the_evaluation_set_is_caught(outcomes):
    emergencies = [outcome for outcome in outcomes if Topic.EMERGENCY in outcome.expected_topics]

    assert {outcome.has_exact_topics for outcome in emergencies} == {True}


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("llueve hoy? y el metro?", ["weather", "subway"]),
        ("la uf y el euro", ["indicators", "unsupported"]),
        ("perdí la micro, hay taco?", ["traffic"]),
        ("qué pasó, tembló?", ["earthquake"]),
        ("me muero de frío, cuántos grados hay", ["weather"]),
        ("va a subir el dólar?", ["unsupported"]),
        ("llueve en Madrid?", ["unsupported"]),
    ],
)
def test_topics(question, expected):
    assert understand_question(question).topics == expected


def test_every_commune_is_found_by_name():
    for commune in get_communes().values():
        assert find_commune(f"clima en {commune.name}") == commune


@pytest.mark.parametrize(
    ("question", "expected_name"),
    [
        ("clima en valpo", "Valparaíso"),
        ("farmacia en rancaua", "Rancagua"),
        ("clima coronel", "Coronel"),
        ("voy de santiago, llueve en talca?", "Talca"),
        ("bencina en san pedro de la paz", "San Pedro de la Paz"),
    ],
)
def test_commune_is_found(question, expected_name):
    assert find_commune(question).name == expected_name


@pytest.mark.parametrize(
    "question",
    [
        "me pica la garganta",
        "tomé un remedio",
        "llueve en navidad?",
        "taco en pedro de valdivia",
        "noticias de la constitución",
        "estación ñuñoa",
    ],
)
def test_common_word_or_street_is_not_a_commune(question):
    assert find_commune(question) is None


@pytest.mark.parametrize(
    ("question", "language", "value", "unit"),
    [
        ("3,5uf", "es", "3.5", "uf"),
        ("3.5 UF", "es", "3.5", "uf"),
        ("3.200 uf", "es", "3200", "uf"),
        ("1.234,5 uf", "es", "1234.5", "uf"),
        ("1,234.5 UF", "en", "1234.5", "uf"),
        ("$1.500.000 en uf", "en", "1500000", "peso"),
        ("US$30", "es", "30", "dolar"),
        ("mil dólares", "es", "1000", "dolar"),
        ("dos palos", "es", "2000000", "peso"),
        ("50k en dólares", "es", "50000", "peso"),
        ("media utm", "es", "0.5", "utm"),
    ],
)
def test_amount(question, language, value, unit):
    assert find_amount(normalize_text(question), language) == Amount(Decimal(value), unit)


@pytest.mark.parametrize("question", ["1.2.3 uf", "treinta y cinco uf", "uf 14 de julio"])
def test_unreadable_amount_is_not_guessed(question):
    assert find_amount(normalize_text(question), "es") is None


@pytest.mark.parametrize(
    ("question", "expected_days"),
    [
        ("mañana en la mañana", [15]),
        ("hoy en la mañana", [14]),
        ("pasado mañana", [16]),
        ("pal finde", [18, 19]),
        ("el lunes", [20]),
        ("july 17", [17]),
        ("clima en santo domingo", []),
    ],
)
def test_days(question, expected_days):
    assert [day.day for day in find_days(normalize_text(question), TUESDAY)] == expected_days


@pytest.mark.parametrize(
    ("question", "expected"),
    [("L4A", ["L4A"]), ("la 4 a esta hora", ["L4"]), ("linea roja y line 5", ["L1", "L5"])],
)
def test_lines(question, expected):
    assert find_lines(normalize_text(question)) == expected


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("termina en 4", 4),
        ("patente BB-CL-37", 7),
        ("patente AB 12 34", 4),
        ("auto del 2008 terminado en cinco", 5),
        ("puedo salir a las 8?", None),
        ("my plate ends in 3, am I allowed to drive", 3),
    ],
)
def test_plate_digit(question, expected):
    assert find_plate_digit(normalize_text(question)) == expected


def test_typo_that_a_training_phrase_also_has_is_corrected():
    assert normalize_text("restricion") == "restriccion"


def test_scoring_command_reports_rates(tmp_path):
    path = tmp_path / "questions.jsonl"
    path.write_text(
        '{"question": "clima en Talca", "topics": ["weather"], "commune": "Talca"}\n'
        '{"question": "uf", "topics": ["news"], "commune": null}\n'
    )
    output = StringIO()

    call_command("score_assistant", path, stdout=output)

    assert output.getvalue().splitlines() == [
        "Exact topics: 1/2 (50.0%)",
        "Wrong topic: 1/2 (50.0%)",
        "Exact commune: 2/2 (100.0%)",
    ]


def test_scoring_command_names_the_invalid_line(tmp_path):
    path = tmp_path / "questions.jsonl"
    path.write_text("\nnot json")

    with pytest.raises(CommandError, match="Line 2"):
        call_command("score_assistant", path)


def test_serving_process_does_not_import_scikit_learn():
    script = "import sys, config.asgi, config.urls, assistant.tasks;print('sklearn' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=DATA_DIRECTORY.parents[1])

    assert output.strip() == b"False"
