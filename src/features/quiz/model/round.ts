import type { QuizItem } from '@/shared/content';
import { groupBy, pickRandom, shuffleItems, type RandomSource } from '@/shared/lib';

import { ROUND_LENGTH, type QuizLevel } from './levels';

/** Added to a species' weight of 1 for each open miss. */
const WEIGHT_PER_MISS = 4;
const MAX_WEIGHTED_MISS_COUNT = 3;

export interface QuizQuestion {
  item: QuizItem;
  choiceIds: string[];
  chosenSpeciesId?: string;
}

/** Draws different species, favouring those in `missCounts`, and one item for each. */
export function drawQuestions(
  items: QuizItem[],
  level: QuizLevel,
  missCounts: ReadonlyMap<string, number>,
  getRandom: RandomSource
): QuizQuestion[] {
  const levelItems = items.filter((item) => item.level === level);
  const itemsBySpecies = [...groupBy(levelItems, (item) => item.correctSpeciesId)];
  const getWeight = ([speciesId]: [string, QuizItem[]]) =>
    1 + WEIGHT_PER_MISS * Math.min(missCounts.get(speciesId) ?? 0, MAX_WEIGHTED_MISS_COUNT);

  const drawn = shuffleItems(itemsBySpecies, getRandom, getWeight).slice(0, ROUND_LENGTH);
  return shuffleItems(drawn, getRandom).map(([speciesId, speciesItems]) => {
    const item = pickRandom(speciesItems, getRandom);
    return { item, choiceIds: shuffleItems([speciesId, ...item.distractorIds], getRandom) };
  });
}

export function isAnsweredCorrectly({ item, chosenSpeciesId }: QuizQuestion): boolean {
  return chosenSpeciesId === item.correctSpeciesId;
}

export function summarizeQuestions(questions: QuizQuestion[]) {
  const getSpeciesIds = (isCorrect: boolean) =>
    questions
      .filter((question) => isAnsweredCorrectly(question) === isCorrect)
      .map(({ item }) => item.correctSpeciesId);
  const correctSpeciesIds = getSpeciesIds(true);
  return {
    score: correctSpeciesIds.length,
    correctSpeciesIds,
    missedSpeciesIds: getSpeciesIds(false)
  };
}
