import { addScaled, normalizeVector, smoothStep, type Vector3 } from '../core/math';
import { createCamera, projectPositions, type Camera } from '../render/camera';
import { createGridMesh, type Mesh } from '../render/mesh';
import type { GroundPatch } from './ground';

export const KEY_DIRECTION = normalizeVector([-0.68, 0.5, 0.54]);

/** Elliptical plane spanned by the half axes axisU and axisV; soilTint darkens its centre. */
export function createShadowCatcher(
  center: Vector3,
  axisU: Vector3,
  axisV: Vector3,
  soilTint = 0
): Mesh {
  return createGridMesh(
    { columnCount: 96, rowCount: 72, material: () => {}, occluderStride: 0 },
    (u, v) => {
      const x = u * 2 - 1,
        z = v * 2 - 1;
      return {
        position: addScaled(addScaled(center, axisU, x), axisV, z),
        attributes: [
          0,
          0,
          0,
          smoothStep(1, 0.5, Math.hypot(x, z)),
          soilTint * smoothStep(0.76, 0.36, Math.hypot(x, z))
        ]
      };
    }
  );
}

/** The shadow catcher of a habit scene, which extends beyond the litter of its patch. */
export function createGroundShadowCatcher({ radiusX, radiusZ }: GroundPatch): Mesh {
  return createShadowCatcher([0, 0, 0], [radiusX * 1.45, 0, 0], [0, 0, radiusZ * 1.5], 0.7);
}

/** Centres the visible part of meshes and scales it to fillRatio of the frame. */
export function fitCamera(
  meshes: Mesh[],
  elevation: number,
  initialHeight: number,
  fillRatio: number,
  aspectRatio = 4 / 3
): Camera {
  let target: Vector3 = [0, initialHeight * 0.4, 0];
  let viewHeight = initialHeight;
  for (let iteration = 0; iteration < 2; iteration++) {
    const camera = createCamera(target, viewHeight, elevation);
    let left = Infinity,
      right = -Infinity,
      top = Infinity,
      bottom = -Infinity;
    for (const { positions } of meshes) {
      const projected = projectPositions(camera, positions, 0, 1);
      for (let index = 0; index < projected.length; index += 3) {
        if (positions[index + 1] < 0) continue;
        left = Math.min(left, projected[index]);
        right = Math.max(right, projected[index]);
        top = Math.min(top, projected[index + 1]);
        bottom = Math.max(bottom, projected[index + 1]);
      }
    }
    target = [
      target[0] + ((left + right) / 2) * viewHeight,
      target[1] + (0.5 - (top + bottom) / 2) * viewHeight,
      0
    ];
    viewHeight *= Math.max(bottom - top, (0.96 * (right - left)) / aspectRatio) / fillRatio;
  }
  return createCamera(target, viewHeight, elevation);
}
