"""Replaces each value of a valid response, in turn, with one that a provider should never send."""

import json
from contextlib import suppress

import pytest
from django.utils import timezone

from communes.catalog import get_commune
from dev.upstream.providers.restrictions import build_episode_post
from dev.upstream.providers.subway import build_network
from sources.errors import ParseError
from transport import responses
from transport.fuel.parser import parse_stations
from transport.fuel.services import store_stations
from transport.restrictions.parser import parse_episodes
from transport.restrictions.services import store_episodes
from transport.subway.parser import parse_lines
from transport.subway.services import store_lines
from transport.tests.factories import build_station, encode_json, record_success, store_traffic
from transport.traffic.parsers.mop import parse_road_emergencies

pytestmark = [
    pytest.mark.django_db,
    pytest.mark.parametrize(
        "value",
        [None, True, -1, 10**30, float("inf"), "", "a\0\ud800", "x" * 5_000, [[]], {"a": 1}],
        ids=lambda value: ascii(value)[:12],
    ),
]


def generate_variants(node, value):
    """Yield `node` with one of its descendants, or itself, replaced by `value`."""
    yield value
    if isinstance(node, dict):
        for key, child in node.items():
            yield from ({**node, key: variant} for variant in generate_variants(child, value))
    elif isinstance(node, list):
        yield from ([variant, *node[1:]] for variant in generate_variants(node[0], value))


def store_variants(response, value, store_body):
    """Store `response`, then its variants. Only ParseError is an acceptable failure."""
    store_body(encode_json(response))
    for variant in generate_variants(response, value):
        with suppress(ParseError):
            store_body(encode_json(variant))


def test_garbled_fuel_value_leaves_prices_to_serve(value):
    record_success("cne")

    store_variants(
        {"data": [build_station(), build_station()]},
        value,
        lambda body: store_stations(parse_stations(body, now=timezone.now())),
    )

    assert responses.build_fuel_response(get_commune("13120"))["data"][0]["scope"] == "commune"


def test_garbled_subway_value_leaves_seven_lines(value):
    record_success("metro")
    network = build_network()

    store_variants(
        network["l1"],
        value,
        lambda line: store_lines(parse_lines(encode_json({**network, "l1": json.loads(line)}))),
    )

    assert len(responses.build_subway_response()["data"]) == 7


def test_garbled_post_value_leaves_the_episode(value):
    today = timezone.localdate()

    store_variants(
        [build_episode_post(today, "alerta")],
        value,
        lambda body: store_episodes(parse_episodes(body)),
    )

    assert responses.build_restrictions_response(today)["data"][0]["episode"]["level"] == "alerta"


def test_garbled_road_value_leaves_the_other_road(value):
    attributes = dict.fromkeys(["ROL", "RESUMEN", "TRANSITO"], "Texto")
    features = [
        {
            "attributes": {**attributes, "CORRELATIVO": number, "FECHA_EMERGENCIA": 1_784e9},
            "geometry": {"x": -70.5, "y": -33.5},
        }
        for number in (1, 2)
    ]

    store_variants(
        {"features": features}, value, lambda body: store_traffic(*parse_road_emergencies(body))
    )

    assert len(responses.build_traffic_response()["data"]) == 2
