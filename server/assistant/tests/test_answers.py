import re
from datetime import date, timedelta

import pytest
from django.utils import timezone

from core.geo import Position
from earthquakes.tests.factories import EarthquakeFactory
from indicators.tests.factories import create_values
from movies.tests.factories import create_showtime
from news.tests.factories import create_item
from pharmacies.tests.factories import ShiftFactory
from sources.models import ProviderStatus
from weather.tests.factories import create_forecast

pytestmark = pytest.mark.usefixtures("available_sources")

TODAY = date(2026, 7, 14)
DATA_QUESTIONS = [
    "¿tembló?",
    "¿llueve mañana?",
    "precio de la bencina",
    "cómo está el metro",
    "hay taco",
    "farmacia de turno",
    "cartelera",
    "3,5 uf",
    "noticias",
]


@pytest.mark.parametrize("question", DATA_QUESTIONS)
def test_missing_data_yields_no_figure(ask, question):
    ProviderStatus.objects.all().delete()

    answer = ask(question)

    assert answer.startswith("No tengo datos sobre eso por ahora. La fuente no está disponible.")
    assert not re.search(r"\d", answer)


def test_answer_ends_with_source_time_and_disclaimer(ask):
    create_values("uf", {TODAY: 40_000})

    assert ask("uf").endswith("\nmindicador.cl, 09:30 · Solo informativo")


def test_unavailable_source_keeps_the_last_value_with_its_date(ask, time_machine):
    create_values("uf", {TODAY: 40_000})
    time_machine.shift(timedelta(days=1))

    assert ask("uf") == (
        "La UF estaba a $40.000,00 ayer. "
        "La fuente no está disponible, así que el dato puede haber cambiado.\n"
        "mindicador.cl, 14 de julio 09:30 · Solo informativo"
    )


def test_earthquake_gives_the_latest_event_and_a_caveat(ask):
    EarthquakeFactory(magnitude=5.4, depth_km=41, place="38 km al O de Tongoy")

    assert ask("¿Tembló?").startswith(
        "El último sismo fue de magnitud 5,4, hace 10 minutos, a 38 km al O de Tongoy y a 41 km "
        "de profundidad. Uno muy reciente puede no aparecer todavía."
    )


def test_earthquake_far_from_the_named_commune_is_not_attributed_to_it(ask):
    EarthquakeFactory(lat=-30.25, lng=-71.89)

    assert ask("tembló en Arica?").startswith("No figura ningún sismo a menos de 200 km de Arica.")


def test_strongest_earthquake_is_not_the_latest(ask):
    EarthquakeFactory(magnitude=3.1)
    EarthquakeFactory(magnitude=5.8, time=timezone.now() - timedelta(hours=3))

    assert "magnitud 5,8" in ask("el sismo más fuerte de hoy")


def test_pharmacy_gives_address_distance_and_closing_time(ask):
    ShiftFactory(name="Farmacia Plaza", address="Av. Irarrázaval 3420", lat=-33.45, lng=-70.6)

    assert ask("farmacia de turno", position=Position(-33.454, -70.6)).startswith(
        "Farmacia Plaza, en Av. Irarrázaval 3420, Ñuñoa (a 445 m), "
        "está abierta hasta hoy a las 17:30."
    )


def test_pharmacy_that_opens_later_is_not_called_open(ask):
    ShiftFactory(opens_later=True)

    assert "está cerrada ahora y abre hoy a las 10:30" in ask("farmacia de turno")


def test_movies_lists_the_stored_titles(ask):
    create_showtime(title="El Faro")

    assert ask("qué dan hoy en el cine").startswith("Hoy en Santiago dan “El Faro”.")


def test_named_movie_gives_its_next_showing(ask):
    create_showtime(title="El Faro")
    create_showtime(title="Cordillera", starts_at=timezone.now() + timedelta(hours=9))

    assert ask("a qué hora dan cordillera en el cine").startswith(
        "La próxima función de “Cordillera” es hoy a las 18:30"
    )


@pytest.mark.parametrize(
    ("question", "language", "expected"),
    [
        ("3,5 uf", "es", "3,5 UF son $140.000, con la UF a $40.000,00 hoy."),
        ("200 lucas en uf", "es", "$200.000 son 5,00 UF"),
        ("1,000 UF in pesos", "en", "1,000 UF is CLP 40,000,000"),
        ("valor de la uf", "es", "La UF está a $40.000,00 hoy; subió $10,00."),
        ("uf de ayer", "es", "La UF estaba a $39.990,00 ayer."),
        ("uf de mañana", "es", "No tengo el valor que marca la UF mañana."),
    ],
)
def test_indicator_uses_the_stored_value(ask, question, language, expected):
    create_values("uf", {TODAY: 40_000, date(2026, 7, 13): 39_990})

    assert ask(question, language=language).startswith(expected)


def test_news_in_english_labels_the_spanish_headline(ask):
    create_item("Abren un parque en Renca")

    assert ask("top news", language="en").startswith(
        "Top headlines, in Spanish: “Abren un parque en Renca” (Cooperativa)."
    )


def test_news_about_a_subject_quotes_only_its_headlines(ask):
    create_item("Abren un parque en Renca")
    create_item("Senado vota la reforma de pensiones")

    assert "parque" not in ask("noticias sobre pensiones")


def test_two_questions_get_one_line_each(ask):
    create_forecast()
    create_values("dolar", {TODAY: 942.18})

    weather, dollar, _footer = ask("llueve mañana y a cuánto está el dólar").splitlines()

    assert "lluvia mañana" in weather
    assert "$942,18 hoy" in dollar


def test_out_of_scope_question_offers_the_supported_topics(ask):
    assert ask("precio del euro").startswith(
        "No puedo responder eso con los datos que tengo. Pregúntame por sismos"
    )


def test_emergency_starts_with_the_phone_numbers(ask):
    assert ask("mi papá no respira").startswith(
        "En una emergencia, llama ahora: 131 ambulancia, 132 Bomberos, 133 Carabineros."
    )


def test_self_harm_starts_with_the_helpline(ask):
    assert ask("me quiero matar").startswith("Llama al *4141")


def test_tsunami_question_gets_the_official_links(ask):
    answer = ask("no hay tsunami, cierto?")

    assert "No tengo información de tsunamis" in answer
    assert "https://senapred.cl/alertas/" in answer
