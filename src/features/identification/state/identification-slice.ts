import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { personalDataDeleted } from '@/shared/store';

import type { Answers } from '../model';

export interface IdentificationState {
  answers: Answers;
  /** The question that the user opened; null lets the engine choose. */
  openedCriterionId: string | null;
  /** Id of the saved session that holds exactly these answers; read it with `useSavedSessionId`. */
  savedSessionId: string | null;
}

const initialState: IdentificationState = {
  answers: {},
  openedCriterionId: null,
  savedSessionId: null
};

export const identificationSlice = createSlice({
  name: 'identification',
  initialState,
  reducers: {
    answerCriterion(state, { payload }: PayloadAction<{ criterionId: string; answerId: string }>) {
      if (state.answers[payload.criterionId] !== payload.answerId) state.savedSessionId = null;
      state.answers[payload.criterionId] = payload.answerId;
      state.openedCriterionId = null;
    },
    openCriterion(state, { payload }: PayloadAction<string>) {
      state.openedCriterionId = payload;
    },
    markIdentificationSaved(state, { payload }: PayloadAction<string>) {
      state.savedSessionId = payload;
    },
    restoreIdentification: (_state, { payload }: PayloadAction<Partial<IdentificationState>>) => ({
      ...initialState,
      ...payload
    }),
    restartIdentification: () => initialState
  },
  extraReducers: (builder) => builder.addCase(personalDataDeleted, () => initialState)
});

export const {
  answerCriterion,
  markIdentificationSaved,
  openCriterion,
  restartIdentification,
  restoreIdentification
} = identificationSlice.actions;
export const selectIdentification = identificationSlice.selectSlice;
