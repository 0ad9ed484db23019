import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import type { FileReader } from '@/shared/services';

import { BackupError } from './backup-error';
import { BACKUP_LIMITS } from './backup-format';

// fflate's streaming Unzip finds the end of an entry by scanning for signatures, which also occur
// by chance inside JPEG data. This reader uses the central directory (PKWARE APPNOTE, 4.3).

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22, maxCommentByteCount: 0xffff };
const STORED_METHOD = 0;

export interface ZipEntry {
  name: string;
  method: number;
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

export async function listZipEntries(reader: FileReader, fileByteCount: number) {
  const start = await readView(reader, 0, LOCAL_HEADER.byteCount);
  if (start.byteLength < 4 || start.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw new BackupError('notBackup', 'the file does not start with a zip signature');
  }
  const { entryCount, offset, byteCount } = await readEndRecord(reader, fileByteCount);
  if (entryCount > BACKUP_LIMITS.entryCount || byteCount > BACKUP_LIMITS.entryByteCount) {
    throw new BackupError('tooLarge', `the zip directory has entryCount ${entryCount}`);
  }
  return parseDirectory(await readView(reader, offset, byteCount), entryCount);
}

export async function readZipEntry(reader: FileReader, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readView(reader, entry.headerOffset, LOCAL_HEADER.byteCount);
  if (header.byteLength < LOCAL_HEADER.byteCount) throw createDamagedError(entry);
  const headerByteCount =
    header.byteLength + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await reader.readChunk(
    entry.headerOffset + headerByteCount,
    entry.compressedByteCount
  );
  const bytes = entry.method === STORED_METHOD ? data : inflateEntry(entry, data);
  if (getChecksum(bytes) !== entry.checksum) throw createDamagedError(entry);
  return bytes;
}

async function readView(reader: FileReader, offset: number, byteCount: number) {
  const bytes = await reader.readChunk(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function readEndRecord(reader: FileReader, fileByteCount: number) {
  const tailByteCount = Math.min(
    fileByteCount,
    END_RECORD.byteCount + END_RECORD.maxCommentByteCount
  );
  const tail = await readView(reader, fileByteCount - tailByteCount, tailByteCount);
  for (let index = tail.byteLength - END_RECORD.byteCount; index >= 0; index--) {
    if (tail.getUint32(index, true) !== END_RECORD.signature) continue;
    return {
      entryCount: tail.getUint16(index + 10, true),
      byteCount: tail.getUint32(index + 12, true),
      offset: tail.getUint32(index + 16, true)
    };
  }
  throw new BackupError('truncated', 'the file has no end-of-central-directory record');
}

function parseDirectory(directory: DataView, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    if (
      nameOffset > directory.byteLength ||
      directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature
    ) {
      throw new BackupError('damaged', `no directory header at offset ${offset}`);
    }
    const nameEnd = nameOffset + directory.getUint16(offset + 28, true);
    const nameBytes = directory.buffer.slice(
      directory.byteOffset + nameOffset,
      directory.byteOffset + nameEnd
    );
    entries.push({
      name: strFromU8(new Uint8Array(nameBytes), true),
      method: directory.getUint16(offset + 10, true),
      checksum: directory.getInt32(offset + 16, true),
      compressedByteCount: directory.getUint32(offset + 20, true),
      byteCount: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true)
    });
    const extraByteCount = directory.getUint16(offset + 30, true);
    const commentByteCount = directory.getUint16(offset + 32, true);
    offset = nameEnd + extraByteCount + commentByteCount;
  }
  return entries;
}

/** The fixed output buffer bounds memory when the declared size is false. */
function inflateEntry(entry: ZipEntry, data: Uint8Array): Uint8Array {
  try {
    return inflateSync(data, { out: new Uint8Array(entry.byteCount) });
  } catch {
    throw createDamagedError(entry);
  }
}

/** fflate exposes its CRC-32 only through its entry streams. */
function getChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc;
}

function createDamagedError({ name }: ZipEntry): BackupError {
  return new BackupError('damaged', `the data of entry "${name}" does not match its checksum`);
}
