"""Shorthands for the requests that the tests repeat."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

NUNOA = "13120"


def send_post(client, **body):
    return client.post("/posts", {"text": "Corte de luz", "commune": NUNOA, **body})


def send_reply(client, post, **body):
    return client.post(f"/posts/{post.id}/replies", {"text": "Gracias", **body})


def send_reaction(client, post, kind):
    return client.put(f"/posts/{post.id}/reaction", {"kind": kind})


def send_report(client, post, **body):
    return client.post("/reports", {"postId": post.id, "reason": "spam", **body})


def fetch_post(client, post):
    return client.get(f"/posts/{post.id}").json()


def list_ids(response):
    return [row["id"] for row in response.json()["results"]]


def fetch_nearby_ids(client):
    return list_ids(client.get("/posts", {"commune": NUNOA}))


def run_concurrently(function, arguments):
    """Call `function` with each argument at once, each on its own database connection."""
    barrier = Barrier(len(arguments))

    def run(argument):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(run, arguments))
