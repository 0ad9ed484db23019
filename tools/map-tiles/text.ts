import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import type { Drawable } from './drawable';
import { createBox, type Point } from './geometry';
import { COLORS } from './style';

const FONT_FILES = {
  InterMedium: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  InterSemiBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  RalewayBold: '@expo-google-fonts/raleway/700Bold/Raleway_700Bold.ttf',
  RalewayItalic: '@expo-google-fonts/raleway/600SemiBold_Italic/Raleway_600SemiBold_Italic.ttf'
};
const LINE_HEIGHT_RATIO = 1.12;
const HALO_WIDTH = 3;

export interface TextLine {
  text: string;
  font: keyof typeof FONT_FILES;
  size: number;
  color: string;
}

for (const [family, fontFile] of Object.entries(FONT_FILES))
  GlobalFonts.registerFromPath(require.resolve(fontFile), family);

const measuringContext = createCanvas(1, 1).getContext('2d');

export function measureText(lines: TextLine[]): { width: number; height: number } {
  const widths = lines.map(({ text, font, size }) => {
    measuringContext.font = `${size}px ${font}`;
    return measuringContext.measureText(text).width;
  });
  return {
    width: Math.max(...widths),
    height: lines.reduce((sum, { size }) => sum + size * LINE_HEIGHT_RATIO, 0)
  };
}

export function createTextDrawable(
  lines: TextLine[],
  center: Point,
  align: 'left' | 'center' | 'right',
  angle = 0
): Drawable {
  const { width, height } = measureText(lines);
  const x = { left: -width / 2, center: 0, right: width / 2 }[align];
  const extent = Math.hypot(width, height) + 2 * HALO_WIDTH;
  return {
    box: createBox(center, extent, extent),
    draw(context) {
      context.save();
      context.translate(center.x, center.y);
      context.rotate(angle);
      context.textAlign = align;
      context.strokeStyle = COLORS.halo;
      context.lineWidth = HALO_WIDTH;
      context.setLineDash([]);
      for (const operation of ['strokeText', 'fillText'] as const) {
        let top = -height / 2;
        for (const { text, font, size, color } of lines) {
          context.font = `${size}px ${font}`;
          context.fillStyle = color;
          context[operation](text, x, top + size * 0.88);
          top += size * LINE_HEIGHT_RATIO;
        }
      }
      context.restore();
    }
  };
}
