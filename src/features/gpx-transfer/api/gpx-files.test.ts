import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getUserDatabase, schema } from '@/shared/database';

import { createTestServices } from '../../../../test/support/test-services';
import { exportGpx, importGpx } from './gpx-files';

const DEFAULT_NAMES = { defaultPoiName: 'Imported place', defaultTrackName: 'Imported walk' };
const WALK_GPX = `<gpx>
  <wpt lat="49.37" lon="2.9"><name>Ceps &amp; oaks</name><desc>By the ditch</desc></wpt>
  <wpt lat="49.38" lon="2.9"/>
  <rte><rtept lat="49" lon="3"/><rtept lat="49.001" lon="3"/></rte>
  <trk><name>Sunday</name><trkseg/><trkseg>
    <trkpt lat="49.1" lon="3"><time>2026-10-04T09:00:00Z</time></trkpt>
    <trkpt lat="49.2" lon="3"><time>2026-10-04T10:00:00Z</time></trkpt>
  </trkseg></trk>
  <trk><name>Empty</name><trkseg/></trk>
</gpx>`;
const NOTHING_NEW = { counts: { poiCount: 0, trackCount: 0, duplicateCount: 4 } };

function createStorage() {
  const services = createTestServices();
  const database = getUserDatabase(services);
  const storage = { services, database };
  return {
    ...storage,
    listRows: (table) => database.read((orm) => orm.select().from(table)),
    async importText(content: string | Buffer, byteCount?: number) {
      const path = join(services.directory, 'picked.gpx');
      writeFileSync(path, content);
      if (byteCount) truncateSync(path, byteCount);
      services.documentPicker.queueFile(path);
      return importGpx(storage, await services.documentPicker.pickDocument(), DEFAULT_NAMES);
    }
  };
}

test('imports routes as tracks and drops empty tracks', async () => {
  const { importText, listRows } = createStorage();

  await importText(WALK_GPX);

  expect(await listRows(schema.tracks)).toMatchObject([
    { name: 'Sunday', startedAt: Date.UTC(2026, 9, 4, 9), endedAt: Date.UTC(2026, 9, 4, 10) },
    { name: 'Imported walk', distanceM: expect.closeTo(111.2, 1) }
  ]);
});

test('a second import of a file adds nothing', async () => {
  const { importText } = createStorage();
  await importText(WALK_GPX);

  expect(await importText(WALK_GPX)).toEqual(NOTHING_NEW);
});

test('an import of the export adds nothing', async () => {
  const storage = createStorage();
  await storage.importText(WALK_GPX);
  await exportGpx(storage, 'Export');

  expect(await storage.importText(storage.services.fileSharing.sharedFiles[0].bytes)).toEqual(
    NOTHING_NEW
  );
});

test('the export carries the notes of a point to another phone', async () => {
  const [source, destination] = [createStorage(), createStorage()];
  await source.importText(WALK_GPX);
  await exportGpx(source, 'Export');

  await destination.importText(source.services.fileSharing.sharedFiles[0].bytes);

  expect(await destination.listRows(schema.notes)).toMatchObject([{ text: 'By the ditch' }]);
});

test('shares no file when there is nothing to export', async () => {
  const storage = createStorage();

  expect(await exportGpx(storage, 'Export')).toBe(false);
  expect(storage.services.fileSharing.sharedFiles).toEqual([]);
});

test('shortens a long name and keeps it whole in the note', async () => {
  const { importText, listRows } = createStorage();

  await importText(
    `<gpx><wpt lat="1" lon="2"><name>${'🍄'.repeat(61)}</name><desc>Ditch</desc></wpt></gpx>`
  );

  expect(await listRows(schema.pois)).toMatchObject([{ name: `${'🍄'.repeat(59)}…` }]);
  expect(await listRows(schema.notes)).toMatchObject([{ text: `${'🍄'.repeat(61)}\n\nDitch` }]);
});

test('reads a Latin-1 file', async () => {
  const { importText, listRows } = createStorage();
  const xml =
    '<?xml version="1.0" encoding="ISO-8859-1"?><gpx><wpt lat="1" lon="2"><name>Cèpes</name></wpt></gpx>';

  await importText(Buffer.from(xml, 'latin1'));

  expect(await listRows(schema.pois)).toMatchObject([{ name: 'Cèpes' }]);
});

test.each(['latin1', 'utf16le'] as const)('reads an undeclared %s file', async (encoding) => {
  const { importText, listRows } = createStorage();
  const xml = '<gpx><wpt lat="1" lon="2"><name>Cèpes</name></wpt></gpx>';

  await importText(Buffer.from(xml, encoding));

  expect(await listRows(schema.pois)).toMatchObject([{ name: 'Cèpes' }]);
});

test.each([
  ['an empty file', ''],
  ['a ZIP archive', Buffer.from('504b0304ff00fe', 'hex')]
])('refuses %s as not GPX', async (_, content) => {
  expect(await createStorage().importText(content)).toMatchObject({ error: { code: 'notGpx' } });
});

test('refuses an oversized file without reading it', async () => {
  const { importText, services } = createStorage();
  const openReader = jest.spyOn(services.fileStore, 'openReader');

  expect(await importText(WALK_GPX, 25_000_001)).toMatchObject({ error: { code: 'fileTooLarge' } });
  expect(openReader).not.toHaveBeenCalled();
  expect(await services.fileStore.listFiles('cache/transfer')).toEqual([]);
});

test('a failed write of a track leaves no point behind', async () => {
  const { importText, listRows, database } = createStorage();
  await database.write((orm) =>
    orm.run(`create trigger fail before insert on tracks begin select raise(abort, 'full'); end`)
  );

  await expect(importText(WALK_GPX)).rejects.toThrow();

  expect(await listRows(schema.pois)).toEqual([]);
});
