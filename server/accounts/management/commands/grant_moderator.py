from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import Role, User


class Command(BaseCommand):
    help = "Give the moderator role to the member with this email address."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the role instead.")

    def handle(self, *args: Any, email: str, revoke: bool, **options: Any) -> None:
        role = Role.MEMBER if revoke else Role.MODERATOR
        if not User.objects.filter(email=email.strip().lower()).update(role=role):
            raise CommandError(f"No account has the email {email}; its owner must sign in first.")
        self.stdout.write(f"{email} now has the role {role}.")
