import { existsSync } from 'node:fs';

import { z } from 'zod';

import { resolveRepositoryPath } from '../paths';
import { idSchema } from './fields';
import { readYamlFile } from './parse-yaml';

export const PHOTOGRAPHS_FILE = 'content/photographs.yaml';

const photographRecordSchema = z.strictObject({
  id: idSchema,
  speciesId: idSchema,
  author: z.string().min(1),
  licence: z.string().min(1),
  identifiedBy: z.string().min(1).optional(),
  source: z.string().min(1).optional()
});

export type PhotographRecord = z.infer<typeof photographRecordSchema>;

export function getHdPhotographFile(photographId: string): string {
  return `content/photographs/${photographId}.jpg`;
}

/** Returns no record before the first `photos:import`. */
export function readPhotographRecords(): PhotographRecord[] {
  if (!existsSync(resolveRepositoryPath(PHOTOGRAPHS_FILE))) return [];
  return readYamlFile(PHOTOGRAPHS_FILE, z.array(photographRecordSchema));
}
