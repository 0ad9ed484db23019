import { adjustDensity, type Color } from '../core/color';
import { addScaled, normalizeVector, type Vector3 } from '../core/math';
import type { Vertex } from '../render/mesh';

/** A vertex for the material applyVertexColor. */
export function createColoredVertex(position: Vector3, color: Color): Vertex {
  return { position, attributes: [color[0], color[1], color[2], 0, 0] };
}

/** Appends a tapered, curved ribbon that faces the camera. */
export function appendStrand(
  vertices: Vertex[],
  start: Vector3,
  direction: Vector3,
  bend: Vector3,
  length: number,
  halfWidth: number,
  color: Color,
  segmentCount: number
): void {
  const side = normalizeVector([
    direction[1] - direction[2] * 0.3,
    -direction[0],
    direction[0] * 0.6
  ]);
  const shadedColor: Color = [...color];
  adjustDensity(shadedColor, 0.5);
  const createEdgeVertex = (t: number, sign: number) => {
    const center = addScaled(addScaled(start, direction, t * length), bend, t * t * length);
    return createColoredVertex(
      addScaled(center, side, sign * halfWidth * (1 - 0.85 * t ** 3)),
      sign > 0 ? shadedColor : color
    );
  };
  for (let segment = 0; segment < segmentCount; segment++) {
    const t0 = segment / segmentCount,
      t1 = (segment + 1) / segmentCount;
    vertices.push(
      createEdgeVertex(t0, -1),
      createEdgeVertex(t0, 1),
      createEdgeVertex(t1, -1),
      createEdgeVertex(t0, 1),
      createEdgeVertex(t1, 1),
      createEdgeVertex(t1, -1)
    );
  }
}
