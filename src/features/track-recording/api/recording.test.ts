import { findPoi } from '@/entities/poi/model';
import { listTracks, listTrackSegments } from '@/entities/track/model';
import { getUserDatabase, writeStoredValue } from '@/shared/database';
import { getDestinationPoint } from '@/shared/geo';

import { createTestServices } from '../../../../test/support/test-services';
import { startTrack, stopTrack } from './recording-repository';
import { recordFixes } from './track-task';

const ORIGIN = { lat: 49.3701, lon: 2.9052 };
const START_TIME = 1_800_000_000_000;

function createFix(seconds: number, distanceM: number, { bearing = 0, accuracyM = 6 } = {}) {
  const timestamp = START_TIME + seconds * 1000;
  return { ...getDestinationPoint(ORIGIN, bearing, distanceM), accuracyM, timestamp };
}

/** One fix every 20 s and 20 m, northwards. */
function createWalk(fixCount: number, firstIndex = 0) {
  return Array.from({ length: fixCount }, (_, index) => {
    const step = 20 * (firstIndex + index);
    return createFix(step, step);
  });
}

async function startRecording() {
  const services = { ...createTestServices(), clock: { getTime: () => START_TIME } };
  await getUserDatabase(services).write((orm) =>
    startTrack(orm, services, { trackName: 'Walk', startName: 'Start' })
  );
  return services;
}

function readRecording(services) {
  return getUserDatabase(services).read(async (orm) => {
    const [track] = await listTracks(orm);
    const segments = await listTrackSegments(orm, track.id);
    const startPoi = await findPoi(orm, track.startPoiId ?? '');
    return { track, startPoi, segmentLengths: segments.map((segment) => segment.length) };
  });
}

test('starts a second segment after ten minutes without a fix, and does not count the gap', async () => {
  const services = await startRecording();

  await recordFixes(services, [...createWalk(3), ...createWalk(3, 32)]);

  const { track, segmentLengths } = await readRecording(services);
  expect(segmentLengths).toEqual([3, 3]);
  expect(track.distanceM).toBeCloseTo(80);
});

test('keeps one segment while the user stands for ten minutes with fixes', async () => {
  const services = await startRecording();
  const stationaryFixes = Array.from({ length: 60 }, (_, index) => createFix(10 * index, 0));

  await recordFixes(services, [...stationaryFixes, createFix(610, 20)]);

  expect((await readRecording(services)).segmentLengths).toEqual([2]);
});

test('adds no distance for 60 fixes within 5 m and one 800 m away', async () => {
  const services = await startRecording();
  const fixes = Array.from({ length: 61 }, (_, index) =>
    createFix(4 * index, index === 30 ? 800 : 5, { bearing: 137 * index })
  );

  await recordFixes(services, fixes);

  expect((await readRecording(services)).track.distanceM).toBe(0);
});

test('starts a new segment when a jump persists', async () => {
  const services = await startRecording();
  const jumpedFixes = Array.from({ length: 30 }, (_, index) => createFix(4 * index + 4, 800));

  await recordFixes(services, [createFix(0, 0), ...jumpedFixes]);

  const { track, segmentLengths } = await readRecording(services);
  expect(segmentLengths).toEqual([1, 1]);
  expect(track.distanceM).toBe(0);
});

test('restores 30 points in a new process and continues the track', async () => {
  const services = await startRecording();
  await recordFixes(services, createWalk(30));
  const restartedServices = { ...services };

  await recordFixes(restartedServices, createWalk(1, 30));

  const { track, segmentLengths } = await readRecording(restartedServices);
  expect(segmentLengths).toEqual([31]);
  expect(track.distanceM).toBeCloseTo(600);
});

test('refines the start point with a better fix', async () => {
  const services = await startRecording();

  await recordFixes(services, [createFix(0, 300, { accuracyM: 900 }), createFix(4, 0)]);

  const { startPoi } = await readRecording(services);
  expect(startPoi).toMatchObject({ kind: 'start', name: 'Start', accuracyM: 6 });
  expect(startPoi.lat).toBeCloseTo(49.3701, 6);
});

test('keeps the start point when the better fix comes after the user could have left', async () => {
  const services = await startRecording();

  await recordFixes(services, [createFix(0, 0, { accuracyM: 30 }), createFix(60, 60)]);

  expect((await readRecording(services)).startPoi.accuracyM).toBe(30);
});

test('does not take the start point from a cached fix', async () => {
  const services = await startRecording();

  await recordFixes(services, [createFix(-600, 5000)]);

  expect((await readRecording(services)).startPoi).toBeNull();
});

test('ends the track at its last fix', async () => {
  const services = await startRecording();
  await recordFixes(services, createWalk(4));

  await getUserDatabase(services).write((orm) => stopTrack(orm, START_TIME + 86_400_000));

  expect((await readRecording(services)).track.endedAt).toBe(1_800_000_060_000);
});

test('discards the fixes and stops the updates when location is off', async () => {
  const services = await startRecording();
  services.locationProvider.isBackgroundRunning = true;
  await getUserDatabase(services).write((orm) =>
    writeStoredValue(orm, 'settings', { locationEnabled: false })
  );

  await recordFixes(services, createWalk(3));

  expect((await readRecording(services)).segmentLengths).toEqual([]);
  expect(services.locationProvider.isBackgroundRunning).toBe(false);
});
