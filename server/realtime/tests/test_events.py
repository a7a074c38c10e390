import asyncio
from contextlib import suppress
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.db import OperationalError, transaction
from django.db.backends.utils import CursorWrapper
from hypothesis import given, settings
from hypothesis import strategies as st
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from accounts.services.sessions import create_session_token
from accounts.tests.factories import UserFactory
from core.geo import Position, compute_distance_km
from realtime.asgi import socket_application
from realtime.events import Event, RealtimeUnavailableError, publish_events, publish_on_commit
from realtime.rooms import NEARBY_RADIUS_KM, build_area_room, build_nearby_rooms
from realtime.server import authenticate_socket

EVENT = Event(name="post:removed", data={}, rooms=["post:1"], excluded_rooms=[])


def test_event_waits_for_the_commit(transactional_db, published_events):
    with transaction.atomic():
        publish_on_commit([EVENT])
        events_before_commit = list(published_events())

    assert (events_before_commit, published_events()) == ([], [EVENT])


def test_rollback_discards_the_event(transactional_db, published_events):
    with suppress(ValueError), transaction.atomic():
        publish_on_commit([EVENT])
        raise ValueError

    assert published_events() == []


def test_publish_failure_reaches_the_caller(unreachable_redis):
    with pytest.raises(RealtimeUnavailableError):
        publish_events([EVENT])


def test_websocket_is_refused_while_redis_is_unreachable(unreachable_redis):
    messages = asyncio.Queue()

    asyncio.run(socket_application({"path": "/socket.io/"}, None, messages.put))

    assert messages.get_nowait() == {"type": "websocket.close"}


def test_handshake_is_refused_while_the_database_is_unreachable(transactional_db):
    auth = {"deviceId": str(uuid4()), "token": create_session_token(user=UserFactory())}

    with (
        patch.object(CursorWrapper, "execute", side_effect=OperationalError),
        pytest.raises(SocketRefusedError, match="unavailable"),
    ):
        asyncio.run(authenticate_socket("socket", {}, auth))


@settings(deadline=None)
@given(st.floats(-56, -17), st.floats(-76, -66), st.floats(-0.23, 0.23), st.floats(-0.41, 0.41))
def test_nearby_rooms_cover_the_radius(lat, lng, lat_offset, lng_offset):
    center, point = Position(lat, lng), Position(lat + lat_offset, lng + lng_offset)

    is_covered = build_area_room(point) in build_nearby_rooms(center)

    assert is_covered or compute_distance_km(center, point) > NEARBY_RADIUS_KM


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_any_position_joins_few_rooms(lat, lng):
    assert len(build_nearby_rooms(Position(lat, lng))) <= 20
