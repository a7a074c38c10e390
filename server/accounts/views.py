from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import MemberView, get_member
from accounts.models import Session
from accounts.serializers import (
    AccountSerializer,
    AccountUpdateSerializer,
    SendCodeSerializer,
    SignInSerializer,
    VerifyCodeSerializer,
)
from accounts.services.sessions import create_session_token, revoke_sessions
from accounts.services.sign_in import send_sign_in_code, verify_sign_in_code
from accounts.services.users import delete_account, update_profile
from core.rate_limits import RateLimit
from core.requests import get_client_address, get_request_language, validate_body
from core.responses import build_response, describe_errors
from core.views import PublicView
from photos.serializers import PhotoSerializer, UploadSerializer
from photos.services import store_photo

UPLOAD_LIMIT = RateLimit("upload_limit", 60)


class SendCodeView(PublicView):
    @extend_schema(
        request=SendCodeSerializer, responses={204: None, **describe_errors(400, 429, 503)}
    )
    def post(self, request: Request) -> Response:
        send_sign_in_code(
            **validate_body(request, SendCodeSerializer),
            client_address=get_client_address(request),
            language=get_request_language(request),
        )
        return Response(status=204)


class VerifyCodeView(PublicView):
    @extend_schema(
        request=VerifyCodeSerializer,
        responses={200: SignInSerializer, **describe_errors(400, 403, 429)},
    )
    def post(self, request: Request) -> Response:
        user = verify_sign_in_code(
            **validate_body(request, VerifyCodeSerializer),
            client_address=get_client_address(request),
            language=get_request_language(request),
        )
        sign_in = {"token": create_session_token(user=user), "user": user}
        return build_response(request, SignInSerializer, sign_in)


class LogoutView(MemberView):
    @extend_schema(request=None, responses={204: None, **describe_errors(401)})
    def post(self, request: Request) -> Response:
        revoke_sessions(user=get_member(request), session_id=cast(Session, request.auth).id)
        return Response(status=204)


class AccountView(MemberView):
    @extend_schema(responses={200: AccountSerializer, **describe_errors(401)})
    def get(self, request: Request) -> Response:
        return build_response(request, AccountSerializer, get_member(request))

    @extend_schema(
        request=AccountUpdateSerializer,
        responses={200: AccountSerializer, **describe_errors(400, 401, 404)},
    )
    def patch(self, request: Request) -> Response:
        changes = validate_body(request, AccountUpdateSerializer)
        user = update_profile(user_id=get_member(request).id, changes=changes)
        return build_response(request, AccountSerializer, user)

    @extend_schema(responses={204: None, **describe_errors(401)})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_member(request))
        return Response(status=204)


class UploadView(MemberView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        request=UploadSerializer,
        responses={201: PhotoSerializer, **describe_errors(400, 401, 413, 415, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        file = validate_body(request, UploadSerializer)["file"]
        member = get_member(request)
        # Rejected files count too: the limit bounds the time spent decoding.
        UPLOAD_LIMIT.consume(member.id)
        photo = store_photo(file=file, uploader_id=member.id)
        return build_response(request, PhotoSerializer, photo, is_new=True)
