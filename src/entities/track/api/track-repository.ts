import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import { assertValidName } from '@/entities/poi/model';
import { resolveOwnerLinks } from '@/entities/record-owner/model';
import {
  containsWord,
  getSearchWords,
  orderNewestFirst,
  schema,
  type Orm
} from '@/shared/database';
import { groupBy } from '@/shared/lib';

import type { Track, TrackPoint, TrackWithSegments } from '../model/track';

const { trackPoints, tracks } = schema;

const INSERT_BATCH_SIZE = 5000;

type IndexedTrackPoint = TrackPoint & { segmentIndex: number };

/** Newest first, the track in progress included. */
export async function listTracks(orm: Orm, condition?: SQL): Promise<Track[]> {
  return orm
    .select()
    .from(tracks)
    .where(condition)
    .orderBy(...orderNewestFirst(tracks.startedAt));
}

export function searchSavedTracks(orm: Orm, searchText: string): Promise<Track[]> {
  const conditions = getSearchWords(searchText).map((word) => containsWord(tracks.name, word));
  return listTracks(orm, and(isNotNull(tracks.endedAt), ...conditions));
}

export async function findTrack(orm: Orm, id: string): Promise<Track | null> {
  const [track] = await orm.select().from(tracks).where(eq(tracks.id, id));
  return track ?? null;
}

export async function findActiveTrack(orm: Orm): Promise<Track | null> {
  const [track] = await orm
    .select()
    .from(tracks)
    .where(isNull(tracks.endedAt))
    .orderBy(desc(tracks.startedAt))
    .limit(1);
  return track ?? null;
}

export async function listTrackSegments(orm: Orm, trackId: string): Promise<TrackPoint[][]> {
  const { segmentIndex, timestamp, lat, lon } = trackPoints;
  // Raw rows, because mapping 50,000 of them through Drizzle blocks the JavaScript thread.
  const rows = await orm.values<[number, number | null, number, number]>(
    sql`select ${segmentIndex}, ${timestamp}, ${lat}, ${lon} from ${trackPoints}
      where ${trackPoints.trackId} = ${trackId} order by ${trackPoints.id}`
  );
  return [...groupBy(rows, (row) => row[0]).values()].map((segmentRows) =>
    segmentRows.map((row) => ({ timestamp: row[1], lat: row[2], lon: row[3] }))
  );
}

export async function insertTrackPoints(orm: Orm, trackId: string, points: IndexedTrackPoint[]) {
  for (let offset = 0; offset < points.length; offset += INSERT_BATCH_SIZE) {
    const rows = points
      .slice(offset, offset + INSERT_BATCH_SIZE)
      .map(({ segmentIndex, timestamp, lat, lon }) => [segmentIndex, timestamp, lat, lon]);
    await orm.run(
      sql`insert into ${trackPoints} (track_id, segment_index, timestamp, lat, lon)
        select ${trackId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3
        from json_each(${JSON.stringify(rows)}) order by key`
    );
  }
}

/** Returns false, and changes nothing, when a track with this id exists. */
export async function insertTrack(orm: Orm, { track, segments }: TrackWithSegments) {
  assertValidName(track.name);
  const insertedRows = await orm
    .insert(tracks)
    .values({ ...track, startPoiId: resolveOwnerLinks({ poiId: track.startPoiId }).poiId })
    .onConflictDoNothing()
    .returning({ id: tracks.id });
  if (insertedRows.length === 0) return false;
  const points = segments.flatMap((segment, segmentIndex) =>
    segment.map((point) => ({ ...point, segmentIndex }))
  );
  await insertTrackPoints(orm, track.id, points);
  return true;
}

export async function updateTrack(orm: Orm, id: string, changes: Partial<Omit<Track, 'id'>>) {
  if (changes.name !== undefined) assertValidName(changes.name);
  await orm.update(tracks).set(changes).where(eq(tracks.id, id));
  return null;
}

export async function deleteTrack(orm: Orm, id: string): Promise<TrackWithSegments | null> {
  const segments = await listTrackSegments(orm, id);
  const [track] = await orm.delete(tracks).where(eq(tracks.id, id)).returning();
  return track ? { track, segments } : null;
}
