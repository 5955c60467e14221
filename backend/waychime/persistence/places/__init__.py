"""Storage, import and queries of places."""
