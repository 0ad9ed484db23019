import { createIllustrationPhoto } from '@/shared/content';
import { createHttpPhotoSource } from '@/shared/services/http-photo-source';

import { createNodeFileStore } from '../../../../test/support/node-file-store';
import { startPhotoServer, type Responder } from '../../../../test/support/photo-server';
import { createTemporaryDirectory } from '../../../../test/support/temporary-directory';
import { getFailureReason } from '../model/download-error';
import { deletePartialDownloads, downloadPhotos } from './download-photos';
import { planDownload } from './plan-download';

const BODY = 'x'.repeat(1000);
const HABIT_PATH = '/cep-habit.jpg';
const SLOT_NAMES = ['habit', 'section', 'pores', 'cap-surface'];
const catalog = {
  getPhotos: (id: string) => [createIllustrationPhoto(id, { name: 'habit', view: 'habit' })]
};

const sendText =
  (text: string): Responder =>
  (response) =>
    response.end(text);
const sendPartialBody: Responder = (response) =>
  response.writeHead(200, { 'Content-Length': 1000 }).write(BODY.slice(500));
const destroyConnection: Responder = (response) =>
  response.writeHead(200, { 'Content-Length': 1000 }).write('x', () => response.destroy());

let server: Awaited<ReturnType<typeof startPhotoServer>>;
afterEach(() => server.stop());

async function createFixture(slotNames = ['habit']) {
  const manifest = slotNames.map((name) => ({ remoteKey: `cep-${name}`, bytes: 1000 }));
  server = await startPhotoServer({
    '/manifest.json': sendText(JSON.stringify([...manifest, { remoteKey: 'other', bytes: 1 }])),
    ...Object.fromEntries(manifest.map(({ remoteKey }) => [`/${remoteKey}.jpg`, sendText(BODY)]))
  });
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  const services = { fileStore, photoSource: createHttpPhotoSource(server.baseUrl, fileStore) };
  const controller = new AbortController();
  const control = { signal: controller.signal };
  const createPlan = (options = {}) =>
    planDownload(services, catalog, ['cep'], { ...control, ...options });
  const plan = await createPlan();
  const listNames = async (path) => (await fileStore.listFiles(path)).map(({ name }) => name);
  return {
    fileStore,
    services,
    controller,
    plan,
    createPlan,
    runDownload: (options = {}) => downloadPhotos(services, plan, { ...control, ...options }),
    listFiles: async () => ({
      complete: await listNames('document/hd-photos'),
      partial: await listNames('cache/partial-downloads')
    })
  };
}

test('plans the size of the requested species without downloading a picture', async () => {
  const { plan } = await createFixture(SLOT_NAMES);

  expect(plan).toMatchObject({ byteCount: 4000, hostedCount: 4 });
  expect(server.requestedPaths).toEqual(['/manifest.json']);
});

test('stores each picture', async () => {
  const { runDownload, listFiles, fileStore } = await createFixture(['habit', 'section']);

  await runDownload();

  expect(await listFiles()).toEqual({
    complete: ['cep-habit.jpg', 'cep-section.jpg'],
    partial: []
  });
  expect(await fileStore.readText('document/hd-photos/cep-habit.jpg')).toBe(BODY);
});

test('reports progress up to the total', async () => {
  const { runDownload } = await createFixture(['habit', 'section']);
  const onProgress = jest.fn();

  await runDownload({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ photoCount: 2, byteCount: 2000 });
});

test('plans only the pictures that are missing or changed on the host', async () => {
  const { createPlan, fileStore } = await createFixture(['habit', 'section', 'pores']);
  await fileStore.writeText('document/hd-photos/cep-habit.jpg', BODY);
  await fileStore.writeText('document/hd-photos/cep-section.jpg', 'earlier version');

  const { entries } = await createPlan();

  expect(entries.map(({ remoteKey }) => remoteKey)).toEqual(['cep-section', 'cep-pores']);
});

test.each<[string, Responder, string]>([
  ['status 404', (response) => response.writeHead(404).end(), 'failed'],
  ['status 500', (response) => response.writeHead(500).end(BODY), 'failed'],
  ['a connection reset during the body', destroyConnection, 'failed'],
  ['a short body', sendText('x'), 'damaged'],
  ['a long body', sendText(BODY + 'x'), 'damaged'],
  ['an endless body', (response) => response.write(BODY + BODY), 'damaged']
])('leaves no file after %s', async (_, responder, expectedReason) => {
  const { runDownload, listFiles } = await createFixture();
  server.responders[HABIT_PATH] = responder;

  expect(await runDownload().catch(getFailureReason)).toBe(expectedReason);
  expect(await listFiles()).toEqual({ complete: [], partial: [] });
});

