import { addScaled, TAU, type Random, type Vector3 } from '../../core/math';
import { mergeMeshes } from '../../render/merge-meshes';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import { createVertex } from './solid';
import { createTangents } from './vectors';

export interface Spine {
  base: Vector3;
  /** From the base to the tip of a straight spine. */
  vector: Vector3;
  radius: number;
  /** Downward displacement of the tip; a spine without it is a plain cone. */
  droop?: number;
}

/** Spines, warts or hairs as one mesh; the gradient of material runs from the base to the tip. */
export function createSpineMeshes(spines: Spine[], material: Material): Mesh[] {
  return mergeMeshes(
    spines.map(({ base, vector, radius, droop = 0 }) => {
      const grid = {
        columnCount: droop ? 5 : 4,
        rowCount: droop ? 4 : 1,
        material,
        occluderStride: 2
      };
      return createGridMesh(grid, (u, v) => {
        const along = 1 - v;
        const center = addScaled(addScaled(base, vector, along), [0, -droop, 0], along * along);
        const [offset] = createTangents(addScaled(vector, [0, -droop, 0], 1), u * TAU);
        return createVertex(addScaled(center, offset, radius * (0.1 + 0.9 * v ** 0.7)), along);
      });
    })
  );
}

/** Random vertices of a grid mesh, at most one in each cube of side spacing. */
export function sampleSurface(
  mesh: Mesh,
  spacing: number,
  random: Random
): { position: Vector3; normal: Vector3; t: number }[] {
  const { positions, normals, rowLength } = mesh;
  const getVector = (values: Float32Array, vertex: number): Vector3 => [
    values[vertex * 3],
    values[vertex * 3 + 1],
    values[vertex * 3 + 2]
  ];
  const vertexCount = positions.length / 3;
  const samples: ReturnType<typeof sampleSurface> = [];
  const occupiedCells = new Set<string>();
  for (let attempt = 0; attempt < vertexCount * 2; attempt++) {
    const vertex = Math.floor(random() * vertexCount);
    const position = getVector(positions, vertex);
    const key = position.map((value) => Math.round(value / spacing)).join();
    if (occupiedCells.has(key)) continue;
    occupiedCells.add(key);
    samples.push({
      position,
      normal: getVector(normals, vertex),
      t: vertex / (vertexCount - rowLength)
    });
  }
  return samples;
}
