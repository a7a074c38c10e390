from collections import Counter
from itertools import permutations, product
from uuid import uuid4

import pytest

from accounts.tests.clients import build_client
from accounts.tests.factories import UserFactory
from community.alerts import record_post_alert
from community.models import Follow, Post, Reaction, Reply
from community.services.assistant_replies import create_assistant_reply
from community.tests.factories import PostFactory
from community.tests.helpers import (
    fetch_post,
    run_concurrently,
    send_post,
    send_reaction,
    send_reply,
)
from notifications.tests.factories import DeviceFactory
from photos.tests.factories import create_photo

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 20


@pytest.fixture
def own_clients(member):
    return [build_client(member) for _ in range(REQUEST_COUNT)]


@pytest.fixture
def member_clients():
    return [build_client(user) for user in UserFactory.create_batch(REQUEST_COUNT)]


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_limit_admits_exactly_ten_posts(own_clients):
    responses = run_concurrently(send_post, own_clients)

    assert (count_statuses(responses), Post.objects.count()) == ({201: 10, 429: 10}, 10)


def test_retries_create_one_post(own_clients):
    post_id = uuid4()

    responses = run_concurrently(lambda client: send_post(client, id=post_id), own_clients)

    assert count_statuses(responses) == {201: 1, 200: 19}


def test_id_goes_to_one_member(member_clients):
    post_id = uuid4()

    responses = run_concurrently(lambda client: send_post(client, id=post_id), member_clients)

    assert count_statuses(responses) == {201: 1, 409: 19}


def test_photo_joins_one_post(member, own_clients):
    media_ids = [create_photo(uploader_id=member.id).id]

    responses = run_concurrently(lambda client: send_post(client, mediaIds=media_ids), own_clients)

    assert count_statuses(responses) == {201: 1, 400: 19}


def test_every_reaction_is_counted(member_clients, api_client):
    post = PostFactory()

    run_concurrently(lambda client: send_reaction(client, post, "like"), member_clients)

    assert fetch_post(api_client, post)["reactionCounts"]["like"] == REQUEST_COUNT


def test_member_keeps_one_reaction(own_clients, api_client):
    post = PostFactory()
    requests = list(zip(own_clients, ["like", "thanks"] * 10, strict=True))

    run_concurrently(lambda request: send_reaction(request[0], post, request[1]), requests)

    assert sum(fetch_post(api_client, post)["reactionCounts"].values()) == 1


def test_every_reply_is_counted(member_clients, api_client):
    post = PostFactory()

    run_concurrently(lambda client: send_reply(client, post), member_clients)

    assert fetch_post(api_client, post)["replyCount"] == REQUEST_COUNT


def test_assistant_answers_once():
    post = PostFactory()

    run_concurrently(lambda text: create_assistant_reply(post_id=post.id, text=text), ["Hola"] * 20)

    assert Reply.objects.count() == 1


def test_simultaneous_account_deletions_leave_exact_counters(member_clients, api_client):
    posts = PostFactory.create_batch(3)
    for client in member_clients:
        for post in posts:
            send_reaction(client, post, "like")

    responses = run_concurrently(lambda client: client.delete("/me"), member_clients)

    assert count_statuses(responses) == {204: REQUEST_COUNT}
    assert [fetch_post(api_client, post)["reactionCounts"]["like"] for post in posts] == [0, 0, 0]


def test_members_who_interacted_can_delete_their_accounts_at_once():
    posts = PostFactory.create_batch(6)
    clients = [build_client(post.author) for post in posts]
    for client, post in product(clients, posts):
        send_reaction(client, post, "like")
        send_reply(client, post)

    responses = run_concurrently(lambda client: client.delete("/me"), clients)

    assert count_statuses(responses) == {204: 6}


def test_block_outlasts_simultaneous_follows(member, own_clients):
    blocker = UserFactory()
    requests = [(client, f"/follows/{blocker.id}") for client in own_clients[1:]]
    requests.append((build_client(blocker), f"/blocks/{member.id}"))

    run_concurrently(lambda request: request[0].post(request[1]), requests)

    assert not Follow.objects.exists()


def test_mutual_followers_can_delete_their_accounts_at_once():
    members = UserFactory.create_batch(6)
    clients = [build_client(member) for member in members]
    for member in members:
        DeviceFactory(user=member, session_id=member.sessions.get().id)
    for follower, followee in permutations(members, 2):
        Follow.objects.create(follower=follower, followee=followee)
    for client in clients:
        send_post(client)

    responses = run_concurrently(lambda client: client.delete("/me"), clients)

    assert count_statuses(responses) == {204: 6}


def test_author_can_delete_a_post_while_its_followers_delete_their_accounts():
    post = PostFactory()
    followers = UserFactory.create_batch(6)
    requests = [(build_client(follower), "/me") for follower in followers]
    for follower in followers:
        DeviceFactory(user=follower, session_id=follower.sessions.get().id)
        Reaction.objects.create(post=post, user=follower, kind="like")
    record_post_alert(post, [follower.id for follower in followers])
    requests.append((build_client(post.author), f"/posts/{post.id}"))

    responses = run_concurrently(lambda request: request[0].delete(request[1]), requests)

    assert count_statuses(responses) == {204: 7}
