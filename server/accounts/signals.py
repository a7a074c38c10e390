"""Each signal is sent inside the transaction of its change."""

from django.dispatch import Signal

# Arguments: `user_id`, `session_ids`.
sessions_revoked = Signal()
# Argument: `user`.
user_suspended = Signal()
# Argument: `user`. The row and everything that cascades from it are purged later.
account_deleted = Signal()
