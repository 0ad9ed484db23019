import { rotateVector, type Vector3 } from '../../core/math';
import type { Mesh } from '../../render/mesh';

/** Angles are radians, applied as in rotateVector. */
export interface Placement {
  position?: Vector3;
  pitch?: number;
  roll?: number;
  yaw?: number;
  scale?: number;
  /** Reflects x before the rotation. */
  isMirrored?: boolean;
}

function transformVectors(
  values: Float32Array,
  axes: Vector3[],
  scale: number,
  offset: Vector3
): void {
  const [xAxis, yAxis, zAxis] = axes;
  for (let index = 0; index < values.length; index += 3) {
    const x = values[index],
      y = values[index + 1],
      z = values[index + 2];
    for (let axis = 0; axis < 3; axis++)
      values[index + axis] =
        offset[axis] + scale * (x * xAxis[axis] + y * yAxis[axis] + z * zAxis[axis]);
  }
}

/** Transforms meshes in place and returns them. */
export function placeMeshes(meshes: Mesh[], placement: Placement): Mesh[] {
  const { position = [0, 0, 0], pitch = 0, roll = 0, yaw = 0, scale = 1, isMirrored } = placement;
  const identity: Vector3[] = [
    [isMirrored ? -1 : 1, 0, 0],
    [0, 1, 0],
    [0, 0, 1]
  ];
  const axes = identity.map((axis) => rotateVector(axis, pitch, roll, yaw));
  for (const { positions, normals } of meshes) {
    transformVectors(positions, axes, scale, position);
    transformVectors(normals, axes, 1, [0, 0, 0]);
  }
  return meshes;
}

export function getBounds(meshes: Mesh[]): { minimum: Vector3; maximum: Vector3 } {
  const minimum: Vector3 = [Infinity, Infinity, Infinity];
  const maximum: Vector3 = [-Infinity, -Infinity, -Infinity];
  for (const { positions } of meshes) {
    for (let index = 0; index < positions.length; index++) {
      minimum[index % 3] = Math.min(minimum[index % 3], positions[index]);
      maximum[index % 3] = Math.max(maximum[index % 3], positions[index]);
    }
  }
  return { minimum, maximum };
}
