import { adjustDensity, blendColor, parseColor } from '../../core/color';
import { sampleSpline, smoothStep, TAU } from '../../core/math';
import { sampleSmoothNoise, sampleVoronoi } from '../../core/noise';
import type { Material } from '../../render/mesh';
import { createSkinMaterial } from './skin-material';
import { createVertex, type SurfaceFunction } from './solid';
import { revolvePoint } from './vectors';

export interface PittedHead {
  width: number;
  height: number;
  /** Profile from the apex to the lower edge, as fractions of the half width and of height. */
  radii: number[];
  heights: number[];
  /** Pits around the head and from its apex to its edge. */
  columnCount: number;
  rowCount: number;
  /** Low values align the pits in vertical rows. */
  irregularity: number;
  /** Depth of the pits, as a fraction of the half width. */
  pitDepth: number;
  seed: number;
}

/** A honeycombed head with its lower edge at y = 0; the shade attribute holds the depth in the pit. */
export function createPittedSurface(head: PittedHead): SurfaceFunction {
  const { width, height, radii, heights, columnCount, rowCount, irregularity, pitDepth, seed } =
    head;
  return (angle, t) => {
    const profileRadius = sampleSpline(radii, t);
    const [x, , z] = revolvePoint(profileRadius, 0, angle);
    const warp = sampleSmoothNoise(x * 2 + seed, t * 5, z * 2);
    const lump = sampleSmoothNoise(x * 0.8, t * 1.6 + seed, z * 0.8);
    const { edgeDistance } = sampleVoronoi(
      t * rowCount + 0.25 * lump + 0.15 * warp + seed,
      (angle / TAU) * columnCount + 0.3 * warp * irregularity + 40,
      irregularity
    );
    const pit =
      smoothStep(0.05, 0.62, edgeDistance) * smoothStep(0.02, 0.14, t) * smoothStep(1, 0.95, t);
    const radius =
      (width / 2) *
      (profileRadius * (1 + 0.08 * lump) - pitDepth * pit * Math.min(1, profileRadius * 1.5));
    const y =
      height * sampleSpline(heights, t) - pitDepth * pit * (width / 2) * smoothStep(0.4, 0, t);
    return createVertex(revolvePoint(radius, y, angle), 1, pit);
  };
}

/** The smooth wall behind the pits, inset by a fraction of the half width. */
export function createHeadLining(
  { width, height, radii, heights }: PittedHead,
  inset: number,
  edgeRadius: number
): SurfaceFunction {
  return (angle, t) => {
    const radius = (width / 2) * sampleSpline(radii, t) * (1 - inset);
    const y = height * sampleSpline(heights, t) - inset * (width / 2) * smoothStep(0.5, 0, t);
    return createVertex(
      revolvePoint(radius + (edgeRadius - radius) * smoothStep(0.8, 1, t), y, angle),
      1,
      0.16
    );
  };
}

export function createPittedMaterial(
  pitColor: string,
  ridgeColor: string,
  size: number,
  seed: number,
  gloss = 0
): Material {
  const applySkin = createSkinMaterial({ colors: [pitColor], size, seed, gloss });
  const ridge = parseColor(ridgeColor);
  return (point, surface) => {
    const pit = point.u;
    point.u = 0;
    applySkin(point, surface);
    blendColor(surface.color, ridge, 0.85 * smoothStep(0.22, 0.02, pit));
    adjustDensity(surface.color, 0.15 * pit);
    surface.translucency = 1.6;
  };
}
