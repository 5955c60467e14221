"""Errors that the API reports as {code, message}."""

from http import HTTPStatus


class WaychimeError(Exception):
    """Base of every expected failure.

    A subclass sets `code`, the stable string that the app maps to its own words, and `status`.
    The exception's argument becomes the response's `message`.
    """

    code: str = "invalid_request"
    status: int = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidRequestError(WaychimeError):
    """The request is well-formed, but a value in it is not acceptable."""


class ServiceUnavailableError(WaychimeError):
    """The server cannot answer now; the same request may succeed later."""

    code = "service_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE
