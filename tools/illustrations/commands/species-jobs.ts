import { getBundledViews, type BundledView } from '../views';
import type { IllustratedRecord } from './read-records';
import type { RenderJob } from './render-job';

const LITE_SIZE = { width: 1200, maximumBytes: 48_000 };
const FULL_SIZE = { width: 960, maximumBytes: 35_000 };
const THUMBNAIL = { width: 400, quality: 58, maximumBytes: 9_900 };
const QUALITIES: Record<BundledView, number> = { habit: 46, section: 76, pores: 40, underside: 50 };

export function createSpeciesJobs(record: IllustratedRecord): RenderJob[] {
  const { id, morphology, traits } = record;
  const size = record.edition === 'lite' ? LITE_SIZE : FULL_SIZE;
  return getBundledViews(record).map((view) => ({
    name: `${id}-${view}`,
    options: { record: { id, morphology, traits }, view, width: size.width },
    outputs: [
      { path: `species/${id}-${view}.webp`, quality: QUALITIES[view], ...size },
      ...(view === 'habit' ? [{ path: `species/${id}-thumbnail.webp`, ...THUMBNAIL }] : [])
    ]
  }));
}
