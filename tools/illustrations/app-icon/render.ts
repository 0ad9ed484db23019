import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { AMBER, BROWN, drawBolete, drawSilhouette, FULL_PALETTE, LITE_PALETTE } from './artwork';

const OUTPUT_DIRECTORY = 'assets/brand';
/** Keeps the drawing inside the circle of 66/108 that every Android launcher mask shows. */
const ADAPTIVE_SCALE = 0.72;

const ICONS = [
  { name: 'icon', artwork: drawBolete(LITE_PALETTE), scale: 1.04, background: AMBER },
  { name: 'icon-full', artwork: drawBolete(FULL_PALETTE), scale: 1.04, background: BROWN },
  { name: 'adaptive-foreground', artwork: drawBolete(LITE_PALETTE), scale: ADAPTIVE_SCALE },
  { name: 'adaptive-monochrome', artwork: drawSilhouette(), scale: ADAPTIVE_SCALE },
  { name: 'splash', artwork: drawBolete(LITE_PALETTE), scale: 1.2 }
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, artwork, scale, background } of ICONS) {
  const transform = `translate(512 512) scale(${scale}) rotate(-7) translate(-512 -506)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"><g transform="${transform}">${artwork}</g></svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}
