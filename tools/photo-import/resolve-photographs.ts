import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { normalizeText } from '@/shared/lib';

import type { PhotographRecord } from '../content/records/photograph-record';
import { readCredits, REQUIRED_COLUMNS, type Credit } from './read-credits';

export interface NamedSpecies {
  id: string;
  sciName: string;
  synonyms: string[];
}

export interface ResolvedPhotograph {
  record: PhotographRecord;
  sourcePath: string;
}

const CREDITS_FILE_NAME = 'credits.csv';
const ID_HASH_LENGTH = 8;

/** An accepted name takes precedence over the same name as another species' synonym. */
function findSpeciesId(name: string, species: NamedSpecies[]): string {
  const isMatch = (candidate: string) => normalizeText(candidate) === normalizeText(name);
  const accepted = species.find(({ sciName }) => isMatch(sciName));
  const matches = accepted ? [accepted] : species.filter(({ synonyms }) => synonyms.some(isMatch));
  const [match, ...otherMatches] = matches;
  if (!match) throw new Error(`species "${name}" is neither a known name nor a synonym`);
  if (otherMatches.length > 0) {
    const sciNames = matches.map(({ sciName }) => sciName).join(' and ');
    throw new Error(`species "${name}" is a synonym of ${sciNames}`);
  }
  return match.id;
}

async function resolveCredit(
  credit: Credit,
  sourcePath: string | undefined,
  species: NamedSpecies[]
): Promise<ResolvedPhotograph> {
  const emptyColumn = REQUIRED_COLUMNS.find((column) => credit[column] === '');
  if (emptyColumn) throw new Error(`${emptyColumn} is empty`);
  if (!sourcePath) throw new Error(`file "${credit.file}" is not a JPEG in the directory`);
  const speciesId = findSpeciesId(credit.species, species);
  const bytes = readFileSync(sourcePath);
  // Decodes the pixels, so that a truncated file is reported before anything is written.
  await sharp(bytes)
    .resize(8)
    .toBuffer()
    .catch((error: Error) => {
      throw new Error(`file "${credit.file}" cannot be decoded: ${error.message}`);
    });
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, ID_HASH_LENGTH);
  const record = {
    id: `${speciesId}-photo-${hash}`,
    speciesId,
    author: credit.author,
    licence: credit.licence,
    identifiedBy: credit.identifiedBy || undefined,
    source: credit.source || undefined
  };
  return { record, sourcePath };
}

/** Pairs each JPEG of `inputDirectory` with its credit. Throws one error that lists every problem. */
export async function resolvePhotographs(
  inputDirectory: string,
  species: NamedSpecies[]
): Promise<ResolvedPhotograph[]> {
  const credits = readCredits(readFileSync(path.join(inputDirectory, CREDITS_FILE_NAME)));
  // macOS decomposes accents in file names, and writes a hidden "._" twin on foreign volumes.
  const pathsByName = new Map(
    readdirSync(inputDirectory)
      .filter((name) => /^[^.].*\.jpe?g$/i.test(name))
      .map((name) => [name.normalize(), path.join(inputDirectory, name)])
  );
  const errors = [...pathsByName.keys()]
    .filter((name) => !credits.some(({ file }) => file === name))
    .map((name) => `file "${name}" has no row in ${CREDITS_FILE_NAME}`);

  const photographs: ResolvedPhotograph[] = [];
  for (const credit of credits) {
    try {
      const photograph = await resolveCredit(credit, pathsByName.get(credit.file), species);
      const isRepeated = photographs.some(
        ({ record, sourcePath }) =>
          record.id === photograph.record.id || sourcePath === photograph.sourcePath
      );
      if (isRepeated)
        throw new Error(`file "${credit.file}" repeats the picture of an earlier row`);
      photographs.push(photograph);
    } catch (error) {
      errors.push(`row ${credit.rowNumber}: ${(error as Error).message}`);
    }
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return photographs;
}
