import { addScaled, createBasis, normalizeVector, TAU, type Vector3 } from '../core/math';
import { createGridMesh, type Material, type Mesh } from '../render/mesh';

interface RevolutionOptions {
  start: Vector3;
  end: Vector3;
  /** Radius in centimetres at t from 0 (start) to 1 (end) and at angle about the axis. */
  getRadius(t: number, angle: number): number;
  material: Material;
  /** Columns and rows of the grid. */
  resolution?: number;
}

/** A surface of revolution. Its material receives the position relative to start, the angle as u and t as v. */
export function createRevolutionMesh({
  start,
  end,
  getRadius,
  material,
  resolution = 24
}: RevolutionOptions): Mesh {
  const axis = addScaled(end, start, -1);
  const [cosineAxis, sineAxis] = createBasis(normalizeVector(axis));
  return createGridMesh(
    { columnCount: resolution, rowCount: resolution, material, occluderStride: 2 },
    (u, v) => {
      // Rows are denser at both ends, where rounded profiles turn fastest.
      const t = 0.5 + 0.5 * Math.cos(v * Math.PI);
      const angle = u * TAU;
      const radius = getRadius(t, angle);
      const radial = addScaled(
        addScaled([0, 0, 0], cosineAxis, Math.cos(angle)),
        sineAxis,
        Math.sin(angle)
      );
      const offset = addScaled(addScaled([0, 0, 0], axis, t), radial, radius);
      return { position: addScaled(start, offset, 1), attributes: [...offset, angle, t] };
    }
  );
}

/** Profile of an ellipsoid of radius 1. */
export function getEllipseRadius(t: number): number {
  return 2 * Math.sqrt(Math.max(0, t * (1 - t)));
}
