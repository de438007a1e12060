"""The errors that a connector raises. `code` is the error code of the API response."""


class ErpError(Exception):
    code: str


class InvalidCredentialsError(ErpError):
    code = "invalid_credentials"


class OneTimeCodeRequiredError(ErpError):
    """The password is correct, and the account also requires `one_time_code`."""

    code = "one_time_code_required"


class InvalidOneTimeCodeError(ErpError):
    code = "invalid_one_time_code"


class SignInThrottledError(ErpError):
    code = "too_many_attempts"


class PermissionDeniedError(ErpError):
    code = "permission_denied"


class SessionExpiredError(ErpError):
    code = "session_expired"


class UnsupportedVersionError(ErpError):
    code = "unsupported_erp_version"


class UnavailableError(ErpError):
    """The call failed, and it certainly booked nothing."""

    code = "erp_unavailable"


class OutcomeUnknownError(ErpError):
    """A submission got no usable response. The ERP may have committed it, or may still do so."""

    code = "outcome_pending"
