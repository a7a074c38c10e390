import json
from datetime import timedelta

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.views.decorators.http import require_http_methods

from communes.catalog import get_communes
from core.response_cache import invalidate_tag
from dev.upstream.providers.weather import FORCED_VALUES, forced_alerts
from weather.services import store_forecasts
from weather.source import WEATHER_SOURCE, fetch_forecasts


@require_http_methods(["PUT", "DELETE"])
def update_alert(request: HttpRequest, commune_code: str) -> JsonResponse:
    """PUT `{"type": "rain", "dayOffset": 1}` forces an alert; DELETE restores the weather.

    Both respond when the commune's new forecast is stored.
    """
    commune = get_communes().get(commune_code)
    if commune is None:
        return JsonResponse({"detail": f"unknown commune {commune_code}"}, status=404)

    if request.method == "DELETE":
        forced_alerts.pop(commune.position, None)
    else:
        body = json.loads(request.body)
        if body.get("type") not in FORCED_VALUES:
            return JsonResponse({"detail": f"type must be in {list(FORCED_VALUES)}"}, status=400)
        day = timezone.localdate(timezone=commune.time_zone) + timedelta(body.get("dayOffset", 0))
        forced_alerts.setdefault(commune.position, {})[day] = body["type"]

    store_forecasts(fetch_forecasts([commune]))
    invalidate_tag(WEATHER_SOURCE.name)
    return JsonResponse({"commune": commune.code})


urlpatterns = [path("weather/<commune_code>/alert", update_alert)]
