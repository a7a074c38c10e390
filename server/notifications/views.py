from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import OptionalMemberView
from accounts.models import Session
from core.pagination import CursorQuerySerializer, build_page_serializer
from core.requests import get_device_id, get_request_language, validate_body, validate_query
from core.responses import describe_errors
from core.views import PublicView
from notifications.devices import delete_device_data, save_device
from notifications.gateways.base import get_push_gateway
from notifications.selectors import get_inbox_page
from notifications.serializers import DeviceSerializer, DeviceUpdateSerializer, InboxEntrySerializer

InboxPageSerializer = build_page_serializer(InboxEntrySerializer)

ERROR_RESPONSES = describe_errors(400, 401, 403, 404)


def _check_device_ownership(request: Request, device_id: UUID) -> None:
    if get_device_id(request) != device_id:
        raise PermissionDenied("The id in the path must equal the X-Device-Id header.")


class DeviceView(OptionalMemberView):
    @extend_schema(
        request=DeviceUpdateSerializer, responses={200: DeviceSerializer, **ERROR_RESPONSES}
    )
    def put(self, request: Request, id: UUID) -> Response:
        _check_device_ownership(request, id)
        device = save_device(
            device_id=id,
            session=cast(Session | None, request.auth),
            **validate_body(request, DeviceUpdateSerializer),
        )
        can_wake_app = get_push_gateway().register(device.push_token)
        # Without `platform`, a relay cannot tell which push service issued the token.
        body = {**vars(device), "has_relay_delivery": can_wake_app and bool(device.platform)}
        return Response(DeviceSerializer(body).data)

    @extend_schema(responses={204: None, **ERROR_RESPONSES})
    def delete(self, request: Request, id: UUID) -> Response:
        _check_device_ownership(request, id)
        delete_device_data(device_id=id)
        return Response(status=204)


class InboxView(PublicView):
    @extend_schema(
        parameters=[CursorQuerySerializer], responses={200: InboxPageSerializer, **ERROR_RESPONSES}
    )
    def get(self, request: Request, id: UUID) -> Response:
        _check_device_ownership(request, id)
        page = get_inbox_page(
            device_id=id,
            language=get_request_language(request),
            **validate_query(request, CursorQuerySerializer),
        )
        return Response(InboxPageSerializer(page).data)
