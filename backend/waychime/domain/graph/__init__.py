"""Builds the walking graph from OpenStreetMap ways."""
