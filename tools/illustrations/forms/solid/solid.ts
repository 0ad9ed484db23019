import { TAU, type Vector3 } from '../../core/math';
import { createGridMesh, type Material, type Mesh, type Vertex } from '../../render/mesh';
import type { SpecimenOptions } from './model';
import { getDistance, mixVectors } from './vectors';

/** angle turns about the axis as in revolvePoint; t runs from the top (0) to the bottom (1). */
export type SurfaceFunction = (angle: number, t: number) => Vertex;

/**
 * A body between an outer surface and either an inner surface or its core. Both surfaces must lie
 * in the plane z = 0 at the angles ±π/2, where a section cuts them.
 */
export interface Solid {
  columnCount: number;
  rowCount: number;
  getVertex: SurfaceFunction;
  material: Material;
  inner?: { getVertex: SurfaceFunction; material: Material };
  /** Receives the depth below the outer surface in z, t in u, and 0 (outer) to 1 (inner) in v. */
  cutMaterial: Material;
  /** Point that sees the whole outline; without it the core is the axis. */
  center?: Vector3;
  /** Depth of the chambers that the cut face opens. */
  getCavityDepth?: (x: number, y: number) => number;
  /** Maps a grid column in [0, 1] to an angle of the uncut body. */
  getAngle?: (u: number) => number;
}

const getFullAngle = (u: number) => (u - 0.5) * TAU;
const getRearAngle = (u: number) => (u + 0.5) * Math.PI;

/** Vertex for the skin material: shade darkens a crease, gradientPosition runs from base to tip. */
export function createVertex(position: Vector3, gradientPosition: number, shade = 0): Vertex {
  return { position, attributes: [...position, shade, gradientPosition] };
}

function createCutFaces(solid: Solid, rowCount: number): Mesh[] {
  const { getVertex, inner, center, getCavityDepth, cutMaterial } = solid;
  const angles = [-Math.PI / 2, Math.PI / 2];
  const outlines = angles.map((angle) =>
    Array.from({ length: rowCount + 1 }, (_, row) => getVertex(angle, row / rowCount).position)
  );
  const columnCount = getCavityDepth
    ? 44
    : Math.min(inner ? 10 : 20, Math.ceil(solid.columnCount / 6));
  return angles.map((angle, side) => {
    const outline = outlines[side];
    const cores = outline.map(
      (_, row) =>
        inner?.getVertex(angle, row / rowCount).position ??
        center ??
        mixVectors(outlines[0][row], outlines[1][row], 0.5)
    );
    return createGridMesh(
      { columnCount, rowCount, material: cutMaterial, isTwoSided: true, occluderStride: 2 },
      (u, t) => {
        const row = Math.round(t * rowCount);
        const point = mixVectors(outline[row], cores[row], u);
        const depth = outline.reduce(
          (minimum, edge) => Math.min(minimum, getDistance(edge, point)),
          Infinity
        );
        const [x, y, z] = point;
        const cavityDepth = Math.min(depth, getCavityDepth?.(x, y) ?? 0);
        return { position: [x, y, z - cavityDepth], attributes: [x, y, depth, t, u] };
      }
    );
  });
}

/** Returns the outer surface first, then the inner surface and the cut faces where they exist. */
export function createSolidMeshes(
  solid: Solid,
  { isCut, detail = 1 }: Pick<SpecimenOptions, 'isCut' | 'detail'>
): Mesh[] {
  const { getVertex, material, inner } = solid;
  const columnCount = Math.max(5, Math.round(solid.columnCount * detail * (isCut ? 0.6 : 1)));
  const rowCount = Math.max(3, Math.round(solid.rowCount * detail));
  const grid = {
    columnCount,
    rowCount,
    occluderStride: Math.min(4, Math.ceil(columnCount / 20) + 1)
  };
  const getAngle = isCut ? getRearAngle : (solid.getAngle ?? getFullAngle);
  const meshes = [createGridMesh({ ...grid, material }, (u, t) => getVertex(getAngle(u), t))];
  if (inner)
    meshes.push(
      createGridMesh({ ...grid, material: inner.material }, (u, t) =>
        inner.getVertex(getAngle(1 - u), t)
      )
    );
  return isCut ? [...meshes, ...createCutFaces(solid, rowCount)] : meshes;
}
