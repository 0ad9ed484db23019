import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { OUTPUT_DIRECTORY } from './paths';

const SHEET_WIDTH = 2000;
const LABEL_HEIGHT = 20;
const BACKGROUND = '#F7F0E3';

function createLabel(text: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}"><text x="6" y="15" font-family="sans-serif" font-size="14">${text}</text></svg>`
  );
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { columns: { type: 'string' } }
});
if (positionals.length !== 2)
  throw new Error(`expected <name_pattern> <output.png>, received [${positionals.join(', ')}]`);
const [namePattern, outputPath] = positionals;

const images = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.webp') && !path.endsWith('-thumbnail.webp'))
  .sort()
  .map((path) => ({ name: basename(path, '.webp'), path: join(OUTPUT_DIRECTORY, path) }))
  .filter(({ name }) => new RegExp(namePattern).test(name));
if (images.length === 0) throw new Error(`name_pattern "${namePattern}" matches no illustration`);

const columnCount = Number(values.columns ?? Math.ceil(Math.sqrt(images.length)));
const cellWidth = Math.floor(SHEET_WIDTH / columnCount);
const imageHeight = Math.round(cellWidth * 0.75);
const cellHeight = imageHeight + LABEL_HEIGHT;
const layers = await Promise.all(
  images.map(async ({ name, path }, index) => {
    const left = (index % columnCount) * cellWidth;
    const top = Math.floor(index / columnCount) * cellHeight;
    const image = sharp(path).resize(cellWidth - 4, imageHeight, {
      fit: 'contain',
      background: BACKGROUND
    });
    return [
      { input: createLabel(name, cellWidth), left, top },
      { input: await image.png({ compressionLevel: 0 }).toBuffer(), left, top: top + LABEL_HEIGHT }
    ];
  })
);
const height = Math.ceil(images.length / columnCount) * cellHeight;
await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background: BACKGROUND } })
  .composite(layers.flat())
  .toFile(outputPath);
