from django.core.files.storage import default_storage
from rest_framework import serializers


class FileUrlField(serializers.URLField):
    """The absolute URL of a stored file name. The context must hold the request."""

    def to_representation(self, value: str) -> str:
        return str(self.context["request"].build_absolute_uri(default_storage.url(value)))


class PhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = FileUrlField(source="file_name")
    thumbnail_url = FileUrlField(source="thumbnail_name")
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class UploadSerializer(serializers.Serializer):
    file = serializers.FileField()
