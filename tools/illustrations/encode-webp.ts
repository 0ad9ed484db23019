import sharp from 'sharp';
import type { Illustration } from './render-illustration';

export interface Encoding {
  width: number;
  /** Quality of the first attempt. */
  quality: number;
  /** A larger file is encoded again at a lower quality, down to MINIMUM_QUALITY. */
  maximumBytes: number;
}

/** Pores and dots are smeared below this quality. */
const MINIMUM_QUALITY = 24;

export async function encodeWebp(illustration: Illustration, encoding: Encoding): Promise<Buffer> {
  const { pixels, ...raw } = illustration;
  const { width, quality, maximumBytes } = encoding;
  const file = await sharp(pixels, { raw }).resize(width).webp({ quality, effort: 4 }).toBuffer();
  if (file.length <= maximumBytes || quality <= MINIMUM_QUALITY) return file;
  // The file size grows roughly with the square root of the quality.
  const lowerQuality = Math.floor(0.95 * quality * (maximumBytes / file.length) ** 2);
  return encodeWebp(illustration, {
    ...encoding,
    quality: Math.max(MINIMUM_QUALITY, lowerQuality)
  });
}
