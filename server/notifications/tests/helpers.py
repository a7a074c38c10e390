"""Shorthands for the requests that the tests repeat."""

from uuid import uuid4

DEVICE_ID = uuid4()
HEADERS = {"X-Device-Id": str(DEVICE_ID)}
PREFS = {
    "quake": True,
    "dailyWeather": False,
    "extremeWeather": True,
    "traffic": False,
    "followed": True,
    "minMagnitude": 5.5,
    "maxDistanceKm": 300,
}


def put_device(client, **overrides):
    body = {"commune": "13120", "locale": "es", "prefs": PREFS, **overrides}
    return client.put(f"/devices/{DEVICE_ID}", body, headers=HEADERS)


def get_inbox(client, *, language="es", **query):
    headers = {**HEADERS, "Accept-Language": language}
    return client.get(f"/devices/{DEVICE_ID}/notifications", query, headers=headers).json()
