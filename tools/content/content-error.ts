import { existsSync } from 'node:fs';
import path from 'node:path';

import { getRelativePath, getSpeciesFile } from './paths';

export interface ContentError {
  /** Relative to the repository. */
  file: string;
  field: string;
  value: unknown;
  message: string;
  /** The other file of an error about a pair of species. */
  relatedFile?: string;
}

const MAX_VALUE_LENGTH = 100;

export function createSpeciesError(
  species: { id: string },
  field: string,
  value: unknown,
  message: string
): ContentError {
  return { file: getSpeciesFile(species.id), field, value, message };
}

export function formatError({ file, field, value, message }: ContentError): string {
  const text = JSON.stringify(value) ?? 'undefined';
  const excerpt = text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}...` : text;
  return `${file}: ${field} = ${excerpt}: ${message}`;
}

/** Keeps the errors that concern one of `targetPaths` (files or directories); all if it is empty. */
export function filterErrors(errors: ContentError[], targetPaths: string[]): ContentError[] {
  if (targetPaths.length === 0) return errors;
  const prefixes = targetPaths.map((targetPath) => {
    if (!existsSync(targetPath)) throw new Error(`path does not exist: ${targetPath}`);
    return path.posix.join('/', getRelativePath(path.resolve(targetPath)), '/');
  });
  const isTarget = (file?: string) => prefixes.some((prefix) => `/${file}/`.startsWith(prefix));
  return errors.filter((error) => isTarget(error.file) || isTarget(error.relatedFile));
}

/** Prints the errors grouped by file, and sets a failing exit code when there is any. */
export function reportErrors(errors: ContentError[]): void {
  for (const line of errors.map(formatError).sort()) console.error(line);
  console.log(`Content errors: ${errors.length}`);
  if (errors.length > 0) process.exitCode = 1;
}
