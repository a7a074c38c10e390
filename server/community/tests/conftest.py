import pytest

from accounts.tests.clients import build_client
from accounts.tests.factories import UserFactory
from realtime.tests.fixtures import published_events, unreachable_redis  # noqa: F401


@pytest.fixture
def member(db):
    return UserFactory()


@pytest.fixture
def member_client(member):
    return build_client(member)
