import pytest

from communes.catalog import find_commune_at, find_commune_by_name, get_commune, get_communes
from core.geo import Position


def test_list_has_every_commune(api_client):
    assert len(api_client.get("/communes").json()) == 346


def test_greater_santiago_has_34_communes():
    assert sum(commune.is_greater_santiago for commune in get_communes().values()) == 34


def test_every_town_point_is_in_its_commune():
    communes = list(get_communes().values())

    assert [find_commune_at(commune.position) for commune in communes] == communes


def test_aysen_uses_a_zone_that_older_phones_know():
    assert get_commune("11101").time_zone.key == "America/Punta_Arenas"


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [
        (" ÑUÑOA ", "13120"),
        ("nunoa", "13120"),
        ("LLAY LLAY", "05703"),
        ("Til Til", "13303"),
        ("O\u2019Higgins", "11302"),
        ("Santiago Centro", "13101"),
    ],
)
def test_spelling_resolves_to_its_commune(name, expected_code):
    assert find_commune_by_name(name).code == expected_code


def test_position_far_from_every_commune_is_outside_chile():
    assert find_commune_at(Position(-34.6, -58.4)) is None


def test_nearest_commune_of_a_position(api_client):
    assert api_client.get("/communes/nearest?lat=-33.046&lng=-71.62").json()["code"] == "05101"


def test_position_abroad_gets_404(api_client):
    response = api_client.get("/communes/nearest?lat=40.4&lng=-3.7")

    assert (response.status_code, response.json()["code"]) == (404, "outside_chile")


@pytest.mark.parametrize("lat", ["91", "nan", "inf", "sur", ""])
def test_impossible_coordinate_names_its_field(api_client, lat):
    response = api_client.get(f"/communes/nearest?lat={lat}&lng=-70")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["lat"])
