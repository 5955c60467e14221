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

# A place satisfies a clause if it has any of its keys, and a condition if it satisfies all clauses.
Clause = frozenset[str]
Condition = set[Clause]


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


def build_conditions(
    interpretations: list[Interpretation], *, allow_typos: bool
) -> list[Condition]:
    """Return one condition for each interpretation. They share the clauses of equal words."""
    name_clauses = {
        word: frozenset({f"{word}*", *(list_deletions(word) if allow_typos else ())})
        for word in {word for item in interpretations for word in item.words}
    }
    any_name_clause = frozenset[str]().union(*name_clauses.values())

    def build_condition(words: Words, category: Category | None) -> Condition:
        if len(words) == 1 and not category:
            return {name_clauses[words[0]]}
        # A street's name alone must not find everything that stands on the street.
        kind_clause = frozenset({_format_category_key(category)}) if category else any_name_clause
        return {kind_clause, *(name_clauses[word] | {_format_address_key(word)} for word in words)}

    return [build_condition(item.words, item.category) for item in interpretations]


def build_whole_name_condition(words: Words) -> Condition:
    """Return the condition for a place whose whole name is `words`."""
    return {frozenset({_format_name_key(words)})}


def _list_prefix_keys(word: str, min_length: int) -> Iterable[str]:
    return (f"{word[:length]}*" for length in range(min_length, len(word) + 1))


def _format_name_key(words: Words) -> str:
    return "=" + "".join(words)[:MAX_NAME_KEY_LENGTH]


def _format_address_key(word: str) -> str:
    return f"@{word}"


def _format_category_key(category: Category) -> str:
    return f"#{category}"
