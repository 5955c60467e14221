"""Splits names and queries into comparable words."""

import re
import unicodedata
from functools import lru_cache

Words = tuple[str, ...]

# Han and kana are written without spaces, so each character counts as a word.
_UNSPACED_CHARACTERS = "\u3005\u3041-\u30fa\u30fc\u3400-\u9fff\U00020000-\U0003134f"
# Vowel signs of the Indic scripts and Thai, which \w does not match.
_DEPENDENT_VOWELS = "\u0900-\u0963\u0981-\u0dff\u0e31-\u0e4e"
_WORD = re.compile(
    rf"[{_UNSPACED_CHARACTERS}]|\d+|(?:[^\W\d_{_UNSPACED_CHARACTERS}]|[{_DEPENDENT_VOWELS}])+"
)
_UNSPACED_CHARACTER = re.compile(f"[{_UNSPACED_CHARACTERS}]")
# Accents, Hebrew and Arabic vowel marks, the tatweel, the nukta, and invisible formatting.
_OPTIONAL_MARKS = re.compile(
    "[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f\u0640\u093c\u00ad\u00b7\u200c-\u200f]"
)
# Letters that people substitute and that Unicode does not decompose.
_LETTER_SUBSTITUTIONS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ı": "i"}
    | {"ß": "s", "ς": "σ", "ة": "ه", "ى": "ي", "臺": "台"}
)
# Only those that are not a prefix of the full word: "ave" and "str" match as they are.
_ABBREVIATIONS = {
    "rd": "road",
    "ln": "lane",
    "blvd": "boulevard",
    "bd": "boulevard",
    "avda": "avenida",
}
MAX_WORD_LENGTH = 40


@lru_cache(maxsize=4096)
def split_words(text: str) -> Words:
    """Return the words of `text` without case, accents or punctuation."""
    # Not casefold(): it turns ß into two letters, and a typo there into two typos.
    decomposed = unicodedata.normalize("NFKD", text).lower()
    folded = unicodedata.normalize("NFC", _OPTIONAL_MARKS.sub("", decomposed))
    return tuple(
        _normalize_word(word[:MAX_WORD_LENGTH])
        for word in _WORD.findall(folded.translate(_LETTER_SUBSTITUTIONS))
    )


def compact_text(text: str) -> str:
    """Return a key that is equal for spellings such as "Rue de l'Église" and "rue de leglise"."""
    return "".join(split_words(text))


def is_unspaced_character(word: str) -> bool:
    return _UNSPACED_CHARACTER.fullmatch(word) is not None


def can_join(first_word: str, second_word: str) -> bool:
    """Return whether people might write two neighbouring words as one."""
    return not (
        is_unspaced_character(first_word)
        or is_unspaced_character(second_word)
        or (first_word.isdecimal() and second_word.isdecimal())
    )


def _normalize_word(word: str) -> str:
    if word.isdecimal():
        return "".join(str(unicodedata.decimal(digit)) for digit in word)
    return _ABBREVIATIONS.get(word, word)
