"""Tolerance of one typing error per word."""

MIN_TYPO_WORD_LENGTH = 3


def allows_typo(word: str) -> bool:
    """A shorter word has too many neighbours, and a different number is a different place."""
    return len(word) >= MIN_TYPO_WORD_LENGTH and not word.isdecimal()


def list_deletions(word: str) -> set[str]:
    """Return `word` and each string that lacks one of its letters.

    Two words that differ by one typing error always share one of these strings.
    """
    if not allows_typo(word):
        return {word}
    return {word, *(word[:index] + word[index + 1 :] for index in range(len(word)))}


def differs_by_one_typo(typed_word: str, word: str) -> bool:
    """Return whether one letter was added, omitted, replaced, or swapped with its neighbour."""
    if abs(len(typed_word) - len(word)) > 1 or typed_word == word or not allows_typo(word):
        return False
    shared_length = min(len(typed_word), len(word))
    index = next((i for i in range(shared_length) if typed_word[i] != word[i]), shared_length)
    typed_rest, rest = typed_word[index:], word[index:]
    return (
        typed_rest[1:] in (rest, rest[1:])
        or typed_rest == rest[1:]
        or typed_rest == rest[:2][::-1] + rest[2:]
    )
