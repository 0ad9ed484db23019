import { isNotNull } from 'drizzle-orm';

import { listPois } from '@/entities/poi/model';
import { listTracks, listTrackSegments } from '@/entities/track/model';
import { schema, type Orm } from '@/shared/database';
import { groupBy } from '@/shared/lib';
import {
  TRANSFER_DIRECTORY,
  type FilePath,
  type FileStore,
  type PickedDocument
} from '@/shared/services';
import type { StorageDependencies } from '@/shared/store';

import {
  decodeXml,
  GPX_LIMITS,
  parseGpx,
  serializeGpx,
  type GpxDocument,
  type GpxError,
  type GpxTrack
} from '../model';
import { mergeGpx, type MergeContext, type MergeCounts } from './merge-gpx';

const STAGING_PATH: FilePath = `${TRANSFER_DIRECTORY}/import.gpx`;

export type DefaultNames = Pick<MergeContext, 'defaultPoiName' | 'defaultTrackName'>;
export type GpxImportResult = { counts: MergeCounts } | { error: GpxError };

async function readXml(fileStore: FileStore, path: FilePath, byteCount: number): Promise<string> {
  const reader = await fileStore.openReader(path);
  try {
    return decodeXml(await reader.readChunk(0, byteCount));
  } finally {
    await reader.close();
  }
}

/** Rejects only on a storage failure, and then adds nothing. */
export async function importGpx(
  { database, services }: StorageDependencies,
  document: PickedDocument,
  defaultNames: DefaultNames
): Promise<GpxImportResult> {
  const { fileStore, clock, createId } = services;
  try {
    // Moved before the size check, so that the picker's copy of a refused file is deleted too.
    await fileStore.importFile(document.uri, STAGING_PATH);
    const byteCount = await fileStore.getByteCount(STAGING_PATH);
    if (byteCount > GPX_LIMITS.textLength) {
      return { error: { code: 'fileTooLarge', line: null, value: GPX_LIMITS.textLength } };
    }
    const result = parseGpx(await readXml(fileStore, STAGING_PATH, byteCount));
    if (!result.isValid) return { error: result.error };
    const context = { ...defaultNames, time: clock.getTime(), createId };
    return { counts: await database.write((orm) => mergeGpx(orm, result.document, context)) };
  } finally {
    await fileStore.deleteFile(STAGING_PATH);
  }
}

async function collectDocument(orm: Orm): Promise<GpxDocument> {
  const { notes } = schema;
  const noteRows = await orm
    .select()
    .from(notes)
    .where(isNotNull(notes.poiId))
    .orderBy(notes.createdAt);
  const notesByPoi = groupBy(noteRows, (note) => note.poiId);
  const waypoints = (await listPois(orm)).map(({ id, name, lat, lon, createdAt }) => ({
    name,
    lat,
    lon,
    time: createdAt,
    description:
      notesByPoi
        .get(id)
        ?.map(({ text }) => text)
        .join('\n\n') ?? null
  }));
  const tracks: GpxTrack[] = [];
  for (const { id, name } of await listTracks(orm, isNotNull(schema.tracks.endedAt))) {
    const segments = (await listTrackSegments(orm, id)).map((points) =>
      points.map(({ lat, lon, timestamp }) => ({ lat, lon, time: timestamp }))
    );
    if (segments.length > 0) tracks.push({ name, description: null, segments });
  }
  return { waypoints, routes: [], tracks };
}

/** Shares every point and saved track. Returns false, and shares nothing, when there is none. */
export async function exportGpx(
  { database, services }: StorageDependencies,
  title: string
): Promise<boolean> {
  const document = await database.read(collectDocument);
  if (document.waypoints.length + document.tracks.length === 0) return false;
  const path: FilePath = `${TRANSFER_DIRECTORY}/boletarium.gpx`;
  await services.fileStore.writeText(path, serializeGpx(document));
  await services.fileSharing.shareFile(path, { mimeType: 'application/gpx+xml', title });
  return true;
}
