import json
from dataclasses import replace
from datetime import timedelta

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.utils import timezone
from django.views.decorators.http import require_http_methods
from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers

from dev.upstream.providers.earthquakes import Event, added_events, build_usgs_id
from earthquakes.models import Earthquake
from earthquakes.source import EARTHQUAKES_SOURCE
from sources.services import refresh_source


class EventSerializer(serializers.Serializer):
    magnitude = serializers.FloatField(required=False)
    place = serializers.CharField(required=False)
    lat = serializers.FloatField(required=False)
    lng = serializers.FloatField(required=False)
    depth_km = serializers.FloatField(required=False)
    age_minutes = serializers.FloatField(required=False, min_value=0)


@require_http_methods(["PUT", "DELETE"])
def update_event(request: HttpRequest, event_id: int) -> JsonResponse:
    """PUT adds or revises an event on CSN's page; DELETE removes it and its row. Both refresh."""
    earthquake_id = f"csn-{event_id}"
    if request.method == "DELETE":
        added_events.pop(event_id, None)
        Earthquake.objects.filter(
            aliases__overlap=[earthquake_id, f"usgs-{build_usgs_id(event_id)}"]
        ).delete()
    else:
        serializer = EventSerializer(data=underscoreize(json.loads(request.body or "{}")))
        if not serializer.is_valid():
            return JsonResponse(serializer.errors, status=400)
        changes = dict(serializer.validated_data)
        if "age_minutes" in changes:
            changes["time"] = timezone.now() - timedelta(minutes=changes.pop("age_minutes"))
        event = added_events.get(event_id, Event(id=event_id, time=timezone.now()))
        added_events[event_id] = replace(event, **changes)

    refresh_source(source=EARTHQUAKES_SOURCE, force=True)
    return JsonResponse({"id": earthquake_id})


urlpatterns = [path("earthquakes/<int:event_id>", update_event)]
