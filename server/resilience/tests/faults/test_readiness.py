import pytest

from resilience.tests.faults.waiting import wait_until

pytestmark = pytest.mark.faults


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
