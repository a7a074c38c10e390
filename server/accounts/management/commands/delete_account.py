from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User
from accounts.services.users import delete_account


class Command(BaseCommand):
    help = "Delete an account whose owner cannot sign in to do it, such as a suspended member."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        user = User.objects.filter(email=email.strip().lower()).first()
        if user is None:
            raise CommandError(f"No account has the email {email}.")
        delete_account(user=user)
        self.stdout.write(f"Deleted the account of {email}.")
