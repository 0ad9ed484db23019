import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordOwner } from '@/entities/record-owner';
import { personalDataDeleted } from '@/shared/store';

export interface NoteDraft {
  /** Set when the draft edits a saved note. */
  noteId?: string;
  owner: RecordOwner;
  text: string;
}

/** By `getDraftKey`. */
export type NoteDrafts = Record<string, NoteDraft>;

/** There is one draft per saved note, and one new note per owner. */
export function getDraftKey({ noteId, owner }: Omit<NoteDraft, 'text'>): string {
  return noteId ?? ['new', owner.speciesId, owner.poiId, owner.sessionId].join(':');
}

const initialState: NoteDrafts = {};

export const noteDraftsSlice = createSlice({
  name: 'noteDrafts',
  initialState,
  reducers: {
    setNoteDraft(state, { payload }: PayloadAction<NoteDraft>) {
      state[getDraftKey(payload)] = payload;
    },
    deleteNoteDraft(state, { payload: draftKey }: PayloadAction<string>) {
      delete state[draftKey];
    },
    restoreNoteDrafts: (_state, { payload }: PayloadAction<NoteDrafts>) => payload
  },
  extraReducers: (builder) => builder.addCase(personalDataDeleted, () => initialState)
});

export const { deleteNoteDraft, restoreNoteDrafts, setNoteDraft } = noteDraftsSlice.actions;
