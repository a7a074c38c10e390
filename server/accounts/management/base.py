from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User


class AccountCommand(BaseCommand):
    """A command that acts on the account of its `email` argument."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def get_user(self, email: str) -> User:
        user = User.objects.filter(email=email.strip().lower()).first()
        if user is None:
            raise CommandError(f"No account has the email {email}; the first sign-in creates it.")
        return user
