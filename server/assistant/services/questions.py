"""Questions from Home."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from assistant.answers.composition import Answer, Asker, compose_answer
from assistant.errors import AnswerFailedError
from assistant.models import AssistantQuery, QueryState
from assistant.services.limits import DAILY_ADDRESS_LIMIT, DAILY_QUESTION_LIMIT, get_next_midnight
from assistant.topics import Topic
from assistant.understanding.questions import understand_question
from core.rate_limits import consume_rate_limit

logger = logging.getLogger(__name__)

QUERY_RETENTION = timedelta(days=7)


def ask_question(*, question: str, asker: Asker, device_id: UUID, client_address: str) -> Answer:
    """Answer `question` and count it. An emergency is neither counted nor stored."""
    query = AssistantQuery(device_id=device_id, question=question, locale=asker.language)
    try:
        understanding = understand_question(question)
        answer = compose_answer(understanding, asker)
    except Exception as error:
        logger.exception("Query %s failed", query.id)
        query.state = QueryState.FAILED
        query.save()
        raise AnswerFailedError from error

    if Topic.EMERGENCY not in answer.topics:
        query.state, query.answer = QueryState.ANSWERED, answer.text
        _record_answered_query(query, asker, client_address)
    return answer


def delete_old_queries() -> None:
    AssistantQuery.objects.filter(created_at__lt=timezone.now() - QUERY_RETENTION).delete()


@transaction.atomic
def _record_answered_query(query: AssistantQuery, asker: Asker, client_address: str) -> None:
    for code, subject, limit in [
        ("question_limit", query.device_id, DAILY_QUESTION_LIMIT),
        ("question_address_limit", client_address, DAILY_ADDRESS_LIMIT),
    ]:
        consume_rate_limit(
            code=code, subject=subject, limit=limit, expires_at=get_next_midnight(asker.commune)
        )
    query.save()
