"""Progress reporting for long imports."""

from collections.abc import Iterable
from typing import Protocol, TypeVar

T = TypeVar("T")


class ProgressTracker(Protocol):
    """Yields `items` unchanged, and reports how many were consumed."""

    def __call__(self, items: Iterable[T], description: str, /) -> Iterable[T]: ...
