from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import user_suspended
from moderation.services import close_reports_against


@receiver(user_suspended)
def close_suspended_member_reports(user: User, **kwargs: Any) -> None:
    close_reports_against(user=user)
