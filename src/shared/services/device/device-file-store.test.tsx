import { File, Paths } from 'expo-file-system';

import { deviceFileStore as fileStore } from './device-file-store';

// These tests run on the in-memory native module that expo-file-system publishes for Jest.
afterEach(() => fileStore.deleteDirectory('document/test'));

test('a write creates the parent directories and replaces the file', async () => {
  await fileStore.writeText('document/test/nested/a.txt', 'first text');

  await fileStore.writeText('document/test/nested/a.txt', 'cèpe');

  expect(await fileStore.readText('document/test/nested/a.txt')).toBe('cèpe');
});

test('lists files with their sizes, without directories', async () => {
  await fileStore.writeText('document/test/a.txt', 'abc');
  await fileStore.writeText('document/test/nested/b.txt', 'abc');

  expect(await fileStore.listFiles('document/test')).toEqual([{ name: 'a.txt', byteCount: 3 }]);
});

test('a missing entry lists as empty and deletes without an error', async () => {
  expect(await fileStore.listFiles('document/test')).toEqual([]);
  await expect(fileStore.deleteFile('document/test/a.txt')).resolves.toBeUndefined();
});

test('reads chunks at an offset from a file written in chunks', async () => {
  const writer = await fileStore.openWriter('document/test/a.bin');
  await writer.writeChunk(Uint8Array.of(1, 2));
  await writer.writeChunk(Uint8Array.of(3, 4));
  await writer.close();

  const reader = await fileStore.openReader('document/test/a.bin');

  expect([...(await reader.readChunk(1, 10))]).toEqual([2, 3, 4]);
});

test('a move from a missing source keeps the destination', async () => {
  await fileStore.writeText('document/test/a.txt', 'abc');

  await expect(fileStore.moveFile('cache/none', 'document/test/a.txt')).rejects.toThrow(
    'cache/none'
  );

  expect(await fileStore.hasFile('document/test/a.txt')).toBe(true);
});

test('an import leaves no copy in the cache', async () => {
  await fileStore.writeText('cache/picked.txt', 'abc');

  await fileStore.importFile(new File(Paths.cache, 'picked.txt').uri, 'document/test/a.txt');

  expect(await fileStore.readText('document/test/a.txt')).toBe('abc');
  expect(await fileStore.hasFile('cache/picked.txt')).toBe(false);
});

test('refuses a path that leaves its directory', async () => {
  await expect(fileStore.readText('document/../a.txt')).rejects.toThrow('".." segment');
});
