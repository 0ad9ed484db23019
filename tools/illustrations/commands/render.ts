import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createAnswerJob, listAnswerExamples } from './answer-jobs';
import { computeHash, readManifest, updateManifest } from './manifest';
import { MANIFEST_PATH, OUTPUT_DIRECTORY } from './paths';
import { listRecordPaths, readRecord } from './read-records';
import type { RenderJob } from './render-job';
import { createSpeciesJobs } from './species-jobs';
import { runJobsInParallel } from './worker-pool';

const VIEW_NAMES = ['habit', 'section', 'pores', 'underside'];

function reportFailure(name: string, error: unknown): void {
  console.error(`${name} failed: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}

/** An invalid record is reported and skipped, so that it does not block the other illustrations. */
function tryCreateJobs(name: string, createJobs: () => RenderJob[]): RenderJob[] {
  try {
    return createJobs();
  } catch (error) {
    reportFailure(name, error);
    return [];
  }
}

function listJobs(namePattern: RegExp): RenderJob[] {
  const recordPaths = listRecordPaths();
  const speciesJobs = [...recordPaths]
    .filter(([id]) => VIEW_NAMES.some((view) => namePattern.test(`${id}-${view}`)))
    .flatMap(([id, path]) => tryCreateJobs(id, () => createSpeciesJobs(readRecord(path))));
  const answerJobs = listAnswerExamples()
    .filter(({ name }) => namePattern.test(name))
    .flatMap((example) =>
      tryCreateJobs(example.name, () => [createAnswerJob(example, recordPaths)])
    );
  return [...speciesJobs, ...answerJobs].filter(({ name }) => namePattern.test(name));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { jobs: { type: 'string' }, force: { type: 'boolean' } }
});
const workerCount = Number(values.jobs ?? Math.ceil(availableParallelism() / 2));
if (!Number.isInteger(workerCount) || workerCount < 1)
  throw new RangeError(`--jobs must be a positive integer, received ${values.jobs}`);

const manifest = readManifest(MANIFEST_PATH);
const isCurrent = (job: RenderJob) =>
  manifest[job.name] === computeHash(job) &&
  job.outputs.every(({ path }) => existsSync(join(OUTPUT_DIRECTORY, path)));
const jobs = listJobs(new RegExp(positionals[0] ?? ''));
const pendingJobs = jobs.filter((job) => values.force || !isCurrent(job));
console.log(`${pendingJobs.length} to render, ${jobs.length - pendingJobs.length} up to date`);

let finishedCount = 0;
await runJobsInParallel(pendingJobs, workerCount, async (job, result) => {
  const progress = `[${++finishedCount}/${pendingJobs.length}] ${job.name}`;
  if ('error' in result) return reportFailure(progress, result.error);
  await updateManifest(MANIFEST_PATH, job.name, computeHash(job));
  console.log(
    `${progress} ${result.cpuSeconds.toFixed(1)} s ${(result.byteCount / 1000).toFixed(0)} KB`
  );
});
