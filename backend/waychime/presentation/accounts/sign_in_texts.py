"""The translated texts of the sign-in mail and its link page."""

import json
from pathlib import Path
from typing import Any

from waychime.domain.accounts.credentials import CODE_LIFETIME
from waychime.domain.languages import get_text_direction

_TEXTS_BY_LANGUAGE = json.loads(Path(__file__).with_suffix(".json").read_text(encoding="utf-8"))


def get_template_context(language: str) -> dict[str, Any]:
    texts = _TEXTS_BY_LANGUAGE[language]
    validity = texts["validity"].format(minutes=CODE_LIFETIME.seconds // 60)
    return {
        "language": language,
        "direction": get_text_direction(language),
        "texts": {**texts, "validity": validity},
    }
