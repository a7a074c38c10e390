from rest_framework import serializers

from accounts.serializers import PublicUserSerializer
from community.serializers import PostPhotoSerializer
from moderation.models import ReportReason, ReportState


class NewReportSerializer(serializers.Serializer):
    post_id = serializers.UUIDField()
    reply_id = serializers.UUIDField(required=False, allow_null=True)
    reason = serializers.ChoiceField(ReportReason.choices)


class ReportSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    reply_id = serializers.UUIDField(allow_null=True)
    reporter_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    state = serializers.ChoiceField(ReportState.choices)
    created_at = serializers.DateTimeField()


class ReasonCountSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(ReportReason.choices)
    count = serializers.IntegerField()


class QueueItemSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="report.id")
    post_id = serializers.UUIDField(source="report.post_id")
    reply_id = serializers.UUIDField(source="report.reply_id", allow_null=True)
    author = PublicUserSerializer(source="report.content.author", allow_null=True)
    text = serializers.CharField(source="report.content.text")
    post_text = serializers.CharField(allow_null=True)
    photos = PostPhotoSerializer(many=True)
    created_at = serializers.DateTimeField(source="report.content.created_at")
    reported_at = serializers.DateTimeField(source="report.created_at")
    report_count = serializers.IntegerField()
    reasons = ReasonCountSerializer(many=True)
    is_hidden = serializers.BooleanField()
