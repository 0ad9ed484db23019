import type { PictureView } from '@/shared/content';

import type { QuizLevel } from './levels';

export type ClueKind = PictureView | 'detail';

export interface LevelDesign {
  /** The level draws on this many of the most recorded species. */
  poolSize: number;
  clueKinds: ClueKind[];
  itemsPerSpecies: number;
  /** Where distractors come from, as fractions of the pool ordered from most to least similar. */
  similarityRange: [start: number, end: number];
  hasDangerousConfusions: boolean;
}

const CLOSE_UPS: ClueKind[] = ['section', 'pores', 'underside'];

export const LEVEL_DESIGNS: Record<QuizLevel, LevelDesign> = {
  1: {
    poolSize: 36,
    clueKinds: ['habit'],
    itemsPerSpecies: 2,
    similarityRange: [0.5, 1],
    hasDangerousConfusions: false
  },
  2: {
    poolSize: 70,
    clueKinds: ['habit'],
    itemsPerSpecies: 1,
    similarityRange: [0.25, 0.6],
    hasDangerousConfusions: true
  },
  3: {
    poolSize: 100,
    clueKinds: ['habit', ...CLOSE_UPS],
    itemsPerSpecies: 1,
    similarityRange: [0.1, 0.3],
    hasDangerousConfusions: true
  },
  4: {
    poolSize: 180,
    clueKinds: [...CLOSE_UPS, 'detail'],
    itemsPerSpecies: 1,
    similarityRange: [0, 0.12],
    hasDangerousConfusions: true
  },
  5: {
    poolSize: 300,
    clueKinds: [...CLOSE_UPS, 'detail'],
    itemsPerSpecies: 1,
    similarityRange: [0, 0],
    hasDangerousConfusions: true
  }
};
