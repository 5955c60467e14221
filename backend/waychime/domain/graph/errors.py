"""Errors of a map import."""


class MapFileError(Exception):
    """The file is unreadable, or has no walkable way."""
