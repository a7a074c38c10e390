import pytest

from news.outlets import OUTLETS
from news.parser import parse_feed


@pytest.mark.parametrize(
    ("file_name", "outlet_key", "expected_count", "expected_time", "expected_word"),
    [
        ("cooperativa_pais_20261110.xml", "cooperativa", 6, "2026-11-10T19:31:08", "Presupuesto:"),
        ("latercera_nacional_20261110.xml", "la_tercera", 4, "2026-11-10T19:24:23", "Senado"),
        ("biobiochile_20260805.xml", "biobio", 12, "2026-08-05T12:43:24", "Gigantesco"),
    ],
)
def test_real_feed_parses(
    samples_directory, file_name, outlet_key, expected_count, expected_time, expected_word
):
    body = (samples_directory / "news" / file_name).read_bytes()

    headlines = parse_feed(body, OUTLETS[outlet_key])

    assert len(headlines) == expected_count
    assert headlines[0].published_at.isoformat() == f"{expected_time}+00:00"
    assert headlines[0].title.split()[0] == expected_word
