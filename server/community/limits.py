from datetime import timedelta
from typing import NamedTuple

from django.utils import timezone

from accounts.models import User
from core.rate_limits import consume_rate_limit


class HourlyLimit(NamedTuple):
    code: str
    max_count: int


POST_LIMIT = HourlyLimit("post_limit", 10)
REPLY_LIMIT = HourlyLimit("reply_limit", 60)
REACTION_LIMIT = HourlyLimit("reaction_limit", 300)
FOLLOW_LIMIT = HourlyLimit("follow_limit", 100)


def consume_hourly_limit(limit: HourlyLimit, user: User) -> None:
    consume_rate_limit(
        code=limit.code,
        subject=user.id,
        limit=limit.max_count,
        expires_at=timezone.now() + timedelta(hours=1),
    )
