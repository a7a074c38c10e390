from typing import Any

from rest_framework import serializers

from communes.serializers import CommuneField, OptionalPositionSerializer

MAX_SUBSCRIBED_POST_COUNT = 50


class AreaSubscriptionSerializer(OptionalPositionSerializer):
    commune = CommuneField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        if attrs["position"] is None and "commune" not in attrs:
            raise serializers.ValidationError("Send lat and lng, or commune.")
        return {"center": attrs["position"] or attrs["commune"].position}


class PostSubscriptionSerializer(serializers.Serializer):
    post_id = serializers.UUIDField(required=False)
    post_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_SUBSCRIBED_POST_COUNT, required=False
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Send either postId or postIds.")
        return {"post_ids": [attrs["post_id"]]} if "post_id" in attrs else attrs
