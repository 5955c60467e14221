"""The keys of the search index, and the conditions on them that find a query's candidates.

A name's word is stored with its prefixes and its single-letter deletions, so one index lookup
finds it from any prefix and from any spelling with one typo. matching.py then rejects the few
candidates that share a key by accident.
"""

from collections.abc import Iterable, Mapping
from itertools import pairwise

from waychime.domain.places.category import Category
from waychime.domain.places.names import list_spellings
from waychime.domain.places.query import Interpretation
from waychime.domain.places.spelling import list_deletions
from waychime.domain.places.words import Words, can_join, split_words

MAX_NAME_KEY_LENGTH = 100

# A place satisfies a condition if it has at least one key of each set.
Condition = list[set[str]]


def build_search_keys(category: Category, names: Mapping[str, str], address: str) -> set[str]:
    keys = {_format_category_key(category), *map(_format_address_key, split_words(address))}
    for words in {words for name in names.values() for words in list_spellings(name)}:
        keys.add(_format_name_key(words))
        for word in words:
            keys.update(list_deletions(word), _list_prefix_keys(word, min_length=1))
        for first_word, second_word in pairwise(words):
            if can_join(first_word, second_word):
                joined_word = first_word + second_word
                keys.update([joined_word], _list_prefix_keys(joined_word, len(first_word) + 1))
    return keys


def build_condition(interpretation: Interpretation, *, allow_typos: bool) -> Condition:
    name_keys = [
        {f"{word}*", *(list_deletions(word) if allow_typos else ())}
        for word in interpretation.words
    ]
    condition = [
        {*keys, _format_address_key(word)}
        for keys, word in zip(name_keys, interpretation.words, strict=True)
    ]
    if interpretation.category:
        return [*condition, {_format_category_key(interpretation.category)}]
    # A street's name alone must not find everything that stands on the street.
    return name_keys if len(name_keys) == 1 else [*condition, set().union(*name_keys)]


def build_whole_name_condition(words: Words) -> Condition:
    """Return the condition for a place whose whole name is `words`."""
    return [{_format_name_key(words)}]


def _list_prefix_keys(word: str, min_length: int) -> Iterable[str]:
    return (f"{word[:length]}*" for length in range(min_length, len(word) + 1))


def _format_name_key(words: Words) -> str:
    return "=" + "".join(words)[:MAX_NAME_KEY_LENGTH]


def _format_address_key(word: str) -> str:
    return f"@{word}"


def _format_category_key(category: Category) -> str:
    return f"#{category}"
