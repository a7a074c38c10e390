from typing import Self
from uuid import uuid4

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from photos.models import Photo

MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 30


class Role(models.TextChoices):
    MEMBER = "member"
    MODERATOR = "moderator"


class UserQuerySet(models.QuerySet["User"]):
    def active(self) -> Self:
        return self.filter(deleted_at=None, suspended_at=None)


class User(AbstractBaseUser):
    # Members sign in with a one-time code.
    password = None  # type: ignore[assignment]
    last_login = None

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # Lower case. Deletion sets it to null, which frees the address for a new account.
    email = models.EmailField(unique=True, null=True, blank=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    avatar = models.OneToOneField(Photo, models.SET_NULL, null=True, related_name="+")
    locale = models.CharField(
        max_length=2, choices=settings.LANGUAGES, default=settings.DEFAULT_USER_LANGUAGE
    )
    role = models.CharField(max_length=9, choices=Role, default=Role.MEMBER)
    rules_accepted_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    suspended_at = models.DateTimeField(null=True)
    deleted_at = models.DateTimeField(null=True)

    objects = UserQuerySet.as_manager()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        # The default is the email address, which must stay out of logs.
        return str(self.id)

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR

    @property
    def has_accepted_rules(self) -> bool:
        return self.rules_accepted_at is not None


class Session(models.Model):
    """One sign-in. Its token is valid for as long as the row exists."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    last_used_at = models.DateTimeField(default=timezone.now)


class SignInCode(models.Model):
    """The latest code that was sent to an address."""

    email_hash = models.CharField(max_length=64, primary_key=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()
