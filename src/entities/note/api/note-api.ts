import { OWNER_TAGS, type RecordOwner } from '@/entities/record-owner';
import { OFFSET_PAGING } from '@/shared/database';
import { baseApi, createQueryFn } from '@/shared/store';

import type { Note, NoteWithOwner } from '../model';
import * as repository from './note-repository';

const providesTags = ['Note', ...OWNER_TAGS] as const;
const invalidatesTags = ['Note'] as const;

export const {
  useSearchNotesInfiniteQuery,
  useListOwnerNotesQuery,
  useFindNoteQuery,
  useSaveNoteMutation,
  useDeleteNoteMutation,
  useRestoreNoteMutation
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchNotes: build.infiniteQuery<NoteWithOwner[], string, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      queryFn: createQueryFn(({ database, catalog }, { queryArg, pageParam }) =>
        database.read((orm) => repository.searchNotes(orm, catalog, queryArg, pageParam))
      ),
      providesTags
    }),
    listOwnerNotes: build.query<NoteWithOwner[], RecordOwner>({
      queryFn: createQueryFn(({ database }, owner) =>
        database.read((orm) => repository.listOwnerNotes(orm, owner))
      ),
      providesTags
    }),
    findNote: build.query<NoteWithOwner | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.read((orm) => repository.findNote(orm, id))
      ),
      providesTags
    }),
    saveNote: build.mutation<null, repository.NoteEdit>({
      queryFn: createQueryFn(({ database, services }, edit) =>
        database.write((orm) => repository.saveNote(orm, edit, services.clock.getTime()))
      ),
      invalidatesTags
    }),
    deleteNote: build.mutation<Note | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.write((orm) => repository.deleteNote(orm, id))
      ),
      invalidatesTags
    }),
    restoreNote: build.mutation<null, Note>({
      queryFn: createQueryFn(({ database }, note) =>
        database.write((orm) => repository.restoreNote(orm, note))
      ),
      invalidatesTags
    })
  })
});
