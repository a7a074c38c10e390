from django.db import OperationalError, connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import DomainError
from core.redis import get_redis_client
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
        try:
            connection.ensure_connection()
            get_redis_client().ping()
        except (OperationalError, RedisError) as error:
            raise NotReadyError("PostgreSQL or Redis is unreachable.") from error
        return Response({"status": "ok"})
