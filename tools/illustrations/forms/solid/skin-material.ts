import {
  adjustDensity,
  blendColor,
  parseColor,
  sampleGradient,
  scaleColor,
  type Color
} from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleNoise, sampleRotatedNoise } from '../../core/noise';
import type { Material } from '../../render/mesh';
import { sampleCells } from './patterns';

export type SkinTexture =
  'smooth' | 'fibers' | 'granules' | 'scales' | 'cracks' | 'pyramids' | 'sponge';

interface SkinOptions {
  /** From the base to the tip. */
  colors: string[];
  /** Extent in centimetres that the texture frequencies follow. */
  size: number;
  seed: number;
  tipColor?: string;
  gloss?: number;
  texture?: SkinTexture;
  textureColor?: string;
  /** Thin, crowded parts scatter light into each other's shadow. */
  isThin?: boolean;
}

const DEBRIS_COLOR = parseColor('#4a3826');
const CELL_FREQUENCIES: Partial<Record<SkinTexture, number>> = {
  scales: 13,
  cracks: 8,
  pyramids: 11,
  sponge: 17
};

/** Parses colors into the two or more stops that sampleGradient needs. */
export function parseGradient(colors: string[]): Color[] {
  return (colors.length > 1 ? colors : [colors[0], colors[0]]).map(parseColor);
}

/** General outer surface. u darkens creases and v is the gradient position, as set by createVertex. */
export function createSkinMaterial(options: SkinOptions): Material {
  const { size, seed, gloss = 0, texture = 'smooth' } = options;
  const stops = parseGradient(options.colors);
  const tipColor = options.tipColor && parseColor(options.tipColor);
  const textureColor = options.textureColor && parseColor(options.textureColor);
  const cellFrequency = CELL_FREQUENCIES[texture];

  return (point, surface) => {
    const { color } = surface;
    const x = point.x / size + seed,
      y = point.y / size,
      z = point.z / size;
    const mottle = sampleFractalNoise(x, y, z, 2.2, 4, 0.68);
    const grain = sampleFractalNoise(x, y, z, 24, 2, 0.9);
    sampleGradient(color, stops, point.v + 0.14 * mottle);
    if (tipColor) blendColor(color, tipColor, smoothStep(0.78, 0.96, point.v + 0.08 * mottle));
    adjustDensity(color, 0.06 + 0.3 * mottle + 0.11 * grain * (1 - gloss) + 0.8 * point.u);
    scaleColor(color, 1 - 0.4 * point.u);
    let height = 0.014 * mottle + 0.0014 * grain * (1 - 0.7 * gloss);

    if (texture === 'fibers') {
      const fiber = sampleNoise(x * 13 + mottle * 0.5, y * 1.3, z * 13);
      adjustDensity(color, -0.16 * fiber);
      height += 0.006 * fiber;
    } else if (texture === 'granules') {
      const granule = smoothStep(0.05, 0.55, sampleRotatedNoise(x, y, z, 30));
      if (textureColor) blendColor(color, textureColor, 0.75 * granule);
      height += 0.004 * granule;
    } else if (cellFrequency) {
      const { edgeDistance, cellValue } = sampleCells(
        x * cellFrequency + 0.12 * grain,
        y * cellFrequency + 0.3 * mottle,
        z * cellFrequency
      );
      const interior = smoothStep(
        0.03,
        texture === 'cracks' ? 0.2 : 0.34,
        edgeDistance + 0.05 * grain
      );
      if (texture === 'sponge') {
        adjustDensity(color, interior * (0.15 + 0.6 * cellValue));
        height -= 0.011 * interior;
      } else if (texture === 'pyramids') {
        adjustDensity(color, 0.3 - 0.6 * edgeDistance);
        height += 0.04 * edgeDistance;
      } else {
        if (textureColor)
          blendColor(
            color,
            textureColor,
            texture === 'scales' ? interior * (0.5 + 0.5 * cellValue) : 1 - interior
          );
        else adjustDensity(color, texture === 'scales' ? 0.5 * interior : 0.7 * (1 - interior));
        height += 0.008 * interior;
      }
    }
    blendColor(
      color,
      DEBRIS_COLOR,
      0.45 * smoothStep(0.95, 1.25, grain + 0.5 * mottle + 0.55 * smoothStep(0.2, 0, point.v))
    );
    surface.height = height * size;
    surface.specular = (0.035 + 0.5 * gloss * gloss) * (1 + 0.5 * grain) * (1 - point.u);
    surface.roughness = 0.8 - 0.68 * gloss;
    surface.sheen = 0.06 * (1 - gloss);
    surface.translucency = (options.isThin ? 2.2 : 0.85) + 0.5 * gloss;
  };
}
