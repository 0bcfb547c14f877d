import path from 'node:path';

import type pg from 'pg';

import { type Coordinate } from '../coordinates';
import { type Feature, listLocatingMemberIds, parseFeature } from './features';
import { type OsmElement, readOsmBlocks } from './osm-file';

const FETCH_ROW_COUNT = 5000;

export type LocatedFeature = Coordinate & { feature: Feature };

/** Inserts `rows`, whose keys are column names, with one parameter however many there are. */
export async function insertRows(client: pg.Client, tableName: string, rows: object[]): Promise<void> {
  const table = client.escapeIdentifier(tableName);
  await client.query(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1) ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}

/** Maps the id of an element in `block` to the features that it helps to locate. */
async function findParentKeys(
  client: pg.Client,
  type: OsmElement['type'],
  block: OsmElement[],
): Promise<Map<number, string[]>> {
  const ids = block.map((element) => element.id).sort((first, second) => first - second);
  const { rows } = await client.query<{ id: string; keys: string[] }>(
    `SELECT id, array_agg(key) AS keys FROM osm_members WHERE type = $1 AND id BETWEEN $2 AND $3 GROUP BY id`,
    [type, ids[0], ids.at(-1)],
  );
  return new Map(rows.map(({ id, keys }) => [Number(id), keys]));
}

async function stageBlock(client: pg.Client, type: OsmElement['type'], block: OsmElement[]): Promise<void> {
  const parentKeys = await findParentKeys(client, type, block);
  const memberType = type === 'relation' ? 'way' : 'node';
  const featureRows = [];
  const memberRows = [];
  const pointRows = [];
  for (const element of block) {
    const keys = parentKeys.get(element.id) ?? [];
    const feature = parseFeature(element);
    if (feature) {
      const key = `${type}/${element.id}`;
      featureRows.push({ key, feature });
      keys.push(key);
    }
    for (const key of keys) {
      if (element.type === 'node') pointRows.push({ key, lat: element.lat, lng: element.lon });
      for (const id of listLocatingMemberIds(element)) memberRows.push({ type: memberType, id, key });
    }
  }
  await insertRows(client, 'osm_features', featureRows);
  await insertRows(client, 'osm_members', memberRows);
  await insertRows(client, 'osm_points', pointRows);
}

/**
 * Copies the features of `filePaths` into temporary tables. Only nodes have coordinates, so one pass
 * for each element type records which members the next pass must find. Memory holds one block.
 */
export async function stageFeatures(
  client: pg.Client,
  filePaths: string[],
  onProgress: (message: string) => void,
): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE osm_features (key text PRIMARY KEY, feature json);
    CREATE TEMPORARY TABLE osm_members (type text, id bigint, key text, PRIMARY KEY (type, id, key));
    CREATE TEMPORARY TABLE osm_points (key text, lat float8, lng float8)`);
  for (const type of ['relation', 'way', 'node'] as const) {
    for (const filePath of filePaths) {
      const reportPercent = (percent: number) =>
        onProgress(`Reading ${type}s of ${path.basename(filePath)}: ${percent}%`);
      for await (const block of readOsmBlocks(filePath, type, reportPercent))
        await stageBlock(client, type, block);
    }
  }
}

/** Yields batches of the staged features, each at the average of its points. Requires a transaction. */
export async function* readStagedFeatures(client: pg.Client): AsyncGenerator<LocatedFeature[]> {
  // The order puts the addresses of one street on neighboring pages of the places table.
  await client.query(`
    DECLARE staged_features NO SCROLL CURSOR FOR
    SELECT feature, round(avg(lat)::numeric, 6)::float8 AS lat, round(avg(lng)::numeric, 6)::float8 AS lng
    FROM osm_features JOIN osm_points ON osm_points.key = osm_features.key
    GROUP BY osm_features.key
    ORDER BY feature ->> 'street', lat`);
  while (true) {
    const { rows } = await client.query<LocatedFeature>(`FETCH ${FETCH_ROW_COUNT} FROM staged_features`);
    if (rows.length === 0) return;
    yield rows;
  }
}
