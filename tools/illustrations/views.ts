import type { Traits } from './morphology/parts';

export type BundledView = 'habit' | 'section' | 'pores' | 'underside';

interface ViewSource {
  edition: string;
  edibility: string;
  traits: Traits;
}

const EDIBILITIES_WITH_DIAGNOSTIC_VIEW = ['edible', 'toxic', 'deadly'];
const DIAGNOSTIC_VIEWS: Record<string, BundledView> = {
  pores: 'pores',
  gills: 'underside',
  ridges: 'underside',
  spines: 'underside'
};

/** The illustrations of a species that ship inside the app, in display order. */
export function getBundledViews({ edition, edibility, traits }: ViewSource): BundledView[] {
  if (edition === 'lite') return ['habit', 'section', 'pores'];
  if (!EDIBILITIES_WITH_DIAGNOSTIC_VIEW.includes(edibility)) return ['habit'];
  return ['habit', DIAGNOSTIC_VIEWS[traits.hymenophore?.[0] ?? ''] ?? 'section'];
}
