import { addScaled, type Vector3 } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import { sampleFolds } from './patterns';
import { createVertex, type SurfaceFunction } from './solid';
import { revolvePoint } from './vectors';

interface BlobShape {
  center: Vector3;
  /** Horizontal and vertical half axes. */
  radius: number;
  halfHeight: number;
  seed: number;
  /** Amplitude of the large lumps, relative to the radius. */
  lumpiness: number;
  /** Brain-like folds: their count along one radius and their relative depth. */
  folds?: { frequency: number; depth: number };
}

/** A deformed ellipsoid that is star-shaped about its centre. */
export function createBlobSurface({
  center,
  radius,
  halfHeight,
  seed,
  lumpiness,
  folds
}: BlobShape): SurfaceFunction {
  return (angle, t) => {
    const [x, y, z] = revolvePoint(Math.sin(Math.PI * t), Math.cos(Math.PI * t), angle);
    const lump =
      sampleSmoothNoise(x * 0.9 + seed, y * 0.9, z * 0.9) +
      0.4 * sampleSmoothNoise(x * 2.1, y * 2.1 + seed, z * 2.1);
    const crease = folds
      ? 1 -
        sampleFolds(
          x * folds.frequency + seed + 0.3 * lump,
          y * folds.frequency,
          z * folds.frequency
        )
      : 0;
    const factor = 1 + lumpiness * lump - (folds?.depth ?? 0) * crease;
    return createVertex(
      addScaled(center, [x * radius, y * halfHeight, z * radius], factor),
      1 - t,
      crease * crease
    );
  };
}
