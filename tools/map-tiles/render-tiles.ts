import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';

import type { Drawable } from './drawable';
import { doBoxesIntersect, type Box } from './geometry';
import type { Scene } from './scene';
import { COLORS, TILE_SIZE_DP, TILE_SIZE_PIXELS } from './style';

// Tiles are drawn in square blocks (metatiles), which rasterizes each large polygon less often.
const METATILE_SIZE = 4;
const WEBP_OPTIONS = { quality: 70, effort: 6 };

/** `row` counts from the north (XYZ scheme). */
export interface Tile {
  zoom: number;
  column: number;
  row: number;
  data: Buffer;
}

function renderRegion(drawables: Drawable[], region: Box) {
  const pixelRatio = TILE_SIZE_PIXELS / TILE_SIZE_DP;
  const canvas = createCanvas(
    (region.right - region.left) * pixelRatio,
    (region.bottom - region.top) * pixelRatio
  );
  const context = canvas.getContext('2d');
  context.fillStyle = COLORS.background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(pixelRatio, pixelRatio);
  context.translate(-region.left, -region.top);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const drawable of drawables) {
    if (doBoxesIntersect(drawable.box, region)) drawable.draw(context);
  }
  return sharp(canvas.data(), { raw: { width: canvas.width, height: canvas.height, channels: 4 } });
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export async function* renderTiles(scene: Scene, drawables: Drawable[]): AsyncGenerator<Tile> {
  const columnCount = Math.ceil(scene.frame.right / TILE_SIZE_DP);
  const rowCount = Math.ceil(scene.frame.bottom / TILE_SIZE_DP);
  for (let top = 0; top < rowCount; top += METATILE_SIZE) {
    for (let left = 0; left < columnCount; left += METATILE_SIZE) {
      const right = Math.min(left + METATILE_SIZE, columnCount);
      const bottom = Math.min(top + METATILE_SIZE, rowCount);
      const image = renderRegion(drawables, {
        left: left * TILE_SIZE_DP,
        top: top * TILE_SIZE_DP,
        right: right * TILE_SIZE_DP,
        bottom: bottom * TILE_SIZE_DP
      });
      const encodeTile = async (column: number, row: number): Promise<Tile> => ({
        zoom: scene.zoom,
        column: scene.firstColumn + left + column,
        row: scene.firstRow + top + row,
        data: await image
          .clone()
          .extract({
            left: column * TILE_SIZE_PIXELS,
            top: row * TILE_SIZE_PIXELS,
            width: TILE_SIZE_PIXELS,
            height: TILE_SIZE_PIXELS
          })
          .removeAlpha()
          .webp(WEBP_OPTIONS)
          .toBuffer()
      });
      for (const row of createRange(bottom - top)) {
        yield* await Promise.all(
          createRange(right - left).map((column) => encodeTile(column, row))
        );
      }
    }
  }
}
