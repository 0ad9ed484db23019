import type { Catalog, Edibility, Species } from '@/shared/content';
import { groupBy } from '@/shared/lib';

export const HOST_TREE_CRITERION_ID = 'host-tree';

/** An absent property does not filter. */
export interface SpeciesFilters {
  isFavourite?: true;
  /** From 1 to 12. */
  fruitingMonth?: number;
  edibility?: Edibility;
  genus?: string;
  /** An answer id of the host-tree criterion. */
  hostTreeId?: string;
}

export function filterSpecies(
  speciesList: readonly Species[],
  { isFavourite, fruitingMonth, edibility, genus, hostTreeId }: SpeciesFilters,
  { catalog, favouriteIds }: { catalog: Catalog; favouriteIds: ReadonlySet<string> }
): Species[] {
  return speciesList.filter(
    (species) =>
      (!isFavourite || favouriteIds.has(species.id)) &&
      (!fruitingMonth || species.fruitingMonths.includes(fruitingMonth)) &&
      (!edibility || species.edibility === edibility) &&
      (!genus || species.genus === genus) &&
      (!hostTreeId ||
        catalog.getTraitValues(species.id, HOST_TREE_CRITERION_ID).includes(hostTreeId))
  );
}

/** In the order in which the genera first occur in `speciesList`. */
export function countSpeciesByGenus(speciesList: readonly Species[]) {
  return [...groupBy(speciesList, (species) => species.genus)].map(([genus, genusSpecies]) => ({
    genus,
    speciesCount: genusSpecies.length
  }));
}

export function hasActiveFilter(filters: SpeciesFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
