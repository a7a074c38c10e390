import gzip
import time
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from redis import RedisError

from core.redis import get_redis_client
from core.response_cache import (
    ResponsePart,
    get_cached_response,
    get_composed_response,
    invalidate_tag,
)


@pytest.fixture
def build_body():
    return Mock(return_value={"rain_prob": 70})


@pytest.fixture
def get_response(rf, build_body):
    def get_with_headers(**headers):
        request = rf.get("/", headers=headers)
        return get_cached_response(request, key="test", tags=["weather"], build_body=build_body)

    return get_with_headers


def test_body_is_camel_case_json(get_response):
    assert get_response().content == b'{"rainProb":70}'


def test_body_is_compressed_on_request(get_response):
    assert gzip.decompress(get_response(accept_encoding="gzip").content) == b'{"rainProb":70}'


def test_matching_etag_gets_304(get_response):
    etag = get_response()["ETag"]

    assert get_response(if_none_match=etag).status_code == 304


@pytest.mark.parametrize(("tag", "expected_build_count"), [("weather", 2), ("news", 1)])
def test_only_its_own_tag_renews_an_entry(get_response, build_body, tag, expected_build_count):
    get_response()

    invalidate_tag(tag)
    get_response()

    assert build_body.call_count == expected_build_count


def test_entry_built_during_an_invalidation_is_not_reused(get_response, build_body):
    build_body.side_effect = lambda: invalidate_tag("weather")
    get_response()

    get_response()

    assert build_body.call_count == 2


def test_concurrent_requests_build_once(get_response, build_body):
    build_body.side_effect = lambda: time.sleep(0.05)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: get_response(), range(8)))

    assert build_body.call_count == 1


@pytest.fixture
def get_composed(rf, build_body):
    parts = [
        ResponsePart(name="daily_weather", key="", tags=["weather"], build_value=build_body),
        ResponsePart(name="news", key="", tags=["news"], build_value=lambda: None),
    ]
    return lambda key="test": get_composed_response(rf.get("/"), key=key, parts=parts)


def test_composed_body_is_an_object_of_its_parts(get_composed):
    assert get_composed().content == b'{"dailyWeather":{"rainProb":70},"news":null}'


@pytest.mark.parametrize(("tag", "expected_build_count"), [("weather", 2), ("news", 1)])
def test_only_its_own_tag_renews_a_part(get_composed, build_body, tag, expected_build_count):
    get_composed()

    invalidate_tag(tag)
    get_composed()

    assert build_body.call_count == expected_build_count


def test_composed_responses_share_a_part(get_composed, build_body):
    get_composed(key="first")

    get_composed(key="second")

    assert build_body.call_count == 1


def test_composed_body_is_the_same_without_redis(get_composed, monkeypatch):
    expected_content = get_composed().content
    monkeypatch.setattr(get_redis_client(), "mget", Mock(side_effect=RedisError))

    assert get_composed().content == expected_content
