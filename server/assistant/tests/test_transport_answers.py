from datetime import date, timedelta

import pytest

from transport.models import Episode, SubwayLine
from transport.restrictions.selectors import get_restriction_day
from transport.tests.factories import build_station, store_fuel, store_subway, store_traffic_report

pytestmark = pytest.mark.usefixtures("available_sources")

TODAY = date(2026, 7, 14)


def test_subway_names_every_line_when_all_are_normal(ask):
    store_subway()

    assert "operan con normalidad: L1, L2, L3, L4, L4A, L5 y L6." in ask("cómo está el metro")


def test_subway_starts_with_the_disrupted_line(ask):
    store_subway()
    SubwayLine.objects.filter(name="L4").update(state="delayed", message="")

    assert ask("cómo está el metro").startswith(
        "La Línea 4 va con retraso. L1, L2, L3, L4A, L5 y L6 operan con normalidad."
    )


def test_named_line_omits_the_others(ask):
    store_subway()
    SubwayLine.objects.filter(name="L4").update(state="delayed")

    assert ask("funciona la linea 4a?").startswith("La Línea 4A opera con normalidad.\n")


def test_named_station_gives_its_state(ask):
    store_subway()
    SubwayLine.objects.update(stations=[])
    SubwayLine.objects.filter(name="L1").update(stations=[{"name": "Baquedano", "state": "closed"}])

    assert ask("está abierta la estación bakedano").startswith("Baquedano (L1) está cerrada.")


def test_subway_at_night_gives_the_opening_time(ask, time_machine):
    time_machine.shift(timedelta(hours=17))
    store_subway()

    assert "cerradas a esta hora; abren hoy a las 06:00" in ask("cómo está el metro")


def test_restricted_digit_is_told_so(ask):
    digit = get_restriction_day(TODAY).digits[0]

    assert ask(f"¿puedo manejar? termina en {digit}").startswith(
        f"Hoy el {digit} tiene restricción"
    )


def test_unrestricted_digit_gets_the_digits_of_the_day(ask):
    first, second = get_restriction_day(TODAY).digits
    digit = (first + 5) % 10

    assert ask(f"¿puedo manejar? termina en {digit}").startswith(
        f"Hoy el {digit} no tiene restricción: en Santiago les toca a {first} y {second}"
    )


def test_weekend_has_no_restriction(ask):
    assert ask("restricción del sábado").startswith(
        "No hay restricción vehicular programada en Santiago el sábado."
    )


def test_rule_of_santiago_is_not_given_for_another_city(ask):
    assert ask("restricción en Temuco").startswith(
        "Solo tengo la restricción vehicular de Santiago."
    )


def test_pollution_episode_warns_of_more_digits(ask):
    Episode.objects.create(date=TODAY, level="emergencia", url="https://airerm.test/episodio")

    assert "pueden sumarse dígitos: https://airerm.test/episodio" in ask("restricción de hoy")


def test_question_about_an_episode_is_answered_first(ask):
    assert ask("hay preemergencia?").startswith("No sé de ningún episodio ambiental")


def test_unpublished_calendar_yields_no_digit(ask, time_machine):
    time_machine.shift(timedelta(weeks=52 * 5))

    assert ask("restricción de hoy").startswith("Todavía no tengo el calendario de restricción")


def test_fuel_gives_the_price_of_the_named_type(ask):
    store_fuel(build_station(prices={"93": 1254, "95": 1291}))

    assert ask("a cuánto está la 95").startswith("El litro está a unos $1.291 (95) en Ñuñoa.")


def test_fuel_converts_lucas_to_litres(ask):
    store_fuel(build_station(prices={"93": 1250}))

    assert ask("cuántos litros de 93 con 20 lucas").startswith("Con $20.000 cargas unos 16 litros")


def test_traffic_quotes_the_report_of_the_named_street(ask):
    store_traffic_report(place="Alameda", text="Choque en la pista derecha.")
    store_traffic_report(place="Av. Kennedy", text="Camión en panne.")

    assert ask("hay taco en kennedy?").startswith(
        "Av. Kennedy (hace un momento): “Camión en panne”.\n"
    )


def test_crash_on_another_street_is_not_the_answer(ask):
    store_traffic_report(place="Alameda", text="Choque en la pista derecha.")

    assert ask("algún choque en costanera norte?").startswith("No tengo reportes que mencionen")


def test_no_traffic_report_is_not_called_clear_roads(ask):
    assert "no descarta que haya taco" in ask("hay taco?")
