import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QuizLevel, QuizQuestion } from '../model';

export interface QuizRound {
  /** Becomes the id of the result, so that saving twice adds one row. */
  id: string;
  level: QuizLevel;
  questions: QuizQuestion[];
  /** Equals the number of questions once the summary is shown. */
  questionIndex: number;
}

export const quizSlice = createSlice({
  name: 'quiz',
  initialState: { round: null as QuizRound | null },
  reducers: {
    startRound(state, { payload }: PayloadAction<Omit<QuizRound, 'questionIndex'>>) {
      state.round = { ...payload, questionIndex: 0 };
    },
    chooseSpecies({ round }, { payload }: PayloadAction<string>) {
      const question = round?.questions[round.questionIndex];
      if (question) question.chosenSpeciesId ??= payload;
    },
    showNextQuestion({ round }) {
      if (round?.questions[round.questionIndex]?.chosenSpeciesId) round.questionIndex++;
    }
  },
  selectors: { selectRound: (state) => state.round }
});

export const { chooseSpecies, showNextQuestion, startRound } = quizSlice.actions;
export const { selectRound } = quizSlice.selectors;
