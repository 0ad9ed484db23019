import path from 'node:path';

import { z } from 'zod';

import type { ContentError } from '../content-error';
import { getCriterionFile, getSpeciesFile, listFiles } from '../paths';
import { type CriterionRecord, criterionRecordSchema } from './criterion-record';
import { idSchema, textSchema } from './fields';
import { parseYamlFile, readYamlFile } from './parse-yaml';
import { type PhotographRecord, readPhotographRecords } from './photograph-record';
import { type SpeciesRecord, speciesRecordSchema } from './species-record';

export interface ContentSources {
  species: SpeciesRecord[];
  /** Sorted by `order`. */
  criteria: CriterionRecord[];
  photographs: PhotographRecord[];
  /** Maps a reference id to its citation. */
  citations: Record<string, string>;
  /** Species whose file exists but is malformed; a reference to one is not reported again. */
  malformedSpeciesIds: Set<string>;
}

interface ParsedRecords<Item> {
  records: Item[];
  errors: ContentError[];
}

function parseDirectory<Item extends { id: string }>(
  directory: string,
  schema: z.ZodType<Item>,
  getExpectedFile: (id: string) => string
): ParsedRecords<Item> {
  const parsed: ParsedRecords<Item> = { records: [], errors: [] };
  for (const file of listFiles(directory, '.yaml')) {
    const { data, errors } = parseYamlFile(file, schema);
    if (!data) {
      parsed.errors.push(...errors);
    } else if (file === getExpectedFile(data.id)) {
      parsed.records.push(data);
    } else {
      const message = `expected the file to be ${getExpectedFile(data.id)}`;
      parsed.errors.push({ file, field: 'id', value: data.id, message });
    }
  }
  return parsed;
}

function parseSpeciesRecords(): ParsedRecords<SpeciesRecord> {
  return parseDirectory('content/species', speciesRecordSchema, getSpeciesFile);
}

function parseCriterionRecords(): ParsedRecords<CriterionRecord> {
  const parsed = parseDirectory('content/criteria', criterionRecordSchema, getCriterionFile);
  parsed.records.sort((left, right) => left.order - right.order);
  return parsed;
}

/** Returns the well-formed records, and the errors of the others. */
export function readContentSources(): { sources: ContentSources; errors: ContentError[] } {
  const species = parseSpeciesRecords();
  const criteria = parseCriterionRecords();
  const sources = {
    species: species.records,
    criteria: criteria.records,
    photographs: readPhotographRecords(),
    citations: readYamlFile('content/references.yaml', z.record(idSchema, textSchema)),
    malformedSpeciesIds: new Set(species.errors.map(({ file }) => path.basename(file, '.yaml')))
  };
  return { sources, errors: [...criteria.errors, ...species.errors] };
}
