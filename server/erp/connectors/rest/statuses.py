"""Maps the REST contract's error responses to the connector's errors."""

from http import HTTPStatus

from requests import Response

from erp import errors
from erp.connectors.rest.json_object import JsonObject, MalformedResponseError

SIGN_IN_ERRORS = (errors.OneTimeCodeRequiredError, errors.InvalidOneTimeCodeError)


def get_error_class(
    response: Response, is_sign_in: bool, is_submission: bool
) -> type[errors.ErpError]:
    match response.status_code:
        case HTTPStatus.UNAUTHORIZED if is_sign_in:
            classes_by_code = {error_class.code: error_class for error_class in SIGN_IN_ERRORS}
            return classes_by_code.get(read_error_code(response), errors.InvalidCredentialsError)
        case HTTPStatus.TOO_MANY_REQUESTS if is_sign_in:
            return errors.SignInThrottledError
        case HTTPStatus.UNAUTHORIZED:
            return errors.SessionExpiredError
        case HTTPStatus.FORBIDDEN:
            return errors.PermissionDeniedError
    if is_submission and not is_refusal(response):
        return errors.OutcomeUnknownError
    return errors.UnavailableError


def is_refusal(response: Response) -> bool:
    """Return whether `response` proves that the ERP did not process the request."""
    if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
        # A proxy also returns 503 when it loses its connection after forwarding the request.
        return read_error_code(response) == errors.UnavailableError.code
    # Some gateways report their own timeout as 408.
    return 400 <= response.status_code < 500 and response.status_code != HTTPStatus.REQUEST_TIMEOUT


def read_error_code(response: Response) -> str:
    try:
        return JsonObject.parse_body(response.content).get_text("code")
    except MalformedResponseError:
        return ""
