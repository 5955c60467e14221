import time

TIMEOUT_S = 90
POLL_INTERVAL_S = 0.05


def wait_until(get_result):
    """Return the first truthy value of `get_result()`."""
    deadline = time.monotonic() + TIMEOUT_S
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"The condition was still false after {TIMEOUT_S} s."
        time.sleep(POLL_INTERVAL_S)
    return result
