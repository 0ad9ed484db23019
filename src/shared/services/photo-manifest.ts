import * as v from '@badrap/valita';

import { REMOTE_KEY_PATTERN, type ManifestEntry } from './photo-source';

export const MAX_MANIFEST_BYTE_COUNT = 4_000_000;
const MAX_ENTRY_COUNT = 30_000;
const MAX_PHOTO_BYTE_COUNT = 20_000_000;

export class ManifestError extends Error {
  override name = 'ManifestError';
}

const entrySchema = v.object({
  remoteKey: v.string().assert((key) => REMOTE_KEY_PATTERN.test(key), 'must be a plain file name'),
  bytes: v
    .number()
    .assert(
      (bytes) => Number.isInteger(bytes) && bytes >= 1 && bytes <= MAX_PHOTO_BYTE_COUNT,
      `must be an integer in [1, ${MAX_PHOTO_BYTE_COUNT}]`
    )
});
const manifestSchema = v
  .array(entrySchema)
  .assert((entries) => entries.length <= MAX_ENTRY_COUNT, `max_length is ${MAX_ENTRY_COUNT}`);

/** Throws a `ManifestError` unless the whole text is valid. Unknown fields are ignored. */
export function parseManifest(text: string): ManifestEntry[] {
  const result = manifestSchema.try(parseJson(text), { mode: 'strip' });
  if (!result.ok) throw new ManifestError(`manifest is invalid: ${result.message}`);
  return result.value;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ManifestError(`manifest must be JSON, received "${text.slice(0, 40)}"`);
  }
}
