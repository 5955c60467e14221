"""Imported regions hold these records as arrays, so a change of a list needs a schema version."""

import pytest

from waychime.domain.graph import model

VERSION_1_FIELDS = {
    model.Carriageway: "kind traffic_class name width_m is_roundabout",
    model.CrossingFacilities: (
        "control_type has_acoustic_signal has_tactile_paving has_island is_prohibited"
    ),
    model.Arm: (
        "next_node_id bearing_deg onward_bearing_deg is_walkable name carriageway facilities"
    ),
    model.Junction: "node_id arms facilities is_blocked is_elevator",
    model.UnjoinedCrossing: "offset_m carriageway",
    model.NearbyIntersection: "point offset_m distance_m street_names",
    model.Edge: (
        "points length_m source target source_arm target_arm path_type name level cost_per_m"
        " carriageway only_sidewalk_side has_separate_sidewalk facilities is_ascending"
        " allows_forward allows_backward kerb_offsets_m unjoined_crossings intersections"
    ),
}


@pytest.mark.parametrize(("record_class", "expected_fields"), VERSION_1_FIELDS.items())
def test_a_record_has_the_field_order_of_schema_version_1(record_class, expected_fields):
    fields = getattr(record_class, "__struct_fields__", None) or record_class._fields

    assert (model.GRAPH_SCHEMA_VERSION, list(fields)) == (1, expected_fields.split())
