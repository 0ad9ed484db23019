import * as v from '@badrap/valita';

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

function limitRange(type: v.Type<number>, min: number, max: number) {
  return type.assert((value) => value >= min && value <= max, `must be in [${min}, ${max}]`);
}

const integer = v.number().assert(Number.isSafeInteger, 'must be an integer');
const nonEmptyText = v.string().assert((text) => text !== '', 'must not be empty');
const id = nonEmptyText;
const optionalId = id.nullable();
const time = limitRange(integer, -8.64e15, 8.64e15);
const lat = limitRange(v.number(), -90, 90);
const lon = limitRange(v.number(), -180, 180);
const name = nonEmptyText.assert((text) => findNameError(text) !== 'tooLong', 'is too long');
const noteText = v.string().assert((text) => findNoteTextError(text) !== 'tooLong', 'is too long');
const accuracyM = v.number().nullable();
const optionalPosition = { lat: lat.nullable(), lon: lon.nullable() };
const ownerLinks = { speciesId: optionalId, poiId: optionalId, sessionId: optionalId };
const editTimes = { createdAt: time, updatedAt: time };

export const manifestSchema = v.object({ format: v.literal(FORMAT_NAME), version: integer });

export const recordsSchema = v.object({
  pois: v.array(
    v.object({
      id,
      kind: v.union(v.literal('find'), v.literal('car'), v.literal('start')),
      name,
      lat,
      lon,
      accuracyM,
      speciesIds: v.array(id),
      ...editTimes
    })
  ),
  identificationSessions: v.array(
    v.object({
      id,
      answers: v.record(v.string()),
      topResults: v.array(v.object({ speciesId: id, score: v.number() })),
      chosenSpeciesId: optionalId,
      poiId: optionalId,
      ...optionalPosition,
      accuracyM,
      ...editTimes
    })
  ),
  notes: v.array(v.object({ id, ...ownerLinks, text: noteText, ...editTimes })),
  userPhotos: v.array(
    v.object({
      id,
      ...ownerLinks,
      fileUri: v.string(),
      takenAt: time,
      updatedAt: time,
      ...optionalPosition
    })
  ),
  favourites: v.array(v.object({ speciesId: id, addedAt: time })),
  tracks: v.array(
    v.object({
      id,
      name,
      startPoiId: optionalId,
      distanceM: v.number(),
      startedAt: time,
      endedAt: time,
      updatedAt: time
    })
  ),
  quizResults: v.array(
    v.object({
      id,
      level: limitRange(integer, 1, 5),
      score: limitRange(integer, 0, 10),
      correctSpeciesIds: v.array(id),
      missedSpeciesIds: v.array(id),
      playedAt: time
    })
  )
});

export const segmentsSchema = v.array(v.array(v.object({ timestamp: time.nullable(), lat, lon })));

export type BackupRecords = v.Infer<typeof recordsSchema>;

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

/** A foreign key would refuse these records too, but as a write failure. */
export function assertLinksResolve(records: BackupRecords): void {
  const ownedRecords = [...records.notes, ...records.userPhotos];
  assertIdsExist('poiId', records.pois, [
    ...[...ownedRecords, ...records.identificationSessions].map(({ poiId }) => poiId),
    ...records.tracks.map(({ startPoiId }) => startPoiId)
  ]);
  const sessionIds = ownedRecords.map(({ sessionId }) => sessionId);
  assertIdsExist('sessionId', records.identificationSessions, sessionIds);
}

function assertIdsExist(fieldName: string, rows: { id: string }[], linkedIds: (string | null)[]) {
  const rowIds = new Set(rows.map((row) => row.id));
  const missingId = linkedIds.find((linkedId) => linkedId !== null && !rowIds.has(linkedId));
  if (missingId) throw new BackupError('damaged', `no record has the ${fieldName} "${missingId}"`);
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
