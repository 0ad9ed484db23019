import fc from 'fast-check';

import { parseGpx } from './parse-gpx';

const WALK = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>Export</name><time>2020-01-01T00:00:00Z</time></metadata>
  <wpt lat="49.3701" lon="2.9052">
    <time>2026-10-04T08:00:00Z</time><name>Cèpes &amp; co</name><desc>Under
the oak</desc>
  </wpt>
  <rte><name>Return</name><rtept lat="49.1" lon="2.1"><name>Turn</name></rtept></rte>
  <trk>
    <name>Morning</name>
    <trkseg><trkpt lat="49.2" lon="-2.2"><time>2026-10-04T08:00:05Z</time></trkpt></trkseg>
    <trkseg><trkpt lat="49.3" lon="2.3"/></trkseg>
  </trk>
</gpx>`;

const EXPECTED_DOCUMENT = {
  waypoints: [
    {
      lat: 49.3701,
      lon: 2.9052,
      name: 'Cèpes & co',
      description: 'Under\nthe oak',
      time: Date.UTC(2026, 9, 4, 8)
    }
  ],
  routes: [{ name: 'Return', description: null, points: [{ lat: 49.1, lon: 2.1, time: null }] }],
  tracks: [
    {
      name: 'Morning',
      description: null,
      segments: [
        [{ lat: 49.2, lon: -2.2, time: Date.UTC(2026, 9, 4, 8, 0, 5) }],
        [{ lat: 49.3, lon: 2.3, time: null }]
      ]
    }
  ]
};

const EXTENSIONS =
  '<extensions><name>Other</name><time>2001-01-01T00:00:00Z</time><wpt lat="1" lon="1"/></extensions><link><name>Link</name></link><x:name>Foreign</x:name>';

test.each([
  ['no change', WALK],
  ['a BOM', `\ufeff${WALK}`],
  ['leading blank lines', `\n\n${WALK}`],
  ['CRLF', WALK.replaceAll('\n', '\r\n')],
  ['a namespace prefix', WALK.replace(/<(\/?)(?=[a-z])/g, '<$1g:').replace('xmlns', 'xmlns:g')],
  ['CDATA', WALK.replace('Cèpes &amp; co', 'Cè<![CDATA[pes & co]]>')],
  ['character references', WALK.replace('è', '&#232;')],
  ['GPX 1.0', WALK.replace('version="1.1"', 'version="1.0"').replace('1/1', '1/0')],
  [
    'extensions with name and time',
    WALK.replace(/<\/(wpt|rte|trkpt|trkseg|trk|gpx)>/g, `${EXTENSIONS}$&`)
  ],
  ['markup in a description', WALK.replace('the oak', 'the <b>oak</b>')],
  ['a comment in place of the description', WALK.replaceAll('desc>', 'cmt>')],
  ['decimal commas', WALK.replace('49.3701', '49,3701')],
  ['times without a zone', WALK.replaceAll('Z<', '<')],
  ['times with an offset', WALK.replace(/T08:(..:..)Z/g, 'T10:$1.0000000+0200')]
])('reads the same document with %s', (_, text) => {
  expect(parseGpx(text)).toEqual({ isValid: true, document: EXPECTED_DOCUMENT });
});

test('reads an invalid time as missing', () => {
  const result = parseGpx(
    '<gpx><wpt lat="1" lon="2"><time>2026-13-01T00:00:00Z</time></wpt></gpx>'
  );

  expect(result).toMatchObject({ document: { waypoints: [{ time: null }] } });
});

test.each([
  ['an empty file', '', { code: 'notGpx' }],
  ['JSON', '{"type":"FeatureCollection"}', { code: 'notGpx' }],
  ['KML', '<kml></kml>', { code: 'notGpx', value: 'kml' }],
  ['a truncated file', WALK.slice(0, -20), { code: 'malformedXml' }],
  ['a custom entity', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', { code: 'malformedXml' }],
  [
    'deep nesting',
    `<gpx>${'<a>'.repeat(100)}`,
    { code: 'malformedXml', value: 'element depth exceeds 64' }
  ],
  [
    'a latitude of 95',
    `\n${WALK.replace('49.3701', '95')}`,
    { code: 'invalidLatitude', line: 5, value: '95' }
  ],
  ['an empty longitude', WALK.replace('2.9052', ''), { code: 'invalidLongitude', value: '' }],
  ['a long file', ' '.repeat(25_000_001), { code: 'fileTooLarge', value: 25_000_000 }],
  [
    '10,001 waypoints',
    `<gpx>${'<wpt lat="1" lon="2"/>'.repeat(10_001)}`,
    { code: 'tooManyWaypoints', value: 10_000 }
  ],
  ['10,001 tracks', `<gpx>${'<trk/>'.repeat(10_001)}`, { code: 'tooManyLines', value: 10_000 }],
  [
    '200,001 points',
    `<gpx><rte>${'<rtept lat="1" lon="2"/>'.repeat(200_001)}`,
    { code: 'tooManyPoints', value: 200_000 }
  ]
])('refuses %s', (_, text, expectedError) => {
  expect(parseGpx(text)).toMatchObject({ isValid: false, error: expectedError });
});

test('damaged input gives an error or positions within range', () => {
  fc.assert(
    fc.property(
      fc.noBias(fc.nat(WALK.length)),
      fc.nat(10),
      fc.string({ maxLength: 4 }),
      (index, deleteCount, insertion) => {
        const result = parseGpx(WALK.slice(0, index) + insertion + WALK.slice(index + deleteCount));

        const points = result.isValid
          ? [
              ...result.document.waypoints,
              ...result.document.tracks.flatMap(({ segments }) => segments.flat())
            ]
          : [];
        expect(points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)).toBe(
          true
        );
      }
    ),
    { numRuns: 500 }
  );
});
