from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from sources.models import ProviderStatus
from sources.registry import Provider, Source

# Covers a slow fetch and the scheduler's period.
STALENESS_MARGIN = timedelta(minutes=3)


@dataclass(frozen=True)
class ProviderState:
    provider: Provider
    is_available: bool
    is_due: bool
    fetched_at: datetime | None


@dataclass(frozen=True)
class SourceState:
    is_available: bool
    fetched_at: datetime | None
    # Every primary provider, and a fallback only while its data is the newest.
    providers: list[ProviderState]


def get_provider_states(source: Source) -> list[ProviderState]:
    statuses = ProviderStatus.objects.in_bulk([provider.key for provider in source.providers])
    return [
        _build_provider_state(provider, statuses.get(provider.key, ProviderStatus()))
        for provider in source.providers
    ]


def get_source_state(source: Source) -> SourceState:
    states = get_provider_states(source)
    fetched_at = max((state.fetched_at for state in states if state.fetched_at), default=None)
    states_in_use = [
        state
        for state in states
        if not state.provider.is_fallback or (fetched_at and state.fetched_at == fetched_at)
    ]
    return SourceState(
        is_available=any(state.is_available for state in states_in_use),
        fetched_at=fetched_at,
        providers=states_in_use,
    )


def _build_provider_state(provider: Provider, status: ProviderStatus) -> ProviderState:
    now = timezone.now()
    max_age = 2 * provider.interval + STALENESS_MARGIN
    is_current = status.last_success_at is not None and now - status.last_success_at <= max_age
    return ProviderState(
        provider=provider,
        is_available=is_current and status.failure_count == 0,
        is_due=status.next_attempt_at is None or status.next_attempt_at <= now,
        fetched_at=status.last_success_at,
    )
