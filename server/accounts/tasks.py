from datetime import timedelta

from celery import shared_task

from accounts.services.sessions import revoke_idle_sessions
from accounts.services.sign_in import delete_expired_codes
from accounts.services.users import purge_deleted_users
from core.scheduling import schedule_task


@shared_task
def purge_account_data() -> None:
    purge_deleted_users()
    revoke_idle_sessions()
    delete_expired_codes()


schedule_task(purge_account_data, interval=timedelta(minutes=10))
