import { adjustDensity, copyColor, parseColor } from '../core/color';
import { sampleFractalNoise } from '../core/noise';
import type { Material } from '../render/mesh';

/** One colour with mottling of the given strength; gloss runs from 0 (matt) to 1 (wet). */
export function createPlainMaterial(color: string, mottling: number, gloss = 0): Material {
  const baseColor = parseColor(color);
  return ({ x, y, z }, surface) => {
    const mottle = mottling * sampleFractalNoise(x, y, z, 1.6, 3, 0.8);
    copyColor(surface.color, baseColor);
    adjustDensity(surface.color, 0.4 * mottle);
    surface.height = 0.02 * mottle * (1 - gloss);
    surface.specular = 0.02 + 0.6 * gloss * gloss;
    surface.roughness = 0.85 - 0.7 * gloss;
  };
}
