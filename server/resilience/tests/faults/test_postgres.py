from uuid import uuid4

import pytest

from resilience.tests.faults.pushes import publish_earthquake, wait_for_delivery
from resilience.tests.faults.refreshes import (
    mark_stations_as_old,
    pause_fuel_refresh,
    wait_for_new_stations,
)
from resilience.tests.faults.waiting import wait_until

pytestmark = pytest.mark.faults


def test_post_is_refused_with_503_and_its_retry_is_stored_once(deployment, phone):
    post_id = str(uuid4())
    with deployment.stop_postgres():
        refusal = phone.create_post("Se cortó la luz", id=post_id)

    wait_until(lambda: phone.create_post("Se cortó la luz", id=post_id).ok, "the retry succeeds")

    assert (refusal.status_code, refusal.json()["code"]) == (503, "server_error")
    assert phone.list_feed_ids().count(post_id) == 1


def test_push_interrupted_by_a_restart_is_shown_once(deployment, phone):
    with deployment.relay.hold_requests(should_deliver=True) as held_bodies:
        event_key = publish_earthquake(deployment)
        wait_until(lambda: held_bodies, "the worker is sending")
        deployment.postgres.restart()

    collapse_ids = wait_for_delivery(deployment, event_key)

    assert len(set(collapse_ids[phone.push_token])) == 1
    assert phone.list_inbox_keys().count(event_key) == 1


def test_refresh_interrupted_by_a_restart_runs_again(deployment):
    old_brands = mark_stations_as_old(deployment)

    with pause_fuel_refresh(deployment):
        deployment.postgres.restart()

    assert len(wait_for_new_stations(deployment)) == len(old_brands)
