from io import StringIO

from django.core.management import call_command
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.http import require_GET, require_http_methods

from dev.mail import read_outbox


@require_GET
def list_mail(request: HttpRequest) -> JsonResponse:
    """List sent mail, newest first. `?to=` selects one recipient."""
    recipient = request.GET.get("to")
    messages = [message for message in read_outbox() if not recipient or recipient in message["to"]]
    return JsonResponse({"messages": messages})


@require_http_methods(["PUT"])
def grant_moderator(request: HttpRequest, email: str) -> JsonResponse:
    output = StringIO()
    call_command("grant_moderator", email, stdout=output)
    return JsonResponse({"detail": output.getvalue().strip()})


urlpatterns = [path("mail", list_mail), path("moderators/<email>", grant_moderator)]
