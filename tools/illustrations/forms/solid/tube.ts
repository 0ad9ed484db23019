import { addScaled, computeCross, normalizeVector, type Vector3 } from '../../core/math';
import type { Vertex } from '../../render/mesh';
import { createVertex, type SurfaceFunction } from './solid';
import { subtractVectors } from './vectors';

export interface Tube {
  /** t runs from the tip (0) to the base (1). */
  getCenter(t: number): Vector3;
  getRadius(t: number, angle: number): number;
  /** Direction of angle 0, which the curve must not follow; defaults to +z. */
  front?: Vector3;
  /** Extent along front divided by the width; defaults to 1. */
  depthRatio?: number;
  /** Material input; defaults to a gradient from the base to the tip. */
  createTubeVertex?(position: Vector3, t: number, angle: number): Vertex;
}

export function createTubeSurface(tube: Tube): SurfaceFunction {
  const { getCenter, getRadius, front = [0, 0, 1], depthRatio = 1, createTubeVertex } = tube;
  let frameT = NaN;
  let frame: Vector3[] = [];
  return (angle, t) => {
    // Grids are evaluated row by row, so one frame serves a whole ring.
    if (t !== frameT) {
      const up = normalizeVector(
        subtractVectors(getCenter(Math.max(0, t - 0.01)), getCenter(Math.min(1, t + 0.01)))
      );
      const right = normalizeVector(computeCross(up, front));
      frame = [getCenter(t), right, computeCross(right, up)];
      frameT = t;
    }
    const radius = getRadius(t, angle);
    const position = addScaled(
      addScaled(frame[0], frame[1], radius * Math.sin(angle)),
      frame[2],
      radius * depthRatio * Math.cos(angle)
    );
    return createTubeVertex?.(position, t, angle) ?? createVertex(position, 1 - t);
  };
}

/** Radius factor that closes a tube with a round end over the first capFraction of t. */
export function getEndFactor(t: number, capFraction: number): number {
  return t >= capFraction ? 1 : Math.sqrt(Math.max(0, 1 - (1 - t / capFraction) ** 2));
}
