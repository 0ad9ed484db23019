import { getBestScore, type QuizResult } from '@/entities/quiz-result/model';

export const QUIZ_LEVELS = [1, 2, 3, 4, 5] as const;
export const ROUND_LENGTH = 10;
export const PASSING_SCORE = 7;

export type QuizLevel = (typeof QUIZ_LEVELS)[number];

export function isLevelUnlocked(results: QuizResult[], level: QuizLevel): boolean {
  return level === 1 || (getBestScore(results, level - 1) ?? 0) >= PASSING_SCORE;
}

export function getNextLevel(level: QuizLevel): QuizLevel | undefined {
  return QUIZ_LEVELS.find((candidate) => candidate === level + 1);
}
