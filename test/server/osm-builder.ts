import { type Coordinate } from '../../server/src/coordinates';
import { type OsmElement, type OsmTags } from '../../server/src/import/osm-file';
import { writeOsmBatches } from '../../server/src/import/osm-writer';

const BLOCK_DEGREES = 0.002;

/** Returns the point of a street grid that is `row` blocks north and `column` blocks east of `origin`. */
export function getGridPoint(origin: Coordinate, row: number, column: number): Coordinate {
  return {
    lat: Number((origin.lat + row * BLOCK_DEGREES).toFixed(6)),
    lng: Number((origin.lng + column * BLOCK_DEGREES).toFixed(6)),
  };
}

export function writeOsmFile(filePath: string, elements: OsmElement[]): Promise<void> {
  return writeOsmBatches(filePath, (type) => [elements.filter((element) => element.type === type)]);
}

/** Collects OSM elements. Each `add` method returns the id of the element that it adds. */
export class OsmBuilder {
  readonly elements: OsmElement[] = [];

  constructor(private nextId = 1) {}

  addNode({ lat, lng }: Coordinate, tags?: OsmTags): number {
    this.elements.push({ type: 'node', id: this.nextId, lat, lon: lng, tags });
    return this.nextId++;
  }

  addWay(nodeIds: number[], tags?: OsmTags): number {
    this.elements.push({ type: 'way', id: this.nextId, refs: nodeIds, tags });
    return this.nextId++;
  }

  addMultipolygon(outerWayId: number, tags: OsmTags): number {
    const members = [{ type: 'way' as const, ref: outerWayId, role: 'outer' }];
    this.elements.push({
      type: 'relation',
      id: this.nextId,
      members,
      tags: { type: 'multipolygon', ...tags },
    });
    return this.nextId++;
  }

  /** Adds a closed way around `center`. */
  addOutline(center: Coordinate, tags?: OsmTags): number {
    const corners = [
      getGridPoint(center, -0.1, -0.1),
      getGridPoint(center, -0.1, 0.1),
      getGridPoint(center, 0.1, 0.1),
      getGridPoint(center, 0.1, -0.1),
    ];
    const nodeIds = corners.map((corner) => this.addNode(corner));
    return this.addWay([...nodeIds, ...nodeIds.slice(0, 1)], tags);
  }

  /** Adds an eastward way for each of `rows` and a northward way for each of `columns`. Returns the node at `origin`. */
  addStreetGrid(origin: Coordinate, rows: OsmTags[], columns: OsmTags[]): number {
    const originId = this.nextId;
    const nodeIds = rows.map((_, row) =>
      columns.map((_, column) => this.addNode(getGridPoint(origin, row, column))),
    );
    nodeIds.forEach((rowNodeIds, row) => this.addWay(rowNodeIds, rows[row]));
    for (const [column, tags] of columns.entries()) {
      const columnNodeIds = nodeIds.flatMap((rowNodeIds) => rowNodeIds[column] ?? []);
      this.addWay(columnNodeIds, tags);
    }
    return originId;
  }
}
