from typing import Any

from django.core.management.base import CommandParser

from accounts.management.base import AccountCommand
from accounts.models import Role


class Command(AccountCommand):
    help = "Give the moderator role to the member with this email address."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--revoke", action="store_true", help="Remove the role instead.")

    def handle(self, *args: Any, email: str, revoke: bool, **options: Any) -> None:
        user = self.get_user(email)
        user.role = Role.MEMBER if revoke else Role.MODERATOR
        user.save(update_fields=["role"])
        self.stdout.write(f"{email} now has the role {user.role}.")
