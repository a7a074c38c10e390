"""Posts that mention the assistant."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from assistant.answers.composition import Asker, compose_answer, compose_failure_text
from assistant.models import AssistantQuery, QueryState
from assistant.services.limits import DAILY_MENTION_LIMIT, get_next_midnight
from assistant.topics import Topic
from assistant.understanding.questions import HANDLE_PATTERN, understand_question
from communes.catalog import get_commune
from community.models import Post
from community.services.assistant_replies import (
    create_assistant_reply,
    mark_answer_pending,
    mark_mention_limit_reached,
)
from core.errors import RateLimitError
from core.rate_limits import consume_rate_limit

logger = logging.getLogger(__name__)

ANSWER_TIMEOUT = timedelta(seconds=10)


def register_mention(*, post: Post, language: str) -> AssistantQuery | None:
    """Return a pending query, or None if `post` has no mention or its author has none left."""
    if not HANDLE_PATTERN.search(post.text):
        return None

    resets_at = get_next_midnight(get_commune(post.commune_code))
    try:
        consume_rate_limit(
            code="mention_limit",
            subject=post.author_id,
            limit=DAILY_MENTION_LIMIT,
            expires_at=resets_at,
        )
    except RateLimitError:
        if Topic.EMERGENCY not in understand_question(post.text).topics:
            mark_mention_limit_reached(post=post, resets_at=resets_at)
            return None

    mark_answer_pending(post=post)
    return AssistantQuery.objects.create(post=post, question=post.text, locale=language)


def answer_mention(*, query_id: UUID | str) -> None:
    """Reply to a pending query. Idempotent."""
    query = get_pending_mentions().select_related("post").filter(id=query_id).first()
    if query is None or query.post is None:
        return

    # The reply is public: it gets no position, and names the commune only if the post does.
    asker = Asker(
        language=query.locale,
        commune=get_commune(query.post.commune_code),
        is_commune_private=not query.post.has_location,
    )
    try:
        text = compose_answer(understand_question(query.question), asker).text
    except Exception:
        logger.exception("Query %s failed", query.id)
        _fail_mention(query)
    else:
        _complete_mention(query, QueryState.ANSWERED, text)


def fail_overdue_mentions() -> None:
    for query in get_pending_mentions().filter(created_at__lte=timezone.now() - ANSWER_TIMEOUT):
        _fail_mention(query)


def get_pending_mentions() -> QuerySet[AssistantQuery]:
    return AssistantQuery.objects.filter(state=QueryState.PENDING)


def _fail_mention(query: AssistantQuery) -> None:
    _complete_mention(query, QueryState.FAILED, compose_failure_text(query.locale))


@transaction.atomic
def _complete_mention(query: AssistantQuery, state: QueryState, text: str) -> None:
    # The post is locked before the query, in the same order as when the post is deleted.
    reply = create_assistant_reply(post_id=query.post_id, text=text) if query.post_id else None
    # Without a reply, the post is gone or another worker has completed the query.
    outcome = {"state": state, "answer": text} if reply else {"state": QueryState.FAILED}
    get_pending_mentions().filter(id=query.id).update(**outcome)
