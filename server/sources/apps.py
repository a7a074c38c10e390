from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class SourcesConfig(AppConfig):
    name = "sources"

    def ready(self) -> None:
        # Each domain registers its sources in a module named `source`.
        autodiscover_modules("source")
