import * as v from 'valibot';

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

const integer = v.pipe(v.number(), v.safeInteger());
const id = v.pipe(v.string(), v.minLength(1));
const optionalId = v.nullable(id);
const time = v.pipe(integer, v.minValue(-8.64e15), v.maxValue(8.64e15));
const lat = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
const lon = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
const name = v.pipe(
  v.string(),
  v.minLength(1),
  v.check((text) => findNameError(text) !== 'tooLong')
);
const noteText = v.pipe(
  v.string(),
  v.check((text) => findNoteTextError(text) !== 'tooLong')
);
const accuracyM = v.nullable(v.number());
const optionalPosition = { lat: v.nullable(lat), lon: v.nullable(lon) };
const ownerLinks = { speciesId: optionalId, poiId: optionalId, sessionId: optionalId };
const editTimes = { createdAt: time, updatedAt: time };

export const manifestSchema = v.object({ format: v.literal(FORMAT_NAME), version: integer });

export const recordsSchema = v.object({
  pois: v.array(
    v.object({
      id,
      kind: v.picklist(['find', 'car', 'start']),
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
      answers: v.record(v.string(), v.string()),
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
      level: v.pipe(integer, v.minValue(1), v.maxValue(5)),
      score: v.pipe(integer, v.minValue(0), v.maxValue(10)),
      correctSpeciesIds: v.array(id),
      missedSpeciesIds: v.array(id),
      playedAt: time
    })
  )
});

export const segmentsSchema = v.array(v.array(v.object({ timestamp: v.nullable(time), lat, lon })));

export type BackupRecords = v.InferOutput<typeof recordsSchema>;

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
