import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { stringify } from 'yaml';

import { getImageFile, getPhotographImageKey } from '../content/assembly/image-keys';
import {
  getHdPhotographFile,
  PHOTOGRAPHS_FILE,
  type PhotographRecord
} from '../content/records/photograph-record';
import { HD_JPEG_QUALITY, HD_WIDTH } from './hd-format';
import type { ResolvedPhotograph } from './resolve-photographs';

const BUNDLED_WIDTH = 1200;
const BUNDLED_WEBP_QUALITY = 60;

/** sharp converts to sRGB and drops all metadata unless it is told to keep them. */
function loadUpright(sourcePath: string, maxSide: number) {
  return sharp(sourcePath, { autoOrient: true }).resize(maxSide, maxSide, {
    fit: 'inside',
    withoutEnlargement: true
  });
}

/** Adds to `existingRecords`; a picture that was imported before gets its new credit. */
export async function writePhotographs(
  repositoryDirectory: string,
  photographs: ResolvedPhotograph[],
  existingRecords: PhotographRecord[]
): Promise<void> {
  function prepareOutputPath(file: string): string {
    const outputPath = path.join(repositoryDirectory, file);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    return outputPath;
  }

  const recordsById = new Map(existingRecords.map((record) => [record.id, record]));
  for (const { record, sourcePath } of photographs) {
    await loadUpright(sourcePath, BUNDLED_WIDTH)
      .webp({ quality: BUNDLED_WEBP_QUALITY })
      .toFile(prepareOutputPath(getImageFile(getPhotographImageKey(record.id))));
    await loadUpright(sourcePath, HD_WIDTH)
      .jpeg({ quality: HD_JPEG_QUALITY, mozjpeg: true })
      .toFile(prepareOutputPath(getHdPhotographFile(record.id)));
    recordsById.set(record.id, record);
  }
  writeFileSync(prepareOutputPath(PHOTOGRAPHS_FILE), stringify([...recordsById.values()]));
}
