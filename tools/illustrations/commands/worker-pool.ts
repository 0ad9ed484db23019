import { fork } from 'node:child_process';
import type { RenderJob } from './render-job';
import type { JobResult } from './worker';

type ResultListener = (job: RenderJob, result: JobResult) => Promise<void>;

function drainQueue(queue: RenderJob[], onResult: ResultListener): Promise<void> {
  const worker = fork(new URL('./worker.ts', import.meta.url));
  function sendNextJob(): void {
    const job = queue.shift();
    if (!job) return worker.disconnect();
    worker.once('message', (result: JobResult) => onResult(job, result).then(sendNextJob));
    worker.send(job);
  }
  sendNextJob();
  return new Promise((resolve, reject) =>
    worker.once('exit', (code, signal) =>
      code === 0
        ? resolve()
        : reject(new Error(`render worker exited with code ${code} and signal ${signal}`))
    )
  );
}

export async function runJobsInParallel(
  jobs: RenderJob[],
  workerCount: number,
  onResult: ResultListener
): Promise<void> {
  const queue = [...jobs];
  await Promise.all(
    Array.from({ length: Math.min(workerCount, jobs.length) }, () => drainQueue(queue, onResult))
  );
}
