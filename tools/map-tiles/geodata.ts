import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { projectToMercator } from '@/shared/geo';

import { TREE_GROUPS } from './style';

const position = z
  .tuple([z.number(), z.number()])
  .rest(z.number())
  .transform(([lon, lat]) => projectToMercator({ lat, lon }));
const point = z.object({ type: z.literal('Point'), coordinates: position });
const line = z.object({ type: z.literal('LineString'), coordinates: z.array(position).min(2) });
const polygon = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(position).min(4)).min(1)
});
const named = z.object({ name: z.string() });

const HIGHWAY_CLASSES = {
  track: 'track',
  path: 'footpath',
  footway: 'footpath',
  cycleway: 'cycleway',
  bridleway: 'bridleway'
} as const;
const pathProperties = z
  .object({ highway: z.enum(['track', 'path', 'footway', 'cycleway', 'bridleway']) })
  .transform(({ highway }) => ({ pathClass: HIGHWAY_CLASSES[highway] }));
// Some source names misspell the generic word ("Carrefourd", "Carrefourt").
const junctionProperties = named.transform(({ name }) => ({
  name: name.replace(/^Carrefour\w\b/, 'Carrefour')
}));

function readLayer<Shape, Properties>(
  filePath: string,
  geometry: z.ZodType<{ coordinates: Shape }>,
  properties: z.ZodType<Properties>
): (Properties & { shape: Shape })[] {
  const schema = z.object({ features: z.array(z.object({ geometry, properties })) });
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`invalid layer ${filePath} at ${issue?.path.join('.')}: ${issue?.message}`);
  }
  return result.data.features.map((feature) => ({
    ...feature.properties,
    shape: feature.geometry.coordinates
  }));
}

/** Reads and validates every layer, projected onto the Web Mercator unit square. */
export function readGeodata(geodataDirectory: string) {
  const getPath = (layerName: string) => path.join(geodataDirectory, `${layerName}.geojson`);
  const [outline] = readLayer(getPath('forest_outline'), polygon, named);
  if (!outline)
    throw new Error(`${getPath('forest_outline')} must contain one polygon, received 0`);
  return {
    outline,
    stands: readLayer(
      getPath('tree_stands'),
      polygon,
      z.object({ tree_group: z.enum(TREE_GROUPS) })
    ),
    paths: readLayer(getPath('paths'), line, pathProperties),
    junctions: readLayer(getPath('junctions'), point, junctionProperties),
    villages: readLayer(getPath('villages'), point, named),
    watercourses: readLayer(
      getPath('watercourses'),
      line,
      z.object({ name: z.string().nullish() })
    ),
    roads: readLayer(
      getPath('main_roads_and_railways'),
      line,
      z.object({ kind: z.enum(['main_road', 'railway']) })
    ),
    builtUpAreas: readLayer(
      getPath('built_up_areas'),
      polygon,
      z.unknown().transform(() => ({}))
    ),
    contours: readLayer(
      getPath('contours'),
      line,
      z.unknown().transform(() => ({}))
    )
  };
}

export type Geodata = ReturnType<typeof readGeodata>;
