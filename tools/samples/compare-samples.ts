import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { parseGpx, type GpxDocument } from '@/features/gpx-transfer/model';

const expectedCountsSchema = z.record(z.string(), z.record(z.string(), z.unknown()));

function summarizeDocument({ waypoints, routes, tracks }: GpxDocument): Record<string, unknown> {
  const segments = tracks.flatMap((track) => track.segments);
  const [waypoint] = waypoints;
  return {
    waypoint_count: waypoints.length,
    route_count: routes.length,
    route_point_count: routes.flatMap((route) => route.points).length,
    track_count: tracks.length,
    segment_count: segments.length,
    track_point_count: segments.flat().length,
    first_waypoint: waypoint ? { name: waypoint.name, lat: waypoint.lat, lon: waypoint.lon } : null
  };
}

function findDifferences(filePath: string, expectedSummary: Record<string, unknown>): string[] {
  const result = parseGpx(readFileSync(filePath, 'utf8'));
  if (!result.isValid)
    return [`${result.error.code} at line ${result.error.line}: ${result.error.value}`];
  const summary = summarizeDocument(result.document);
  return Object.entries(expectedSummary)
    .filter(([key, expected]) => !isDeepStrictEqual(summary[key], expected))
    .map(
      ([key, expected]) =>
        `${key}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(summary[key])}`
    );
}

/** Reads each file that `expected_counts.json` in `sampleDirectory` lists. */
export function compareSamples(
  sampleDirectory: string
): { fileName: string; differences: string[] }[] {
  const expectedCounts = expectedCountsSchema.parse(
    JSON.parse(readFileSync(path.join(sampleDirectory, 'expected_counts.json'), 'utf8'))
  );
  return Object.entries(expectedCounts).map(([fileName, expectedSummary]) => ({
    fileName,
    differences: findDifferences(path.join(sampleDirectory, fileName), expectedSummary)
  }));
}
