import {
  createRandom,
  normalizeVector,
  rotateVector,
  type Random,
  type Vector3
} from '../../core/math';
import { createCamera } from '../../render/camera';
import type { Scene } from '../../render/renderer';
import { createShadowCatcher, fitCamera, KEY_DIRECTION } from '../../scene/framing';
import { getLitterKinds } from '../../scene/habitat';
import { createLitter } from '../../scene/litter';
import type { SceneRequest } from '../scene-request';
import { createLateralGroup, createUprightGroup } from './layouts';
import type { SpecimenModel } from './model';
import { getBounds, placeMeshes } from './placement';

type Request = Omit<SceneRequest, 'morphology'>;

function createHabitScene(
  model: SpecimenModel,
  { traits, aspectRatio }: Request,
  random: Random
): Scene {
  const isTufted = traits.clustering?.[0] === 'tufted';
  // A single clump on wood grows at the foot of its tree, where it seems to stand on the ground.
  const isOnWood =
    traits.substrate?.[0] === 'wood' &&
    !(model.specimenCount === 1 && traits.substrate.includes('soil'));
  const group =
    model.attachment === 'lateral'
      ? createLateralGroup(model, isTufted, random)
      : createUprightGroup(model, isTufted, isOnWood, random);
  const { minimum, maximum } = getBounds(group.meshes);
  const halfWidth = Math.max(-minimum[0], maximum[0]);
  const size = Math.max(maximum[1], halfWidth * 1.55);
  const radiusX = Math.max(halfWidth * 1.02, size * 0.5);
  const radiusZ = Math.max(
    size * 0.42,
    ...group.anchors.map(({ z, radius }) => Math.abs(z) + radius * 1.4)
  );
  const patch = { radiusX, radiusZ, scale: size / 17, anchors: group.anchors };
  const meshes = [...group.meshes, ...createLitter(getLitterKinds(traits), patch, random)];
  const camera = fitCamera(meshes, model.elevation ?? 0.22, size * 1.3, 0.92, aspectRatio);
  return {
    meshes,
    camera,
    shadowCatcher: createShadowCatcher(
      [0, 0, 0],
      [radiusX * 1.45, 0, 0],
      [0, 0, radiusZ * 1.5],
      0.7
    ),
    rig: { keyDirection: KEY_DIRECTION, center: [0, maximum[1] * 0.4, 0], radius: size * 0.9 },
    focus: {
      distance: camera.distance - maximum[2] * 0.5,
      sharpRange: size * 0.4,
      blurRange: size * 0.6,
      maximumSigma: 2,
      cornerBlur: 0
    }
  };
}

/** Both halves of one specimen on the background: freshly cut on the left, exposed on the right. */
function createSectionScene(model: SpecimenModel, { aspectRatio }: Request, random: Random): Scene {
  const seed = random() * 50;
  const meshes = [-1, 1].flatMap((side) => {
    const half = model.createMeshes({ age: 0.8, seed, isCut: true, exposure: side > 0 ? 1 : 0 });
    const { minimum, maximum } = getBounds(half);
    const width = maximum[0] - minimum[0],
      height = maximum[1] - minimum[1];
    const isFlat = height < width * 0.55;
    placeMeshes(half, { position: [-(minimum[0] + maximum[0]) / 2, -minimum[1], 0] });
    // Flat halves overlap on a diagonal and tilt forwards, to fill the frame and show the upper surface.
    const offsetX = isFlat ? width * 0.3 : Math.max(width * 0.56, height * 0.2);
    const offsetY = isFlat
      ? (1 - side) * (width * 0.13 + height * 0.42)
      : (1 - side) * height * 0.03;
    return placeMeshes(half, {
      position: [side * offsetX, width * 0.2 + offsetY, 0],
      pitch: isFlat ? 0.5 : 0.1,
      roll: isFlat ? 0 : side * 0.07,
      yaw: isFlat ? 0 : side * -0.26,
      isMirrored: side > 0
    });
  });
  const { minimum, maximum } = getBounds(meshes);
  const size = Math.max(maximum[1] - minimum[1], (maximum[0] - minimum[0]) * 0.75);
  const center: Vector3 = [0, (minimum[1] + maximum[1]) / 2, minimum[2] * 0.6];
  return {
    meshes,
    camera: fitCamera(meshes, 0, size * 1.3, 0.86, aspectRatio),
    isCatcherBehind: true,
    shadowCatcher: createShadowCatcher(center, [size * 1.35, 0, 0], [0, -size * 1.1, 0]),
    // Both cut faces must receive equal light, or the difference reads as a colour change.
    rig: { keyDirection: normalizeVector([-0.05, 0.55, 0.83]), center, radius: size }
  };
}

function createCloseUpScene(
  model: SpecimenModel,
  getCloseUp: NonNullable<SpecimenModel['getCloseUp']>,
  isUpperSide: boolean,
  random: Random
): Scene {
  const options = { age: 0.9, seed: random() * 50, detail: 1.4, isCloseUp: true };
  const closeUp = getCloseUp(options);
  const { viewHeight } = closeUp;
  const pitch = isUpperSide ? 0.9 : closeUp.pitch;
  const meshes = placeMeshes(placeMeshes(model.createMeshes(options), { yaw: -0.9 }), { pitch });
  const target = rotateVector(rotateVector(closeUp.target, 0, 0, -0.9), pitch, 0, 0);
  const camera = createCamera(target, viewHeight, 0);
  return {
    meshes,
    camera,
    rig: {
      keyDirection: normalizeVector([-0.66, isUpperSide ? 0.5 : 0.1, 0.74]),
      center: target,
      radius: viewHeight * 1.8
    },
    focus: {
      distance: camera.distance,
      sharpRange: viewHeight * 0.17,
      blurRange: viewHeight * 0.6,
      maximumSigma: 6,
      cornerBlur: 0.5
    }
  };
}

/** A form without a close-up shows its section in place of an underside, and its habit otherwise. */
export function createModelScene(model: SpecimenModel, request: Request): Scene {
  const { id, view, variant } = request;
  const random = createRandom(`${id}:${view}:${variant}`);
  const isUnderside = view === 'pores' || view === 'underside';
  if (model.getCloseUp && (isUnderside || view === 'cap-surface'))
    return createCloseUpScene(model, model.getCloseUp, !isUnderside, random);
  if (isUnderside || view.startsWith('section')) return createSectionScene(model, request, random);
  return createHabitScene(model, request, random);
}
