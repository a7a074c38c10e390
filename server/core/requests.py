"""Reads validated values from a request."""

from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils.translation.trans_real import parse_accept_lang_header
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.throttling import BaseThrottle


def validate_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return _validate(serializer_class(data=request.query_params))


def validate_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return _validate(serializer_class(data=request.data, context={"request": request}))


def _validate(serializer: Serializer) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def get_device_id(request: Request) -> UUID:
    try:
        return UUID(request.headers.get("X-Device-Id", ""))
    except ValueError as error:
        raise ValidationError({"X-Device-Id": "Header must be a UUID."}) from error


def get_client_address(request: Request) -> str:
    """Return the caller's address as seen by the outermost trusted proxy.

    An IPv6 subscriber controls a whole /64 network, so that network is the address.
    """
    address = str(BaseThrottle().get_ident(request))
    with suppress(ValueError):
        ipv6_address = IPv6Address(address)
        return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))
    return address


def get_request_language(request: Request) -> str:
    """Return the first supported language in Accept-Language, or the default language."""
    supported_languages = dict(settings.LANGUAGES)
    for tag, _quality in parse_accept_lang_header(request.headers.get("Accept-Language", "")):
        language = tag.partition("-")[0]
        if language in supported_languages:
            return language
    return settings.DEFAULT_USER_LANGUAGE
