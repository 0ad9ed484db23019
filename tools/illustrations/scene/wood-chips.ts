import { parseColor } from '../core/color';
import {
  addScaled,
  rotateVector,
  sampleItem,
  sampleRange,
  TAU,
  type Random,
  type Vector3
} from '../core/math';
import type { Vertex } from '../render/mesh';
import { sampleGroundPoint, type GroundPatch } from './ground';
import { createColoredVertex } from './strand';

const CHIP_COUNT = 520;
const CHIP_COLORS = ['#c2a274', '#a9855a', '#8f683f', '#6e5238', '#b39b78'].map(parseColor);
const EDGE_COLOR = parseColor('#5c452e');
/** x and z signs of the corners of a chip, in winding order. */
const CORNERS = [
  [-1, -1],
  [-1, 1],
  [1, 1],
  [1, -1]
];

/** Appends tilted, irregular slabs that cover the patch. */
export function appendWoodChips(vertices: Vertex[], patch: GroundPatch, random: Random): void {
  const { scale } = patch;
  for (let index = 0; index < CHIP_COUNT; index++) {
    const center = addScaled(
      sampleGroundPoint(patch, random, 0.98),
      [0, scale, 0],
      sampleRange(random, 0.1, 0.3)
    );
    const halfLength = scale * sampleRange(random, 0.35, 0.95);
    const halfWidth = scale * sampleRange(random, 0.14, 0.36);
    const pitch = sampleRange(random, -0.5, 0.5);
    const roll = sampleRange(random, -0.3, 0.3);
    const yaw = random() * TAU;
    const color = sampleItem(random, CHIP_COLORS);
    const corners = CORNERS.map(([x, z]) => {
      const offset: Vector3 = [x * halfLength * sampleRange(random, 0.6, 1), 0, z * halfWidth];
      return addScaled(center, rotateVector(offset, pitch, roll, yaw), 1);
    });
    const top = corners.map((corner) => createColoredVertex(corner, color));
    const bottom = corners.map((corner) =>
      createColoredVertex(addScaled(corner, [0, -0.12, 0], scale), EDGE_COLOR)
    );
    vertices.push(top[0], top[1], top[2], top[0], top[2], top[3]);
    for (let corner = 0; corner < CORNERS.length; corner++) {
      const next = (corner + 1) % CORNERS.length;
      vertices.push(top[corner], bottom[corner], top[next]);
      vertices.push(top[next], bottom[corner], bottom[next]);
    }
  }
}
