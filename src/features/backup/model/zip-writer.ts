import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileWriter } from '@/shared/services';

import { BackupError } from './backup-error';
import { BACKUP_LIMITS } from './backup-format';

/** Writes one entry at a time, and refuses an archive that the import would refuse. */
export function createZipWriter(writer: FileWriter) {
  const pendingChunks: Uint8Array[] = [];
  let archiveByteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    archiveByteCount += chunk.length;
  });

  async function flushChunks() {
    if (archiveByteCount > BACKUP_LIMITS.archiveByteCount) {
      throw new BackupError('tooLarge', `the archive has ${archiveByteCount} bytes`);
    }
    for (const chunk of pendingChunks.splice(0)) await writer.writeChunk(chunk);
  }

  async function addEntry(stream: ZipDeflate | ZipPassThrough, bytes: Uint8Array) {
    if (++entryCount > BACKUP_LIMITS.entryCount || bytes.length > BACKUP_LIMITS.entryByteCount) {
      throw new BackupError('tooLarge', `entry ${entryCount} has ${bytes.length} bytes`);
    }
    zip.add(stream);
    stream.push(bytes, true);
    await flushChunks();
  }

  return {
    addJson: (name: string, value: unknown) =>
      addEntry(new ZipDeflate(name, { level: 1 }), strToU8(JSON.stringify(value))),
    /** Stores the bytes uncompressed, as suits JPEG data. */
    addBytes: (name: string, bytes: Uint8Array) => addEntry(new ZipPassThrough(name), bytes),
    async finishArchive() {
      zip.end();
      await flushChunks();
    }
  };
}