test.each<[string, Responder]>([
  ['before the headers', () => {}],
  ['midway', sendPartialBody]
])('times out when the server stalls %s', async (_, responder) => {
  const { runDownload, listFiles } = await createFixture(['habit', 'section']);
  server.responders[HABIT_PATH] = responder;

  expect(await runDownload({ timeoutMs: 100 }).catch(getFailureReason)).toBe('timeout');
  expect(await listFiles()).toEqual({ complete: [], partial: [] });
});

test('leaves no file when the connection is refused', async () => {
  const { runDownload, listFiles } = await createFixture();
  await server.stop();

  expect(await runDownload().catch(getFailureReason)).toBe('failed');
  expect(await listFiles()).toEqual({ complete: [], partial: [] });
});

test('keeps the earlier version of a picture when its update fails', async () => {
  const { runDownload, fileStore } = await createFixture();
  await fileStore.writeText('document/hd-photos/cep-habit.jpg', 'earlier version');
  server.responders[HABIT_PATH] = destroyConnection;

  await expect(runDownload()).rejects.toBeDefined();

  expect(await fileStore.readText('document/hd-photos/cep-habit.jpg')).toBe('earlier version');
});

test('downloads the other pictures when one is missing', async () => {
  const { runDownload, listFiles } = await createFixture(['habit', 'section']);
  delete server.responders[HABIT_PATH];

  expect(await runDownload().catch(getFailureReason)).toBe('failed');
  expect((await listFiles()).complete).toEqual(['cep-section.jpg']);
});

test('stops after three consecutive failures', async () => {
  const { runDownload } = await createFixture(SLOT_NAMES);
  for (const name of SLOT_NAMES) delete server.responders[`/cep-${name}.jpg`];

  await expect(runDownload()).rejects.toBeDefined();

  expect(server.requestedPaths).not.toContain('/cep-cap-surface.jpg');
});

test('a cancellation keeps the finished pictures and requests no more', async () => {
  const { runDownload, listFiles, controller } = await createFixture(SLOT_NAMES);
  server.responders['/cep-section.jpg'] = sendPartialBody;
  const onProgress = ({ byteCount }) => byteCount > 1000 && controller.abort();

  await expect(runDownload({ onProgress })).rejects.toBeDefined();

  expect(await listFiles()).toEqual({ complete: ['cep-habit.jpg'], partial: [] });
  expect(server.requestedPaths).not.toContain('/cep-pores.jpg');
});

test('a restart midway removes the partial file, which never counted as a picture', async () => {
  const { runDownload, listFiles, controller, fileStore } = await createFixture();
  server.responders[HABIT_PATH] = sendPartialBody;
  await new Promise((onProgress) => runDownload({ onProgress }).catch(() => {}));
  expect(await listFiles()).toEqual({ complete: [], partial: [expect.any(String)] });

  await deletePartialDownloads(fileStore);

  expect(await listFiles()).toEqual({ complete: [], partial: [] });
  controller.abort();
});

test('requests no picture when the storage is nearly full', async () => {
  const { runDownload, fileStore } = await createFixture();
  fileStore.setFreeByteCount(10_000_000);

  expect(await runDownload().catch(getFailureReason)).toBe('noSpace');
  expect(server.requestedPaths).toEqual(['/manifest.json']);
});

test.each<[string, Responder, string]>([
  ['an HTML page', sendText('<!doctype html><title>Sign in</title>'), 'damaged'],
  ['a path as remoteKey', sendText('[{"remoteKey":"../notes","bytes":1}]'), 'damaged'],
  ['more than 4 MB', sendText(`[${' '.repeat(4_000_000)}]`), 'damaged'],
  ['status 500', (response) => response.writeHead(500).end(), 'failed']
])('rejects a manifest with %s', async (_, responder, expectedReason) => {
  const { createPlan, listFiles } = await createFixture();
  server.responders['/manifest.json'] = responder;

  expect(await createPlan().catch(getFailureReason)).toBe(expectedReason);
  expect(await listFiles()).toEqual({ complete: [], partial: [] });
});

test('times out on a stalled manifest', async () => {
  const { createPlan } = await createFixture();
  server.responders['/manifest.json'] = sendPartialBody;

  expect(await createPlan({ timeoutMs: 100 }).catch(getFailureReason)).toBe('timeout');
});

test('makes no request for a remoteKey that leaves the directory', async () => {
  const { services, controller } = await createFixture();
  const plan = { entries: [{ remoteKey: '../notes', bytes: 1 }], byteCount: 1, hostedCount: 1 };

  await expect(downloadPhotos(services, plan, { signal: controller.signal })).rejects.toThrow(
    'remoteKey must match'
  );

  expect(server.requestedPaths).toEqual(['/manifest.json']);
});
