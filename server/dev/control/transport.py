"""Changes what the transport stand-ins report, and responds once the change is stored."""

import json
from datetime import date

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.http import require_http_methods

from dev.control.sources import refresh_and_respond
from dev.upstream.providers.restrictions import declared_episodes
from dev.upstream.providers.subway import LINE_STATES, STATION_NAMES, LineCondition, line_conditions
from dev.upstream.providers.traffic import Notice, added_notices
from transport.restrictions.models import Episode, EpisodeLevel
from transport.source import RESTRICTIONS_SOURCE, SUBWAY_SOURCE, TRAFFIC_SOURCE


@require_http_methods(["PUT"])
def update_subway_line(request: HttpRequest, line: str) -> JsonResponse:
    """Takes `{state, message?, closedStations?}`."""
    body = json.loads(request.body)
    if line not in STATION_NAMES or body.get("state") not in LINE_STATES:
        return _reject_request(f"line must be in {[*STATION_NAMES]} and state in {[*LINE_STATES]}")
    line_conditions[line] = LineCondition(
        body["state"], body.get("message", ""), tuple(body.get("closedStations", ()))
    )
    return refresh_and_respond(SUBWAY_SOURCE)


@require_http_methods(["DELETE"])
def reset_subway(request: HttpRequest) -> JsonResponse:
    line_conditions.clear()
    return refresh_and_respond(SUBWAY_SOURCE)


@require_http_methods(["POST", "DELETE"])
def update_traffic_incidents(request: HttpRequest) -> JsonResponse:
    """POST `{place, text}` adds an incident; DELETE removes the added ones."""
    if request.method == "DELETE":
        added_notices.clear()
    elif (body := json.loads(request.body)).get("text"):
        added_notices.append(Notice(body.get("place", ""), body["text"]))
    else:
        return _reject_request("text is required")
    return refresh_and_respond(TRAFFIC_SOURCE)


@require_http_methods(["PUT", "DELETE"])
def update_pollution_episode(request: HttpRequest, iso_date: str) -> JsonResponse:
    """PUT `{level}` declares an episode; DELETE erases it."""
    try:
        day = date.fromisoformat(iso_date)
    except ValueError:
        return _reject_request(f"date={iso_date} must be YYYY-MM-DD")

    if request.method == "DELETE":
        declared_episodes.pop(day, None)
        Episode.objects.filter(date=day).delete()
    elif (level := json.loads(request.body).get("level")) in EpisodeLevel.values:
        declared_episodes[day] = level
    else:
        return _reject_request(f"level must be one of {EpisodeLevel.values}")
    return refresh_and_respond(RESTRICTIONS_SOURCE)


def _reject_request(detail: str) -> JsonResponse:
    return JsonResponse({"detail": detail}, status=400)


urlpatterns = [
    path("subway", reset_subway),
    path("subway/<line>", update_subway_line),
    path("traffic-incidents", update_traffic_incidents),
    path("pollution-episodes/<iso_date>", update_pollution_episode),
]
