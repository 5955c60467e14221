"""The server's own texts, one TOML file per language."""

import tomllib
from dataclasses import dataclass
from importlib.resources import files
from typing import Any

from waychime.domain.languages import LANGUAGES


@dataclass(frozen=True)
class Locale:
    english_name: str
    # A template with a {signs} placeholder.
    signs_sentence: str
    # Such as "near me". Search ignores them, because it always prefers what is near.
    proximity_phrases: list[str]
    # By Category value. The first phrase also names a place that is mapped without a name.
    category_phrases: dict[str, list[str]]
    safety_notice: dict[str, Any]


def _load_locale(language: str) -> Locale:
    text = files(__name__).joinpath(f"{language}.toml").read_text(encoding="utf-8")
    return Locale(**tomllib.loads(text))


LOCALES = {language: _load_locale(language) for language in LANGUAGES}
