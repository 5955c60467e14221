"""Describes a camera frame. Nothing of the frame is stored."""
