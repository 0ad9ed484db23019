import { normalizeVector, type Random, type Vector3 } from '../../core/math';
import type { Scene } from '../../render/renderer';
import { createShadowCatcher, fitCamera } from '../../scene/framing';
import type { SceneRequest } from '../scene-request';
import type { SpecimenModel } from './model';
import { getBounds, placeMeshes } from './placement';

/** Both halves of one specimen on the background: freshly cut on the left, exposed on the right. */
export function createSectionScene(
  model: SpecimenModel,
  { aspectRatio }: SceneRequest,
  random: Random
): Scene {
  const seed = random() * 50;
  const meshes = [-1, 1].flatMap((side) => {
    const half = model.createMeshes({ age: 0.8, seed, isCut: true, exposure: side > 0 ? 1 : 0 });
    const { minimum, maximum } = getBounds(half);
    const width = maximum[0] - minimum[0],
      height = maximum[1] - minimum[1];
    const isFlat = height < width * 0.72;
    const isLow = isFlat && (model.attachment === 'lateral' || height < width * 0.5);
    placeMeshes(half, { position: [-(minimum[0] + maximum[0]) / 2, -minimum[1], 0] });
    // Flat halves overlap on a diagonal and tilt forwards, to fill the frame and show the upper surface.
    const offsetX = isFlat ? width * (isLow ? 0.2 : 0.3) : Math.max(width * 0.52, height * 0.2);
    const offsetY = isFlat
      ? (1 - side) * (isLow ? width * 0.1 + height * 0.45 : height * 0.46)
      : (1 - side) * (height < width ? 0.2 : 0.03) * height;
    return placeMeshes(half, {
      position: [side * offsetX, width * 0.2 + offsetY, 0],
      pitch: isLow ? 0.42 : 0.12,
      roll: isFlat ? 0 : side * 0.07,
      yaw: isFlat ? 0 : side * -0.26,
      isMirrored: side > 0
    });
  });
  const { minimum, maximum } = getBounds(meshes);
  const size = Math.max(maximum[1] - minimum[1], (maximum[0] - minimum[0]) * 0.75);
  const center: Vector3 = [0, (minimum[1] + maximum[1]) / 2, minimum[2] * 0.45];
  return {
    meshes,
    camera: fitCamera(meshes, 0, size * 1.3, 0.9, aspectRatio),
    isCatcherBehind: true,
    shadowCatcher: createShadowCatcher(center, [size * 1.35, 0, 0], [0, -size * 1.1, 0]),
    // Both cut faces must receive equal light, or the difference reads as a colour change.
    rig: { keyDirection: normalizeVector([-0.05, 0.55, 0.83]), center, radius: size }
  };
}
