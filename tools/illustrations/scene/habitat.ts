import type { Traits } from '../morphology/parts';
import type { LeafKind } from './leaves';

export type LitterKind = 'moss' | 'grass' | 'pine' | 'spruce' | LeafKind;

const LITTER_BY_HOST: Record<string, LitterKind> = {
  oak: 'oak',
  beech: 'beech',
  birch: 'birch',
  pine: 'pine',
  spruce: 'spruce'
};

/** Litter of the first host trees in traits, the dominant kind first. */
export function getLitterKinds(traits: Traits): LitterKind[] {
  const hosts = traits['host-tree'] ?? [];
  if (hosts[0] === 'grassland') return ['grass', 'moss'];
  return [...hosts.slice(0, 2).flatMap((host) => LITTER_BY_HOST[host] ?? []), 'moss'];
}
