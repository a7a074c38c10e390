import logging
import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone, translation
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext

from accounts.errors import (
    AccountSuspendedError,
    EmailRefusedError,
    EmailUnavailableError,
    ExpiredCodeError,
    IncorrectCodeError,
    TooManyAttemptsError,
)
from accounts.models import SignInCode, User
from core.rate_limits import RateLimit

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

HOURLY_CODE_LIMIT = RateLimit("code_hourly_limit", 5)
DAILY_CODE_LIMIT = RateLimit("code_daily_limit", 15, timedelta(days=1))
# A mobile carrier puts many phones behind one IP address.
CLIENT_CODE_LIMIT = RateLimit("code_client_limit", 300)
CLIENT_ATTEMPT_LIMIT = RateLimit("verify_client_limit", 1000)


def send_sign_in_code(*, email: str, client_address: str, language: str) -> None:
    """Email a new code. It never reads the users table, so it cannot reveal an account."""
    # Committed on its own: its lock must not make a carrier's phones wait for each other's mail.
    CLIENT_CODE_LIMIT.consume(client_address)

    code = f"{secrets.randbelow(1_000_000):06}"
    # A failed delivery rolls back, so the previous code stays valid and the retry is not counted.
    with transaction.atomic():
        DAILY_CODE_LIMIT.consume(email)
        HOURLY_CODE_LIMIT.consume(email)
        SignInCode(
            email_hash=_compute_hash(email),
            code_hash=_compute_hash(f"{email}:{code}"),
            expires_at=timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        ).save()
        _send_code_email(email, code, language)


def verify_sign_in_code(*, email: str, code: str, client_address: str, language: str) -> User:
    """Use up the code and return the user of `email`, who is created on the first sign-in."""
    CLIENT_ATTEMPT_LIMIT.consume(client_address)
    if not _redeem_code(email, code):
        raise IncorrectCodeError("code does not match the latest code sent to email.")

    defaults = {"locale": language, "display_name": _generate_display_name(language)}
    user, _is_new = User.objects.get_or_create(email=email, defaults=defaults)
    if user.suspended_at:
        raise AccountSuspendedError("A moderator suspended this account.")
    return user


def delete_expired_codes() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()


@transaction.atomic
def _redeem_code(email: str, code: str) -> bool:
    """Return False for a wrong `code`: raising would roll back the counted attempt."""
    stored_code = (
        SignInCode.objects.select_for_update()
        .filter(email_hash=_compute_hash(email), expires_at__gt=timezone.now())
        .first()
    )
    if stored_code is None:
        raise ExpiredCodeError("email has no valid code; request a new one.")
    if stored_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError(f"{MAX_ATTEMPT_COUNT} attempts failed; request a new code.")

    if constant_time_compare(stored_code.code_hash, _compute_hash(f"{email}:{code}")):
        stored_code.delete()
        return True
    stored_code.failed_attempt_count += 1
    stored_code.save()
    return False


def _generate_display_name(language: str) -> str:
    """Return the name of a member who has not chosen one. It reveals nothing of their email."""
    with translation.override(language):
        return gettext("Member %(number)04d") % {"number": secrets.randbelow(10_000)}


def _send_code_email(email: str, code: str, language: str) -> None:
    values = {"code": code, "minutes": CODE_LIFETIME_MINUTES}
    with translation.override(language):
        subject = gettext("%(code)s is your Altiro code") % values
        body = gettext(
            "Your code to sign in to Altiro is %(code)s\n\n"
            "It works once and expires in %(minutes)d minutes. Do not share it with anyone.\n\n"
            "If you did not ask for it, you can ignore this email."
        )
    try:
        send_mail(subject, body % values, from_email=None, recipient_list=[email])
    except SMTPRecipientsRefused as error:
        logger.warning("The mail server refused the recipient of a sign-in code.")
        raise EmailRefusedError("The mail server refused email as a recipient.") from error
    except OSError as error:
        # SMTPException is an OSError. Its message can hold the address, so log only the type.
        logger.error("Sending a sign-in code failed: %s", type(error).__name__)
        raise EmailUnavailableError("The mail server did not accept the message; retry.") from error


def _compute_hash(value: str) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits is reversed in under a second.
    return salted_hmac("sign-in-code", value, algorithm="sha256").hexdigest()
