"""Reads the searchable name tags, and selects a result's display name."""

import re
from functools import lru_cache

from waychime.domain.graph.node_tags import Tags
from waychime.domain.languages import DEFAULT_LANGUAGE, LANGUAGES
from waychime.domain.locales import LOCALES
from waychime.domain.places.place import Candidate
from waychime.domain.places.words import Words, split_words

MAX_NAME_COUNT = 40
MAX_NAME_LENGTH = 255

_LANGUAGE_SUFFIX = r"(:[a-z]{2,3}([-_][A-Za-z]+)*)?"
_NAME_KEY = re.compile(rf"((alt_|short_|official_|loc_|int_)?name|brand){_LANGUAGE_SUFFIX}")
_PREFERRED_KEYS = ("name", *(f"name:{language}" for language in LANGUAGES), "brand")
_UMLAUT_TRANSCRIPTIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


def read_names(tags: Tags) -> dict[str, str]:
    """Return the name tags. If there is any, the result has the key "name"."""
    keys = [key for key in tags if _NAME_KEY.fullmatch(key) and split_words(tags[key])]
    keys.sort(key=_get_key_priority)
    names = {key: tags[key].strip()[:MAX_NAME_LENGTH] for key in keys[:MAX_NAME_COUNT]}
    return {"name": names[keys[0]], **names} if names else {}


@lru_cache(maxsize=4096)
def list_spellings(name: str) -> frozenset[Words]:
    """Return the ways to type a tag's value, which may list several names with semicolons."""
    variants = {variant.lower() for variant in (name, *name.split(";"))}
    variants |= {variant.replace("ß", "ss") for variant in variants}
    variants |= {variant.translate(_UMLAUT_TRANSCRIPTIONS) for variant in variants}
    return frozenset(filter(None, map(split_words, variants)))


def get_display_name(candidate: Candidate, language: str | None) -> str:
    """Return the name in `language`, else the local name, else the category's word."""
    return (
        candidate.names.get(f"name:{language}")
        or candidate.names.get("name")
        or LOCALES[language or DEFAULT_LANGUAGE].category_phrases[candidate.category][0]
    )


def _get_key_priority(key: str) -> int:
    return _PREFERRED_KEYS.index(key) if key in _PREFERRED_KEYS else len(_PREFERRED_KEYS)
