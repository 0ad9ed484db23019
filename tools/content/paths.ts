import { readdirSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveRepositoryPath(relativePath: string): string {
  return path.resolve(REPOSITORY_DIRECTORY, relativePath);
}

/** Returns the path relative to the repository, with forward slashes on every platform. */
export function getRelativePath(absolutePath: string): string {
  return path.relative(REPOSITORY_DIRECTORY, absolutePath).replaceAll(path.sep, '/');
}

/** Lists a directory recursively, as sorted paths relative to the repository. */
export function listFiles(directory: string, extension: string): string[] {
  const absoluteDirectory = resolveRepositoryPath(directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((entry) => entry.endsWith(extension))
    .map((entry) => getRelativePath(path.join(absoluteDirectory, entry)))
    .sort();
}

export function getSpeciesFile(speciesId: string): string {
  return `content/species/${speciesId.split('-')[0]}/${speciesId}.yaml`;
}

export function getCriterionFile(criterionId: string): string {
  return `content/criteria/${criterionId}.yaml`;
}
