import type { Mesh } from './mesh';

/** Joins meshes that share one material, since a scene holds at most 2047 meshes. */
export function mergeMeshes(meshes: Mesh[]): Mesh[] {
  if (meshes.length === 0) return [];
  function concatenateValues(key: 'positions' | 'normals' | 'attributes'): Float32Array {
    const values = new Float32Array(meshes.reduce((sum, mesh) => sum + mesh[key].length, 0));
    let offset = 0;
    for (const mesh of meshes) {
      values.set(mesh[key], offset);
      offset += mesh[key].length;
    }
    return values;
  }
  function concatenateIndices(key: 'indices' | 'occluderIndices'): Uint32Array {
    const indices = new Uint32Array(meshes.reduce((sum, mesh) => sum + mesh[key].length, 0));
    let offset = 0;
    let firstVertex = 0;
    for (const mesh of meshes) {
      for (const index of mesh[key]) indices[offset++] = firstVertex + index;
      firstVertex += mesh.positions.length / 3;
    }
    return indices;
  }
  return [
    {
      ...meshes[0],
      positions: concatenateValues('positions'),
      normals: concatenateValues('normals'),
      attributes: concatenateValues('attributes'),
      indices: concatenateIndices('indices'),
      occluderIndices: concatenateIndices('occluderIndices'),
      rowLength: 0
    }
  ];
}
