import type { Species } from '@/shared/content';

export function isPoisonous(species: Species): boolean {
  return species.edibility === 'toxic' || species.edibility === 'deadly';
}
