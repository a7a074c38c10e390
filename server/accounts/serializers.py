import re
from typing import Any

from django.conf import settings
from rest_framework import serializers

from accounts.display_names import is_reserved_name, normalize_display_name
from accounts.models import MAX_NAME_LENGTH, MIN_NAME_LENGTH, Role
from photos.serializers import FileUrlField

MAX_EMAIL_LENGTH = 254
# Narrower than Django's validator: no quoted or encoded local part, IP literal or bare host.
EMAIL_PATTERN = re.compile(r"[a-z0-9._+'&=-]+@[a-z0-9.-]+\.[a-z0-9-]+")


class PublicUserSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    avatar_url = FileUrlField(source="avatar.thumbnail_name", allow_null=True)


class AccountSerializer(PublicUserSerializer):
    email = serializers.EmailField()
    locale = serializers.ChoiceField(settings.LANGUAGES)
    role = serializers.ChoiceField(Role.choices)
    has_accepted_rules = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class SignInSerializer(serializers.Serializer):
    token = serializers.CharField()
    user = AccountSerializer()


class EmailAddressField(serializers.EmailField):
    """Ignores case and whitespace, and returns the ASCII form that SMTP delivers to."""

    def to_internal_value(self, data: Any) -> str:
        address = "".join(super().to_internal_value(data).split()).lower()
        local_part, _separator, domain = address.rpartition("@")
        try:
            ascii_address = f"{local_part}@{domain.encode('idna').decode()}"
        except UnicodeError:
            self.fail("invalid")
        if not EMAIL_PATTERN.fullmatch(ascii_address):
            self.fail("invalid")
        return ascii_address


class CodeField(serializers.RegexField):
    """Ignores the spaces and hyphens of a pasted code."""

    def to_internal_value(self, data: Any) -> str:
        return "".join(super().to_internal_value(data).replace("-", " ").split())


class DisplayNameField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_display_name(super().to_internal_value(data))


class SendCodeSerializer(serializers.Serializer):
    email = EmailAddressField(max_length=MAX_EMAIL_LENGTH)


class VerifyCodeSerializer(SendCodeSerializer):
    code = CodeField("^[0-9]{6}$")


class AccountUpdateSerializer(serializers.Serializer):
    display_name = DisplayNameField(
        min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH, required=False
    )
    locale = serializers.ChoiceField(settings.LANGUAGES, required=False)
    avatar_media_id = serializers.UUIDField(allow_null=True, required=False)
    has_accepted_rules = serializers.BooleanField(required=False)

    def validate_display_name(self, name: str) -> str:
        if not any(character.isalnum() for character in name):
            raise serializers.ValidationError("Must have a letter or a digit.", "no_letters")
        if is_reserved_name(name):
            raise serializers.ValidationError("Is reserved for the app or an agency.", "reserved")
        return name
