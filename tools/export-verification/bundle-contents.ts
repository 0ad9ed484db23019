import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { ContentData, Edition } from '@/shared/content';

import type { NativeBundle } from './native-export';

export const MEGABYTE = 1_000_000;
const MAX_TOTAL_MEGABYTES: Record<Edition, number> = { lite: 45, full: 110 };

export function findBundleErrors(bundle: NativeBundle): string[] {
  const { edition, platform, sourcePaths, totalByteCount } = bundle;
  const otherEdition = edition === 'lite' ? 'full' : 'lite';
  const forbiddenSource = new RegExp(`^/(dev|test|tools|generated/${otherEdition})/`);
  const errors = sourcePaths
    .filter((path) => forbiddenSource.test(path))
    .map((path) => `contains the module ${path}`);

  if (!sourcePaths.includes(`/generated/${edition}/index.ts`)) {
    errors.push(`lacks the module /generated/${edition}/index.ts`);
  }
  if (totalByteCount > MAX_TOTAL_MEGABYTES[edition] * MEGABYTE) {
    errors.push(`has ${totalByteCount} bytes, expected at most ${MAX_TOTAL_MEGABYTES[edition]} MB`);
  }
  errors.push(...findEditionErrors(bundle));
  return errors.map((error) => `${edition} ${platform} bundle ${error}`);
}

/** The text and the picture of each full-edition species are in the full bundle and only there. */
function findEditionErrors({ edition, bytecode, assetHashes }: NativeBundle): string[] {
  const { species } = JSON.parse(
    readFileSync('generated/full/content.json', 'utf8')
  ) as ContentData;
  const isExpected = edition === 'full';
  const verb = isExpected ? 'lacks' : 'contains';
  return species
    .filter((candidate) => candidate.edition === 'full')
    .flatMap(({ id, description, thumbnailImage }) => {
      const picture = readFileSync(`assets/illustrations/${thumbnailImage}.webp`);
      const hasPicture = assetHashes.has(createHash('md5').update(picture).digest('hex'));
      // Hermes stores a string as ASCII when it can, and as UTF-16 otherwise.
      const hasText =
        bytecode.includes(description.en) || bytecode.includes(description.en, 0, 'utf16le');
      return [
        ...(hasPicture === isExpected ? [] : [`${verb} the picture of ${id}`]),
        ...(hasText === isExpected ? [] : [`${verb} the description of ${id}`])
      ];
    });
}
