import { findPoi, insertPois, updatePoi, WALKING_SPEED_M_PER_S } from '@/entities/poi/model';
import {
  findActiveTrack,
  insertTrack,
  insertTrackPoints,
  updateTrack,
  type Track
} from '@/entities/track/model';
import { deleteStoredValue, readStoredValue, writeStoredValue, type Orm } from '@/shared/database';
import type { LocationFix, Services } from '@/shared/services';

import { filterFixes, type FilterState } from '../model/filter-fixes';

const RECORDER_STATE_KEY = 'trackRecorder';

/** Stored, because the process can be killed and restarted between two fixes. */
interface RecorderState extends FilterState {
  /** The name of the start point; null once the point exists. The task has no translations. */
  startName: string | null;
}

export interface TrackNames {
  trackName: string;
  startName: string;
}

export interface RecordingChange {
  trackId: string;
  hasNewPoints: boolean;
  isStartChanged: boolean;
}

type Identity = Pick<Services, 'clock' | 'createId'>;

/** Does nothing while a track is being recorded. */
export async function startTrack(orm: Orm, { clock, createId }: Identity, names: TrackNames) {
  if (await findActiveTrack(orm)) return null;
  const time = clock.getTime();
  const track: Track = {
    id: createId(),
    name: names.trackName,
    startPoiId: null,
    distanceM: 0,
    startedAt: time,
    endedAt: null,
    updatedAt: time
  };
  await insertTrack(orm, { track, segments: [] });
  const state: RecorderState = { lastPoint: null, lastFixTime: time, startName: names.startName };
  await writeStoredValue(orm, RECORDER_STATE_KEY, state);
  return null;
}

/** The track ends at its last fix, not when a forgotten or interrupted recording is stopped. */
export async function stopTrack(orm: Orm, time: number) {
  const track = await findActiveTrack(orm);
  if (!track) return null;
  const state = await readStoredValue<RecorderState>(orm, RECORDER_STATE_KEY);
  await updateTrack(orm, track.id, { endedAt: state?.lastFixTime ?? time, updatedAt: time });
  await deleteStoredValue(orm, RECORDER_STATE_KEY);
  return track.id;
}

/** Returns null when no track is being recorded. */
export async function appendFixes(
  orm: Orm,
  identity: Identity,
  fixes: LocationFix[]
): Promise<RecordingChange | null> {
  const track = await findActiveTrack(orm);
  const storedState = await readStoredValue<RecorderState>(orm, RECORDER_STATE_KEY);
  if (!track || !storedState) return null;

  const newFixes = fixes.filter((fix) => fix.timestamp >= track.startedAt);
  let { startName } = storedState;
  let { startPoiId } = track;
  let isStartChanged = false;
  for (const fix of newFixes) {
    if (startName !== null) {
      startPoiId = identity.createId();
      await insertStartPoi(orm, { id: startPoiId, name: startName }, fix);
      startName = null;
      isStartChanged = true;
    } else if (startPoiId !== null && (await refineStartPoi(orm, startPoiId, fix))) {
      isStartChanged = true;
    }
  }

  const { points, distanceM, state } = filterFixes(storedState, newFixes);
  await insertTrackPoints(orm, track.id, points);
  await updateTrack(orm, track.id, {
    startPoiId,
    distanceM: track.distanceM + distanceM,
    updatedAt: identity.clock.getTime()
  });
  await writeStoredValue(orm, RECORDER_STATE_KEY, { ...state, startName });
  return { trackId: track.id, hasNewPoints: points.length > 0, isStartChanged };
}

function insertStartPoi(orm: Orm, poi: { id: string; name: string }, fix: LocationFix) {
  const { timestamp, ...position } = fix;
  const times = { createdAt: timestamp, updatedAt: timestamp };
  return insertPois(orm, [{ ...poi, ...position, ...times, kind: 'start', speciesIds: [] }]);
}

/** Moves the start point to a fix that is better even if the user has been walking since. */
async function refineStartPoi(orm: Orm, id: string, { timestamp, ...position }: LocationFix) {
  const poi = await findPoi(orm, id);
  if (!poi || poi.accuracyM === null) return false;
  const maxWalkedM = (WALKING_SPEED_M_PER_S * Math.max(0, timestamp - poi.createdAt)) / 1000;
  if (position.accuracyM + maxWalkedM >= poi.accuracyM) return false;
  await updatePoi(orm, id, position, timestamp);
  return true;
}
