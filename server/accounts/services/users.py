from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.dispatch import Signal
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from accounts.services.sessions import revoke_sessions
from accounts.signals import account_deleted, user_suspended
from core.locks import acquire_advisory_lock
from photos.models import Photo
from photos.services import attach_photos, delete_photos

# Lets requests and tasks that started before a deletion finish before its rows disappear.
PURGE_DELAY = timedelta(minutes=10)
# Suspensions and deletions run one at a time: two members who follow each other would lock each
# other's inbox entries in opposite orders.
REMOVAL_LOCK_KEY = "member-removal"


@transaction.atomic
def update_profile(*, user_id: UUID, changes: dict[str, Any]) -> User:
    """Apply any of `display_name`, `locale`, `avatar_media_id` and `has_accepted_rules`."""
    user = get_object_or_404(User.objects.active().select_for_update(no_key=True), id=user_id)
    user.display_name = changes.get("display_name", user.display_name)
    user.locale = changes.get("locale", user.locale)
    if changes.get("has_accepted_rules") and not user.has_accepted_rules:
        user.rules_accepted_at = timezone.now()
    if "avatar_media_id" in changes:
        _replace_avatar(user, changes["avatar_media_id"])
    user.save()
    return user


def _replace_avatar(user: User, photo_id: UUID | None) -> None:
    # A retried request names the current avatar.
    if photo_id == user.avatar_id:
        return
    if photo_id:
        attach_photos(photo_ids=[photo_id], uploader_id=user.id)
    if user.avatar_id:
        delete_photos(photos=Photo.objects.filter(id=user.avatar_id))
    user.avatar_id = photo_id


@transaction.atomic
def suspend_user(*, user: User) -> None:
    """Sign `user` out everywhere and refuse further sign-ins. Idempotent."""
    acquire_advisory_lock(REMOVAL_LOCK_KEY)
    if User.objects.active().filter(id=user.id).update(suspended_at=timezone.now()):
        _announce_removal(user, user_suspended)


def lift_suspension(*, user: User) -> None:
    """Let `user` sign in again. The content and follows that the suspension removed stay so."""
    User.objects.filter(id=user.id).update(suspended_at=None)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Erase the profile and sign `user` out. `purge_deleted_users` removes the rest. Idempotent."""
    acquire_advisory_lock(REMOVAL_LOCK_KEY)
    if User.objects.filter(id=user.id, deleted_at=None).update(deleted_at=timezone.now()):
        _announce_removal(user, account_deleted)
        # After the receivers: changing a unique column blocks the foreign key checks of other
        # transactions, which deadlocks if they hold a row that a receiver waits for.
        User.objects.filter(id=user.id).update(email=None, display_name="", avatar=None)
        delete_photos(photos=Photo.objects.filter(uploader_id=user.id))


def _announce_removal(user: User, signal: Signal) -> None:
    user.refresh_from_db()
    # The receivers of `signal` lock posts, which every transaction locks before inbox entries.
    signal.send(User, user=user)
    revoke_sessions(user=user)


def purge_deleted_users() -> None:
    for user in User.objects.filter(deleted_at__lte=timezone.now() - PURGE_DELAY):
        with transaction.atomic():
            # An upload that was in progress during the deletion can have finished since.
            delete_photos(photos=Photo.objects.filter(uploader_id=user.id))
            user.delete()
