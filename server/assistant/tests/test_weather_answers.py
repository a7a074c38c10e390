import pytest

from weather.tests.factories import create_forecast

pytestmark = pytest.mark.usefixtures("available_sources")


@pytest.mark.parametrize(
    ("percent", "verdict"), [(70, "Sí,"), (35, "Probablemente no:"), (5, "No,")]
)
def test_rain_gives_a_verdict_and_the_probability(ask, percent, verdict):
    create_forecast("09101", daily={"precipitation_probability_max": [99, percent]})

    assert ask("¿llueve mañana en Temuco?").startswith(
        f"{verdict} {percent} % de probabilidad de lluvia mañana en Temuco."
    )


def test_question_about_laundry_gets_no_yes_for_rain(ask):
    create_forecast(daily={"precipitation_probability_max": [0, 90]})

    assert ask("¿puedo tender la ropa mañana?").startswith("Hay 90 % de probabilidad de lluvia")


def test_weather_starts_with_the_current_temperature(ask):
    create_forecast(hourly={"temperature_2m": 14})

    assert ask("what's the weather", language="en").startswith("It is 14° in Ñuñoa, partly cloudy.")


def test_weather_gives_the_sunset(ask):
    create_forecast()

    assert "se pone a las 17:50 hoy" in ask("a qué hora se pone el sol")


def test_tonight_gives_the_low_of_the_coming_night(ask):
    create_forecast(hourly={"temperature_2m": {5: 1, 29: 4}})

    assert ask("hará frío esta noche?").startswith("Esta noche en Ñuñoa: baja a 4°")


def test_snow_question_gets_a_verdict(ask):
    create_forecast(daily={"weather_code": 73})

    assert ask("va a nevar?").startswith("Sí, se pronostica nieve hoy")


def test_weather_beyond_the_forecast_has_no_temperature(ask):
    create_forecast()

    assert ask("clima el 20 de agosto").startswith("No tengo pronóstico para el 20 de agosto")
