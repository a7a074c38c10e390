from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleted, user_suspended
from community.models import ContentStatus
from community.services.member_removal import remove_member_content


@receiver(account_deleted)
def delete_member_content(user: User, **kwargs: Any) -> None:
    remove_member_content(user=user, status=ContentStatus.DELETED)


@receiver(user_suspended)
def hide_member_content(user: User, **kwargs: Any) -> None:
    remove_member_content(user=user, status=ContentStatus.HIDDEN)
