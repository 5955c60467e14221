"""Turns a typed or dictated query into the interpretations that search tries."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, replace

from waychime.domain.locales import LOCALES
from waychime.domain.places.category import Category
from waychime.domain.places.house_numbers import is_house_number
from waychime.domain.places.spelling import differs_by_one_typo
from waychime.domain.places.words import Words, can_join, compact_text, split_words

# Later words are ignored, which bounds the size of the index query.
MAX_QUERY_WORD_COUNT = 12
MIN_INEXACT_CATEGORY_LENGTH = 5

# Costs are on the scale of matching.py.
JOINED_WORDS_COST = 0.1
CATEGORY_WITH_WORDS_COST = 0.2
INEXACT_CATEGORY_COST = 0.9
# "Apteekki" or "Bar": everything of the category is as good as a place that has this name.
CATEGORY_COST = 0.0


@dataclass(frozen=True)
class Interpretation:
    """A place must match all of `words`, and `category` if it is set."""

    words: Words
    category: Category | None = None
    cost: float = 0.0
    # Whether some of the query's words were left out.
    is_partial: bool = False


@dataclass(frozen=True)
class AddressQuery:
    street_words: Words
    house_number: Words


def _index_category_phrases() -> dict[str, set[Category]]:
    categories = defaultdict(set)
    for locale in LOCALES.values():
        for category, phrases in locale.category_phrases.items():
            for phrase in phrases:
                categories[compact_text(phrase)].add(Category(category))
    return dict(categories)


# All languages at once: people search in the local language as well as in the app's.
_CATEGORIES_BY_PHRASE = _index_category_phrases()
_PROXIMITY_PHRASES = {
    compact_text(phrase) for locale in LOCALES.values() for phrase in locale.proximity_phrases
}


def split_query(query: str) -> Words:
    return split_words(query)[:MAX_QUERY_WORD_COUNT]


def list_interpretations(words: Words) -> list[Interpretation]:
    """Return the interpretations that account for every word."""
    interpretations = [*list_name_interpretations(words), *_list_category_interpretations(words)]
    for phrase, other_words in _list_end_splits(words):
        if other_words and "".join(phrase) in _PROXIMITY_PHRASES:
            interpretations.append(Interpretation(other_words))
            interpretations.extend(_list_category_interpretations(other_words))
    return interpretations


def list_name_interpretations(words: Words) -> list[Interpretation]:
    """Return the words as typed, and with each space removed in turn."""
    return [Interpretation(words)] + [
        Interpretation(
            (*words[:index], words[index] + words[index + 1], *words[index + 2 :]),
            cost=JOINED_WORDS_COST,
        )
        for index in range(len(words) - 1)
        if can_join(words[index], words[index + 1])
    ]


def list_partial_interpretations(words: Words) -> list[Interpretation]:
    """Return the interpretations that leave out one word, for a query that found nothing."""
    shortened = [words[:index] + words[index + 1 :] for index in range(len(words))]
    return [Interpretation(words, is_partial=True) for words in shortened if words]


def list_address_queries(words: Words) -> list[AddressQuery]:
    """Return each way to read `words` as a street with a house number before or after it."""
    return [
        AddressQuery(other_words, phrase)
        for phrase, other_words in _list_end_splits(words)
        if other_words and is_house_number(phrase)
    ]


def _list_category_interpretations(words: Words) -> Iterator[Interpretation]:
    for phrase, other_words in _list_end_splits(words):
        cost = CATEGORY_WITH_WORDS_COST if other_words else CATEGORY_COST
        for category in sorted(_CATEGORIES_BY_PHRASE.get("".join(phrase), ())):
            yield Interpretation(other_words, category, cost)
    inexact = Interpretation((), cost=INEXACT_CATEGORY_COST)
    for category in sorted(_match_categories_inexactly("".join(words))):
        yield replace(inexact, category=category)


def _match_categories_inexactly(text: str) -> set[Category]:
    if len(text) < MIN_INEXACT_CATEGORY_LENGTH or text in _CATEGORIES_BY_PHRASE:
        return set()
    return {
        category
        for phrase, categories in _CATEGORIES_BY_PHRASE.items()
        if phrase.startswith(text) or differs_by_one_typo(text, phrase)
        for category in categories
    }


def _list_end_splits(words: Words) -> Iterator[tuple[Words, Words]]:
    """Yield each phrase at the start or the end of `words`, with the words that remain."""
    yield words, ()
    for index in range(1, len(words)):
        yield words[:index], words[index:]
        yield words[index:], words[:index]
