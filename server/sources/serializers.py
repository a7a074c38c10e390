from typing import Any

from drf_spectacular.utils import inline_serializer
from rest_framework import serializers


class ProviderSerializer(serializers.Serializer):
    name = serializers.CharField(source="provider.name")
    url = serializers.URLField(source="provider.url")
    is_available = serializers.BooleanField()


class SourceStateSerializer(serializers.Serializer):
    is_available = serializers.BooleanField()
    fetched_at = serializers.DateTimeField(allow_null=True)
    providers = ProviderSerializer(many=True)


class ProviderDetailSerializer(ProviderSerializer):
    key = serializers.CharField(source="provider.key")
    credit = serializers.CharField(source="provider.credit")
    is_fallback = serializers.BooleanField(source="provider.is_fallback")
    fetched_at = serializers.DateTimeField(allow_null=True)


class SourceSerializer(serializers.Serializer):
    name = serializers.CharField()
    providers = ProviderDetailSerializer(many=True)


def build_response_schema(name: str, data_serializer: Any) -> Any:
    """Describe `{data, source}` for OpenAPI. `data_serializer` must have `allow_null=True`."""
    return inline_serializer(name, {"data": data_serializer, "source": SourceStateSerializer()})
