/** A path under the permanent (`document`) or the purgeable (`cache`) directory of the app. */
export type FilePath = `${'document' | 'cache'}/${string}`;

/** Holds exports and picked files in transit. "Delete all personal data" removes it. */
export const TRANSFER_DIRECTORY = 'cache/transfer' satisfies FilePath;

export interface FileEntry {
  name: string;
  byteCount: number;
}

export interface FileReader {
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readChunk(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeChunk(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface DownloadOptions {
  /** `totalBytes` is -1 when the response has no Content-Length. */
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
  signal?: AbortSignal;
}

/**
 * Every write creates the parent directories and replaces an existing file. A failed write can
 * leave a partial file, which the caller deletes.
 */
export interface FileStore {
  /** Returns the URI that displays the file. It changes between launches: never store it. */
  getUri(path: FilePath): string;
  hasFile(path: FilePath): Promise<boolean>;
  /** Rejects when the file is missing. */
  getByteCount(path: FilePath): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Lists the files directly inside the directory; a missing directory has none. */
  listFiles(directoryPath: FilePath): Promise<FileEntry[]>;
  /** Resolves when the file is missing. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes recursively; resolves when the directory is missing. */
  deleteDirectory(directoryPath: FilePath): Promise<void>;
  moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Stores the file at a picker's `uri`, which may be invalid afterwards. */
  importFile(uri: string, destinationPath: FilePath): Promise<void>;
  readText(path: FilePath): Promise<string>;
  writeText(path: FilePath, text: string): Promise<void>;
  openReader(path: FilePath): Promise<FileReader>;
  openWriter(path: FilePath): Promise<FileWriter>;
  /** Rejects on a non-2xx status, and with an `AbortError` when `signal` aborts. */
  downloadFile(url: string, destinationPath: FilePath, options?: DownloadOptions): Promise<void>;
}
