from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from sources.models import ProviderStatus
from sources.registry import get_sources
from sources.services import refresh_source
from sources.status import get_source_state


class Command(BaseCommand):
    help = "Fetch and store one source now, ignoring its schedule and backoff."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", choices=list(get_sources()))

    def handle(self, *args: Any, name: str, **options: Any) -> None:
        source = get_sources()[name]
        refresh_source(source=source, force=True)

        state = get_source_state(source)
        keys = [provider_state.provider.key for provider_state in state.providers]
        for status in ProviderStatus.objects.filter(key__in=keys):
            self.stdout.write(f"{status.key}: {status.last_error or 'ok'}")
        if not state.is_available:
            raise CommandError(f"source {name} is unavailable; its last value is kept")
