from datetime import timedelta


class ProviderError(Exception):
    """A provider did not return usable data. The message is stored, so it holds no URL."""


class ProviderHttpError(ProviderError):
    def __init__(self, status_code: int, retry_after: timedelta | None = None) -> None:
        super().__init__(f"HTTP status {status_code}")
        self.status_code = status_code
        self.retry_after = retry_after


class ParseError(ProviderError):
    """The body is empty, truncated, unrecognised or implausible."""
