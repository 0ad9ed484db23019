import type { Page } from '@playwright/test';

import { tapOnTop } from './app';

/** Presses a control that opens the document picker, and picks a file with this content. */
export async function pickFile(page: Page, testId: string, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapOnTop(page, testId);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Imports from the Navigate tab, and returns to it. */
export async function importGpx(page: Page, gpxText: string) {
  await tapOnTop(page, 'open-places');
  await tapOnTop(page, 'open-gpx');
  await pickFile(page, 'import-gpx', 'forest.gpx', gpxText);
  await page.getByTestId('gpx-outcome').waitFor();
  await tapOnTop(page, 'close-sheet');
  await tapOnTop(page, 'back-button');
}

/** Points and one meandering track, spread over the forest around the simulated position. */
export function createForestGpx(waypointCount: number, trackPointCount: number): string {
  const formatPosition = (north: number, east: number) =>
    `lat="${(49.37 + 0.05 * north).toFixed(6)}" lon="${(2.905 + 0.08 * east).toFixed(6)}"`;
  const waypoints = Array.from({ length: waypointCount }, (_, index) => {
    // A sunflower spiral spreads the points evenly.
    const radius = Math.sqrt((index + 1) / waypointCount);
    const position = formatPosition(radius * Math.sin(index * 2.4), radius * Math.cos(index * 2.4));
    return `<wpt ${position}><name>Find ${index + 1}</name></wpt>`;
  });
  const trackPoints = Array.from({ length: trackPointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / trackPointCount;
    const jitter = 0.004 * Math.sin(index / 9);
    return `<trkpt ${formatPosition(0.5 * Math.sin(17 * angle) + jitter, 0.5 * Math.sin(19 * angle))}/>`;
  });
  return `<gpx>${waypoints.join('')}<trk><name>Long walk</name><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`;
}
