import { copyFileSync, existsSync, mkdirSync } from 'node:fs';

import { getHdPhotographFile, readPhotographRecords } from '../content/records/photograph-record';
import { computeHash, readManifest, updateManifest } from '../illustrations/commands/manifest';
import {
  listRecordPaths,
  readRecord,
  type IllustratedRecord
} from '../illustrations/commands/read-records';
import { runJobsInParallel } from '../illustrations/commands/worker-pool';
import { HD_JPEG_QUALITY } from '../photo-import/hd-format';
import { parseOptions, type BuildOptions } from './options';
import { planIllustrations, type PlannedIllustration } from './plan';
import { getHashesPath, getPicturePath, writeSiteManifest } from './site';

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** An invalid record is reported and skipped, so that it does not block the other species. */
function selectRecords({ speciesPattern, edition }: BuildOptions): IllustratedRecord[] {
  const records: IllustratedRecord[] = [];
  for (const [speciesId, recordPath] of listRecordPaths()) {
    try {
      if (speciesPattern.test(speciesId)) records.push(readRecord(recordPath));
    } catch (error) {
      reportFailure(error);
    }
  }
  return records.filter((record) => edition === 'full' || record.edition === 'lite');
}

async function renderIllustrations(illustrations: PlannedIllustration[], options: BuildOptions) {
  const { outputDirectory, workerCount, isForced } = options;
  const hashesPath = getHashesPath(outputDirectory);
  const hashes = readManifest(hashesPath);
  const jobs = illustrations
    .map(({ remoteKey, options }) => ({
      name: remoteKey,
      options,
      outputs: [{ path: getPicturePath(outputDirectory, remoteKey), jpegQuality: HD_JPEG_QUALITY }]
    }))
    .filter(
      ({ name, options, outputs }) =>
        isForced || hashes[name] !== computeHash(options) || !existsSync(outputs[0].path)
    );
  console.log(`${jobs.length} to render, ${illustrations.length - jobs.length} up to date`);

  let finishedCount = 0;
  await runJobsInParallel(jobs, workerCount, async (job, result) => {
    const progress = `[${++finishedCount}/${jobs.length}] ${job.name}`;
    if ('error' in result) return reportFailure(`${progress} failed: ${result.error}`);
    await updateManifest(hashesPath, job.name, computeHash(job.options));
    console.log(`${progress} ${Math.round(result.byteCount / 1000)} KB`);
  });
}

async function buildSite(options: BuildOptions): Promise<void> {
  const { outputDirectory, speciesPattern, edition } = options;
  const records = selectRecords(options);
  if (records.length === 0) {
    throw new RangeError(`no species id of edition "${edition}" matches ${speciesPattern}`);
  }
  const speciesIds = new Set(records.map(({ id }) => id));
  const illustrations = records.flatMap(planIllustrations);
  const photographs = readPhotographRecords().filter(({ speciesId }) => speciesIds.has(speciesId));
  console.log(
    `${illustrations.length + photographs.length} pictures of ${records.length} species: ` +
      `${illustrations.length} illustrations, ${photographs.length} photographs`
  );
  if (options.isPlanOnly) return;

  mkdirSync(outputDirectory, { recursive: true });
  for (const { id } of photographs) {
    copyFileSync(getHdPhotographFile(id), getPicturePath(outputDirectory, id));
    await updateManifest(getHashesPath(outputDirectory), id, computeHash(id));
  }
  await renderIllustrations(illustrations, options);
  console.log(`${writeSiteManifest(outputDirectory).length} pictures in ${outputDirectory}`);
}

buildSite(parseOptions(process.argv.slice(2))).catch(reportFailure);
