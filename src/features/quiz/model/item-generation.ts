import { isPoisonous } from '@/entities/species/model';
import type { Catalog, QuizItem, Species } from '@/shared/content';
import { createSeededRandom, shuffleItems, type RandomSource } from '@/shared/lib';

import { findExcludingCriterion, type Clue } from './clues';
import { LEVEL_DESIGNS, type ClueKind, type LevelDesign } from './level-designs';
import { QUIZ_LEVELS, type QuizLevel } from './levels';
import { getSimilarity } from './similarity';

const DISTRACTOR_COUNT = 3;
/** A detail that more of the pool shares, such as "no ring", teaches nothing. */
const MAX_DETAIL_SHARE = 0.3;

/** Deterministic: the same catalog gives the same items. */
export function generateQuizItems(catalog: Catalog): QuizItem[] {
  return QUIZ_LEVELS.flatMap((level) =>
    generateLevelItems(catalog, level).map((item, index) => ({
      id: `${level}-${index}`,
      level,
      ...item
    }))
  );
}

function generateLevelItems(catalog: Catalog, level: QuizLevel) {
  const design = LEVEL_DESIGNS[level];
  const getRandom = createSeededRandom(level);
  const pool = selectPool(catalog, design);

  return pool.flatMap((species) => {
    const neighbors = pool
      .filter((other) => other !== species)
      .map((other) => ({ other, similarity: getSimilarity(catalog, species, other) }))
      .sort((first, second) => second.similarity - first.similarity)
      .map(({ other }) => other);

    return Array.from({ length: design.itemsPerSpecies }).flatMap(() => {
      for (const kind of shuffleItems(design.clueKinds, getRandom)) {
        const clue = createClue(catalog, species, kind, pool, getRandom);
        if (!clue) continue;
        const excluded = neighbors.filter(({ id }) => findExcludingCriterion(catalog, clue, id));
        if (excluded.length < DISTRACTOR_COUNT) continue;
        const distractorIds = pickDistractorIds(species, excluded, design, getRandom);
        return [{ ...clue, distractorIds }];
      }
      return [];
    });
  });
}

function selectPool(catalog: Catalog, design: LevelDesign): Species[] {
  const commonSpecies = [...catalog.species]
    .sort((first, second) => second.franceRecordCount - first.franceRecordCount)
    .slice(0, design.poolSize);
  if (!design.hasDangerousConfusions) return commonSpecies;
  const dangerousLookAlikes = commonSpecies
    .filter(({ edibility }) => edibility === 'edible')
    .flatMap(({ lookAlikeIds }) => lookAlikeIds.map(catalog.getSpecies).filter(isPoisonous));
  return [...new Set([...commonSpecies, ...dangerousLookAlikes])];
}

function createClue(
  catalog: Catalog,
  { id: correctSpeciesId }: Species,
  kind: ClueKind,
  pool: Species[],
  getRandom: RandomSource
): Clue | undefined {
  if (kind !== 'detail') {
    const photo = catalog
      .getPhotos(correctSpeciesId)
      .find(({ view, localAsset }) => view === kind && localAsset !== undefined);
    return photo && { correctSpeciesId, photoId: photo.id };
  }
  for (const { id: criterionId } of shuffleItems(catalog.criteria, getRandom)) {
    const [answerId] = catalog.getTraitValues(correctSpeciesId, criterionId);
    if (answerId === undefined) continue;
    const poolValues = pool
      .map(({ id }) => catalog.getTraitValues(id, criterionId))
      .filter((values) => values.length > 0);
    const sharingCount = poolValues.filter((values) => values.includes(answerId)).length;
    if (sharingCount <= poolValues.length * MAX_DETAIL_SHARE) {
      return { correctSpeciesId, criterionId, answerId };
    }
  }
  return undefined;
}

/** `candidates` are ordered from most to least similar. */
function pickDistractorIds(
  species: Species,
  candidates: Species[],
  { similarityRange: [start, end], hasDangerousConfusions }: LevelDesign,
  getRandom: RandomSource
): string[] {
  const startIndex = Math.min(
    Math.floor(start * candidates.length),
    candidates.length - DISTRACTOR_COUNT
  );
  const endIndex = Math.max(Math.ceil(end * candidates.length), startIndex + DISTRACTOR_COUNT);
  const distractors = shuffleItems(candidates.slice(startIndex, endIndex), getRandom);
  const confusion = candidates.find((other) => isDangerousConfusion(species, other));
  if (hasDangerousConfusions && confusion) distractors.unshift(confusion);
  return [...new Set(distractors)].slice(0, DISTRACTOR_COUNT).map(({ id }) => id);
}

export function isDangerousConfusion(species: Species, other: Species): boolean {
  const pair = [species, other];
  return (
    species.lookAlikeIds.includes(other.id) &&
    pair.some(isPoisonous) &&
    pair.some(({ edibility }) => edibility === 'edible')
  );
}
