from typing import Any

from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, Any]:
        # `fields` is also an attribute of Serializer, so it cannot be declared above.
        error_codes = serializers.ListField(child=serializers.CharField())
        return {
            **super().get_fields(),
            "fields": serializers.DictField(child=error_codes, required=False),
        }


class HealthSerializer(serializers.Serializer):
    status = serializers.CharField()
