import { insertPois, type Poi } from '@/entities/poi/model';
import { insertTrack, measureSegments } from '@/entities/track/model';
import type { Orm } from '@/shared/database';
import { getDestinationPoint } from '@/shared/geo';

import { FOREST_POSITION } from '../fakes/fake-location-provider';
import { OUTBOUND_ROUTE, RETURN_ROUTE, STEP_DURATION_MS } from '../fakes/forest-loop';

const WALK_AGE_MS = 3 * 24 * 3_600_000;
const SAMPLE_PLACES = [
  { kind: 'car', name: 'Car', speciesIds: [], bearing: 218, distanceM: 640 },
  {
    kind: 'find',
    name: 'Old beeches',
    speciesIds: ['boletus-edulis'],
    bearing: 30,
    distanceM: 330
  },
  { kind: 'find', name: 'Pine ditch', speciesIds: ['imleria-badia'], bearing: 80, distanceM: 500 },
  {
    kind: 'find',
    name: 'Birch edge',
    speciesIds: ['leccinum-versipelle'],
    bearing: 300,
    distanceM: 420
  }
] as const;

/** The ids are fixed, so a second load adds nothing. */
export async function insertSampleWalk(orm: Orm, time: number) {
  const startedAt = time - WALK_AGE_MS;
  const pois = SAMPLE_PLACES.map(({ bearing, distanceM, speciesIds, ...place }, index): Poi => ({
    ...place,
    ...getDestinationPoint(FOREST_POSITION, bearing, distanceM),
    id: `sample-place-${index}`,
    speciesIds: [...speciesIds],
    accuracyM: FOREST_POSITION.accuracyM,
    createdAt: startedAt,
    updatedAt: startedAt
  }));
  await insertPois(orm, pois);

  const points = [FOREST_POSITION, ...OUTBOUND_ROUTE, ...RETURN_ROUTE].map(
    ({ lat, lon }, index) => ({
      lat,
      lon,
      timestamp: startedAt + index * STEP_DURATION_MS
    })
  );
  const endedAt = startedAt + (points.length - 1) * STEP_DURATION_MS;
  const track = {
    id: 'sample-walk',
    name: 'Loop by the old beeches',
    startPoiId: null,
    distanceM: measureSegments([points]),
    startedAt,
    endedAt,
    updatedAt: endedAt
  };
  await insertTrack(orm, { track, segments: [points] });
}
