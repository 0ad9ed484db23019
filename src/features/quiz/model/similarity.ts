import type { Catalog, Species } from '@/shared/content';
import { getRequired, groupBy, memoizeByObject } from '@/shared/lib';

const getTraitTokens = memoizeByObject((catalog: Catalog) => {
  const traitsBySpecies = groupBy(catalog.speciesTraits, ({ speciesId }) => speciesId);
  return new Map(
    [...traitsBySpecies].map(([speciesId, traits]) => [
      speciesId,
      new Set(traits.flatMap((trait) => trait.answerIds.map((id) => `${trait.criterionId}=${id}`)))
    ])
  );
});

/** The Jaccard index of the two species' trait values, plus 1 for declared look-alikes. */
export function getSimilarity(catalog: Catalog, species: Species, other: Species): number {
  const tokens = getRequired(getTraitTokens(catalog), species.id);
  const otherTokens = getRequired(getTraitTokens(catalog), other.id);
  let sharedCount = 0;
  for (const token of tokens) if (otherTokens.has(token)) sharedCount++;
  const jaccardIndex = sharedCount / (tokens.size + otherTokens.size - sharedCount);
  return jaccardIndex + (species.lookAlikeIds.includes(other.id) ? 1 : 0);
}
