import { sampleSpline } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import { sampleLabyrinth } from '../solid/patterns';
import { createVertex, type SurfaceFunction } from '../solid/solid';
import { revolvePoint } from '../solid/vectors';

export interface CupShape {
  radius: number;
  /** Outer profile from the rim to the base: fractions of radius, and heights in radii. */
  radii: number[];
  heights: number[];
  /** Distance from the outer base up to the floor, in radii. */
  floorHeight: number;
  /** Wall thickness, in radii. */
  wall: number;
  waviness: number;
  seed: number;
  wrinkles?: number;
  /** Multiplies the height of the wall at an angle. */
  getRimFactor?(angle: number): number;
  /** Relief of the inner wall in radii; positive values project into the cup. */
  getInnerRelief?(angle: number, t: number): number;
}

export function createCupSurface(shape: CupShape, isInner: boolean): SurfaceFunction {
  const { radius, radii, heights, floorHeight, wall, waviness, seed, wrinkles = 0 } = shape;
  return (angle, t) => {
    const sine = Math.sin(angle),
      cosine = Math.cos(angle);
    const along = t ** 1.4;
    const rimWeight = (1 - along) ** 2;
    // The two surfaces meet in a rounded rim.
    const separation = Math.sqrt(1 - Math.max(0, 1 - along * 14) ** 2);
    const outerRadius = sampleSpline(radii, along);
    const outerHeight = sampleSpline(heights, along);
    const vein =
      wrinkles *
      Math.exp(
        -5 *
          Math.abs(
            sampleLabyrinth(
              sine * outerRadius * 1.9 + seed,
              along * 0.9,
              cosine * outerRadius * 1.9
            )
          )
      ) *
      (1 - rimWeight);
    const relief =
      separation * (0.09 * vein + (isInner ? (shape.getInnerRelief?.(angle, along) ?? 0) : 0));
    const wave =
      sampleSmoothNoise(sine * 0.9 + seed, along * 0.4, cosine * 0.9) +
      0.4 * sampleSmoothNoise(sine * 2.3, seed + along, cosine * 2.3);
    const lift = sampleSmoothNoise(sine * 1.3, seed + 9, cosine * 1.3);
    const wallOffset = (isInner ? -0.5 : 0.5) * wall * separation - relief;
    const distance = outerRadius * (1 + wallOffset + waviness * 0.24 * wave * (1 - along));
    const height = isInner
      ? outerHeight + floorHeight * separation * (1 - outerHeight / heights[0]) + relief
      : outerHeight;
    const y =
      height * (1 + ((shape.getRimFactor?.(angle) ?? 1) - 1) * (1 - along)) +
      waviness * 0.2 * lift * rimWeight;
    return createVertex(
      revolvePoint(radius * distance, radius * y, angle),
      isInner ? 0.3 + 0.7 * (1 - along) : 1 - along,
      isInner ? 0.12 * along : 0
    );
  };
}
