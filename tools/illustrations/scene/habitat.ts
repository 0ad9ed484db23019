import type { Ground, Traits } from '../morphology/parts';
import type { LeafKind } from './leaves';

export type BarkKind = 'birch' | 'fissured';
export type NeedleKind = 'pine' | 'spruce' | 'larch';
export type LitterKind = 'moss' | 'grass' | 'wood-chips' | 'sand' | NeedleKind | LeafKind;

/** The fallen leaves or needles of each `host-tree` answer, then its usual ground cover. */
const LITTER_BY_HOST: Record<string, [LitterKind, LitterKind]> = {
  oak: ['oak', 'grass'],
  chestnut: ['chestnut', 'moss'],
  beech: ['beech', 'moss'],
  birch: ['birch', 'moss'],
  poplar: ['poplar', 'grass'],
  hornbeam: ['hornbeam', 'moss'],
  alder: ['alder', 'moss'],
  pine: ['pine', 'moss'],
  spruce: ['spruce', 'moss'],
  larch: ['larch', 'grass'],
  cistus: ['cistus', 'grass'],
  'other-broadleaf': ['willow', 'moss'],
  grassland: ['grass', 'moss']
};

const LITTER_BY_GROUND: Record<Ground, LitterKind[]> = {
  'wood-chips': ['wood-chips'],
  sand: ['sand', 'grass'],
  'bare-soil': []
};

/** Litter of ground, or else of the first two host trees in traits; the dominant kind first. */
export function getLitterKinds(traits: Traits, ground?: Ground): LitterKind[] {
  if (ground) return LITTER_BY_GROUND[ground];
  const [primary, secondary] = (traits['host-tree'] ?? []).map((host) => LITTER_BY_HOST[host]);
  if (!primary) return ['moss'];
  if (!secondary || primary[0] === 'grass') return [...primary];
  return [...new Set([primary[0], secondary[0], primary[1], secondary[1]])];
}

export function getBarkKind(traits: Traits): BarkKind {
  return traits['host-tree']?.[0] === 'birch' ? 'birch' : 'fissured';
}
