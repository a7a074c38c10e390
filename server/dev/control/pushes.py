from dataclasses import asdict

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.http import require_GET
from djangorestframework_camel_case.util import camelize

from dev.push import read_pushes


@require_GET
def list_pushes(request: HttpRequest) -> JsonResponse:
    """Respond with the recorded pushes, optionally only those to `?deviceId=`."""
    pushes = read_pushes(request.GET.get("deviceId"))
    return JsonResponse(camelize([asdict(push) for push in pushes]), safe=False)


urlpatterns = [path("pushes", list_pushes)]
