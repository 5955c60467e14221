"""House numbers such as "5", "5 B" and "5-7"."""

import re
from itertools import pairwise

from waychime.domain.places.words import Words, split_words

MAX_HOUSE_NUMBER_WORD_COUNT = 5
# "bis" and "ter" are the longest common suffixes.
MAX_SUFFIX_LENGTH = 3

_LIST_SEPARATOR = re.compile("[-–;,]")


def list_house_numbers(house_number: str) -> list[Words]:
    """Return the numbers that match house_number: for "5-7", these are "5-7", "5" and "7"."""
    parts = [house_number, *_LIST_SEPARATOR.split(house_number)]
    return [words for words in map(split_words, parts) if words and words[0].isdecimal()]


def _is_street_name_pair(first_word: str, second_word: str) -> bool:
    """True for the "rue de" of "2 rue de Lyon", and false for the "А с" of "26А с13"."""
    return (first_word + second_word).isalpha() and max(len(first_word), len(second_word)) > 1


def is_house_number(words: Words) -> bool:
    """Return whether query words can be a number with suffixes, such as "5 bis" or "12 к 1"."""
    return (
        0 < len(words) <= MAX_HOUSE_NUMBER_WORD_COUNT
        and words[0].isdecimal()
        and all(word.isdecimal() or len(word) <= MAX_SUFFIX_LENGTH for word in words[1:])
        and not any(_is_street_name_pair(*pair) for pair in pairwise(words))
    )
