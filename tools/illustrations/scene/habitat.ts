import type { Traits } from '../morphology/parts';
import type { LeafKind } from './leaves';

export type NeedleKind = 'pine' | 'spruce' | 'larch';
export type LitterKind = 'moss' | 'grass' | NeedleKind | LeafKind;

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

/** Litter of the first two host trees in traits, the dominant kind first. */
export function getLitterKinds(traits: Traits): LitterKind[] {
  const [primary, secondary] = (traits['host-tree'] ?? []).map((host) => LITTER_BY_HOST[host]);
  if (!primary) return ['moss'];
  if (!secondary || primary[0] === 'grass') return [...primary];
  return [...new Set([primary[0], secondary[0], primary[1], secondary[1]])];
}
