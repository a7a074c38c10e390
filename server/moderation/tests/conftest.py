import pytest

from accounts.tests.clients import build_client
from accounts.tests.factories import ModeratorFactory
from community.tests.conftest import member, member_client, published_events  # noqa: F401
from community.tests.factories import PostFactory


@pytest.fixture
def moderator_client(db):
    return build_client(ModeratorFactory())


@pytest.fixture
def post(db):
    return PostFactory()
