"""Computes the cost of matching a query to a name. An exact match costs 0."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

from waychime.domain.places.query import Interpretation
from waychime.domain.places.spelling import differs_by_one_typo
from waychime.domain.places.words import Words, can_join, is_unspaced_character

# An exact name outranks a longer name that contains it, unless that one is much nearer.
INEXACT_NAME_COST = 0.5
PREFIX_COST = 0.2
TYPO_COST = 0.9
JOINED_NAME_WORDS_COST = 0.1
ADDRESS_WORD_COST = 0.3
WORD_ORDER_COST = 0.2
LATER_START_COST = 0.2
# Scaled by the fraction of the name's letters that the query leaves out.
UNMATCHED_NAME_COST = 0.5
# A query with one word omitted must still match this fraction of the name's letters.
MIN_PARTIAL_QUERY_COVERAGE = 0.65


class _WordMatch(NamedTuple):
    cost: float
    first_index: int
    last_index: int


def compute_match_cost(
    interpretation: Interpretation, name_words: Words, address_words: Words
) -> float | None:
    """Return None unless each query word matches a word of its own in the name or the address."""
    words = interpretation.words
    if not words or "".join(words) == "".join(name_words):
        return interpretation.cost

    matches = _match_words(words, name_words)
    unmatched_words = [word for index, word in enumerate(words) if index not in matches]
    if not _is_in_address(unmatched_words, address_words) or not (
        matches or interpretation.category
    ):
        return None

    ordered_matches = [matches[index] for index in sorted(matches)]
    coverage = _compute_coverage(ordered_matches, name_words)
    if interpretation.is_partial and coverage < MIN_PARTIAL_QUERY_COVERAGE:
        return None
    return (
        interpretation.cost
        + sum(match.cost for match in ordered_matches)
        + ADDRESS_WORD_COST * len(unmatched_words)
        + _compute_position_cost(ordered_matches)
        + (INEXACT_NAME_COST + UNMATCHED_NAME_COST * (1 - coverage) if coverage < 1 else 0)
    )


def _is_in_address(words: list[str], address_words: Words) -> bool:
    # Single Han characters occur in most addresses, so they must spell a part of this one.
    if any(map(is_unspaced_character, words)):
        return len(words) > 1 and "".join(words) in "".join(address_words)
    return set(words) <= set(address_words)


def _match_words(words: Words, name_words: Words) -> dict[int, _WordMatch]:
    """Pair query words with name words, cheapest first. Keys are indexes into `words`."""
    pairs = sorted(
        (match, index)
        for index, word in enumerate(words)
        for match in _list_word_matches(word, name_words)
    )
    matches: dict[int, _WordMatch] = {}
    used_indexes: set[int] = set()
    for match, index in pairs:
        name_indexes = {match.first_index, match.last_index}
        if index not in matches and used_indexes.isdisjoint(name_indexes):
            matches[index] = match
            used_indexes |= name_indexes
    return matches


def _list_word_matches(word: str, name_words: Words) -> Iterator[_WordMatch]:
    for index, name_word in enumerate(name_words):
        cost = _compute_word_cost(word, name_word)
        if cost is not None:
            yield _WordMatch(cost, index, index)
    for index, (first_word, second_word) in enumerate(pairwise(name_words)):
        if len(word) > len(first_word):
            cost = _compute_word_cost(word, first_word + second_word)
            if cost is not None and can_join(first_word, second_word):
                yield _WordMatch(cost + JOINED_NAME_WORDS_COST, index, index + 1)


def _compute_word_cost(word: str, name_word: str) -> float | None:
    if word == name_word:
        return 0
    if name_word.startswith(word):
        return INEXACT_NAME_COST * (1 - len(word) / len(name_word)) + PREFIX_COST
    return TYPO_COST if differs_by_one_typo(word, name_word) else None


def _compute_coverage(matches: list[_WordMatch], name_words: Words) -> float:
    """Return the fraction of the name's letters that are in matched words."""
    matched_length = sum(
        len("".join(name_words[match.first_index : match.last_index + 1])) for match in matches
    )
    return matched_length / max(len("".join(name_words)), 1)


def _compute_position_cost(matches: list[_WordMatch]) -> float:
    is_consecutive = all(
        second.first_index == first.last_index + 1 for first, second in pairwise(matches)
    )
    starts_name = any(match.first_index == 0 for match in matches)
    return (0 if is_consecutive else WORD_ORDER_COST) + (0 if starts_name else LATER_START_COST)
