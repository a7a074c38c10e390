import time

# Far above any retry interval of the server, so that only a missing recovery reaches it.
TIMEOUT_SECONDS = 120
POLL_SECONDS = 0.2


def wait_until(get_result, description):
    """Return the first truthy result of `get_result()`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s until {description}.")
        time.sleep(POLL_SECONDS)
    return result
