import { mixColors, parseColor } from '../../core/color';
import {
  addScaled,
  normalizeVector,
  rotateVector,
  sampleRange,
  type Random,
  type Vector3
} from '../../core/math';
import { createPlainMaterial } from '../../materials/plain';
import { createTriangleMesh, type Mesh, type Vertex } from '../../render/mesh';
import { applyVertexColor } from '../../scene/ground-cover';
import { LEAF_SHAPES } from '../../scene/leaf-shapes';
import { createBladeMesh, type LeafKind } from '../../scene/leaves';
import { createRevolutionMesh } from '../../scene/revolution';
import { appendStrand } from '../../scene/strand';

/** The parts lie on the plane z = 0 and face the camera; a heading is in radians, counterclockwise from +x. */
export function getDirection(heading: number): Vector3 {
  return [Math.cos(heading), Math.sin(heading), 0];
}

export function getPointBetween(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return addScaled(start, addScaled(end, start, -1), fraction);
}

export function createTwig(start: Vector3, end: Vector3, radius: number, color = '#6e563c'): Mesh {
  const getRadius = (t: number) =>
    radius * (1 - 0.4 * t) * (1 + 0.12 * Math.sin(t * 23)) * Math.min(1, 200 * t * (1 - t));
  return createRevolutionMesh({ start, end, getRadius, material: createPlainMaterial(color, 1) });
}

/** A living leaf whose petiole starts at origin; length is that of the blade. */
export function createLeaf(
  kind: LeafKind,
  origin: Vector3,
  heading: number,
  length: number,
  random: Random
): Mesh {
  const shape = LEAF_SHAPES[kind];
  const rise = sampleRange(random, 0.03, 0.16);
  const transformPoint = ([x, y, z]: Vector3) =>
    addScaled(
      origin,
      rotateVector(
        [x + shape.petioleRatio, z, y + rise * (x + shape.petioleRatio)],
        0,
        -heading,
        0
      ),
      length
    );
  return createBladeMesh(
    { shape, color: shape.livingColor, length, isLiving: true, transformPoint },
    random
  );
}

/** A twig from start to end with leafCount alternate leaves, the last one at its tip. */
export function createLeafyTwig(
  kind: LeafKind,
  start: Vector3,
  end: Vector3,
  leafCount: number,
  length: number,
  random: Random
): Mesh[] {
  const heading = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const leaves = Array.from({ length: leafCount }, (_, index) => {
    const spread = index === 0 ? 0 : (index % 2 === 0 ? -1 : 1) * sampleRange(random, 0.85, 1);
    const origin = getPointBetween(end, start, (0.8 * index) / leafCount);
    return createLeaf(
      kind,
      origin,
      heading + spread,
      length * (index === 0 ? 1 : sampleRange(random, 0.78, 0.9)),
      random
    );
  });
  return [createTwig(start, end, 0.14), ...leaves];
}

export interface Needle {
  origin: Vector3;
  direction: Vector3;
  length: number;
}

/** Needles or spines, each of a colour between the two of colors. */
export function createNeedleMesh(
  needles: Needle[],
  halfWidth: number,
  colors: [string, string],
  random: Random
): Mesh {
  const [darkColor, lightColor] = colors.map(parseColor);
  const vertices: Vertex[] = [];
  for (const { origin, direction, length } of needles)
    appendStrand(
      vertices,
      origin,
      normalizeVector(direction),
      [0.04, -0.05, 0],
      length,
      halfWidth,
      mixColors(darkColor, lightColor, random()),
      4
    );
  return createTriangleMesh(vertices, applyVertexColor, 1);
}
