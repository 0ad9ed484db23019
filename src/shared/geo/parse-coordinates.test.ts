import fc from 'fast-check';

import { formatCoordinates, formatSignedCoordinates } from './format-coordinates';
import { parseCoordinates } from './parse-coordinates';

const SPELLINGS = [
  '49,3701 2,9052',
  '49.3701, 2.9052',
  '49.3701,2.9052',
  '49,3701, 2,9052',
  '49,3701,2,9052',
  '49,3701;2,9052',
  '49,3701 2.9052',
  '(49.3701, 2.9052)',
  '"49.3701, 2.9052"',
  '+49.3701\t+2.9052\r\n',
  '\u202a49.3701,\u00a02.9052\u202c',
  '49.3701°N 2.9052°E',
  'n49.3701 e2.9052',
  '2.9052 E, 49.3701 N',
  '49,37010 N · 2,90520 E · ±6 m',
  '49.3701 - 2.9052',
  "N 49° 22.206' E 2° 54.312'",
  'N49 22.206 E002 54.312',
  '49 22.206 2 54.312',
  '49°22\'12.36"N 2°54\'18.72"E',
  '49° 22′ 12,36″ nord, 2° 54′ 18,72″ est',
  '49º22’12.36’’N 2º54’18.72’’E',
  '49:22:12.36N 2:54:18.72E',
  'Latitude : 49.3701 Longitude : 2.9052',
  'lon=2.9052, lat=49.3701',
  '{"lat": 49.3701, "lng": 2.9052}',
  'geo:49.3701,2.9052',
  'geo:49.3701,2.9052,120;u=8',
  'geo:0,0?q=49.3701,2.9052(Car)',
  'Car: https://maps.google.com/?q=49.3701%2C2.9052',
  'https://www.google.com/maps/@49.3701,2.9052,15z',
  'https://www.google.com/maps/place/Car/@49.1,2.1,15z/data=!3d49.3701!4d2.9052',
  'https://maps.apple.com/?ll=49.3701,2.9052&q=Car',
  'https://www.openstreetmap.org/?mlat=49.3701&mlon=2.9052#map=15/49.1/2.1',
  'https://www.openstreetmap.org/#map=15/49.3701/2.9052',
  'https://www.openstreetmap.org/directions?route=49.1%2C2.1%3B49.3701%2C2.9052#map=12/49.2/2.5',
  'https://www.google.com/maps/dir/49.1,2.1/49.3701,2.9052/@49.2,2.5,12z',
  'https://www.google.com/maps/dir//49.3701,2.9052',
  'https://www.geoportail.gouv.fr/carte?c=2.9052,49.3701&z=15',
  'maps.google.com/?q=49.3701,2.9052',
  '49.3701, 2.9052 https://maps.app.goo.gl/AbC',
  'Coordonnées GPS : 49.3701, 2.9052'
];

function expectCoordinates(text: string, lat: number, lon: number) {
  expect(parseCoordinates(text)).toEqual({
    isValid: true,
    coordinates: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) }
  });
}

test.each(SPELLINGS)('reads %j', (text) => {
  expectCoordinates(text, 49.3701, 2.9052);
});

test.each([
  '48 24 16 N 2 42 06 W',
  '48 24 16 N 2 42 06 O',
  '48 24 16 -2 42 06',
  '48,40444 −2,70167',
  '48,40444,-2,70167',
  '48°24\'16" Nord 2°42\'06" Ouest'
])('reads the western longitude in %j', (text) => {
  expectCoordinates(text, 48.40444, -2.70167);
});

test('keeps the sign of an angle of less than one degree', () => {
  expectCoordinates("-0° 30', -0° 15'", -0.5, -0.25);
});

test.each([
  ['95, 2', 'latitudeOutOfRange', 95],
  ['49, -181', 'longitudeOutOfRange', -181],
  ['49 61 N 2 54 E', 'minutesOutOfRange', 61],
  ['49 22 75 N 2 54 10 E', 'secondsOutOfRange', 75],
  [' ', 'empty', ''],
  ['geo:0,0?q=Compiegne', 'linkWithoutCoordinates', 'geo:0,0?q=Compiegne']
])('reports the offending value of %j', (text, code, value) => {
  expect(parseCoordinates(text)).toEqual({ isValid: false, error: { code, value } });
});

test.each([
  '49,37',
  '49.37',
  "49° 22.206'",
  'N 49 22',
  '49 22 2',
  '49 N 2 S',
  '49.37.01 2.9',
  '49.3, 2.9, 120',
  'Lon/Lat: 2.9052, 49.3701',
  'Compiègne'
])('rejects the incomplete or ambiguous %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    isValid: false,
    error: { code: 'unrecognized', value: text }
  });
});

test.each([
  'https://www.google.com/maps/dir/Paris/Pierrefonds/@49.2,2.5,12z',
  'https://www.google.com/maps/dir/49.1,2.1/Pierrefonds/@49.2,2.5,12z',
  'https://www.google.com/maps/dir/49.1,2.1//@49.1,2.1,12z',
  'https://www.google.com/maps/search/parking/@49.2,2.5,12z'
])('takes neither the viewport nor the origin of %j for its destination', (text) => {
  expect(parseCoordinates(text)).toMatchObject({ error: { code: 'linkWithoutCoordinates' } });
});

test('rejects long input by its length', () => {
  expect(parseCoordinates('1'.repeat(1_000_000))).toEqual({
    isValid: false,
    error: { code: 'tooLong', value: 1_000_000 }
  });
});

test('formats with the French separator and west letter', () => {
  expect(
    formatCoordinates({ lat: 48.404444, lon: -2.7 }, { decimalSeparator: ',', westLetter: 'O' })
  ).toBe('48,40444 N · 2,70000 O');
});

test('reads back every format', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9e6, max: 9e6 }),
      fc.integer({ min: -18e6, max: 18e6 }),
      (latUnits, lonUnits) => {
        const point = { lat: latUnits / 1e5, lon: lonUnits / 1e5 };

        expectCoordinates(formatCoordinates(point), point.lat, point.lon);
        expectCoordinates(
          formatCoordinates(point, { decimalSeparator: ',', westLetter: 'O' }),
          point.lat,
          point.lon
        );
        expectCoordinates(formatSignedCoordinates(point), point.lat, point.lon);
      }
    )
  );
});

test('damaged input gives an error or coordinates within range', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SPELLINGS),
      fc.nat(40),
      fc.nat(4),
      fc.string({ maxLength: 3 }),
      (text, index, deleteCount, insertion) => {
        const result = parseCoordinates(
          text.slice(0, index) + insertion + text.slice(index + deleteCount)
        );

        expect(
          !result.isValid ||
            (Math.abs(result.coordinates.lat) <= 90 && Math.abs(result.coordinates.lon) <= 180)
        ).toBe(true);
      }
    ),
    { numRuns: 1000 }
  );
});
