import json
from datetime import date

import pytest

from communes.catalog import find_commune_by_name
from pharmacies.parser import parse_shifts
from pharmacies.selectors import get_pharmacies
from pharmacies.services import store_shifts
from sources.parsing import parse_position


def read_entries(samples_directory, name):
    body = (samples_directory / f"pharmacies/turnos_{name}.json").read_bytes()
    return parse_shifts(body, today=date.fromisoformat(name[:10]))


@pytest.mark.parametrize(
    ("name", "row_count", "permanent_count", "unlocated_count"),
    [("2026-08-15", 304, 69, 1), ("2025-01-26", 336, 54, 3), ("2021-08-06_bom", 246, 0, 28)],
)
def test_every_row_of_a_real_list_parses(
    samples_directory, name, row_count, permanent_count, unlocated_count
):
    entries = read_entries(samples_directory, name)

    assert len(entries) == row_count
    assert sum(entry.schedule == "permanent" for entry in entries) == permanent_count
    assert sum(entry.lat is None for entry in entries) == unlocated_count


def test_real_invalid_coordinates_are_rejected(samples_directory):
    path = samples_directory / "pharmacies/locales_2026-08-15_invalid_coordinates.json"
    rows = json.loads(path.read_bytes())

    assert [parse_position(row["local_lat"], row["local_lng"]) for row in rows] == [None] * 13


@pytest.mark.django_db
def test_providencia_has_three_open_pharmacies_at_3(samples_directory, time_machine):
    time_machine.move_to("2026-08-16T03:00:00-04:00")
    store_shifts(read_entries(samples_directory, "2026-08-15"))

    pharmacies = get_pharmacies(find_commune_by_name("Providencia"))

    assert [pharmacy.is_open for pharmacy in pharmacies] == [True] * 3
