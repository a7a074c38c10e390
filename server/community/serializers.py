import re
import unicodedata
from datetime import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.serializers import PublicUserSerializer
from communes.catalog import get_commune
from communes.serializers import CommuneField, OptionalPositionSerializer
from community.models import (
    MAX_PHOTO_COUNT,
    MAX_POST_LENGTH,
    MAX_REPLY_LENGTH,
    AssistantState,
    ContentStatus,
    Post,
    PostPhoto,
    ReactionKind,
)
from core.pagination import CursorQuerySerializer
from photos.serializers import FileUrlField, PhotoSerializer
from realtime.rooms import encode_cell

# Unicode categories of controls, format characters, separators and combining marks.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zs", "Zl", "Zp", "Mn"}


class MessageTextField(serializers.CharField):
    """Trimmed text with LF line breaks and at least one visible character."""

    def to_internal_value(self, data: Any) -> str:
        text = re.sub(r"\r\n?", "\n", super().to_internal_value(data))
        if all(unicodedata.category(character) in INVISIBLE_CATEGORIES for character in text):
            self.fail("blank")
        return text


class FeedQuerySerializer(OptionalPositionSerializer, CursorQuerySerializer):
    commune = CommuneField(required=False)
    feed = serializers.ChoiceField(["following"], required=False)
    author = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        if center := attrs["position"] or ("commune" in attrs and attrs["commune"].position):
            attrs["center"] = center
        if not attrs.keys() & {"center", "feed", "author"}:
            raise serializers.ValidationError("Send lat and lng, commune, feed or author.")
        if attrs.keys() >= {"feed", "author"}:
            raise serializers.ValidationError("Send either feed or author.")
        return attrs


class NewPostSerializer(OptionalPositionSerializer):
    id = serializers.UUIDField(required=False)
    text = MessageTextField(max_length=MAX_POST_LENGTH)
    media_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, required=False
    )
    commune = CommuneField()


class NewReplySerializer(serializers.Serializer):
    id = serializers.UUIDField(required=False)
    text = MessageTextField(max_length=MAX_REPLY_LENGTH)


class NewReactionSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(ReactionKind.choices)


class ReplySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    author_id = serializers.UUIDField(allow_null=True)
    author = PublicUserSerializer(allow_null=True)
    text = serializers.CharField()
    created_at = serializers.DateTimeField()
    is_assistant = serializers.BooleanField()


class ReactionCountsSerializer(serializers.Serializer):
    like = serializers.IntegerField()
    alert = serializers.IntegerField()
    thanks = serializers.IntegerField()


class ReactionSummarySerializer(serializers.Serializer):
    post_id = serializers.UUIDField()
    reaction_counts = ReactionCountsSerializer()
    my_reaction = serializers.ChoiceField(ReactionKind.choices, allow_null=True)


class PostPhotoSerializer(PhotoSerializer):
    def to_representation(self, instance: PostPhoto) -> dict[str, Any]:
        return super().to_representation(instance.photo)


class PostSerializer(serializers.Serializer):
    """Reads a post of `get_post` or `get_feed_page`. The context must hold the request."""

    id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author = PublicUserSerializer()
    text = serializers.CharField()
    photos = PostPhotoSerializer(source="attachments", many=True)
    photo_urls = serializers.ListField(source="photo_file_names", child=FileUrlField())
    place = serializers.SerializerMethodField()
    lat = serializers.SerializerMethodField()
    lng = serializers.SerializerMethodField()
    geohash = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()
    status = serializers.ChoiceField(ContentStatus.choices)
    is_assistant = serializers.BooleanField(
        default=False, help_text="Always false: the assistant writes only replies."
    )
    reply_count = serializers.IntegerField()
    reaction_counts = ReactionCountsSerializer()
    my_reaction = serializers.ChoiceField(ReactionKind.choices, allow_null=True)
    assistant_state = serializers.SerializerMethodField()
    assistant_reply = serializers.SerializerMethodField()
    mention_limit_resets_at = serializers.SerializerMethodField()

    def get_place(self, post: Post) -> str | None:
        return get_commune(post.commune_code).name if post.has_location else None

    def get_lat(self, post: Post) -> float | None:
        return post.lat if post.has_location else None

    def get_lng(self, post: Post) -> float | None:
        return post.lng if post.has_location else None

    def get_geohash(self, post: Post) -> str | None:
        return encode_cell(post.position) if post.has_location else None

    @extend_schema_field(serializers.ChoiceField(AssistantState.choices, allow_null=True))
    def get_assistant_state(self, post: Post) -> str | None:
        if post.assistant_state == AssistantState.LIMIT_REACHED and not self._is_own(post):
            return None
        return post.assistant_state or None

    @extend_schema_field(ReplySerializer(allow_null=True))
    def get_assistant_reply(self, post: Post) -> Any:
        reply = post.assistant_reply
        return ReplySerializer(reply).data if reply and reply.status == ContentStatus.LIVE else None

    def get_mention_limit_resets_at(self, post: Post) -> datetime | None:
        return post.mention_limit_resets_at if self._is_own(post) else None

    def _is_own(self, post: Post) -> bool:
        return bool(post.author_id == self.context["request"].user.id)


class ProfileSerializer(PublicUserSerializer):
    follower_count = serializers.IntegerField()
    following_count = serializers.IntegerField()
    is_following = serializers.BooleanField()
    is_blocked = serializers.BooleanField()
