import { count } from 'drizzle-orm';

import { insertPois, listPois, type Poi } from '@/entities/poi/model';
import {
  insertTrack,
  listTrackSegments,
  measureSegments,
  type TrackPoint
} from '@/entities/track/model';
import { schema, type Orm } from '@/shared/database';

import { getPositionKey, getTrackKey } from '../model/fingerprints';
import type { GpxDocument, GpxWaypoint } from '../model/gpx-document';
import { splitNameAndNote } from '../model/imported-text';

const NOTE_BATCH_SIZE = 200;

export interface MergeContext {
  time: number;
  createId: () => string;
  defaultPoiName: string;
  defaultTrackName: string;
}

export interface MergeCounts {
  poiCount: number;
  trackCount: number;
  duplicateCount: number;
}

async function insertNotes(
  orm: Orm,
  notes: { text: string; poiId: string | null }[],
  { time, createId }: MergeContext
) {
  const rows = notes
    .filter(({ text }) => text !== '')
    .map((note) => ({ ...note, id: createId(), createdAt: time, updatedAt: time }));
  for (let offset = 0; offset < rows.length; offset += NOTE_BATCH_SIZE) {
    await orm.insert(schema.notes).values(rows.slice(offset, offset + NOTE_BATCH_SIZE));
  }
}

/** A waypoint exists when a point has its position, and its name or time if it has a name. */
async function mergeWaypoints(orm: Orm, waypoints: GpxWaypoint[], context: MergeContext) {
  const storedKeys = new Set(
    (await listPois(orm)).flatMap((poi) => {
      const key = getPositionKey(poi);
      return [key, `${key}|${poi.name}`, `${key}@${poi.createdAt}`];
    })
  );
  const entries = waypoints.flatMap((waypoint) => {
    const { lat, lon, time } = waypoint;
    const { name, noteText } = splitNameAndNote(waypoint, context.defaultPoiName);
    const key = getPositionKey(waypoint);
    const keys = waypoint.name === null ? [key] : [`${key}|${name}`, `${key}@${time}`];
    if (keys.some((candidate) => storedKeys.has(candidate))) return [];
    const poi: Poi = {
      id: context.createId(),
      kind: 'find',
      name,
      lat,
      lon,
      accuracyM: null,
      speciesIds: [],
      createdAt: time ?? context.time,
      updatedAt: context.time
    };
    return { poi, noteText };
  });
  await insertPois(
    orm,
    entries.map(({ poi }) => poi)
  );
  await insertNotes(
    orm,
    entries.map(({ poi, noteText }) => ({ text: noteText, poiId: poi.id })),
    context
  );
  return entries.length;
}

/** Routes become tracks; segments and tracks without points are dropped. */
function listLines({ routes, tracks }: GpxDocument) {
  return [...tracks, ...routes.map((route) => ({ ...route, segments: [route.points] }))]
    .map(({ name, description, segments }) => ({
      name,
      description,
      segments: segments
        .filter((points) => points.length > 0)
        .map((points) =>
          points.map(({ lat, lon, time }): TrackPoint => ({ lat, lon, timestamp: time }))
        )
    }))
    .filter(({ segments }) => segments.length > 0);
}

type Line = ReturnType<typeof listLines>[number];

/** Reads the points of only those stored tracks that are as long as one of `lines`. */
async function listStoredTrackKeys(orm: Orm, lines: Line[]): Promise<Set<string>> {
  const pointCounts = new Set(lines.map(({ segments }) => segments.flat().length));
  const { trackId } = schema.trackPoints;
  const rows = await orm
    .select({ trackId, pointCount: count() })
    .from(schema.trackPoints)
    .groupBy(trackId);
  const keys = new Set<string>();
  for (const row of rows.filter(({ pointCount }) => pointCounts.has(pointCount))) {
    keys.add(getTrackKey(await listTrackSegments(orm, row.trackId)));
  }
  return keys;
}

async function mergeLines(orm: Orm, lines: Line[], context: MergeContext) {
  const storedKeys = await listStoredTrackKeys(orm, lines);
  const newLines = lines.filter(({ segments }) => !storedKeys.has(getTrackKey(segments)));
  for (const { segments, ...description } of newLines) {
    // A note cannot be linked to a track, so it opens with the track's name.
    const { name, noteText } = splitNameAndNote(description, context.defaultTrackName, {
      isNoteTitled: true
    });
    const times = segments.flat().flatMap(({ timestamp }) => timestamp ?? []);
    const startedAt = times[0] ?? context.time;
    const track = {
      id: context.createId(),
      name,
      startPoiId: null,
      distanceM: measureSegments(segments),
      startedAt,
      endedAt: Math.max(startedAt, times.at(-1) ?? startedAt),
      updatedAt: context.time
    };
    await insertTrack(orm, { track, segments });
    await insertNotes(orm, [{ text: noteText, poiId: null }], context);
  }
  return newLines.length;
}

/** Adds what the database lacks. Call it inside one transaction. */
export async function mergeGpx(
  orm: Orm,
  document: GpxDocument,
  context: MergeContext
): Promise<MergeCounts> {
  const lines = listLines(document);
  const poiCount = await mergeWaypoints(orm, document.waypoints, context);
  const trackCount = await mergeLines(orm, lines, context);
  return {
    poiCount,
    trackCount,
    duplicateCount: document.waypoints.length + lines.length - poiCount - trackCount
  };
}
