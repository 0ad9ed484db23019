import { generateQuizItems } from '@/features/quiz/model';
import { createCatalog, type ContentData, type QuizItem } from '@/shared/content';

export function assembleQuizItems(source: Omit<ContentData, 'version' | 'quizItems'>): QuizItem[] {
  return generateQuizItems(createCatalog({ ...source, version: '', quizItems: [] }));
}
