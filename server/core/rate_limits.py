from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Count, Min
from django.utils import timezone
from django.utils.crypto import salted_hmac

from core.errors import RateLimitError
from core.locks import acquire_advisory_lock
from core.models import RateLimitHit


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` uses by one subject in a sliding `window`."""

    code: str
    max_count: int
    window: timedelta = timedelta(hours=1)

    def consume(self, subject: object) -> None:
        expires_at = timezone.now() + self.window
        consume_rate_limit(
            code=self.code, subject=subject, limit=self.max_count, expires_at=expires_at
        )


@transaction.atomic
def consume_rate_limit(*, code: str, subject: object, limit: int, expires_at: datetime) -> None:
    """Count one use by `subject` until `expires_at`, or raise RateLimitError with `code`.

    The use joins the caller's transaction, so an action that rolls back is not counted.
    """
    # `subject` can be an email address, an IP address or a device id: store only its hash.
    key_hash = salted_hmac(code, str(subject), algorithm="sha256").hexdigest()
    acquire_advisory_lock(key_hash)

    now = timezone.now()
    usage = RateLimitHit.objects.filter(key_hash=key_hash, expires_at__gt=now).aggregate(
        hit_count=Count("id"), first_expiry=Min("expires_at")
    )
    if usage["hit_count"] >= limit:
        raise RateLimitError(code=code, limit=limit, retry_after=usage["first_expiry"] - now)

    RateLimitHit.objects.create(key_hash=key_hash, expires_at=expires_at)


def delete_expired_hits() -> None:
    RateLimitHit.objects.filter(expires_at__lte=timezone.now()).delete()
