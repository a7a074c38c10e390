from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from accounts.models import Session, User
from accounts.signals import sessions_revoked

IDLE_TIMEOUT = timedelta(days=180)
# `last_used_at` is written at most this often, so most requests only read.
RENEWAL_INTERVAL = timedelta(days=1)
SESSION_ID_CLAIM = "sid"


class SessionToken(Token):
    token_type = "session"
    # The Session row decides when the token stops working.
    lifetime = timedelta(days=3650)


def create_session_token(*, user: User) -> str:
    token = SessionToken()
    token[SESSION_ID_CLAIM] = str(Session.objects.create(user=user).id)
    # PyJWT rejects a future `iat`, as a server whose clock is behind would see it.
    del token["iat"]
    return str(token)


def find_session(token: str) -> Session | None:
    """Return and renew the session of `token`; None if it is invalid, revoked or idle."""
    try:
        session_id = SessionToken(token)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
    except (TokenError, UnicodeError):
        return None

    sessions = get_valid_sessions().filter(id=session_id)
    session = sessions.select_related("user__avatar").first()
    now = timezone.now()
    if session and now - session.last_used_at > RENEWAL_INTERVAL:
        sessions.update(last_used_at=now)
    return session


def get_valid_sessions() -> QuerySet[Session]:
    return Session.objects.filter(
        last_used_at__gt=timezone.now() - IDLE_TIMEOUT, user__in=User.objects.active()
    )


@transaction.atomic
def revoke_sessions(*, user: User, session_id: UUID | None = None) -> None:
    """Revoke the session `session_id`, or by default every session of `user`."""
    sessions = user.sessions.filter(id=session_id) if session_id else user.sessions.all()
    session_ids = list(sessions.values_list("id", flat=True))
    sessions.delete()
    sessions_revoked.send(Session, user_id=user.id, session_ids=session_ids)


def revoke_idle_sessions() -> None:
    idle_sessions = Session.objects.filter(last_used_at__lte=timezone.now() - IDLE_TIMEOUT)
    for session in idle_sessions.select_related("user"):
        revoke_sessions(user=session.user, session_id=session.id)
