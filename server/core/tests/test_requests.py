import pytest
from rest_framework.request import Request

from core.requests import get_client_address, get_request_language


@pytest.fixture
def build_request(rf):
    return lambda **meta: Request(rf.get("/", **meta))


def test_forwarded_header_is_ignored_without_a_proxy(build_request):
    request = build_request(REMOTE_ADDR="192.0.2.1", HTTP_X_FORWARDED_FOR="198.51.100.1")

    assert get_client_address(request) == "192.0.2.1"


def test_forged_entry_before_the_proxy_entry_is_ignored(build_request, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    request = build_request(HTTP_X_FORWARDED_FOR="198.51.100.1, 192.0.2.1")

    assert get_client_address(request) == "192.0.2.1"


def test_ipv6_client_is_its_network(build_request):
    assert get_client_address(build_request(REMOTE_ADDR="2001:db8::7")) == "2001:db8::/64"


@pytest.mark.parametrize(
    ("header", "expected"), [("en-US,en;q=0.9", "en"), ("fr, EN;q=0.5", "en"), ("pt", "es")]
)
def test_language_is_the_first_supported_one(build_request, header, expected):
    assert get_request_language(build_request(HTTP_ACCEPT_LANGUAGE=header)) == expected
