import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { parse } from 'yaml';

import { createSpeciesRecord } from '../../test/support/content-records';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';
import { assemblePhotos } from '../content/assembly/photos';
import { resolvePhotographs } from './resolve-photographs';
import { writePhotographs } from './write-photographs';

const SPECIES = [
  { id: 'imleria-badia', sciName: 'Imleria badia', synonyms: ['Xerocomus badius', 'Boletus x'] },
  { id: 'suillus-luteus', sciName: 'Suillus luteus', synonyms: ['Boletus x'] }
];

/** a.jpg is stored sideways, with EXIF data. */
async function createInputDirectory(...rows: string[]) {
  const directory = createTemporaryDirectory();
  await sharp({ create: { width: 3000, height: 300, channels: 3, background: 'brown' } })
    .withMetadata({ orientation: 6, exif: { IFD0: { Make: 'Camera' } } })
    .toFile(join(directory, 'a.jpg'));
  const text = ['file,species,author,licence,identified by', ...rows].join('\n');
  writeFileSync(join(directory, 'credits.csv'), text);
  return directory;
}

async function importRow(row: string, existingRecords = []) {
  const photographs = await resolvePhotographs(await createInputDirectory(row), SPECIES);
  const directory = createTemporaryDirectory();
  await writePhotographs(directory, photographs, existingRecords);
  const records = parse(readFileSync(join(directory, 'content/photographs.yaml'), 'utf8'));
  return { directory, records };
}

test.each([
  ['assets/photographs', 'webp', 120, 1200],
  ['content/photographs', 'jpg', 240, 2400]
])('writes an upright picture without EXIF to %s', async (path, extension, width, height) => {
  const { directory, records } = await importRow('a.jpg,Imleria badia,Ana,CC0');

  const metadata = await sharp(join(directory, path, `${records[0].id}.${extension}`)).metadata();

  expect([metadata.width, metadata.height, metadata.exif]).toEqual([width, height, undefined]);
});

test('puts the photograph of a synonym, with its credit, before the illustrations', async () => {
  const { records } = await importRow('a.jpg,xerocomus badius,Ana,CC0,Léa');

  const photos = assemblePhotos(createSpeciesRecord('Imleria badia'), records);

  expect(photos[0]).toMatchObject({ kind: 'photograph', credit: 'Ana, CC0', identifiedBy: 'Léa' });
  expect(photos.map(({ view }) => view)).toEqual([undefined, 'habit', 'section', 'pores']);
});

test('a second import updates the credit and adds no duplicate', async () => {
  const { records } = await importRow('a.jpg,Imleria badia,Ana,CC0');

  const { records: updatedRecords } = await importRow('a.jpg,Imleria badia,Ben,CC0', records);

  expect(updatedRecords).toEqual([{ ...records[0], author: 'Ben' }]);
});

test.each([
  [['a.jpg,Imleria badia,,CC0'], 'row 2: author is empty'],
  [['a.jpg,Imleria badia,Ana'], 'row 2: licence is empty'],
  [['a.jpg,Imleria nova,Ana,CC0'], 'row 2: species "Imleria nova" is neither'],
  [['a.jpg,Boletus x,Ana,CC0'], 'synonym of Imleria badia and Suillus luteus'],
  [['../b.jpg,Imleria badia,Ana,CC0'], 'row 2: file "../b.jpg" is not a JPEG in the directory'],
  [['a.jpg,Imleria badia,Ana,CC0', 'a.jpg,Suillus luteus,Ana,CC0'], 'row 3: file "a.jpg" repeats'],
  [[], 'file "a.jpg" has no row in credits.csv']
])('rejects the rows %j', async (rows, expectedMessage) => {
  const directory = await createInputDirectory(...rows);

  await expect(resolvePhotographs(directory, SPECIES)).rejects.toThrow(expectedMessage);
});

test('names the row of a file that cannot be decoded', async () => {
  const directory = await createInputDirectory('a.jpg,Imleria badia,Ana,CC0');
  writeFileSync(join(directory, 'a.jpg'), 'not a picture');

  await expect(resolvePhotographs(directory, SPECIES)).rejects.toThrow(
    'row 2: file "a.jpg" cannot be decoded'
  );
});
