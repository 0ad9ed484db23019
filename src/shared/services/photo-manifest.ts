import * as z from 'zod/mini';

import { REMOTE_KEY_PATTERN, type ManifestEntry } from './photo-source';

export const MAX_MANIFEST_BYTE_COUNT = 4_000_000;
const MAX_ENTRY_COUNT = 30_000;
const MAX_PHOTO_BYTE_COUNT = 20_000_000;

export class ManifestError extends Error {
  override name = 'ManifestError';
}

const manifestSchema = z
  .array(
    z.object({
      remoteKey: z.string().check(z.regex(REMOTE_KEY_PATTERN)),
      bytes: z.int().check(z.positive(), z.maximum(MAX_PHOTO_BYTE_COUNT))
    })
  )
  .check(z.maxLength(MAX_ENTRY_COUNT));

/** Throws a `ManifestError` unless the whole text is valid. Unknown fields are ignored. */
export function parseManifest(text: string): ManifestEntry[] {
  const { data, error } = manifestSchema.safeParse(parseJson(text));
  if (data) return data;
  const [issue] = error.issues;
  throw new ManifestError(`manifest has the issue ${issue?.code} at [${issue?.path.join('.')}]`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ManifestError(`manifest must be JSON, received "${text.slice(0, 40)}"`);
  }
}
