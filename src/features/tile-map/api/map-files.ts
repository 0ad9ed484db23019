import {
  TRANSFER_DIRECTORY,
  type FilePath,
  type PickedDocument,
  type Services
} from '@/shared/services';

import type { TileCoverage } from '../model/tile-source';
import { MbtilesError, readCoverage } from './mbtiles';
import { getTileReader } from './tile-reader';

export const MAP_DIRECTORY = 'document/maps' satisfies FilePath;

const STAGING_PATH: FilePath = `${TRANSFER_DIRECTORY}/import.mbtiles`;
/** `<byte count>-<title>.mbtiles`, so that a second import of a file has the same name. */
const FILE_NAME_PATTERN = /^\d+-(.*)\.mbtiles$/;
const MAX_TITLE_LENGTH = 60;

type MapServices = Pick<Services, 'fileStore' | 'tileDatabases'>;

export interface ImportedMap {
  path: FilePath;
  title: string;
  byteCount: number;
  /** Null when the file can no longer be read; it stays listed so that it can be removed. */
  coverage: TileCoverage | null;
}

export type MapImportOutcome = 'imported' | 'duplicate' | MbtilesError['code'];

async function inspectFile({ tileDatabases }: MapServices, path: FilePath): Promise<TileCoverage> {
  const connection = await tileDatabases.openFile(path);
  try {
    return await readCoverage(connection);
  } finally {
    await connection.close();
  }
}

/** SQLite creates two more files beside a database in WAL mode. */
async function deleteDatabaseFiles({ fileStore }: MapServices, path: FilePath): Promise<void> {
  for (const suffix of ['-wal', '-shm', '']) await fileStore.deleteFile(`${path}${suffix}`);
}

function createTitle(documentName: string): string {
  const baseName = documentName.normalize('NFC').replace(/\.\w+$/, '');
  const title = [...baseName.replace(/[^\p{L}\p{N}.()-]+/gu, ' ')].slice(0, MAX_TITLE_LENGTH);
  return title.join('').trim() || 'MBTiles';
}

export async function listImportedMaps(services: MapServices): Promise<ImportedMap[]> {
  const maps: ImportedMap[] = [];
  for (const { name, byteCount } of await services.fileStore.listFiles(MAP_DIRECTORY)) {
    const title = FILE_NAME_PATTERN.exec(name)?.[1];
    if (title === undefined) continue;
    const path: FilePath = `${MAP_DIRECTORY}/${name}`;
    maps.push({
      path,
      title,
      byteCount,
      coverage: await inspectFile(services, path).catch(() => null)
    });
  }
  return maps.sort((first, second) => first.title.localeCompare(second.title));
}

/** Rejects only on a storage failure. The file reaches `MAP_DIRECTORY` once it is validated. */
export async function importMap(
  services: MapServices,
  document: PickedDocument
): Promise<MapImportOutcome> {
  const { fileStore } = services;
  try {
    await fileStore.importFile(document.uri, STAGING_PATH);
    const errorCode = await inspectFile(services, STAGING_PATH).then(
      () => undefined,
      (error) => (error instanceof MbtilesError ? error.code : 'damaged')
    );
    if (errorCode) return errorCode;
    const byteCount = await fileStore.getByteCount(STAGING_PATH);
    const path: FilePath = `${MAP_DIRECTORY}/${byteCount}-${createTitle(document.name)}.mbtiles`;
    if (await fileStore.hasFile(path)) return 'duplicate';
    await fileStore.moveFile(STAGING_PATH, path);
    return 'imported';
  } finally {
    await deleteDatabaseFiles(services, STAGING_PATH);
  }
}

export async function removeMap(services: MapServices, path: FilePath): Promise<null> {
  await getTileReader(services.tileDatabases, path).close();
  await deleteDatabaseFiles(services, path);
  return null;
}
