from xml.etree import ElementTree

import osmium
import pytest
from sqlalchemy import func, select, update

from tests.directions.ascii_map import ACOUSTIC_SIGNALS, FOOTWAY, AsciiMap, build_road
from waychime.application.import_region import import_region
from waychime.persistence.map_models import GraphTile, Region, Street, StreetCrossing

LINE = "A---------B"


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=[*map(str, arguments)])


@pytest.fixture
def map_path(tmp_path):
    return AsciiMap(LINE, {"AB": build_road("New Street")}).write_file(tmp_path / "test.osm")


def get_street_name(city):
    return city.plan_route("A", "B")["steps"][0]["streetName"]


def convert_to_pbf(map_path):
    pbf_path = map_path.with_suffix(".osm.pbf")
    with osmium.SimpleWriter(pbf_path) as writer:
        for item in osmium.FileProcessor(map_path):
            writer.add(item)
    return pbf_path


def test_a_pbf_file_replaces_the_region_named_like_it(import_map, run_command, map_path, session):
    pbf_path = convert_to_pbf(map_path)
    city = import_map(LINE, {"AB": build_road("Old Street")})
    assert get_street_name(city) == "Old Street"

    result = run_command("import-map", pbf_path)

    assert "Imported region test with 1 edges." in result.output
    assert get_street_name(city) == "New Street"
    assert session.scalars(select(Street.name)).all() == ["New Street"]


def test_requests_read_the_old_region_during_every_phase_of_an_import(
    import_map, session, tmp_path
):
    city = import_map(LINE, {"AB": build_road("Old Street")})
    new_path = AsciiMap(LINE, {"AB": build_road("New Street")}).write_file(tmp_path / "new.osm")
    names = []

    def track_progress(items, description):
        yield from items
        names.append(get_street_name(city))

    import_region(session, "test", new_path, track_progress)

    assert names == ["Old Street"] * 6
    assert get_street_name(city) == "New Street"


def test_deleting_a_region_keeps_the_others(import_map, run_command):
    north = import_map(LINE, {"AB": build_road("North Street")}, name="north")
    south = import_map(
        LINE, {"AB": build_road("South Street")}, name="south", origin=(-58.4, -34.6)
    )

    run_command("delete-map", "north")

    assert north.request_route("A", "B").json["code"] == "outside_map"
    assert get_street_name(south) == "South Street"


def test_list_maps_prints_the_regions_sorted_by_name(import_map, run_command):
    for name in ("south", "north"):
        import_map(LINE, {"AB": FOOTWAY}, name=name)

    assert run_command("list-maps").output.split()[::2] == ["north", "south"]


def test_of_two_overlapping_regions_the_one_that_reaches_both_ends_is_used(import_map):
    import_map("A---C", {"AC": FOOTWAY}, name="district")
    city = import_map(LINE, {"AB": FOOTWAY}, name="city")

    assert city.plan_route("A", "B")["distanceM"] == pytest.approx(100, abs=1)


@pytest.mark.parametrize(
    ("corrupt_content", "expected_message"),
    [
        (lambda content: content[:-30], "Cannot read"),
        (lambda content: b"", "Cannot read"),
        (lambda content: b"\xff\xfe\x00not a map", "Cannot read"),
        (lambda content: content.replace(b'"65"', b'"-65"'), "osmium renumber"),
        (lambda content: content.replace(b'lat="6', b'lat="16', 1), "node 65 has no valid lat"),
        (lambda content: content.replace(b"highway", b"waterway"), "no walkable way"),
    ],
)
def test_an_invalid_file_is_rejected_and_leaves_the_region_unchanged(
    import_map, run_command, tmp_path, corrupt_content, expected_message
):
    city = import_map(LINE, {"AB": build_road("Old Street")})
    path = tmp_path / "test.osm"
    path.write_bytes(corrupt_content(path.read_bytes()))

    result = run_command("import-map", path)

    assert (result.exit_code, expected_message in result.output) == (1, True)
    assert get_street_name(city) == "Old Street"


def test_a_truncated_pbf_file_adds_no_region(run_command, map_path, session):
    pbf_path = convert_to_pbf(map_path)
    pbf_path.write_bytes(pbf_path.read_bytes()[:-20])

    assert "Cannot read" in run_command("import-map", pbf_path).output
    assert session.scalar(select(func.count(Region.id))) == 0


def test_a_relative_path_is_relative_to_where_npm_was_called(run_command, map_path, monkeypatch):
    monkeypatch.setenv("INIT_CWD", str(map_path.parent))

    assert run_command("import-map", map_path.name).exit_code == 0


def test_a_way_is_never_joined_across_a_node_that_the_extract_lacks(import_map):
    city = import_map("A-------B-C-------D", {"ABZCD": FOOTWAY}, cell_m=150)

    assert city.request_route("A", "B").status_code == 200
    assert city.request_route("C", "D").status_code == 200
    assert city.request_route("A", "D").json["code"] == "no_path"


def test_a_crossing_on_the_border_of_two_blocks_is_stored_and_listed_once(import_map, session):
    positions = {"X": (0, 0), "A": (-90, 0), "B": (90, 0), "N": (0, 90), "S": (0, -90)}
    ways = {
        "AX": FOOTWAY,
        "BX": FOOTWAY,
        "NX": build_road("Elm Road"),
        "SX": build_road("Elm Road"),
    }
    city = import_map(positions, ways, {"X": ACOUSTIC_SIGNALS}, origin=(24.94, 60.16))

    assert city.list_crossed_names("A", "B") == ["Elm Road"]
    assert session.scalars(select(StreetCrossing.has_acoustic_signal)).all() == [True]


def test_a_name_with_sql_and_copy_syntax_stays_text(import_map):
    name = "O'Brien \\N \\. \"; DROP TABLE streets; -- %s"

    assert get_street_name(import_map(LINE, {"AB": build_road(name)})) == name


def test_a_tile_of_a_later_schema_version_is_rejected(import_map, session):
    city = import_map(LINE, {"AB": FOOTWAY})
    session.execute(update(GraphTile).values(schema_version=GraphTile.schema_version + 1))
    session.commit()

    assert city.request_route("A", "B").json["code"] == "service_unavailable"


def test_a_file_that_lists_a_node_after_its_way_is_rejected(run_command, tmp_path):
    ways = {"AB": FOOTWAY, "BC": build_road("Elm Road")}
    path = AsciiMap("A---B---C", ways).write_file(tmp_path / "overpass.osm")
    tree = ElementTree.parse(path)
    *nodes, late_node = tree.findall("node")
    tree.getroot()[:] = [*nodes, *tree.findall("way"), late_node]
    tree.write(path)

    assert "node 67 follows a way. Run `osmium sort`" in run_command("import-map", path).output


def test_an_extension_may_be_in_upper_case(run_command, map_path):
    path = convert_to_pbf(map_path).rename(map_path.with_name("Town.OSM.PBF"))

    assert "Imported region Town with 1 edges." in run_command("import-map", path).output


def test_a_change_file_is_rejected(run_command, map_path):
    path = map_path.rename(map_path.with_suffix(".osc"))

    assert "is a change or history file" in run_command("import-map", path).output
