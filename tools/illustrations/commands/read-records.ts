import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { morphologySchema } from '../morphology';
import { SPECIES_DIRECTORY } from './paths';

/** The criteria that scenes read. The others are dropped, so that editing them does not outdate a picture. */
const DRAWN_CRITERION_IDS = [
  'hymenophore',
  'host-tree',
  'substrate',
  'clustering',
  'latex',
  'stipe-interior'
];

const recordSchema = z.object({
  id: z.string(),
  edition: z.string(),
  edibility: z.string(),
  traits: z.object(
    Object.fromEntries(DRAWN_CRITERION_IDS.map((id) => [id, z.array(z.string()).optional()]))
  ),
  morphology: morphologySchema
});

export type IllustratedRecord = z.infer<typeof recordSchema>;

/** Maps each species id to the path of its record. */
export function listRecordPaths(): Map<string, string> {
  const paths = readdirSync(SPECIES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (path) => path.endsWith('.yaml')
  );
  return new Map(
    paths.sort().map((path) => [basename(path, '.yaml'), join(SPECIES_DIRECTORY, path)])
  );
}

/** Validates only the fields that the renderer reads, so that unfinished texts do not block it. */
export function readRecord(path: string): IllustratedRecord {
  const result = recordSchema.safeParse(parse(readFileSync(path, 'utf8')));
  if (!result.success) throw new Error(`invalid record ${path}\n${z.prettifyError(result.error)}`);
  return result.data;
}
