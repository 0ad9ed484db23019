import fc from 'fast-check';

import { ManifestError, parseManifest } from './photo-manifest';

const MANIFEST = '[{"remoteKey":"boletus-edulis-03","bytes":412884},{"remoteKey":"a","bytes":1}]';

test('reads the entries and ignores unknown fields', () => {
  expect(parseManifest('[{"remoteKey":"boletus-edulis-03","bytes":412884,"width":2400}]')).toEqual([
    { remoteKey: 'boletus-edulis-03', bytes: 412884 }
  ]);
});

test.each(['', '..', '../a', 'a/b', 'a\\b', '%2e%2e', 'a?b', 'a\n', 'a'.repeat(121)])(
  'rejects the remoteKey %j',
  (remoteKey) => {
    expect(() => parseManifest(JSON.stringify([{ remoteKey, bytes: 1 }]))).toThrow('0.remoteKey');
  }
);

test.each([0, -1, 1.5, '1', 20_000_001])('rejects the bytes %j', (bytes) => {
  expect(() => parseManifest(JSON.stringify([{ remoteKey: 'a', bytes }]))).toThrow('0.bytes');
});

test('rejects more than 30,000 entries', () => {
  const text = JSON.stringify(Array(30_001).fill({ remoteKey: 'a', bytes: 1 }));

  expect(() => parseManifest(text)).toThrow('max_length');
});

test('damaged input gives safe entries or a ManifestError', () => {
  const damagedText = fc
    .tuple(fc.nat(MANIFEST.length), fc.nat(8), fc.string({ maxLength: 4 }))
    .map(([index, count, text]) => MANIFEST.slice(0, index) + text + MANIFEST.slice(index + count));

  fc.assert(
    fc.property(fc.oneof(damagedText, fc.json()), (text) => {
      try {
        return parseManifest(text).every(
          ({ remoteKey, bytes }) =>
            !/[./\\%]/.test(remoteKey) && Number.isInteger(bytes) && bytes > 0
        );
      } catch (error) {
        return error instanceof ManifestError;
      }
    }),
    { numRuns: 1000 }
  );
});
