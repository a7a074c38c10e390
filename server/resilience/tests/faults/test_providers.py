import pytest
from django.conf import settings

from resilience.tests.faults.refreshes import (
    count_running_refreshes,
    make_providers_due,
    postpone_refreshes,
)
from resilience.tests.faults.waiting import wait_until
from resilience.tests.source_paths import SOURCE_PATHS

pytestmark = pytest.mark.faults

# The data of the other sources also depends on the time of the request.
TIME_INDEPENDENT_SOURCES = ("earthquakes", "fuel")


@pytest.fixture
def break_providers(deployment):
    """Return a function that gives every provider a fault."""

    def set_fault(fault):
        postpone_refreshes(deployment)
        for key in settings.PROVIDER_URLS:
            deployment.call_control("PUT", f"faults/{key}", {"fault": fault})

    yield set_fault
    # A restart clears the faults and also ends the hanging requests.
    deployment.upstream.kill()
    deployment.upstream.start()
    deployment.upstream.wait_until_ready()


def get_responses(phone):
    return {name: phone.get_json(path) for name, path in SOURCE_PATHS.items()}


def read_last_values(deployment, phone):
    deployment.expire_redis_keys("response:*")
    responses = get_responses(phone)
    assert all(response["data"] is not None for response in responses.values())
    return {
        "fetch_times": {name: body["source"]["fetchedAt"] for name, body in responses.items()},
        "data": {name: responses[name]["data"] for name in TIME_INDEPENDENT_SOURCES},
    }


def list_available_sources(phone):
    return [name for name, body in get_responses(phone).items() if body["source"]["isAvailable"]]


def fail_every_refresh(deployment):
    deployment.run_sql(
        "UPDATE sources_providerstatus SET failure_count = 0, next_attempt_at = NULL"
    )
    failed_keys = "SELECT key FROM sources_providerstatus WHERE failure_count > 0"
    wait_until(
        lambda: set(deployment.run_sql(failed_keys)) == set(settings.PROVIDER_URLS),
        "every provider has failed",
    )


@pytest.mark.parametrize("fault", ["html", "truncated"])
def test_last_values_are_served_as_unavailable_after_garbage(
    deployment, phone, break_providers, fault
):
    break_providers(fault)
    expected_values = read_last_values(deployment, phone)

    fail_every_refresh(deployment)

    assert read_last_values(deployment, phone) == expected_values
    assert list_available_sources(phone) == []


def test_last_values_are_served_while_every_provider_hangs(deployment, phone, break_providers):
    break_providers("hang")
    expected_values = read_last_values(deployment, phone)

    make_providers_due(deployment)
    wait_until(lambda: count_running_refreshes(deployment) >= len(SOURCE_PATHS), "all sources hang")

    assert read_last_values(deployment, phone) == expected_values
    # The API answered without waiting for the providers.
    assert count_running_refreshes(deployment) > 0
