import { adjustDensity, blendColor, copyColor, parseColor, scaleColor } from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise } from '../../core/noise';
import type { Flesh } from '../../morphology/other-form-fields';
import type { Material } from '../../render/mesh';
import { sampleMaze } from './patterns';

interface CutOptions {
  flesh: Flesh;
  size: number;
  exposure?: number;
  skin?: { color: string; thickness: number };
  /** Must be the function that displaces the cut face. */
  getCavityDepth?: (x: number, y: number) => number;
}

/** General cut face; Solid.cutMaterial describes its input. */
export function createCutMaterial({
  flesh,
  size,
  exposure = 0,
  skin,
  getCavityDepth
}: CutOptions): Material {
  const fleshColor = parseColor(flesh.color);
  const [changeColor, veinColor, zoneColor, skinColor] = [
    flesh.changeColor,
    flesh.veinColor,
    flesh.zoneColor,
    skin?.color
  ].map((color) => (color ? parseColor(color) : undefined));

  return (point, surface) => {
    const { color } = surface;
    const x = point.x / size,
      y = point.y / size;
    const cloud = sampleFractalNoise(x, y, 0, 2.6, 4, 0.62);
    const grain = sampleFractalNoise(x, y, 3, 30, 2, 0.9);
    copyColor(color, fleshColor);
    if (veinColor) {
      const vein = sampleMaze(x * 15 + cloud + 0.2 * grain, y * 15 - cloud);
      blendColor(color, veinColor, 0.75 * smoothStep(0.24, 0.04, Math.abs(vein) + 0.08 * grain));
    }
    if (zoneColor) {
      const phase = (Math.hypot(x * 1.15, y - 0.05) + 0.022 * cloud + 0.008 * grain) * 105;
      blendColor(
        color,
        zoneColor,
        (0.65 + 0.4 * cloud + 0.3 * grain) * smoothStep(-0.5, 0.9, Math.sin(phase))
      );
    }
    if (changeColor) blendColor(color, changeColor, exposure * smoothStep(-0.9, 0.6, cloud));
    adjustDensity(color, 0.08 + 0.2 * cloud + 0.09 * grain);
    if (skin && skinColor)
      blendColor(color, skinColor, smoothStep(1.25, 0.7, point.z / skin.thickness + 0.15 * grain));
    const cavity = Math.min(
      1,
      (Math.min(point.z, getCavityDepth?.(point.x, point.y) ?? 0) * 14) / size
    );
    adjustDensity(color, 0.9 * cavity);
    scaleColor(color, 1 - 0.16 * cavity);
    surface.height = size * (0.008 * cloud + 0.0009 * grain);
    surface.translucency = 0.5;
  };
}
