"""Serves the providers' stand-ins inside the test process, at a fixed time."""

import re
from contextlib import contextmanager
from datetime import datetime
from functools import partial
from typing import NamedTuple
from zoneinfo import ZoneInfo

import responses
import time_machine
from django.conf import settings
from django.core.handlers.exception import convert_exception_to_response
from django.test import RequestFactory, override_settings
from django.urls import resolve

# A Tuesday in the restriction season.
NOW = datetime(2026, 7, 14, 9, 30, tzinfo=ZoneInfo("America/Santiago"))
BASE_URL = "https://stand-in.test"


class ProviderRequest(NamedTuple):
    method: str
    path: str
    form: str


class StandIn:
    def __init__(self):
        self._responses = {}
        self._replaced_bodies = {}
        self._served_bodies = {}

    def record_bodies(self, fetch):
        """Call `fetch` and return the body of each successful request that it made."""
        self._served_bodies = {}
        fetch()
        return dict(self._served_bodies)

    @contextmanager
    def replace_body(self, request, body):
        self._replaced_bodies[request] = body
        try:
            yield
        finally:
            del self._replaced_bodies[request]

    def handle_request(self, prepared_request):
        request = ProviderRequest(
            prepared_request.method, prepared_request.path_url, prepared_request.body or ""
        )
        if request not in self._responses:
            self._responses[request] = _call_view(request)
        response = self._responses[request]
        if response.status_code == 200:
            self._served_bodies[request] = response.content
        return response.status_code, {}, self._replaced_bodies.get(request, response.content)


def _call_view(request):
    django_request = RequestFactory().generic(
        request.method,
        request.path,
        request.form,
        content_type="application/x-www-form-urlencoded",
        headers={"country": "CL"},
    )
    match = resolve(django_request.path, "dev.upstream.urls")
    # A mutated id reaches the stand-in in the next request, which then fails with a 500.
    return convert_exception_to_response(partial(match.func, **match.kwargs))(django_request)


@contextmanager
def serve_stand_in():
    stand_in = StandIn()
    with (
        time_machine.travel(NOW, tick=False),
        override_settings(
            PROVIDER_URLS={key: f"{BASE_URL}/{key}" for key in settings.PROVIDER_URLS}
        ),
        responses.RequestsMock(assert_all_requests_are_fired=False) as mock,
    ):
        for method in ("GET", "POST"):
            mock.add_callback(method, re.compile(re.escape(BASE_URL)), stand_in.handle_request)
        yield stand_in
