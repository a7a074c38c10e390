import json

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.http import require_http_methods, require_POST

from dev.upstream.faults import FAULT_NAMES, active_faults
from sources.registry import Source, get_sources
from sources.services import refresh_source
from sources.status import get_source_state


@require_http_methods(["PUT", "DELETE"])
def update_fault(request: HttpRequest, provider_key: str) -> JsonResponse:
    """PUT `{"fault": name}` makes a provider fail; DELETE restores it."""
    if provider_key not in settings.PROVIDER_URLS:
        return JsonResponse({"detail": f"unknown provider {provider_key}"}, status=404)

    if request.method == "DELETE":
        active_faults.pop(provider_key, None)
    elif (fault := json.loads(request.body).get("fault")) in FAULT_NAMES:
        active_faults[provider_key] = fault
    else:
        return JsonResponse({"detail": f"fault must be one of {FAULT_NAMES}"}, status=400)
    return JsonResponse(active_faults)


@require_POST
def force_refresh(request: HttpRequest, source_name: str) -> JsonResponse:
    source = get_sources().get(source_name)
    if source is None:
        return JsonResponse({"detail": f"unknown source {source_name}"}, status=404)
    return refresh_and_respond(source)


def refresh_and_respond(source: Source) -> JsonResponse:
    """Refresh `source` and respond when it is stored."""
    refresh_source(source=source, force=True)
    return JsonResponse({"isAvailable": get_source_state(source).is_available})


urlpatterns = [
    path("faults/<provider_key>", update_fault),
    path("sources/<source_name>/refresh", force_refresh),
]
