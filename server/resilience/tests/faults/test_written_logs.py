"""Reads the output of every server process, including what the earlier faults made it write."""

import json
import re

import pytest

from resilience.tests.faults.phone import COMMUNE, POSITION

pytestmark = pytest.mark.faults


def read_logs(deployment):
    return "".join(process.log_path.read_text() for process in deployment.processes.values())


def is_json_object(line):
    try:
        return isinstance(json.loads(line), dict)
    except json.JSONDecodeError:
        return False


def test_logs_hold_no_personal_data(deployment, phone, all_phones):
    phone.call_api("GET", "/posts", params=POSITION)
    phone.call_api("GET", "/pharmacies", params={"commune": COMMUNE, **POSITION})
    phone.call_api("GET", f"/unknown/{phone.device_id}")
    phone.call_api(
        "POST", "/assistant/ask", json={"question": "¿Tembló?", "commune": COMMUNE, **POSITION}
    )
    with deployment.stop_redis():
        phone.create_post("@altiro ¿tembló?")
        with deployment.stop_postgres():
            phone.verify_code()
            phone.register_device()

    logs = read_logs(deployment)
    personal_values = [str(abs(degrees)) for degrees in POSITION.values()]
    for item in all_phones:
        personal_values += [item.email, item.sign_in_code, item.session_token]
        personal_values += [item.device_id, item.push_token]

    assert "devices/<uuid:id>" in logs
    assert "OperationalError" in logs
    assert [value for value in personal_values if re.search(rf"\b{re.escape(value)}\b", logs)] == []


def test_every_log_line_is_a_json_object(deployment):
    lines = read_logs(deployment).splitlines()

    assert lines
    assert [line for line in lines if not is_json_object(line)] == []
