from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from assistant.answers.composition import Asker
from assistant.responses import SUMMARY_SCHEMA, build_summary_response
from assistant.serializers import AnswerSerializer, QuestionSerializer
from assistant.services.questions import ask_question
from assistant.services.summaries import SUMMARY_TAG
from core.requests import get_client_address, get_device_id, get_request_language, validate_body
from core.response_cache import get_cached_response
from core.serializers import ErrorSerializer
from core.views import PublicView


class AskView(PublicView):
    @extend_schema(
        request=QuestionSerializer,
        responses={
            200: AnswerSerializer,
            400: ErrorSerializer,
            429: ErrorSerializer,
            503: ErrorSerializer,
        },
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, QuestionSerializer)
        answer = ask_question(
            question=body["question"],
            asker=Asker(
                language=get_request_language(request),
                commune=body["commune"],
                position=body["position"],
            ),
            device_id=get_device_id(request),
            client_address=get_client_address(request),
        )
        return Response(AnswerSerializer(answer).data)


class DailySummaryView(PublicView):
    @extend_schema(responses=SUMMARY_SCHEMA)
    def get(self, request: Request) -> HttpResponse:
        language = get_request_language(request)
        return get_cached_response(
            request,
            key=f"daily-summary:{language}",
            tags=[SUMMARY_TAG],
            build_body=lambda: build_summary_response(language),
        )
