"""Makes a provider's stand-in fail in the ways that real providers do."""

import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

HANG_SECONDS = 120
ERROR_PAGE = "<!doctype html><html><body><h1>Acceso restringido</h1></body></html>"
FAULT_NAMES = ("403", "500", "html", "empty", "truncated", "hang")

Handler = Callable[[HttpRequest], HttpResponse]

# Fault name by provider key.
active_faults: dict[str, str] = {}


def inject_faults(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        provider_key = request.path.split("/")[1]
        match active_faults.get(provider_key):
            case "403" | "500" as status:
                return HttpResponse(ERROR_PAGE, status=int(status))
            case "html":
                return HttpResponse(ERROR_PAGE)
            case "empty":
                return HttpResponse()
            case "truncated":
                body = get_response(request).content
                return HttpResponse(body[: len(body) // 2])
            case "hang":
                time.sleep(HANG_SECONDS)
                return HttpResponse(status=504)
            case _:
                return get_response(request)

    return handle_request
