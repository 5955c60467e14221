"""GET /safety-notice, the page that the app opens from onboarding and Settings."""

from http import HTTPStatus

from flask import Response, render_template
from flask_smorest import Blueprint

from waychime.domain.languages import get_text_direction
from waychime.domain.locales import LOCALES
from waychime.presentation.schemas import LanguageQuerySchema

blueprint = Blueprint(
    "safety_notice",
    __name__,
    description="The safety notice",
    template_folder="templates",
    static_folder="static",
    static_url_path="/static",
)


@blueprint.get("/safety-notice")
@blueprint.arguments(LanguageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, {"type": "string"}, content_type="text/html")
def get_safety_notice(arguments: dict[str, str]) -> Response:
    """Return the safety notice as a web page."""
    language = arguments["language"]
    page = render_template(
        "safety_notice.html",
        language=language,
        direction=get_text_direction(language),
        notice=LOCALES[language].safety_notice,
    )
    return Response(page, headers={"Content-Security-Policy": "default-src 'self'"})
