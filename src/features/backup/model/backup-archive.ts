import type { Type } from '@badrap/valita';
import { strFromU8 } from 'fflate';

import type { FileReader } from '@/shared/services';

import { BackupError, type BackupErrorCode } from './backup-error';
import {
  assertLinksResolve,
  assertSafeEntryName,
  assertSafeFileName,
  assertUniqueKeys,
  BACKUP_LIMITS,
  FORMAT_VERSION,
  getPhotoEntryName,
  getTrackEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  RECORDS_ENTRY_NAME,
  recordsSchema,
  segmentsSchema
} from './backup-format';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip-reader';

export type BackupArchive = Awaited<ReturnType<typeof openBackupArchive>>;

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > BACKUP_LIMITS.archiveByteCount) {
    throw new BackupError('tooLarge', `the file has ${byteCount} bytes`);
  }
}

/** Validates the directory, the manifest and the records; photos and tracks are read on demand. */
export async function openBackupArchive(reader: FileReader, fileByteCount: number) {
  assertArchiveSize(fileByteCount);
  const entries = await listZipEntries(reader, fileByteCount);
  const rootPrefix = findRootPrefix(entries);
  entries.forEach(assertAcceptableEntry);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getEntry(name: string): ZipEntry {
    const entry = entriesByName.get(rootPrefix + name);
    if (!entry) throw new BackupError('damaged', `the archive has no entry "${name}"`);
    return entry;
  }

  async function readJson<Value>(name: string, schema: Type<Value>, code: BackupErrorCode) {
    const bytes = await readZipEntry(reader, getEntry(name));
    try {
      return schema.parse(JSON.parse(strFromU8(bytes)), { mode: 'strip' });
    } catch (error) {
      throw new BackupError(code, `entry "${name}" is invalid: ${String(error)}`);
    }
  }

  const { version } = await readJson(MANIFEST_ENTRY_NAME, manifestSchema, 'notBackup');
  if (version > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version must be at most ${FORMAT_VERSION}, received ${version}`
    );
  }
  const records = await readJson(RECORDS_ENTRY_NAME, recordsSchema, 'damaged');
  for (const { fileUri } of records.userPhotos) assertSafeFileName(fileUri);
  assertUniqueKeys(records);
  assertLinksResolve(records);

  return {
    records,
    getPhotoByteCount: (fileName: string) => getEntry(getPhotoEntryName(fileName)).byteCount,
    readPhoto: (fileName: string) => readZipEntry(reader, getEntry(getPhotoEntryName(fileName))),
    readSegments: (trackIndex: number) =>
      readJson(getTrackEntryName(trackIndex), segmentsSchema, 'damaged')
  };
}

/** A backup that was unzipped and zipped again has its entries under one directory. */
function findRootPrefix(entries: ZipEntry[]): string {
  const manifest = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY_NAME);
  if (!manifest) throw new BackupError('notBackup', `the archive has no ${MANIFEST_ENTRY_NAME}`);
  return manifest.name.slice(0, -MANIFEST_ENTRY_NAME.length);
}

function assertAcceptableEntry({ name, byteCount, compressedByteCount }: ZipEntry): void {
  assertSafeEntryName(name);
  if (Math.max(byteCount, compressedByteCount) > BACKUP_LIMITS.entryByteCount) {
    throw new BackupError('tooLarge', `entry "${name}" has ${byteCount} bytes`);
  }
}
