"""A provider's routes start with its key; control routes start with `control/`."""

from django.urls import include, path

from dev import control
from dev.discovery import import_submodules
from dev.upstream import providers

urlpatterns = [
    *(path("", include(module)) for module in import_submodules(providers)),
    *(path("control/", include(module)) for module in import_submodules(control)),
]
