import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { encodeWebp, type Encoding } from '../encode-webp';
import { renderIllustration, type IllustrationOptions } from '../render-illustration';
import { OUTPUT_DIRECTORY } from './paths';

/** One render and the files encoded from it. The manifest stores a hash of the whole job. */
export interface RenderJob {
  name: string;
  options: IllustrationOptions;
  /** Each path is relative to OUTPUT_DIRECTORY. */
  outputs: (Encoding & { path: string })[];
}

/** Writes the outputs of job and returns the byte count of the first. */
export async function runRenderJob({ options, outputs }: RenderJob): Promise<number> {
  const illustration = await renderIllustration(options);
  const files = await Promise.all(outputs.map((output) => encodeWebp(illustration, output)));
  outputs.forEach(({ path }, index) => {
    mkdirSync(dirname(join(OUTPUT_DIRECTORY, path)), { recursive: true });
    writeFileSync(join(OUTPUT_DIRECTORY, path), files[index]);
  });
  return files[0].length;
}
