from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait

import pytest

from resilience.tests.faults.waiting import wait_until

pytestmark = pytest.mark.faults

# Several times the number of requests that the API handles at once.
QUEUED_REQUEST_COUNT = 64


def get_readiness(deployment):
    response = deployment.call_api("GET", "/health/ready")
    return response.status_code, response.json().get("detail")


def test_readiness_names_a_stopped_database(deployment):
    with deployment.stop_postgres():
        assert get_readiness(deployment) == (503, "Not ready: database.")


def test_readiness_names_a_stopped_redis(deployment):
    with deployment.stop_redis():
        assert get_readiness(deployment) == (503, "Not ready: redis.")


def test_readiness_names_a_stopped_beat_until_it_returns(deployment):
    def get_failed_readiness():
        # Repeated, because a heartbeat that beat has already enqueued renews the key.
        deployment.expire_redis_keys("heartbeat")
        readiness = get_readiness(deployment)
        return readiness if readiness[0] != 200 else None

    with deployment.kill_process("beat"):
        readiness = wait_until(get_failed_readiness, "the API is not ready")
    deployment.wait_until_ready()

    assert readiness == (503, "Not ready: beat.")


def test_liveness_needs_neither_the_database_nor_redis(deployment):
    with deployment.stop_postgres(), deployment.stop_redis():
        assert deployment.call_api("GET", "/health/live").status_code == 200


def test_liveness_overtakes_the_requests_that_wait_for_the_database(deployment):
    with ThreadPoolExecutor(QUEUED_REQUEST_COUNT) as executor, deployment.stop_postgres():
        feed_requests = [
            executor.submit(deployment.call_api, "GET", "/posts?commune=13120")
            for _ in range(QUEUED_REQUEST_COUNT)
        ]
        wait(feed_requests, return_when=FIRST_COMPLETED)

        deployment.call_api("GET", "/health/live").raise_for_status()

        assert sum(request.done() for request in feed_requests) < QUEUED_REQUEST_COUNT / 2
