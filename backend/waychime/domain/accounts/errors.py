"""Failures of sign-in and authentication."""

from http import HTTPStatus

from waychime.domain.errors import WaychimeError


class InvalidEmailError(WaychimeError):
    code = "invalid_email"


class InvalidCodeError(WaychimeError):
    """One error for wrong, used, expired and locked codes, so that it reveals nothing."""

    code = "invalid_code"


class UnauthorizedError(WaychimeError):
    code = "unauthorized"
    status = HTTPStatus.UNAUTHORIZED
