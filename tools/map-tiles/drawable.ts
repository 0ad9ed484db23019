import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { getBoundingBox, type Box, type Line } from './geometry';

/** One entry of a zoom level's display list. `box` culls it from the tiles that it cannot touch. */
export interface Drawable {
  box: Box;
  draw: (context: SKRSContext2D) => void;
}

interface Paint {
  fill?: string;
  stroke?: string;
  width?: number;
  dash?: number[];
}

export function createShapeDrawable(
  lines: Line[],
  { fill, stroke, width = 0, dash = [] }: Paint
): Drawable {
  const path = new Path2D(
    lines
      .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`)
      .join('')
  );
  const { left, top, right, bottom } = getBoundingBox(lines.flat());
  return {
    box: { left: left - width, top: top - width, right: right + width, bottom: bottom + width },
    draw(context) {
      if (fill) {
        context.fillStyle = fill;
        context.fill(path, 'evenodd');
      }
      if (stroke) {
        context.strokeStyle = stroke;
        context.lineWidth = width;
        context.setLineDash(dash);
        context.stroke(path);
      }
    }
  };
}
