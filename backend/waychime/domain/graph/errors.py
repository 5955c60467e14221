"""The reasons why a map cannot be imported."""


class MapFileError(Exception):
    """The file is unreadable, or has nothing to walk on."""
