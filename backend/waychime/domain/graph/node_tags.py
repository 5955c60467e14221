"""Reads crossings, barriers and kerbs from OpenStreetMap tags."""

from collections.abc import Mapping
from typing import NamedTuple

from waychime.domain.graph.model import ControlType, CrossingFacilities

Tags = Mapping[str, str]

FOOT_ALLOWED_VALUES = frozenset({"yes", "designated", "permissive", "official", "destination"})
_ACCESS_DENIED_VALUES = frozenset(
    {"no", "private", "permit", "military", "emergency", "employees", "service", "delivery"}
)
_SOLID_BARRIERS = frozenset({"fence", "wall", "hedge", "retaining_wall", "guard_rail", "ditch"})
_RAILWAY_CROSSINGS = frozenset(
    {"crossing", "level_crossing", "tram_crossing", "tram_level_crossing"}
)
_SIGNAL_CROSSINGS = frozenset({"traffic_signals", "pelican", "toucan", "puffin", "pegasus"})
_MARKED_CROSSINGS = frozenset({"marked", "zebra", "uncontrolled"})
_UNMARKED_CROSSINGS = frozenset({"unmarked", "informal", "no"})
_FLAGS = {"yes": True, "no": False}
# traffic_signals:sound=locate is a tone that marks the pole; it does not tell when to cross.
_SOUND_FLAGS = {**_FLAGS, "walk": True, "locate": False}
_TACTILE_FLAGS = {**_FLAGS, "contrasted": True, "incorrect": False}


class NodeProfile(NamedTuple):
    facilities: CrossingFacilities | None = None
    is_blocked: bool = False
    is_elevator: bool = False
    is_kerb: bool = False


UNTAGGED_NODE = NodeProfile()


def read_node_profile(tags: Tags) -> NodeProfile:
    is_crossing = (
        tags.get("highway") == "crossing"
        or tags.get("railway") in _RAILWAY_CROSSINGS
        or "crossing" in tags
    )
    return NodeProfile(
        facilities=read_facilities(tags) if is_crossing else None,
        is_blocked=_is_blocked(tags),
        is_elevator=tags.get("highway") == "elevator",
        is_kerb=tags.get("barrier") == "kerb",
    )


def read_facilities(tags: Tags) -> CrossingFacilities:
    return CrossingFacilities(
        control_type=_read_control_type(tags),
        has_acoustic_signal=_SOUND_FLAGS.get(tags.get("traffic_signals:sound", "")),
        has_tactile_paving=_TACTILE_FLAGS.get(tags.get("tactile_paving", "")),
        has_island=(
            True
            if tags.get("crossing") == "island"
            else _FLAGS.get(tags.get("crossing:island", ""))
        ),
        is_prohibited=tags.get("crossing") == "no",
    )


def is_foot_denied(tags: Tags) -> bool:
    """The foot tag overrides the access tag."""
    return tags.get("foot", tags.get("access")) in _ACCESS_DENIED_VALUES


def _is_blocked(tags: Tags) -> bool:
    if is_foot_denied(tags) or tags.get("locked") == "yes":
        return True
    is_closed = tags.get("barrier") in _SOLID_BARRIERS or tags.get("entrance") == "emergency"
    return is_closed and tags.get("foot") not in FOOT_ALLOWED_VALUES


def _read_control_type(tags: Tags) -> ControlType | None:
    values = {*tags.get("crossing", "").split(";"), tags.get("crossing_ref", "")}
    signals = tags.get("crossing:signals")
    if signals == "yes" or (signals != "no" and values & _SIGNAL_CROSSINGS):
        return ControlType.SIGNALS
    markings = tags.get("crossing:markings")
    if markings == "no" or values & _UNMARKED_CROSSINGS:
        return ControlType.UNMARKED
    if markings or values & _MARKED_CROSSINGS:
        return ControlType.MARKED
    return None
