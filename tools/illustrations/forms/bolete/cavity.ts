import { adjustDensity, blendColor, parseColor } from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleNoise, sampleSmoothNoise } from '../../core/noise';
import type { Material } from '../../render/mesh';
import type { BoleteShape } from './shape';

const SHADOW_COLOR = parseColor('#8a7450');

/** Depth in centimetres of a hollow stipe's interior below the cut face; 0 on the wall. */
export function getCavityDepth(shape: BoleteShape, x: number, y: number): number {
  const radius = shape.getStipeRadius(y) + 1e-3;
  const fraction = y / shape.apexY;
  const warp = sampleSmoothNoise(
    (x * shape.mirrorSign) / radius,
    (0.8 * y) / radius,
    shape.noiseOffset
  );
  // Ringed boletes have a single cavity; the hollow stipe of Gyroporus is divided into chambers.
  const chamber = shape.morphology.stipe.ring
    ? 1
    : Math.sqrt(Math.max(0, 1.3 * Math.abs(Math.sin(fraction * 13 + 0.7 * warp)) - 0.3)) ** 0.8;
  const halfWidth =
    (0.62 + 0.12 * warp) *
    chamber *
    Math.sqrt(smoothStep(0.05, 0.22, fraction) * smoothStep(0.82, 0.55, fraction));
  return halfWidth > 0 ? radius * Math.sqrt(Math.max(0, halfWidth ** 2 - (x / radius) ** 2)) : 0;
}

/** Shades the cavity on the cut face and gives it a cottony surface. */
export function addCavityLining(shape: BoleteShape, flesh: Material): Material {
  return (point, surface) => {
    flesh(point, surface);
    const lining = smoothStep(
      0.05,
      0.18,
      getCavityDepth(shape, point.x, point.y) / shape.apexRadius
    );
    const cotton = sampleNoise(point.x * 7, point.y * 5, shape.noiseOffset);
    blendColor(surface.color, SHADOW_COLOR, 0.28 * lining);
    adjustDensity(surface.color, 0.25 * lining * cotton);
    surface.height += 0.02 * lining * cotton;
  };
}
