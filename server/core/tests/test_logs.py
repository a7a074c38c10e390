import json
import logging

import pytest

from core.logs import RedactingFormatter


def format_record(message, **extra):
    return RedactingFormatter().format(logging.makeLogRecord({"msg": message, **extra}))


@pytest.mark.parametrize(
    "secret",
    [
        "vecina@altiro.example",
        "6f1c2b1e-8a53-4c0e-9d0a-3f2a1b4c5d6e",
        "eyJhbGciOi.eyJzdWIiOi.c2lnbmF0dXJl",
        "-33.45",
    ],
)
def test_sensitive_value_is_redacted(secret):
    assert json.loads(format_record(f"failed for {secret}"))["message"] == "failed for [redacted]"


def test_row_quoted_by_postgresql_is_redacted():
    assert "push-token" not in format_record("duplicate key\nDETAIL:  Key (token)=(push-token)")


def test_fields_attached_by_libraries_are_dropped():
    assert "123456" not in format_record("task failed", data={"kwargs": {"code": "123456"}})


def test_request_is_logged_by_route_without_its_query(api_client, caplog):
    caplog.set_level(logging.INFO)

    api_client.get("/communes/nearest?lat=-33.456&lng=-70.6")

    entry = json.loads(RedactingFormatter().format(caplog.records[-1]))
    assert (entry["message"], entry["route"]) == ("request", "communes/nearest")
