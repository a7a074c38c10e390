import json
from datetime import timedelta
from uuid import UUID

from django.http import HttpRequest, JsonResponse
from django.shortcuts import get_object_or_404
from django.urls import path
from django.views.decorators.http import require_POST

from community.models import Post


@require_POST
def age_post(request: HttpRequest, post_id: UUID) -> JsonResponse:
    """POST `{"minutes": count}` moves a post's creation, and so its expiry, back."""
    post = get_object_or_404(Post, id=post_id)
    post.created_at -= timedelta(minutes=json.loads(request.body)["minutes"])
    post.save(update_fields=["created_at"])
    return JsonResponse({"createdAt": post.created_at, "expiresAt": post.expires_at})


urlpatterns = [path("posts/<uuid:post_id>/age", age_post)]
