import type { DownloadOptions } from '@/shared/services';

/** Streams `url` through `fetch` with the rejections of `FileStore.downloadFile`. */
export async function readResponseChunks(
  url: string,
  onChunk: (bytes: Uint8Array) => Promise<void>,
  { onProgress, signal }: DownloadOptions = {}
): Promise<void> {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) {
    throw new Error(`response status must be 2xx, received ${response.status} from ${url}`);
  }
  const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
  const reader = response.body.getReader();
  let bytesWritten = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    await onChunk(chunk.value);
    bytesWritten += chunk.value.length;
    onProgress?.({ bytesWritten, totalBytes });
    // In Node, a read never settles when the abort follows the last chunk.
    signal?.throwIfAborted();
  }
}
