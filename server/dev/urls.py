from django.conf import settings
from django.http import HttpRequest, HttpResponseBase, JsonResponse
from django.urls import path
from django.utils import timezone
from django.views.static import serve

from config import urls as production_urls


def get_preview_config(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"now": timezone.now(), "usesSampleData": settings.USES_SAMPLE_DATA})


def serve_media(request: HttpRequest, name: str) -> HttpResponseBase:
    return serve(request, name, document_root=str(settings.MEDIA_ROOT))


urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/preview-config", get_preview_config),
    path("media/<path:name>", serve_media),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
