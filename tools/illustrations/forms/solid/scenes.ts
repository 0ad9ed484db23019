import { createRandom, normalizeVector, rotateVector, type Random } from '../../core/math';
import { createCamera } from '../../render/camera';
import type { Scene } from '../../render/renderer';
import { createGroundShadowCatcher, fitCamera, KEY_DIRECTION } from '../../scene/framing';
import { getBarkKind, getLitterKinds } from '../../scene/habitat';
import { createLitter } from '../../scene/litter';
import type { SceneRequest } from '../scene-request';
import { createLateralGroup, createUprightGroup } from './layouts';
import type { SpecimenModel } from './model';
import { getBounds, placeMeshes } from './placement';
import { createSectionScene } from './section-scene';

/** Centimetres; leaves scaled down to a smaller scene would misstate the size of the fungus. */
const MINIMUM_LEAF_SCENE_SIZE = 7;

function createHabitScene(
  model: SpecimenModel,
  { morphology, traits, aspectRatio }: SceneRequest,
  random: Random
): Scene {
  const ground = 'ground' in morphology ? morphology.ground : undefined;
  const barkKind = getBarkKind(traits);
  const isTufted = traits.clustering?.[0] === 'tufted';
  // A single clump on wood grows at the foot of its tree, where it seems to stand on the ground.
  const isOnWood =
    !ground &&
    traits.substrate?.[0] === 'wood' &&
    !(model.specimenCount === 1 && traits.substrate.includes('soil'));
  const group =
    model.attachment === 'lateral'
      ? createLateralGroup(model, isTufted, barkKind, random)
      : createUprightGroup(model, isTufted, isOnWood ? barkKind : undefined, random);
  const { minimum, maximum } = getBounds(group.meshes);
  const halfWidth = Math.max(-minimum[0], maximum[0]);
  const size = Math.max(maximum[1], halfWidth * 1.55);
  const radiusX = Math.max(
    halfWidth * 0.9,
    size * 0.5,
    ...group.anchors.map(({ x, radius }) => Math.abs(x) + radius + size * 0.12)
  );
  const radiusZ = Math.max(
    size * (model.specimenCount === 1 ? 0.5 : 0.38),
    ...group.anchors.map(({ z, radius }) => Math.abs(z) + radius + size * 0.12)
  );
  const isMinute = size < MINIMUM_LEAF_SCENE_SIZE;
  const patch = {
    radiusX,
    radiusZ,
    scale: Math.min(2, size / (isMinute ? 13 : 17)),
    anchors: group.anchors
  };
  const meshes = [
    ...group.meshes,
    ...createLitter(isMinute && !ground ? ['moss'] : getLitterKinds(traits, ground), patch, random)
  ];
  const camera = fitCamera(
    meshes,
    model.elevation ?? (model.attachment === 'lateral' ? 0.13 : 0.22),
    size * 1.3,
    0.92,
    aspectRatio
  );
  return {
    meshes,
    camera,
    shadowCatcher: createGroundShadowCatcher(patch),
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
      sharpRange: viewHeight * (isUpperSide ? 0.3 : 0.1),
      blurRange: viewHeight * 0.5,
      maximumSigma: 7,
      cornerBlur: 0.5
    }
  };
}

/** A form without a close-up shows its section in place of an underside, and its habit otherwise. */
export function createModelScene(model: SpecimenModel, request: SceneRequest): Scene {
  const { id, view, variant } = request;
  const random = createRandom(`${id}:${view}:${variant}`);
  const isUnderside = view === 'pores' || view === 'underside';
  if (model.getCloseUp && (isUnderside || view === 'cap-surface'))
    return createCloseUpScene(model, model.getCloseUp, !isUnderside, random);
  if (isUnderside || view.startsWith('section')) return createSectionScene(model, request, random);
  const isSingle = view === 'specimen' && model.attachment === 'upright';
  return createHabitScene(isSingle ? { ...model, specimenCount: 1 } : model, request, random);
}
