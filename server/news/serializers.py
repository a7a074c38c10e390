from rest_framework import serializers


class NewsItemSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = serializers.CharField()
    source = serializers.CharField()  # type: ignore[assignment]
    url = serializers.URLField()
    published_at = serializers.DateTimeField()


class TopStorySerializer(serializers.Serializer):
    id = serializers.CharField(source="lead.id")
    title = serializers.CharField(source="lead.title")
    source = serializers.CharField(source="lead.source")  # type: ignore[assignment]
    url = serializers.URLField(source="lead.url")
    published_at = serializers.DateTimeField(source="lead.published_at")
    outlet_count = serializers.IntegerField()


class StorySerializer(TopStorySerializer):
    related = NewsItemSerializer(many=True)
