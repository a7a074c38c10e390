from typing import Any

from accounts.management.base import AccountCommand
from accounts.services.users import delete_account


class Command(AccountCommand):
    help = "Delete an account whose owner cannot sign in to do it, such as a suspended member."

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        delete_account(user=self.get_user(email))
        self.stdout.write(f"Deleted the account of {email}.")
