import * as z from 'zod/mini';

import { findNoteTextError } from '@/entities/note/model';
import { findNameError } from '@/entities/poi/model';

import { BackupError } from './backup-error';

export const FORMAT_NAME = 'boletarium-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const RECORDS_ENTRY_NAME = 'records.json';

/** The zip format without its 64-bit extension bounds the first two. */
export const BACKUP_LIMITS = {
  archiveByteCount: 4e9,
  entryCount: 65_000,
  entryByteCount: 100e6
};

export const getPhotoEntryName = (fileName: string) => `photos/${fileName}`;
export const getTrackEntryName = (trackIndex: number) => `tracks/${trackIndex}.json`;

const id = z.string().check(z.minLength(1));
const optionalId = z.nullable(id);
const time = z.int().check(z.gte(-8.64e15), z.lte(8.64e15));
const lat = z.number().check(z.gte(-90), z.lte(90));
const lon = z.number().check(z.gte(-180), z.lte(180));
const name = z.string().check(
  z.minLength(1),
  z.refine((text) => findNameError(text) !== 'tooLong')
);
const noteText = z.string().check(z.refine((text) => findNoteTextError(text) !== 'tooLong'));
const accuracyM = z.nullable(z.number());
const optionalPosition = { lat: z.nullable(lat), lon: z.nullable(lon) };
const ownerLinks = { speciesId: optionalId, poiId: optionalId, sessionId: optionalId };
const editTimes = { createdAt: time, updatedAt: time };

export const manifestSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

export const recordsSchema = z.object({
  pois: z.array(
    z.object({
      id,
      kind: z.enum(['find', 'car', 'start']),
      name,
      lat,
      lon,
      accuracyM,
      speciesIds: z.array(id),
      ...editTimes
    })
  ),
  identificationSessions: z.array(
    z.object({
      id,
      answers: z.record(z.string(), z.string()),
      topResults: z.array(z.object({ speciesId: id, score: z.number() })),
      chosenSpeciesId: optionalId,
      poiId: optionalId,
      ...optionalPosition,
      accuracyM,
      ...editTimes
    })
  ),
  notes: z.array(z.object({ id, ...ownerLinks, text: noteText, ...editTimes })),
  userPhotos: z.array(
    z.object({
      id,
      ...ownerLinks,
      fileUri: z.string(),
      takenAt: time,
      updatedAt: time,
      ...optionalPosition
    })
  ),
  favourites: z.array(z.object({ speciesId: id, addedAt: time })),
  tracks: z.array(
    z.object({
      id,
      name,
      startPoiId: optionalId,
      distanceM: z.number(),
      startedAt: time,
      endedAt: time,
      updatedAt: time
    })
  ),
  quizResults: z.array(
    z.object({
      id,
      level: z.int().check(z.gte(1), z.lte(5)),
      score: z.int().check(z.gte(0), z.lte(10)),
      correctSpeciesIds: z.array(id),
      missedSpeciesIds: z.array(id),
      playedAt: time
    })
  )
});

export const segmentsSchema = z.array(z.array(z.object({ timestamp: z.nullable(time), lat, lon })));

export type BackupRecords = z.infer<typeof recordsSchema>;

/** The merge would drop one of two rows with one id, and deleting a photo deletes its file. */
export function assertUniqueKeys({ favourites: _favourites, ...tables }: BackupRecords): void {
  const keys = [
    ...Object.entries(tables).flatMap(([table, rows]) => rows.map((row) => `${table}/${row.id}`)),
    ...tables.userPhotos.map(({ fileUri }) => getPhotoEntryName(fileUri))
  ];
  const duplicateCount = keys.length - new Set(keys).size;
  if (duplicateCount > 0) {
    throw new BackupError('damaged', `the records have ${duplicateCount} duplicate ids or files`);
  }
}

/** Accepts only plain segments, so that no name resolves outside the photo directory. */
export function assertSafeEntryName(entryName: string): void {
  const hasUnsafeSegment = entryName.split('/').some((segment) => /^\.\.?$/.test(segment));
  if (hasUnsafeSegment || /^\/|[\\:%]/.test(entryName)) {
    throw new BackupError('unsafePath', `entryName "${entryName}" leaves its directory`);
  }
}

export function assertSafeFileName(fileName: string): void {
  if (!/^[\w-]+\.jpg$/.test(fileName)) {
    throw new BackupError(
      'unsafePath',
      `fileName must be a plain JPEG name, received "${fileName}"`
    );
  }
}
