import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { assembleContent } from './assembly/assemble-content';
import { renderIndexModule } from './assembly/index-module';
import { reportErrors } from './content-error';
import { EDITIONS } from './editions';
import { computeInputHash } from './input-hash';
import { resolveRepositoryPath } from './paths';
import { readContentSources } from './records/read-records';
import { findMissingImageErrors, findPhotographErrors } from './validation/images';
import { validateSources } from './validation/validate-sources';

const HASH_FILE = 'generated/content-inputs.sha256';

function hasFile(file: string): boolean {
  return existsSync(resolveRepositoryPath(file));
}

/** Writes through a rename, so that a running bundler never reads a partial file. */
function writeOutputFile(file: string, text: string): void {
  const outputPath = resolveRepositoryPath(file);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, outputPath);
}

function isUpToDate(inputHash: string): boolean {
  const outputFiles = EDITIONS.flatMap((edition) => [
    `generated/${edition}/content.json`,
    `generated/${edition}/index.ts`
  ]);
  return (
    [HASH_FILE, ...outputFiles].every(hasFile) &&
    readFileSync(resolveRepositoryPath(HASH_FILE), 'utf8') === inputHash
  );
}

function buildContent(inputHash: string): void {
  const { sources, errors } = readContentSources();
  errors.push(
    ...validateSources(sources),
    ...findMissingImageErrors(sources, hasFile),
    ...findPhotographErrors(sources, hasFile)
  );
  if (errors.length > 0) return reportErrors(errors);

  for (const edition of EDITIONS) {
    const content = assembleContent(sources, edition);
    writeOutputFile(`generated/${edition}/content.json`, JSON.stringify(content));
    writeOutputFile(`generated/${edition}/index.ts`, renderIndexModule(content));
    console.log(`${edition} ${content.version}: ${content.species.length} species`);
  }
  writeOutputFile(HASH_FILE, inputHash);
}

const inputHash = computeInputHash();
if (isUpToDate(inputHash)) console.log('Content is up to date.');
else buildContent(inputHash);
