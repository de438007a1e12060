"""Maps Odoo's exceptions, which all arrive with HTTP status 200, to connector errors."""

from typing import Any

from erp.errors import (
    ErpError,
    InvalidCredentialsError,
    PermissionDeniedError,
    SessionExpiredError,
    SignInThrottledError,
    UnavailableError,
)

# Odoo translates every message but this one.
WRONG_PASSWORD_MESSAGE = "Access Denied"


class RefusedError(UnavailableError):
    """Odoo refused the call with a message for its user, and rolled it back."""


class MissingRecordError(UnavailableError):
    """The call named a record that has been deleted."""


ERROR_CLASSES: dict[str, type[ErpError]] = {
    "odoo.exceptions.AccessDenied": InvalidCredentialsError,
    "odoo.exceptions.AccessError": PermissionDeniedError,
    "odoo.exceptions.MissingError": MissingRecordError,
    "odoo.exceptions.RedirectWarning": RefusedError,
    "odoo.exceptions.UserError": RefusedError,
    "odoo.exceptions.ValidationError": RefusedError,
    "odoo.http.SessionExpiredException": SessionExpiredError,
}


def parse_error(error_data: dict[str, Any], default_class: type[ErpError]) -> ErpError:
    error_class = ERROR_CLASSES.get(error_data["name"], default_class)
    message = error_data["message"]
    # The sign-in cooldown differs from a wrong password only in its message.
    if error_class is InvalidCredentialsError and message != WRONG_PASSWORD_MESSAGE:
        return SignInThrottledError(message)
    return error_class(message)
