import fc from 'fast-check';

import type { GpxWaypoint } from './gpx-document';
import { parseGpx } from './parse-gpx';
import { serializeGpx } from './serialize-gpx';

function serializeWaypoint(fields: Partial<GpxWaypoint>): string {
  return serializeGpx({
    waypoints: [{ lat: 1, lon: 2, name: null, description: null, time: null, ...fields }],
    routes: [],
    tracks: []
  });
}

test('escapes markup in a name', () => {
  expect(serializeWaypoint({ name: '<b> & "cèpe"' })).toContain(
    '<name>&lt;b&gt; &amp; &quot;cèpe&quot;</name>'
  );
});

test('removes control characters and unpaired surrogates, and keeps emoji', () => {
  expect(serializeWaypoint({ name: 'a\u0000\u000b\ud83cb\uffff🍄' })).toContain(
    '<name>ab🍄</name>'
  );
});

test('writes a small coordinate without an exponent', () => {
  expect(serializeWaypoint({ lon: 1e-7 })).toContain('lon="0.000000100000"');
});

test('markup in a note is read back unchanged', () => {
  expect(parseGpx(serializeWaypoint({ description: '<b>Ceps</b>' }))).toMatchObject({
    document: { waypoints: [{ description: '<b>Ceps</b>' }] }
  });
});

test('a serialized document is read back unchanged', () => {
  const text = fc.option(
    fc
      .string({
        unit: fc.oneof(
          fc.constantFrom('<', '&', ']]>', '\r\n', "'"),
          fc.string({ unit: 'grapheme', maxLength: 1 })
        )
      })
      .map((value) => `a${value}z`)
  );
  const descriptionFields = { name: text, description: text };
  const pointFields = {
    lat: fc.integer({ min: -9e8, max: 9e8 }).map((value) => value / 1e7),
    lon: fc.integer({ min: -18e8, max: 18e8 }).map((value) => value / 1e7),
    time: fc.option(fc.integer({ min: 1, max: 4e12 }))
  };
  const points = fc.array(fc.record(pointFields), { maxLength: 4 });
  const documents = fc.record({
    waypoints: fc.array(fc.record({ ...pointFields, ...descriptionFields })),
    routes: fc.array(fc.record({ ...descriptionFields, points }), { maxLength: 2 }),
    tracks: fc.array(
      fc.record({ ...descriptionFields, segments: fc.array(points, { maxLength: 3 }) }),
      { maxLength: 2 }
    )
  });

  fc.assert(
    fc.property(documents, (document) => {
      expect(parseGpx(serializeGpx(document))).toEqual({ isValid: true, document });
    })
  );
});
