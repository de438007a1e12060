"""Errors that reach the client as `{code, message}`. The app translates by `code`."""

from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
