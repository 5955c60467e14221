"""Finds a route in the walking graph and describes it."""
