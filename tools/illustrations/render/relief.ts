import {
  computeNormals,
  createGridMesh,
  ATTRIBUTE_COUNT,
  type GridOptions,
  type Material,
  type Mesh,
  type Surface,
  type Vertex
} from './mesh';

/** The share of the material's height that stays a bump map, for detail finer than the grid. */
const BUMP_SHARE = 0.35;

/** Like createGridMesh, but displaces each vertex by the height of the material. */
export function createReliefMesh(
  options: GridOptions,
  evaluate: (u: number, v: number) => Vertex
): Mesh {
  const material: Material = (point, surface) => {
    options.material(point, surface);
    surface.height *= BUMP_SHARE;
  };
  const mesh = createGridMesh({ ...options, material }, evaluate);
  const { positions, normals, attributes } = mesh;
  const surface: Surface = {
    color: [0.5, 0.5, 0.5],
    height: 0.5,
    specular: 0.5,
    roughness: 0.5,
    sheen: 0.5,
    translucency: 0.5
  };
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const [x, y, z, u, v] = attributes.subarray(vertex * ATTRIBUTE_COUNT);
    options.material({ x, y, z, u, v }, surface);
    for (let index = vertex * 3; index < vertex * 3 + 3; index++)
      positions[index] += normals[index] * surface.height;
  }
  return { ...mesh, normals: computeNormals(positions, mesh.indices) };
}
