import psutil
import pytest

from notifications.batches import BATCH_SIZE
from resilience.tests.faults.pushes import create_devices, publish_earthquake, wait_for_delivery
from resilience.tests.faults.refreshes import (
    list_station_brands,
    mark_stations_as_old,
    pause_fuel_refresh,
    wait_for_new_stations,
)
from resilience.tests.faults.waiting import wait_until

pytestmark = pytest.mark.faults


@pytest.fixture(scope="module")
def push_tokens(started_deployment):
    """Five batches: the worker's four processes leave one in the queue."""
    return create_devices(started_deployment, 4 * BATCH_SIZE + 1)


def kill_worker_during_push(deployment, *, should_deliver):
    with deployment.relay.hold_requests(should_deliver=should_deliver) as held_bodies:
        event_key = publish_earthquake(deployment)
        wait_until(lambda: held_bodies, "the worker is sending")
        deployment.processes["earthquake-push"].kill()
    deployment.processes["earthquake-push"].start()
    return event_key


def test_push_that_a_killed_worker_did_not_deliver_is_sent_once(deployment, push_tokens):
    event_key = kill_worker_during_push(deployment, should_deliver=False)

    collapse_ids = wait_for_delivery(deployment, event_key)

    assert {len(collapse_ids[token]) for token in push_tokens} == {1}


def test_push_that_a_killed_worker_delivered_is_shown_once(deployment, push_tokens):
    event_key = kill_worker_during_push(deployment, should_deliver=True)

    collapse_ids = wait_for_delivery(deployment, event_key)

    assert {len(set(collapse_ids[token])) for token in push_tokens} == {1}


def test_push_of_a_killed_pool_process_is_sent_without_a_restart(deployment, push_tokens):
    with deployment.relay.hold_requests(should_deliver=False) as held_bodies:
        event_key = publish_earthquake(deployment)
        wait_until(lambda: held_bodies, "the worker is sending")
        for child in psutil.Process(deployment.processes["earthquake-push"].pid).children():
            child.kill()

    collapse_ids = wait_for_delivery(deployment, event_key)

    assert {len(set(collapse_ids[token])) for token in push_tokens} == {1}


def test_refresh_of_a_killed_worker_writes_nothing_and_runs_again(deployment):
    old_brands = mark_stations_as_old(deployment)
    with pause_fuel_refresh(deployment):
        deployment.processes["sources"].kill()

    brands_after_kill = list_station_brands(deployment)
    deployment.processes["sources"].start()

    assert brands_after_kill == old_brands
    assert len(wait_for_new_stations(deployment)) == len(old_brands)
