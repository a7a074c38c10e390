"""Sample members, posts and reports. Each start replaces the posts that have expired."""

from collections import Counter
from datetime import timedelta
from typing import cast

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from assistant.services.mentions import answer_mention, register_mention
from communes.catalog import Commune, find_commune_by_name
from community.models import Follow, Post, PostPhoto, Reaction, Reply, get_expiry_cutoff
from community.services.posts import hide_post
from community.services.reactions import recount_reactions
from community.services.replies import recount_replies
from dev.sample_community import content
from dev.sample_community.scenes import render_scene
from moderation.models import Report
from moderation.services import AUTO_HIDE_REPORT_COUNT
from photos.services import attach_photos, store_photo


def load_seed() -> None:
    members = {key: _get_or_create_member(key) for key in content.DISPLAY_NAMES}
    for key, followee_keys in content.FOLLOWEES.items():
        for followee_key in followee_keys:
            Follow.objects.get_or_create(follower=members[key], followee=members[followee_key])

    recent_posts = Post.objects.filter(created_at__gt=get_expiry_cutoff())
    for sample in content.POSTS:
        if not recent_posts.filter(author=members[sample.author], text=sample.text).exists():
            _create_post(sample, members)


def _get_or_create_member(key: str) -> User:
    member, _ = User.objects.get_or_create(
        email=f"{key}@{content.EMAIL_DOMAIN}",
        defaults={
            "display_name": content.DISPLAY_NAMES[key],
            "role": Role.MODERATOR if key == content.MODERATOR_KEY else Role.MEMBER,
            "rules_accepted_at": timezone.now(),
        },
    )
    return member


@transaction.atomic
def _create_post(sample: content.SamplePost, members: dict[str, User]) -> None:
    commune = cast(Commune, find_commune_by_name(sample.commune))
    post = Post.objects.create(
        author=members[sample.author],
        text=sample.text,
        commune_code=commune.code,
        has_location=sample.has_location,
        lat=round(commune.position.lat, 2),
        lng=round(commune.position.lng, 2),
        created_at=timezone.now() - timedelta(minutes=sample.age_minutes),
    )
    readers = [member for member in members.values() if member != post.author]
    _add_photos(post, sample)
    _add_replies(post, sample, members)
    for reader, kind in zip(readers, Counter(sample.reactions).elements(), strict=False):
        Reaction.objects.create(post=post, user=reader, kind=kind)
    recount_reactions(post=post)
    for reader, reason in zip(readers, sample.report_reasons, strict=False):
        Report.objects.create(post=post, reporter=reader, reason=reason)
    if len(sample.report_reasons) >= AUTO_HIDE_REPORT_COUNT:
        hide_post(post=post)
    # Answered here, because the query would time out before the assistant's worker has started.
    if query := register_mention(post=post, language="es"):
        answer_mention(query_id=query.id)


def _add_photos(post: Post, sample: content.SamplePost) -> None:
    for index, scene in enumerate(sample.photos):
        photo = store_photo(file=ContentFile(render_scene(scene)), uploader_id=post.author_id)
        attach_photos(photo_ids=[photo.id], uploader_id=post.author_id)
        PostPhoto.objects.create(post=post, photo=photo, index=index)


def _add_replies(post: Post, sample: content.SamplePost, members: dict[str, User]) -> None:
    interval = timedelta(minutes=sample.age_minutes) / (len(sample.replies) + 1)
    for number, sample_reply in enumerate(sample.replies, start=1):
        reply = Reply.objects.create(
            post=post,
            author=members[sample_reply.author],
            text=sample_reply.text,
            created_at=post.created_at + number * interval,
        )
        for reason in sample_reply.report_reasons:
            Report.objects.create(post=post, reply=reply, reporter=post.author, reason=reason)
    recount_replies(post=post)
