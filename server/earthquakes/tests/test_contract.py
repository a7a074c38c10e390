import csv
from datetime import UTC, datetime

import pytest

from earthquakes.models import Earthquake
from earthquakes.parser import parse_csn_page, parse_usgs_query
from earthquakes.places import PLACE_PATTERN
from earthquakes.services import store_solutions
from earthquakes.tests.factories import build_solution


def read_csn_page(samples_directory, day):
    return parse_csn_page((samples_directory / f"earthquakes/csn_catalog_{day}.html").read_bytes())


@pytest.mark.parametrize(
    ("day", "expected_count"), [("20260718", 34), ("20260811", 17), ("20260818", 22)]
)
def test_every_event_of_a_real_page_parses_with_a_translatable_place(
    samples_directory, day, expected_count
):
    solutions = read_csn_page(samples_directory, day)

    assert sum(bool(PLACE_PATTERN.fullmatch(item.place)) for item in solutions) == expected_count


def test_real_csn_row_has_the_published_values(samples_directory):
    solution = read_csn_page(samples_directory, "20260811")[0]

    assert solution.ids == ("csn-378880",)
    assert solution.time == datetime(2026, 8, 11, 23, 27, 16, tzinfo=UTC)
    assert (solution.magnitude, solution.depth_km) == (2.5, 124)
    assert (solution.lat, solution.lng) == (-21.263, -68.601)


def test_real_page_marks_its_felt_event(samples_directory):
    assert sum(item.is_felt for item in read_csn_page(samples_directory, "20260811")) == 1


def test_real_usgs_query_parses(samples_directory):
    body = (samples_directory / "earthquakes/usgs_query_20261108.json").read_bytes()

    solutions = parse_usgs_query(body)

    assert len(solutions) == 15
    newest = solutions[0]
    assert (newest.magnitude, newest.lat, newest.depth_km) == (4.5, -21.601, 110.7)


@pytest.mark.django_db
def test_real_aftershock_sequence_is_not_merged(samples_directory):
    path = samples_directory / "earthquakes/csn_parsed_events_20250502_20250503.csv"
    solutions = [
        build_solution(
            f"csn-{row['id']}",
            time=datetime.fromisoformat(f"{row['fecha_utc']}Z"),
            lat=float(row["latitud"]),
            lng=float(row["longitud"]),
        )
        for row in csv.DictReader(path.read_text(encoding="utf-8").splitlines())
    ]

    store_solutions(solutions)

    assert Earthquake.objects.count() == 222
