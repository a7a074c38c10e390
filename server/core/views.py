from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import DomainError
from core.readiness import list_failed_dependencies
from core.serializers import ErrorSerializer, HealthSerializer


class PublicView(APIView):
    """A view that ignores the Authorization header."""

    permission_classes = (AllowAny,)


class NotReadyError(DomainError):
    status_code = 503
    default_code = "not_ready"


class LivenessView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        return Response({"status": "ok"})


class ReadinessView(PublicView):
    @extend_schema(responses={200: HealthSerializer, 503: ErrorSerializer})
    def get(self, request: Request) -> Response:
        if failed_names := list_failed_dependencies():
            raise NotReadyError(f"Not ready: {', '.join(failed_names)}.")
        return Response({"status": "ok"})
