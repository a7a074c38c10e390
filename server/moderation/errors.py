from core.errors import DomainError


class SelfReportError(DomainError):
    default_code = "self_report"


class CannotSuspendError(DomainError):
    default_code = "cannot_suspend"
