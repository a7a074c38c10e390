import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db import connection, transaction
from django.utils import timezone

from core.response_cache import invalidate_tag
from sources.errors import ProviderError, ProviderHttpError
from sources.models import ProviderStatus
from sources.registry import Provider, Source
from sources.status import ProviderState, get_provider_states

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_BACKOFF_INTERVALS = 4
MAX_BACKOFF = timedelta(hours=1)


def is_refresh_due(*, source: Source) -> bool:
    states = get_provider_states(source)
    return any(state.is_due and _is_needed(state.provider, states) for state in states)


def refresh_source(*, source: Source, force: bool = False) -> None:
    """Fetch and store the providers of `source` that are due, or all of them with `force`."""
    with _lock_source(source, should_wait=force) as is_locked:
        if not is_locked:
            return
        for index, provider in enumerate(source.providers):
            # Read again on each pass: a primary's failure makes its fallback necessary.
            states = get_provider_states(source)
            if (force or states[index].is_due) and _is_needed(provider, states):
                _refresh_provider(provider)
                invalidate_tag(source.name)


def _is_needed(provider: Provider, states: list[ProviderState]) -> bool:
    return not provider.is_fallback or not any(
        state.is_available for state in states if not state.provider.is_fallback
    )


@contextmanager
def _lock_source(source: Source, *, should_wait: bool) -> Iterator[bool]:
    """Hold a PostgreSQL session lock, which the death of the worker also releases."""
    lock_name = f"source:{source.name}"
    with connection.cursor() as cursor:
        if should_wait:
            cursor.execute("SELECT true, pg_advisory_lock(hashtextextended(%s, 0))", [lock_name])
        else:
            cursor.execute("SELECT pg_try_advisory_lock(hashtextextended(%s, 0))", [lock_name])
        is_locked = cursor.fetchone()[0]
        try:
            yield is_locked
        finally:
            if is_locked:
                cursor.execute("SELECT pg_advisory_unlock(hashtextextended(%s, 0))", [lock_name])


def _refresh_provider(provider: Provider) -> None:
    started_at = timezone.now()
    try:
        result = provider.fetch()
        with transaction.atomic():
            provider.store(result)
            ProviderStatus(
                key=provider.key,
                last_success_at=timezone.now(),
                next_attempt_at=started_at + provider.interval,
            ).save()
    except ProviderError as error:
        logger.warning("Provider %s failed: %s", provider.key, error)
        _record_failure(provider, error)
    except Exception as error:
        # A defect must also back off, and must not stop the source's other providers.
        logger.exception("Provider %s raised an unexpected error", provider.key)
        _record_failure(provider, error)


def _record_failure(provider: Provider, error: Exception) -> None:
    status, _is_new = ProviderStatus.objects.get_or_create(key=provider.key)
    status.failure_count += 1
    status.last_error = f"{type(error).__name__}: {error}"
    status.next_attempt_at = timezone.now() + _compute_backoff(
        provider, status.failure_count, error
    )
    status.save()


def _compute_backoff(provider: Provider, failure_count: int, error: Exception) -> timedelta:
    if isinstance(error, ProviderHttpError) and error.retry_after:
        return min(error.retry_after, MAX_BACKOFF)
    exponent = min(failure_count - 1, 10)
    backoff: timedelta = FIRST_RETRY_DELAY * 2**exponent
    return min(backoff, MAX_BACKOFF_INTERVALS * provider.interval, MAX_BACKOFF)
