import { readCredits } from './read-credits';

const readText = (text: string) => readCredits(Buffer.from(text));
const EXPECTED = { file: 'a.jpg', species: 'Imleria badia', author: 'Roy, É.', licence: 'CC0' };

test.each([
  ['commas', 'file,sciName,author,licence\na.jpg,Imleria badia,"Roy, É.",CC0'],
  ['semicolons', 'file;species;author;licence\r\na.jpg;Imleria badia;Roy, É.;CC0\r\n'],
  ['a BOM', '\uFEFF"file","species","author","licence"\na.jpg,Imleria badia,"Roy, É.",CC0'],
  ['other headers', 'License;File Name; AUTHOR ;Species\nCC0;a.jpg; Roy, É. ;Imleria  badia'],
  ['empty rows', 'Credits\n\nfile;species;author;licence\n;;;\na.jpg;Imleria badia;Roy, É.;CC0\n\n']
])('reads a file with %s', (_, text) => {
  expect(readText(text)).toMatchObject([EXPECTED]);
});

test('counts empty rows in rowNumber', () => {
  expect(readText('file,species,author,licence\n\na.jpg,b,c,d')[0].rowNumber).toBe(3);
});

test('rejects a row whose unquoted comma shifts the licence', () => {
  expect(() => readText('file,species,author,licence\na.jpg,b,Roy, É.,CC0')).toThrow(
    'row 2: expected 4 cells, received 5'
  );
});

test('names the expected columns when one is missing', () => {
  expect(() => readText('file,species,author\n')).toThrow('file, species, author, licence');
});

test('rejects another encoding instead of corrupting a name', () => {
  const bytes = Buffer.from('file,species,author,licence\na.jpg,b,Léa,CC0', 'latin1');

  expect(() => readCredits(bytes)).toThrow('CSV UTF-8');
});
