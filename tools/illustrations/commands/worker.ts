import sharp from 'sharp';
import { runRenderJob, type RenderJob } from './render-job';

export type JobResult = { byteCount: number; cpuSeconds: number } | { error: string };

async function measureJob(job: RenderJob): Promise<JobResult> {
  const startUsage = process.cpuUsage();
  try {
    const byteCount = await runRenderJob(job);
    const { user, system } = process.cpuUsage(startUsage);
    return { byteCount, cpuSeconds: (user + system) / 1e6 };
  } catch (error) {
    return { error: error instanceof Error ? (error.stack ?? error.message) : String(error) };
  }
}

sharp.concurrency(1);
process.on('message', async (job: RenderJob) => process.send?.(await measureJob(job)));
