from typing import Any

from django.core.management.base import CommandError

from accounts.management.base import AccountCommand
from accounts.services.users import lift_suspension


class Command(AccountCommand):
    help = "Let a suspended member sign in again. Their hidden content stays hidden."

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        user = self.get_user(email)
        if user.suspended_at is None:
            raise CommandError(f"The account of {email} is not suspended.")
        lift_suspension(user=user)
        self.stdout.write(f"{email} can sign in again.")
