from datetime import date, timedelta

import pytest

from assistant.models import DailySummary
from assistant.selectors import find_lead_story
from assistant.services.summaries import write_summary_if_due
from assistant.tests.factories import create_daily_summary
from earthquakes.tests.factories import EarthquakeFactory
from indicators.tests.factories import create_values
from news.tests.factories import create_item
from sources.models import ProviderStatus

pytestmark = pytest.mark.usefixtures("available_sources")

TIME_UNTIL_NEXT_SUMMARY = timedelta(hours=21, minutes=30)
TITLE = "Abren un parque en Renca"


@pytest.fixture
def get_summary(api_client):
    def send_request(language="es"):
        return api_client.get("/daily-summary", headers={"Accept-Language": language}).json()

    return send_request


def test_first_start_writes_both_languages():
    create_item(TITLE)

    write_summary_if_due()

    assert set(DailySummary.objects.values_list("locale", flat=True)) == {"es", "en"}


def test_first_start_waits_for_every_outlet():
    create_item(TITLE)
    ProviderStatus.objects.filter(key="biobio").delete()

    write_summary_if_due()

    assert not DailySummary.objects.exists()


def test_no_news_gives_no_summary(get_summary):
    write_summary_if_due()

    assert get_summary()["data"] is None


@pytest.mark.parametrize(("minutes_after_seven", "expected_count"), [(-1, 1), (0, 2)])
def test_next_summary_is_due_at_seven(time_machine, minutes_after_seven, expected_count):
    create_item(TITLE)
    write_summary_if_due()
    time_machine.shift(TIME_UNTIL_NEXT_SUMMARY + timedelta(minutes=minutes_after_seven))

    write_summary_if_due()

    assert DailySummary.objects.filter(locale="es").count() == expected_count


def test_summary_written_before_seven_is_replaced_at_seven(time_machine):
    time_machine.shift(-timedelta(hours=6))
    create_item(TITLE)
    write_summary_if_due()
    time_machine.shift(timedelta(hours=4))
    create_item("Sube el precio del cobre")

    write_summary_if_due()

    assert find_lead_story().title == "Sube el precio del cobre"


def test_five_stories_are_led_by_the_most_covered_without_repeats(get_summary):
    for title in ["Lluvia", "Fútbol", "Puerto", "Cobre", "Teatro"]:
        create_item(title)
    create_item("Senado aprueba la reforma de pensiones", outlet_key="biobio")
    create_item("Reforma de pensiones: el Senado la aprueba", outlet_key="la_tercera")

    write_summary_if_due()

    assert [story["outletCount"] for story in get_summary()["data"]["stories"]] == [2, 1, 1, 1, 1]


def test_only_notable_earthquakes_are_listed(get_summary):
    create_item(TITLE)
    EarthquakeFactory(magnitude=3.2)
    EarthquakeFactory(magnitude=5.4)

    write_summary_if_due()

    assert [item["magnitude"] for item in get_summary()["data"]["earthquakes"]] == [5.4]


def test_english_text_labels_the_headlines_and_gives_the_indicators(get_summary):
    create_item(TITLE)
    create_values("uf", {date(2026, 7, 14): 40_000})

    write_summary_if_due()

    assert get_summary("en")["data"]["text"].splitlines() == [
        "Most covered stories (headlines in Spanish):",
        f"• {TITLE} (Cooperativa)",
        "Indicators: the UF at CLP 40,000.00.",
        "Informational only",
    ]


def test_overdue_summary_is_marked_unavailable(get_summary, time_machine):
    create_daily_summary()
    time_machine.shift(timedelta(days=1))

    assert get_summary()["source"]["isAvailable"] is False


def test_home_tile_equals_the_route(api_client, get_summary):
    create_daily_summary()

    assert api_client.get("/home?commune=13120").json()["dailySummary"] == get_summary()


def test_lead_story_before_the_summary_is_the_most_covered_headline():
    create_item(TITLE)

    assert find_lead_story().title == TITLE
