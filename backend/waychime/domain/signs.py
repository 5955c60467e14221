"""Groups the recognized lines of a photo into signs, and selects the signs to speak."""

import string
from collections.abc import Iterable
from dataclasses import dataclass

from waychime.domain.places.words import compact_text

MAX_SIGN_COUNT = 3
MAX_SIGN_LENGTH = 80
# Lines that scored lower were mostly garbled in street photos.
MIN_CONFIDENCE = 0.9
# Lines of one sign are at most this many line heights apart, and of similar height.
MAX_LINE_GAP_RATIO = 0.7
MAX_LINE_HEIGHT_RATIO = 2.0

# Half of "DON'T WALK" would be taken for permission to cross. The app detects signals.
_SIGNAL_TEXTS = {"walk", "dont", "dontwalk", "go", "cross", "crossnow"}


@dataclass(frozen=True)
class TextLine:
    """A recognized line and its bounding box, in pixels."""

    text: str
    confidence: float
    left: float
    top: float
    right: float
    bottom: float

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def area(self) -> float:
        return (self.right - self.left) * self.height


def select_signs(lines: Iterable[TextLine]) -> list[str]:
    """Return the text of the largest signs, largest first."""
    signs = sorted(_group_lines(lines), key=lambda sign: -sum(line.area for line in sign))
    texts: list[str] = []
    for sign in signs:
        text = " ".join(line.text.strip() for line in sign).strip(" .,;:")
        # Whole or not at all: without its first line, "NO ENTRY" says the opposite.
        is_legible = all(line.confidence >= MIN_CONFIDENCE for line in sign)
        is_repeated = compact_text(text) in map(compact_text, texts)
        if is_legible and not is_repeated and _is_speakable(text):
            texts.append(text)
    return texts[:MAX_SIGN_COUNT]


def _group_lines(lines: Iterable[TextLine]) -> list[list[TextLine]]:
    signs: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: (line.top, line.left)):
        sign = next((sign for sign in signs if _is_next_line(sign[-1], line)), None)
        if sign:
            sign.append(line)
        else:
            signs.append([line])
    return signs


def _is_next_line(upper: TextLine, lower: TextLine) -> bool:
    smaller_height, larger_height = sorted((upper.height, lower.height))
    return (
        max(upper.left, lower.left) < min(upper.right, lower.right)
        and lower.top - upper.bottom <= MAX_LINE_GAP_RATIO * smaller_height
        and larger_height <= MAX_LINE_HEIGHT_RATIO * smaller_height
    )


def _is_speakable(text: str) -> bool:
    key = compact_text(text)
    # A signal's countdown is grouped with its text, as in "WALK 12".
    is_signal = key.strip(string.digits) in _SIGNAL_TEXTS
    return len(key) > 1 and len(text) <= MAX_SIGN_LENGTH and not is_signal
