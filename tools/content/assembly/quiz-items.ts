import type { ContentData, QuizItem } from '../../../src/shared/content/types';

export type QuizSource = Pick<ContentData, 'species' | 'criteria' | 'speciesTraits' | 'photos'>;

export function assembleQuizItems(_source: QuizSource): QuizItem[] {
  return [];
}
