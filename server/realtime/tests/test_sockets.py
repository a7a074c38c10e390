"""Requests go to one API process; sockets connect to another unless a test says otherwise."""

from uuid import uuid4

import pytest
import requests

from accounts.services.sessions import create_session_token
from accounts.services.users import delete_account, suspend_user
from accounts.tests.factories import UserFactory
from community.models import Block, Follow
from community.tests.factories import PostFactory
from core.redis import get_redis_client
from realtime.events import Event, publish_events
from realtime.rooms import build_device_room
from realtime.tests.sockets import TIMEOUT_SECONDS, get_redis_client_name

SANTIAGO = {"lat": -33.44, "lng": -70.65}
REVOKED = ("disconnect", "server disconnect")


@pytest.fixture
def author(transactional_db):
    return UserFactory()


@pytest.fixture
def call_api(api_urls, author):
    def call(method, path, body=None, *, token=None):
        headers = {"Authorization": f"Bearer {token or create_session_token(user=author)}"}
        response = requests.request(
            method, api_urls[0] + path, json=body, headers=headers, timeout=TIMEOUT_SECONDS
        )
        response.raise_for_status()
        return response

    return call


@pytest.fixture
def publish_post(call_api):
    return lambda: call_api("POST", "/posts", {"text": "Hola", "commune": "13101", **SANTIAGO})


@pytest.mark.parametrize("process_index", [0, 1])
def test_new_post_reaches_a_nearby_guest(connect_socket, publish_post, author, process_index):
    guest = connect_socket(process_index=process_index)
    guest.call("area:subscribe", {"commune": "13120"})

    post_id = publish_post().json()["id"]

    expected = {"postId": post_id, "authorId": str(author.id), "feed": "nearby", **SANTIAGO}
    assert guest.read_events() == [("post:new", expected)]


def test_new_area_replaces_the_previous_one(connect_socket, publish_post):
    guest = connect_socket()
    guest.call("area:subscribe", SANTIAGO)
    guest.call("area:subscribe", {"commune": "05101"})

    publish_post()

    assert guest.read_events() == []


def test_new_post_reaches_a_follower_anywhere(connect_socket, publish_post, author):
    follow = Follow.objects.create(follower=UserFactory(), followee=author)
    follower = connect_socket(token=create_session_token(user=follow.follower))

    publish_post()

    assert [data["feed"] for _, data in follower.read_events()] == ["following"]


def test_new_post_skips_a_member_who_blocked_its_author(connect_socket, publish_post, author):
    block = Block.objects.create(blocker=UserFactory(), blocked=author)
    blocker = connect_socket(token=create_session_token(user=block.blocker))
    blocker.call("area:subscribe", SANTIAGO)

    publish_post()

    assert blocker.read_events() == []


def test_subscriber_follows_a_post_until_its_removal(connect_socket, call_api, author):
    post = PostFactory(author=author)
    guest = connect_socket()
    guest.call("area:subscribe", SANTIAGO)
    guest.call("post:subscribe", {"postIds": [str(post.id)]})

    call_api("POST", f"/posts/{post.id}/replies", {"text": "Ya pasó"})
    call_api("PUT", f"/posts/{post.id}/reaction", {"kind": "like"})
    call_api("DELETE", f"/posts/{post.id}")

    names = [name for name, _ in guest.read_events()]
    assert names == ["reply:new", "reaction:update", "post:removed"]


def test_subscription_accepts_a_single_post_id(connect_socket, call_api):
    post = PostFactory()
    guest = connect_socket()
    guest.call("post:subscribe", {"postId": str(post.id)})

    call_api("PUT", f"/posts/{post.id}/reaction", {"kind": "like"})

    assert [name for name, _ in guest.read_events()] == ["reaction:update"]


def test_empty_post_subscription_ends_the_previous_one(connect_socket, call_api):
    post = PostFactory()
    guest = connect_socket()
    guest.call("post:subscribe", {"postIds": [str(post.id)]})
    guest.call("post:subscribe", {"postIds": []})

    call_api("PUT", f"/posts/{post.id}/reaction", {"kind": "like"})

    assert guest.read_events() == []


def test_batch_reaches_only_its_devices(connect_socket):
    recipient, bystander = connect_socket(), connect_socket()
    device_ids = [recipient.device_id, *(uuid4() for _ in range(999))]
    rooms = [build_device_room(device_id) for device_id in device_ids]

    publish_events([Event("notification:new", {"event_key": "a"}, rooms)])

    assert recipient.read_events() == [("notification:new", {"eventKey": "a"})]
    assert bystander.read_events() == []


@pytest.mark.parametrize(
    ("name", "payload"),
    [
        ("area:subscribe", None),
        ("area:subscribe", "13101"),
        ("area:subscribe", {"lat": 91, "lng": 0}),
        ("area:subscribe", {"commune": "0"}),
        ("post:subscribe", None),
        ("post:subscribe", {}),
        ("post:subscribe", {"postIds": ["user:1"]}),
        ("post:subscribe", {"postIds": [str(uuid4()) for _ in range(51)]}),
    ],
)
def test_invalid_subscription_is_rejected(connect_socket, name, payload):
    assert connect_socket().call(name, payload) == {"ok": False, "code": "invalid"}


@pytest.mark.parametrize(
    ("auth", "expected_message"),
    [
        ({"deviceId": None}, "invalid_device_id"),
        ({"deviceId": "phone"}, "invalid_device_id"),
        ({"token": "expired"}, "unauthorized"),
        ({"token": {"id": 1}}, "unauthorized"),
    ],
)
def test_invalid_handshake_is_refused(connect_socket, auth, expected_message):
    client = connect_socket(**auth)

    assert client.wait_for_event() == ("connect_error", {"message": expected_message})


def test_sign_out_disconnects_only_that_session(connect_socket, call_api, author):
    token = create_session_token(user=author)
    phone = connect_socket(token=token)
    tablet = connect_socket(token=create_session_token(user=author))

    call_api("POST", "/auth/logout", token=token)

    assert phone.wait_for_event() == REVOKED
    assert tablet.read_events() == []


@pytest.mark.parametrize("revoke", [suspend_user, delete_account])
def test_revocation_disconnects_the_member_in_every_process(connect_socket, author, revoke):
    token = create_session_token(user=author)
    clients = [connect_socket(process_index=index, token=token) for index in (0, 1)]

    revoke(user=author)

    assert [client.wait_for_event() for client in clients] == [REVOKED, REVOKED]


def test_revocation_whose_event_was_lost_disconnects_only_that_session(connect_socket, author):
    revoked_client = connect_socket(token=create_session_token(user=author))
    other_client = connect_socket(token=create_session_token(user=UserFactory()))

    author.sessions.all().delete()

    assert revoked_client.wait_for_event() == REVOKED
    assert other_client.read_events() == []


def close_api_subscriptions():
    redis = get_redis_client()
    for subscriber in redis.client_list("pubsub"):
        if subscriber["name"] == get_redis_client_name():
            redis.client_kill_filter(_id=subscriber["id"])


def test_lost_redis_subscription_closes_the_sockets(connect_socket):
    guest = connect_socket()

    close_api_subscriptions()

    assert guest.wait_for_event()[0] == "disconnect"


def test_events_flow_again_after_a_lost_redis_subscription(connect_socket, publish_post):
    closed_guest = connect_socket()
    close_api_subscriptions()
    closed_guest.wait_for_event()
    guest = connect_socket()
    guest.call("area:subscribe", SANTIAGO)

    publish_post()

    assert [name for name, _ in guest.read_events()] == ["post:new"]
