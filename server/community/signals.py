"""Each signal is sent inside the transaction of its change."""

from django.dispatch import Signal

# Arguments: `post`, `language`. A repeated request for the same post does not send it again.
post_created = Signal()
# Argument: `post_ids`. Their author deleted them, so copies of their text must be erased.
posts_erased = Signal()
