import { addScaled, createRandom, sampleRange, TAU, type Vector3 } from '../../core/math';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import type { SpecimenOptions } from './model';
import { createVertex } from './solid';
import { createDomeDirections, createTangents } from './vectors';

interface RibbonCluster {
  radius: number;
  height: number;
  lobeWidth: number;
  thickness: number;
  lobeCount: number;
  material: Material;
}

const COLUMN_COUNT = 36;

/** Sine-generated meander of unit length: position and heading at each column. */
function createMeander(
  amplitude: number,
  waveCount: number,
  phase: number
): [number, number, number][] {
  let along = 0,
    across = 0;
  return Array.from({ length: COLUMN_COUNT + 1 }, (_, column) => {
    const heading = amplitude * Math.sin((column / COLUMN_COUNT) * waveCount * TAU + phase);
    along += Math.cos(heading) / COLUMN_COUNT;
    across += Math.sin(heading) / COLUMN_COUNT;
    return [along - 0.25, across, heading];
  });
}

/** A dome of curled, upright lobes, as in Sparassis and Tremella; a section omits the front half. */
export function createRibbonMeshes(
  cluster: RibbonCluster,
  { seed, isCut }: SpecimenOptions
): Mesh[] {
  const { radius, height, lobeWidth, thickness, lobeCount, material } = cluster;
  const random = createRandom(`ribbons:${seed}`);
  // Rows climb one face, turn over the margin and descend the other: [inset, side].
  const rows = [
    [1, 1],
    [0.6, 1],
    [0.3, 1],
    [0.12, 1],
    [0.03, 0.8],
    [0, 0],
    [0.03, -0.8],
    [0.12, -1],
    [0.3, -1],
    [0.6, -1],
    [1, -1]
  ];
  return createDomeDirections(lobeCount, -0.25, seed)
    .filter((direction) => direction[2] < (isCut ? -0.1 : 2) && (isCut || direction[2] > -0.6))
    .map((direction) => {
      const [tangent, bitangent] = createTangents(direction, random() * TAU);
      const meander = createMeander(
        sampleRange(random, 1.2, 1.8),
        sampleRange(random, 1.3, 2.3),
        random() * TAU
      );
      const reach = sampleRange(random, 0.88, 1.06);
      const depth = Math.min(0.85, (1.5 * lobeWidth) / radius);
      const grid = {
        columnCount: COLUMN_COUNT,
        rowCount: rows.length - 1,
        material,
        occluderStride: 3
      };
      return createGridMesh(grid, (u, v) => {
        const [inset, side] = rows[Math.round((1 - v) * (rows.length - 1))];
        const [along, across, heading] = meander[Math.round(u * COLUMN_COUNT)];
        const endFactor = Math.sqrt(1 - (2 * u - 1) ** 6);
        const drop =
          depth *
          (inset + (1 - inset) * (0.45 * (1 - endFactor) + 0.05 * Math.sin(u * 11 + reach * 90)));
        const spread = 2.2 * lobeWidth * (1 - 0.6 * inset ** 0.8);
        const offset = (side * thickness * endFactor) / 2;
        const distance = reach - drop;
        const center: Vector3 = [
          direction[0] * radius * distance,
          height * (0.25 + 0.75 * direction[1] * distance),
          direction[2] * radius * distance
        ];
        const position = addScaled(
          addScaled(center, tangent, along * spread + offset * Math.sin(heading)),
          bitangent,
          across * spread * (1 - 0.5 * inset) - offset * Math.cos(heading)
        );
        return createVertex(position, 1 - inset ** 0.6, 0.1 * inset);
      });
    });
}
