import time
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from sources.errors import ProviderError
from sources.registry import get_sources

ROW_FORMAT = "{:<14}{:<20}{:>8}  {}"


class Command(BaseCommand):
    help = "Fetch and parse every provider, store nothing, and print a table."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(ROW_FORMAT.format("Source", "Provider", "Seconds", "Result"))
        failed_keys = []
        for source in get_sources().values():
            for provider in source.providers:
                started_at = time.monotonic()
                try:
                    result = f"ok, {len(provider.fetch())} rows"
                except ProviderError as error:
                    result = f"FAILED: {error}"
                    failed_keys.append(provider.key)
                duration = f"{time.monotonic() - started_at:.1f}"
                self.stdout.write(ROW_FORMAT.format(source.name, provider.key, duration, result))

        if failed_keys:
            raise CommandError(f"failed providers: {', '.join(failed_keys)}")
