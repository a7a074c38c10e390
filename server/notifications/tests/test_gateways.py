import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from threading import Thread
from unittest.mock import patch
from uuid import uuid4

import pytest

from notifications.gateways.base import PushPayload, Recipient, SendResult
from notifications.gateways.realtime import RealtimePushGateway
from notifications.gateways.relay import RelayPushGateway
from notifications.models import Device
from notifications.tasks import retry_pending_batches
from notifications.tests.factories import DeviceFactory
from notifications.tests.mock_relay import MockRelay
from realtime.events import RealtimeUnavailableError
from realtime.tests.fixtures import published_events  # noqa: F401

NOW = datetime(2026, 7, 14, 13, 30, tzinfo=UTC)
PAYLOAD = PushPayload(
    id="alert-id",
    event_key="earthquake:1",
    kind="quake",
    title="Sismo 5,4",
    body="38 km al O de Tongoy",
    path="earthquakes/1",
    expires_at=NOW + timedelta(minutes=15),
)
TAP_DATA = {"eventKey": "earthquake:1", "kind": "quake", "path": "earthquakes/1"}


@pytest.fixture
def relay(settings):
    with MockRelay() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.PUSH_GATEWAY = "notifications.gateways.relay.RelayPushGateway"
        settings.PUSH_RELAY_URL = server.url
        settings.PUSH_IOS_BUNDLE_ID = "cl.altiro.test"
        yield server
        server.is_responsive.set()
        server.shutdown()


@pytest.fixture
def broken_realtime():
    with patch(
        "notifications.gateways.realtime.publish_events", side_effect=RealtimeUnavailableError
    ):
        yield


def build_recipient(push_token="token", platform="android"):
    return Recipient(uuid4(), platform, push_token)


def send_to_relay(*recipients):
    return RelayPushGateway().send_batch([(PAYLOAD, recipients)])


@pytest.mark.django_db
def test_realtime_gateway_emits_to_the_room_of_the_device(published_events):  # noqa: F811
    device = DeviceFactory()

    RealtimePushGateway().send(device.public_id, PAYLOAD)

    [event] = published_events()
    assert (event.name, event.rooms) == ("notification:new", [f"device:{device.public_id}"])
    assert event.data.items() >= TAP_DATA.items()


def test_realtime_gateway_reports_a_redis_failure(broken_realtime):
    recipient = build_recipient()

    result = RealtimePushGateway().send_batch([(PAYLOAD, [recipient])])

    assert result.failed_device_ids == {recipient.device_id}


def test_ios_entry_follows_the_contract(relay):
    send_to_relay(build_recipient(platform="ios"))

    assert relay.accepted_entries == [
        {
            "tokens": ["token"],
            "platform": 1,
            "topic": "cl.altiro.test",
            "priority": "high",
            "expiration": 1784036700,
            "collapse_id": "alert-id",
            "title": "Sismo 5,4",
            "message": "38 km al O de Tongoy",
            "sound": "default",
            "data": {"body": TAP_DATA},
        }
    ]


def test_android_entry_is_a_data_message(relay, time_machine):
    time_machine.move_to(NOW, tick=False)

    send_to_relay(build_recipient(platform="android"))

    assert relay.accepted_entries == [
        {
            "tokens": ["token"],
            "platform": 2,
            "priority": "high",
            "android": {"ttl": "900s", "priority": "high"},
            "data": {
                "title": "Sismo 5,4",
                "message": "38 km al O de Tongoy",
                "channelId": "quake",
                "tag": "alert-id",
                "body": json.dumps(TAP_DATA),
            },
        }
    ]


def test_entries_hold_at_most_500_tokens(relay):
    send_to_relay(*(build_recipient(f"token-{index}") for index in range(501)))

    assert [len(entry["tokens"]) for entry in relay.accepted_entries] == [500, 1]


def test_over_100_entries_are_split_across_requests(relay):
    batch = [(replace(PAYLOAD, body=str(index)), [build_recipient()]) for index in range(101)]

    RelayPushGateway().send_batch(batch)

    assert len(relay.accepted_entries) == 101


def test_device_without_a_token_gets_only_the_realtime_event(relay, published_events):  # noqa: F811
    result = send_to_relay(build_recipient(push_token=""))

    assert (result, relay.accepted_entries, len(published_events())) == (SendResult(), [], 1)


def test_accepted_push_is_not_retried_when_realtime_fails(relay, broken_realtime):
    assert send_to_relay(build_recipient()) == SendResult()


@pytest.mark.django_db
@pytest.mark.parametrize(
    "error", ["BadDeviceToken", "Unregistered", "Requested entity was not found."]
)
def test_dead_token_is_cleared(relay, send_alert, error):
    DeviceFactory(platform="ios", push_token="dead")
    DeviceFactory(platform="ios", push_token="live")
    relay.token_errors["dead"] = error

    send_alert()

    assert set(Device.objects.values_list("push_token", flat=True)) == {"", "live"}


def test_temporary_token_error_fails_only_that_device(relay):
    throttled = build_recipient("throttled")
    relay.token_errors["throttled"] = "TooManyRequests"

    result = send_to_relay(throttled, build_recipient())

    assert result == SendResult(failed_device_ids={throttled.device_id})


@pytest.mark.parametrize("response", [(500, "{}"), (503, ""), (200, "<html>"), (200, "[]")])
def test_bad_response_fails_its_recipients(relay, response):
    recipient = build_recipient()
    relay.forced_response = response

    assert send_to_relay(recipient).failed_device_ids == {recipient.device_id}


def test_timeout_fails_its_recipients(relay, settings):
    recipient = build_recipient()
    settings.PUSH_RELAY_TIMEOUT_SECONDS = 0.05
    relay.is_responsive.clear()

    assert send_to_relay(recipient).failed_device_ids == {recipient.device_id}


@pytest.mark.django_db
def test_push_is_delivered_once_the_relay_recovers(relay, send_alert):
    DeviceFactory(platform="android", push_token="token")
    relay.forced_response = (503, "")
    send_alert()
    relay.forced_response = None

    retry_pending_batches()

    assert len(relay.accepted_entries) == 1
