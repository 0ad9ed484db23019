import { addScaled, createBasis, normalizeVector, TAU, type Vector3 } from '../../core/math';
import { sampleNoise } from '../../core/noise';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';

/** Radius factor and height fraction of each ring of a projection, from its tip to its base. */
const OUTLINES = {
  wart: [
    [0, 1],
    [0.5, 0.88],
    [0.9, 0.4],
    [1, -0.2]
  ],
  cone: [
    [0, 1],
    [0.55, 0.55],
    [1, -0.1]
  ],
  drop: [
    [0, 1],
    [0.42, 0.94],
    [0.76, 0.78],
    [0.97, 0.52],
    [1, 0.25],
    [0.85, -0.2]
  ]
};
const COLUMN_COUNTS = { wart: 7, cone: 5, drop: 14 };

export interface Projection {
  kind: keyof typeof OUTLINES;
  base: Vector3;
  tip: Vector3;
  radius: number;
  material: Material;
}

/** A small solid of revolution. Its v attribute rises from 0 at the tip to 0.35 at the base. */
export function createProjectionMesh({ kind, base, tip, radius, material }: Projection): Mesh {
  const outline = OUTLINES[kind];
  const axis = addScaled(tip, base, -1);
  const [right, up] = createBasis(normalizeVector(axis));
  const rowCount = outline.length - 1;
  const occluderStride = kind === 'wart' ? 2 : 0;
  return createGridMesh(
    { columnCount: COLUMN_COUNTS[kind], rowCount, material, occluderStride },
    (u, v) => {
      const [radiusFactor, height] = outline[Math.round(v * rowCount)];
      const [sine, cosine] = [Math.sin(u * TAU), Math.cos(u * TAU)];
      const irregularity =
        kind === 'wart' ? 0.55 * sampleNoise(base[0] * 9 + sine, base[1] * 9, cosine) : 0;
      const distance = radius * (radiusFactor + 0.01) * (1 + irregularity);
      const position = addScaled(
        addScaled(addScaled(base, axis, height), right, distance * cosine),
        up,
        distance * sine
      );
      return { position, attributes: [...position, u, 0.35 * v * v] };
    }
  );
}

/** A pointed two-sided strip; getPosition receives the lateral offset in [-1, 1] and the progress. */
export function createFlapMesh(
  material: Material,
  getPosition: (lateral: number, progress: number) => Vector3
): Mesh {
  return createGridMesh(
    { columnCount: 1, rowCount: 3, material, occluderStride: 3, isTwoSided: true },
    (u, v) => {
      const position = getPosition((2 * u - 1) * (1 - 0.92 * v ** 1.6), v);
      return { position, attributes: [...position, v, 0.3 * v - 0.1] };
    }
  );
}
