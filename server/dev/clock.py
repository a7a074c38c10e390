import time
from functools import cache

import time_machine


# Django can import the settings more than once; the cache keeps the offset from adding up.
@cache
def shift_clock(*, offset_seconds: float) -> None:
    """Move this process's wall clock by `offset_seconds`. It keeps running."""
    if offset_seconds:
        time_machine.travel(time.time() + offset_seconds, tick=True).start()
        # The shifted clock starts to tick at its first reading.
        time.time()
