from datetime import datetime, timedelta
from math import cos, degrees, radians, sin
from typing import Self
from uuid import uuid4

from django.db import models
from django.db.models import Exists, F, OuterRef, Q
from django.db.models.functions import Cos, Power, Radians, Sin
from django.utils import timezone

from accounts.models import User
from core.geo import EARTH_RADIUS_KM, Position
from photos.models import Photo

POST_LIFETIME = timedelta(hours=24)
MAX_POST_LENGTH = 500
MAX_REPLY_LENGTH = 300
MAX_PHOTO_COUNT = 4


class ContentStatus(models.TextChoices):
    LIVE = "live"
    HIDDEN = "hidden"
    EXPIRED = "expired"
    DELETED = "deleted"


class AssistantState(models.TextChoices):
    PENDING = "pending"
    ANSWERED = "answered"
    LIMIT_REACHED = "limit_reached"


class ReactionKind(models.TextChoices):
    LIKE = "like"
    ALERT = "alert"
    THANKS = "thanks"


def get_expiry_cutoff() -> datetime:
    """Return the creation time at or before which a post has expired."""
    return timezone.now() - POST_LIFETIME


def build_empty_reaction_counts() -> dict[str, int]:
    return dict.fromkeys(ReactionKind.values, 0)


def build_author_filter(viewer: User | None) -> Q:
    """Match content whose author is active and has no block with `viewer`, in either direction."""
    is_active = Q(author__deleted_at=None, author__suspended_at=None)
    if viewer is None:
        return is_active
    return Q(
        is_active,
        ~Exists(Block.objects.filter(blocker=viewer, blocked=OuterRef("author"))),
        ~Exists(Block.objects.filter(blocker=OuterRef("author"), blocked=viewer)),
    )


class PostQuerySet(models.QuerySet["Post"]):
    def current(self) -> Self:
        """Keep posts that are live, or hidden and therefore still restorable."""
        statuses = [ContentStatus.LIVE, ContentStatus.HIDDEN]
        return self.filter(status__in=statuses, created_at__gt=get_expiry_cutoff())

    def visible_to(self, viewer: User | None) -> Self:
        return self.filter(
            build_author_filter(viewer),
            status=ContentStatus.LIVE,
            created_at__gt=get_expiry_cutoff(),
        )

    def within_radius(self, center: Position, radius_km: float) -> Self:
        """Filter by a bounding box, which the indexes serve, and then by haversine distance."""
        radius = radius_km / EARTH_RADIUS_KM
        lat_span = degrees(radius)
        lng_span = lat_span / cos(radians(min(abs(center.lat) + lat_span, 90)))
        lat_term = Power(Sin(Radians(F("lat") - center.lat) / 2), 2.0)
        lng_term = Power(Sin(Radians(F("lng") - center.lng) / 2), 2.0)
        haversine = lat_term + Cos(Radians("lat")) * cos(radians(center.lat)) * lng_term
        return self.alias(haversine=haversine).filter(
            lat__range=(center.lat - lat_span, center.lat + lat_span),
            lng__range=(center.lng - lng_span, center.lng + lng_span),
            haversine__lte=sin(radius / 2) ** 2,
        )

    def locked(self) -> Self:
        """Lock the rows. The fixed order keeps two transactions from deadlocking."""
        return self.select_for_update(of=("self",), no_key=True).order_by("id")


class Post(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    author = models.ForeignKey(User, models.CASCADE, related_name="posts")
    text = models.CharField(max_length=MAX_POST_LENGTH)
    commune_code = models.CharField(max_length=5)
    # Without `has_location`, `lat` and `lng` hold the commune's town point and are not shown.
    has_location = models.BooleanField()
    lat = models.FloatField()
    lng = models.FloatField()
    status = models.CharField(max_length=7, choices=ContentStatus, default=ContentStatus.LIVE)
    created_at = models.DateTimeField(default=timezone.now)
    # Stored, because counting in the feed query would aggregate before its LIMIT.
    reply_count = models.PositiveIntegerField(default=0)
    reaction_counts = models.JSONField(default=build_empty_reaction_counts)
    assistant_state = models.CharField(max_length=13, choices=AssistantState, blank=True)
    assistant_reply = models.OneToOneField("Reply", models.SET_NULL, null=True, related_name="+")
    mention_limit_resets_at = models.DateTimeField(null=True)

    objects = PostQuerySet.as_manager()

    class Meta:
        indexes = (
            # Serves dense areas. `lat` and `lng` reject distant rows without a heap read.
            # Ascending and scanned backwards, so new posts append instead of splitting pages.
            models.Index(
                name="post_live_time_position",
                fields=["created_at", "id", "lat", "lng"],
                include=["author"],
                condition=Q(status="live"),
            ),
            # Serves sparse areas.
            models.Index(
                name="post_live_position", fields=["lat", "lng"], condition=Q(status="live")
            ),
            # Serves the Following feed and profiles.
            models.Index(
                name="post_live_author_time",
                fields=["author", "-created_at", "-id"],
                condition=Q(status="live"),
            ),
        )

    @property
    def expires_at(self) -> datetime:
        return self.created_at + POST_LIFETIME

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)

    @property
    def photo_file_names(self) -> list[str]:
        return [attachment.photo.file_name for attachment in self.attachments.all()]


class PostPhoto(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="attachments")
    photo = models.OneToOneField(Photo, models.CASCADE, related_name="attachment")
    index = models.PositiveSmallIntegerField()


class ReplyQuerySet(models.QuerySet["Reply"]):
    def visible_to(self, viewer: User | None) -> Self:
        """Keep visible replies. The caller checks that their post is visible."""
        return self.filter(build_author_filter(viewer), status=ContentStatus.LIVE)


class Reply(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    post = models.ForeignKey(Post, models.CASCADE, related_name="replies", db_index=False)
    # Null for the assistant, whose text can exceed MAX_REPLY_LENGTH.
    author = models.ForeignKey(User, models.CASCADE, null=True, related_name="replies")
    text = models.TextField()
    status = models.CharField(max_length=7, choices=ContentStatus, default=ContentStatus.LIVE)
    created_at = models.DateTimeField(default=timezone.now)

    objects = ReplyQuerySet.as_manager()

    class Meta:
        indexes = (models.Index(name="reply_post_time", fields=["post", "created_at", "id"]),)

    @property
    def is_assistant(self) -> bool:
        return self.author_id is None


class Reaction(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="reactions", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="reactions")
    kind = models.CharField(max_length=6, choices=ReactionKind)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (models.UniqueConstraint(name="reaction_unique", fields=["post", "user"]),)


class Follow(models.Model):
    follower = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    followee = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="follow_unique", fields=["follower", "followee"]),
            models.CheckConstraint(name="follow_not_self", condition=~Q(follower=F("followee"))),
        )


class Block(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    blocker = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="block_unique", fields=["blocker", "blocked"]),
            models.CheckConstraint(name="block_not_self", condition=~Q(blocker=F("blocked"))),
        )
