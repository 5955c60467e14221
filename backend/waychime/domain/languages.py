"""The languages that the app is localized into, as ISO 639-1 codes."""

LANGUAGES = ("en", "es", "fr", "de", "it", "pt", "nl", "pl", "ru", "tr", "ar", "hi", "ja", "zh")
DEFAULT_LANGUAGE = "en"


def get_text_direction(language: str) -> str:
    """Return the value of HTML's dir attribute."""
    return "rtl" if language == "ar" else "ltr"
