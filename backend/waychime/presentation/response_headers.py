"""Headers that every response carries unless its view sets them."""

from flask import Response


def add_default_headers(response: Response) -> Response:
    # Responses reveal where a person is, so no proxy or device cache may keep them.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    response.headers.setdefault("Referrer-Policy", "no-referrer")
    return response
