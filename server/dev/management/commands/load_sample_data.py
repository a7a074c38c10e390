from typing import Any

from django.core.management.base import BaseCommand

from dev import seeds
from dev.discovery import import_submodules
from sources.registry import get_sources
from sources.services import refresh_source


class Command(BaseCommand):
    help = "Refresh every source from the stand-ins, then run each module of dev.seeds."

    def handle(self, *args: Any, **options: Any) -> None:
        for source in get_sources().values():
            refresh_source(source=source, force=True)
        for module in import_submodules(seeds):
            module.load_seed()
