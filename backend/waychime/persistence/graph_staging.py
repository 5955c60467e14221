"""Temporary tables that hold a region during its import, which bounds the memory use."""

from collections.abc import Iterable
from typing import TypeVar

import msgspec
from sqlalchemy import text
from sqlalchemy.orm import Session

from waychime.domain.geometry import Point
from waychime.domain.graph.components import get_passable_node_ids
from waychime.domain.graph.grid import BLOCK_GRID, TILE_GRID, Bounds, get_bounds
from waychime.domain.graph.model import Edge
from waychime.domain.graph.squares import Square
from waychime.domain.graph.tiles import IndexedEdge
from waychime.domain.graph.ways import TaggedNode, Way
from waychime.persistence.bulk_copy import copy_rows

StagedObject = TaggedNode | Way | Square
T = TypeVar("T", TaggedNode, Way, Square)


class GraphStaging:
    """The tables exist until the session's transaction ends."""

    def __init__(self, session: Session) -> None:
        self._session = session
        self._execute_statements(
            """
            CREATE TEMPORARY TABLE graph_objects (
                id bigserial, kind text, block_key bigint, bounds box, record bytea
            ) ON COMMIT DROP;
            CREATE TEMPORARY TABLE graph_edges (
                id bigserial, tile_key bigint, label integer, source_id bigint, target_id bigint,
                length_m real, record bytea
            ) ON COMMIT DROP;
            CREATE TEMPORARY TABLE graph_components (
                label integer, component integer
            ) ON COMMIT DROP
            """
        )

    def add_objects(self, objects: Iterable[StagedObject]) -> None:
        def build_row(item: StagedObject) -> tuple[object, ...]:
            points = _get_points(item)
            bounds = _format_box(get_bounds(points))
            record = msgspec.msgpack.encode(item)
            return type(item).__name__, BLOCK_GRID.get_key(points[0]), bounds, record

        columns = ("kind", "block_key", "bounds", "record")
        copy_rows(self._session, "graph_objects", columns, map(build_row, objects))

    def index_objects(self) -> None:
        self._execute_statements(
            "CREATE INDEX ON graph_objects USING gist (bounds); ANALYZE graph_objects"
        )

    def list_block_keys(self, kind: type[StagedObject]) -> list[int]:
        query = text("SELECT DISTINCT block_key FROM graph_objects WHERE kind = :kind ORDER BY 1")
        return list(self._session.scalars(query, {"kind": kind.__name__}))

    def find_objects(self, kind: type[T], bounds: Bounds) -> list[T]:
        query = text(
            "SELECT record FROM graph_objects"
            " WHERE kind = :kind AND bounds && CAST(:box AS box) ORDER BY id"
        )
        records = self._session.scalars(query, {"kind": kind.__name__, "box": _format_box(bounds)})
        return list(map(msgspec.msgpack.Decoder(kind).decode, records))

    def add_edges(self, edges: list[Edge], labels: Iterable[int]) -> None:
        columns = ("tile_key", "label", "source_id", "target_id", "length_m", "record")
        rows = (
            (
                TILE_GRID.get_key(edge.points[0]),
                label,
                *get_passable_node_ids(edge),
                edge.length_m,
                msgspec.msgpack.encode(edge),
            )
            for edge, label in zip(edges, labels, strict=True)
        )
        copy_rows(self._session, "graph_edges", columns, rows)

    def get_label_lengths(self) -> dict[int, float]:
        query = text("SELECT label, sum(length_m) FROM graph_edges GROUP BY label ORDER BY label")
        return {label: length_m for label, length_m in self._session.execute(query)}  # noqa: C416

    def list_joined_labels(self) -> list[tuple[int, int]]:
        """Return the pairs of labels, from different blocks, whose edges share a node."""
        query = text(
            """
            SELECT DISTINCT first_label, label FROM (
                SELECT label, min(label) OVER (PARTITION BY node_id) AS first_label
                FROM graph_edges, LATERAL (VALUES (source_id), (target_id)) AS ends (node_id)
                WHERE node_id IS NOT NULL
            ) AS labels WHERE first_label <> label ORDER BY 1, 2
            """
        )
        return [(first, second) for first, second in self._session.execute(query)]

    def index_edges(self, components_by_label: dict[int, int]) -> list[int]:
        """Number the edges of the given components within their tiles; return the tile keys."""
        columns = ("label", "component")
        copy_rows(self._session, "graph_components", columns, components_by_label.items())
        self._execute_statements(
            """
            CREATE TEMPORARY TABLE indexed_edges ON COMMIT DROP AS
            SELECT tile_key, component, source_id, target_id, record,
                row_number() OVER (PARTITION BY tile_key ORDER BY id) - 1 AS edge_index
            FROM graph_edges JOIN graph_components USING (label);
            CREATE INDEX ON indexed_edges (tile_key);
            CREATE INDEX ON indexed_edges (source_id);
            CREATE INDEX ON indexed_edges (target_id);
            ANALYZE indexed_edges
            """
        )
        query = text("SELECT DISTINCT tile_key FROM indexed_edges ORDER BY 1")
        return list(self._session.scalars(query))

    def find_tile_edges(self, tile_key: int) -> list[IndexedEdge]:
        """Return a tile's edges and the edges that touch them."""
        query = text(
            """
            WITH own AS (
                SELECT array_agg(source_id) || array_agg(target_id) AS node_ids
                FROM indexed_edges WHERE tile_key = :key
            )
            SELECT tile_key, edge_index, component, record FROM indexed_edges
            WHERE tile_key = :key
                OR source_id = ANY (CAST((SELECT node_ids FROM own) AS bigint[]))
                OR target_id = ANY (CAST((SELECT node_ids FROM own) AS bigint[]))
            ORDER BY tile_key, edge_index
            """
        )
        return [IndexedEdge(*row) for row in self._session.execute(query, {"key": tile_key})]

    def _execute_statements(self, statements: str) -> None:
        self._session.execute(text(statements))


def _get_points(item: StagedObject) -> list[Point]:
    if isinstance(item, TaggedNode):
        return [item.point]
    return [node.point for node in (item.nodes if isinstance(item, Way) else item.rings[0])]


def _format_box(bounds: Bounds) -> str:
    return "({},{}),({},{})".format(*bounds)
