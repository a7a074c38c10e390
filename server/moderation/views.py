from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import MemberView, ModeratorView, get_member
from core.pagination import CursorQuerySerializer, build_page_serializer
from core.requests import validate_body, validate_query
from core.responses import build_response, describe_errors
from moderation import services
from moderation.selectors import get_queue_page
from moderation.serializers import NewReportSerializer, QueueItemSerializer, ReportSerializer

QueuePageSerializer = build_page_serializer(QueueItemSerializer)


class ReportView(MemberView):
    @extend_schema(
        request=NewReportSerializer,
        responses={
            200: ReportSerializer,
            201: ReportSerializer,
            **describe_errors(400, 401, 404, 429),
        },
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, NewReportSerializer)
        report, is_new = services.create_report(reporter=get_member(request), **body)
        return build_response(request, ReportSerializer, report, is_new=is_new)


class QueueView(ModeratorView):
    @extend_schema(
        parameters=[CursorQuerySerializer],
        responses={200: QueuePageSerializer, **describe_errors(400, 401, 403)},
    )
    def get(self, request: Request) -> Response:
        cursor = validate_query(request, CursorQuerySerializer)["cursor"]
        return build_response(request, QueuePageSerializer, get_queue_page(cursor))


class HideView(ModeratorView):
    @extend_schema(request=None, responses={204: None, **describe_errors(401, 403, 404)})
    def post(self, request: Request, id: UUID) -> Response:
        services.hide_reported_content(report_id=id)
        return Response(status=204)


class DismissView(ModeratorView):
    @extend_schema(request=None, responses={204: None, **describe_errors(401, 403, 404)})
    def post(self, request: Request, id: UUID) -> Response:
        services.dismiss_reports(report_id=id)
        return Response(status=204)


class SuspendAuthorView(ModeratorView):
    @extend_schema(request=None, responses={204: None, **describe_errors(400, 401, 403, 404)})
    def post(self, request: Request, id: UUID) -> Response:
        services.suspend_reported_author(report_id=id)
        return Response(status=204)
