import type { schema } from '@/shared/database';

export type QuizResult = typeof schema.quizResults.$inferSelect;

/** Undefined for a level that was never finished. */
export function getBestScore(results: QuizResult[], level: number): number | undefined {
  const scores = results.filter((result) => result.level === level).map(({ score }) => score);
  return scores.length > 0 ? Math.max(...scores) : undefined;
}

/** Counts each species' misses; each later right answer cancels one. Expects oldest first. */
export function countOpenMisses(results: QuizResult[]): Map<string, number> {
  const missCounts = new Map<string, number>();
  const addMisses = (speciesId: string, change: number) =>
    missCounts.set(speciesId, Math.max((missCounts.get(speciesId) ?? 0) + change, 0));
  for (const { correctSpeciesIds, missedSpeciesIds } of results) {
    for (const speciesId of correctSpeciesIds) addMisses(speciesId, -1);
    for (const speciesId of missedSpeciesIds) addMisses(speciesId, 1);
  }
  return missCounts;
}
