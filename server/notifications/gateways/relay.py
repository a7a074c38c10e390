"""Client of gorush, a self-hosted relay that holds the credentials for APNs and FCM."""

import json
import logging
import re
from collections.abc import Iterator, Sequence
from typing import Any, NamedTuple, TypeVar

import requests
from django.conf import settings
from django.utils import timezone

from notifications.gateways.base import PushBatch, PushPayload, Recipient, SendResult
from notifications.gateways.realtime import RealtimePushGateway
from notifications.models import Platform

logger = logging.getLogger(__name__)

MAX_ENTRIES_PER_REQUEST = 100
MAX_TOKENS_PER_ENTRY = 500
# The reasons with which APNs and FCM reject a token permanently.
DEAD_TOKEN_ERROR = re.compile(
    r"BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|registration-token-not-registered"
    r"|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)

Item = TypeVar("Item")


class RelayEntry(NamedTuple):
    notification: dict[str, Any]
    recipients: Sequence[Recipient]


class RelayPushGateway(RealtimePushGateway):
    """Wakes closed apps. Running apps and devices without a token also get the realtime event."""

    def register(self, token: str) -> bool:
        return bool(token)

    def send_batch(self, batch: PushBatch) -> SendResult:
        result = super().send_batch(batch)
        for entries in _split_sequence(list(_build_entries(batch)), MAX_ENTRIES_PER_REQUEST):
            recipients = [recipient for entry in entries for recipient in entry.recipients]
            try:
                errors = _post_entries(entries)
            except (requests.RequestException, KeyError, TypeError) as error:
                logger.warning("Push relay request failed: %s", type(error).__name__)
                result.failed_device_ids.update(recipient.device_id for recipient in recipients)
            else:
                _record_outcomes(result, recipients, errors)
        return result


def _post_entries(entries: Sequence[RelayEntry]) -> dict[str, str]:
    """Return the relay's error for each token that failed."""
    response = requests.post(
        f"{settings.PUSH_RELAY_URL}/api/push",
        json={"notifications": [entry.notification for entry in entries]},
        timeout=settings.PUSH_RELAY_TIMEOUT_SECONDS,
    )
    response.raise_for_status()
    return {log["token"]: log["error"] for log in response.json()["logs"] or []}


def _record_outcomes(
    result: SendResult, recipients: Sequence[Recipient], errors: dict[str, str]
) -> None:
    for recipient in recipients:
        error = errors.get(recipient.push_token)
        if error is None:
            # The push arrived, so a failed realtime event needs no retry.
            result.failed_device_ids.discard(recipient.device_id)
        elif DEAD_TOKEN_ERROR.search(error):
            result.dead_tokens.add(recipient.push_token)
        else:
            result.failed_device_ids.add(recipient.device_id)


def _build_entries(batch: PushBatch) -> Iterator[RelayEntry]:
    builders = {Platform.IOS: _build_ios_fields, Platform.ANDROID: _build_android_fields}
    for payload, recipients in batch:
        for platform, build_fields in builders.items():
            # One empty token would make the relay reject the whole entry.
            reachable = [
                item for item in recipients if item.platform == platform and item.push_token
            ]
            for chunk in _split_sequence(reachable, MAX_TOKENS_PER_ENTRY):
                tokens = [recipient.push_token for recipient in chunk]
                yield RelayEntry({"tokens": tokens, **build_fields(payload)}, chunk)


def _build_ios_fields(payload: PushPayload) -> dict[str, Any]:
    return {
        "platform": 1,
        "topic": settings.PUSH_IOS_BUNDLE_ID,
        "priority": "high",
        "expiration": int(payload.expires_at.timestamp()),
        "collapse_id": payload.id,
        "title": payload.title,
        "message": payload.body,
        "sound": "default",
        "data": {"body": _build_tap_data(payload)},
    }


def _build_android_fields(payload: PushPayload) -> dict[str, Any]:
    ttl_seconds = max(0, int((payload.expires_at - timezone.now()).total_seconds()))
    # With a top-level title, FCM displays the message itself and collapses those sent offline.
    return {
        "platform": 2,
        "priority": "high",
        "android": {"ttl": f"{ttl_seconds}s", "priority": "high"},
        "data": {
            "title": payload.title,
            "message": payload.body,
            "channelId": payload.kind,
            "tag": payload.id,
            "body": json.dumps(_build_tap_data(payload)),
        },
    }


def _build_tap_data(payload: PushPayload) -> dict[str, str]:
    return {"eventKey": payload.event_key, "kind": payload.kind, "path": payload.path}


def _split_sequence(items: Sequence[Item], size: int) -> Iterator[Sequence[Item]]:
    return (items[start : start + size] for start in range(0, len(items), size))
