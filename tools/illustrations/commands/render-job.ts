import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';
import { createTreeScene } from '../answers/trees/scene';
import { encodeWebp, type Encoding } from '../encode-webp';
import {
  renderIllustration,
  renderSceneImage,
  type Illustration,
  type IllustrationOptions
} from '../render-illustration';
import { OUTPUT_DIRECTORY } from './paths';

interface TreeOptions {
  treeId: string;
  width: number;
  height: number;
}

/** One render and the files encoded from it. The manifest stores a hash of the whole job. */
export interface RenderJob {
  name: string;
  options: IllustrationOptions | TreeOptions | { svg: string };
  /** Each path is absolute or relative to OUTPUT_DIRECTORY. */
  outputs: ((Encoding | { jpegQuality: number }) & { path: string })[];
}

async function renderPixels(options: RenderJob['options']): Promise<Illustration> {
  if ('record' in options) return renderIllustration(options);
  if ('treeId' in options) {
    const { treeId, width, height } = options;
    return renderSceneImage(createTreeScene(treeId, width / height), width, height);
  }
  const { data, info } = await sharp(Buffer.from(options.svg))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channels: 3 };
}

function encodeOutput(illustration: Illustration, output: RenderJob['outputs'][number]) {
  if (!('jpegQuality' in output)) return encodeWebp(illustration, output);
  const { pixels, ...raw } = illustration;
  return sharp(pixels, { raw }).jpeg({ quality: output.jpegQuality, mozjpeg: true }).toBuffer();
}

/** Writes the outputs of job and returns the byte count of the first. */
export async function runRenderJob({ options, outputs }: RenderJob): Promise<number> {
  const illustration = await renderPixels(options);
  const files = await Promise.all(outputs.map((output) => encodeOutput(illustration, output)));
  outputs.forEach(({ path }, index) => {
    mkdirSync(dirname(resolve(OUTPUT_DIRECTORY, path)), { recursive: true });
    writeFileSync(resolve(OUTPUT_DIRECTORY, path), files[index]);
  });
  return files[0].length;
}
