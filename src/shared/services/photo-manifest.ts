import * as v from 'valibot';

import { REMOTE_KEY_PATTERN, type ManifestEntry } from './photo-source';

export const MAX_MANIFEST_BYTE_COUNT = 4_000_000;
const MAX_ENTRY_COUNT = 30_000;
const MAX_PHOTO_BYTE_COUNT = 20_000_000;

export class ManifestError extends Error {
  override name = 'ManifestError';
}

const entrySchema = v.object({
  remoteKey: v.pipe(v.string(), v.regex(REMOTE_KEY_PATTERN)),
  bytes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PHOTO_BYTE_COUNT))
});
const manifestSchema = v.pipe(v.array(entrySchema), v.maxLength(MAX_ENTRY_COUNT));

/** Throws a `ManifestError` unless the whole text is valid. Unknown fields are ignored. */
export function parseManifest(text: string): ManifestEntry[] {
  const result = v.safeParse(manifestSchema, parseJson(text), { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ManifestError(`manifest has the issue ${issue.type} at [${v.getDotPath(issue) ?? ''}]`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ManifestError(`manifest must be JSON, received "${text.slice(0, 40)}"`);
  }
}
