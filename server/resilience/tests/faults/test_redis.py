import pytest

from resilience.tests.faults.pushes import publish_earthquake, wait_for_delivery
from resilience.tests.source_paths import SOURCE_PATHS

pytestmark = pytest.mark.faults


@pytest.fixture(params=["stop_redis", "freeze_redis"])
def interrupt_redis(request, deployment):
    return getattr(deployment, request.param)


def test_public_data_is_served_without_redis(phone, interrupt_redis):
    with interrupt_redis():
        home = phone.get_json("/home?commune=13101")
        responses = {name: phone.get_json(path) for name, path in SOURCE_PATHS.items()}

    assert home["earthquakes"]["data"]
    assert [name for name, response in responses.items() if response["data"] is None] == []


def test_post_accepted_without_redis_is_in_the_feed(phone, interrupt_redis):
    with interrupt_redis():
        post_id = phone.create_post("Se cortó la luz").json()["id"]

        assert post_id in phone.list_feed_ids()


def test_mention_gets_one_reply_after_redis_returns(phone, interrupt_redis):
    with interrupt_redis():
        post = phone.create_post("@altiro ¿cuánto vale la UF?").json()

    replies = phone.wait_for_replies(post["id"])

    assert post["assistantState"] == "pending"
    assert [reply["isAssistant"] for reply in replies] == [True]


def test_alert_is_pushed_once_after_redis_returns(deployment, phone):
    with deployment.stop_redis():
        event_key = publish_earthquake(deployment)

    collapse_ids = wait_for_delivery(deployment, event_key)

    assert len(collapse_ids[phone.push_token]) == 1
    assert phone.list_inbox_keys().count(event_key) == 1
