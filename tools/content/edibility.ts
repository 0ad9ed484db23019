import type { Edibility } from '../../src/shared/content/types';

export const EDIBILITIES_BY_SEVERITY = [
  'edible',
  'unknown',
  'inedible',
  'toxic',
  'deadly'
] as const;

export function getSeverity(edibility: Edibility): number {
  return EDIBILITIES_BY_SEVERITY.indexOf(edibility);
}

export function isPoisonous(edibility: string): boolean {
  return edibility === 'toxic' || edibility === 'deadly';
}
