import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compareSamples } from './compare-samples';

const ONE_WAYPOINT = '<gpx><wpt lat="1" lon="2"><name>Car</name></wpt></gpx>';

test.each([
  [
    'no difference',
    ONE_WAYPOINT,
    { waypoint_count: 1, first_waypoint: { name: 'Car', lat: 1, lon: 2 } },
    []
  ],
  [
    'a different count',
    ONE_WAYPOINT,
    { waypoint_count: 2 },
    ['waypoint_count: expected 2, received 1']
  ],
  ['a refused file', '<kml/>', { waypoint_count: 0 }, ['notGpx at line 1: kml']]
])('reports %s', (_, text, expectedCounts, differences) => {
  const sampleDirectory = mkdtempSync(path.join(tmpdir(), 'gpx-samples-'));
  writeFileSync(path.join(sampleDirectory, 'walk.gpx'), text);
  writeFileSync(
    path.join(sampleDirectory, 'expected_counts.json'),
    JSON.stringify({ 'walk.gpx': expectedCounts })
  );

  const results = compareSamples(sampleDirectory);

  rmSync(sampleDirectory, { recursive: true });
  expect(results).toEqual([{ fileName: 'walk.gpx', differences }]);
});
