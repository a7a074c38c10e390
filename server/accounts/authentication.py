from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Session, User
from accounts.services.sessions import find_session


class SessionTokenAuthentication(TokenAuthentication):
    """Reads `Authorization: Bearer <token>`. `request.auth` is the Session."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = find_session(key)
        if session is None:
            raise AuthenticationFailed("The token is invalid or revoked.", "session_expired")
        return session.user, session


class SessionTokenScheme(OpenApiAuthenticationExtension):
    target_class = SessionTokenAuthentication
    name = "sessionToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
