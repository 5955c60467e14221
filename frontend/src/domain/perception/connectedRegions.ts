/** Connected cells of a grid. `right` and `bottom` are exclusive. */
export type Region = { cells: number[]; left: number; top: number; right: number; bottom: number };

/**
 * Returns the 4-connected regions of the cells that are 1 in `mask`, a grid `width` cells wide.
 * `areJoined` can keep two neighbouring cells apart.
 */
export function findRegions(
  mask: Uint8Array,
  width: number,
  areJoined: (cell: number, neighbor: number) => boolean = () => true,
): Region[] {
  const unvisited = mask.slice();
  const regions: Region[] = [];

  function visitCell(cells: number[], cell: number, neighbor: number): void {
    if (!unvisited[neighbor] || !areJoined(cell, neighbor)) return;
    unvisited[neighbor] = 0;
    cells.push(neighbor);
  }

  for (let seed = unvisited.indexOf(1); seed !== -1; seed = unvisited.indexOf(1, seed)) {
    unvisited[seed] = 0;
    const cells = [seed];
    const region = { cells, left: width, top: Math.floor(seed / width), right: 0, bottom: 0 };
    for (let index = 0; index < cells.length; index++) {
      const cell = cells[index]!;
      const column = cell % width;
      region.left = Math.min(region.left, column);
      region.right = Math.max(region.right, column + 1);
      region.bottom = Math.max(region.bottom, Math.floor(cell / width) + 1);
      if (column > 0) visitCell(cells, cell, cell - 1);
      if (column < width - 1) visitCell(cells, cell, cell + 1);
      visitCell(cells, cell, cell - width);
      visitCell(cells, cell, cell + width);
    }
    regions.push(region);
  }
  return regions;
}
