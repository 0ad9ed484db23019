import { normalizeVector, type Random } from '../../core/math';

import type { Scene } from '../../render/renderer';
import { createShadowCatcher, fitCamera } from '../../scene/framing';

import { createLooseLitter } from '../../scene/litter';
import { createHalfBody, createWholeBody } from './body';
import { MODEL_SIZE, type Model } from './model';
import { createLyingPose, placeSpecimens } from './placement';
import { createSpecimen, type GilledPose } from './specimen';

const UNDERSIDE_KEY_DIRECTION = normalizeVector([-0.55, 0.28, 0.79]);
/** Both cut faces must receive equal light, or the difference reads as a colour change. */
export const SECTION_KEY_DIRECTION = normalizeVector([-0.05, 0.68, 0.73]);

export function createUprightPose(age: number, noiseOffset: number): GilledPose {
  return {
    position: [0, 0, 0],
    age,
    basePitch: 0,
    capPitch: 0,
    baseRoll: 0,
    capRoll: 0,
    noiseOffset
  };
}

function createUndersidePose(model: Model, noiseOffset: number): GilledPose {
  const isDeep = ['bell', 'conical', 'cylindrical', 'hemispherical'].includes(model.cap.shape);
  if (!model.isShelf) return createLyingPose(model, 0.97, isDeep ? -0.75 : -0.95, 0, noiseOffset);
  return {
    ...createUprightPose(1, noiseOffset),
    position: [-3, 1.6, 3],
    basePitch: -1.45,
    capPitch: -1.45,
    yaw: -0.25,
    extensionAngle: 0.5
  };
}

/** An uprooted specimen with its hymenophore towards the camera, and a young one that shows the cap. */
export function createUndersideScene(model: Model, aspectRatio: number, random: Random): Scene {
  const pose = createUndersidePose(model, random() * 40);
  const youngPose = {
    ...createUprightPose(0.4, random() * 40),
    basePitch: 0.05,
    capPitch: 0.1,
    baseRoll: -0.2,
    capRoll: -0.1,
    sizeFactor: 0.85
  };
  const getYoungPose = (progress: number): GilledPose => ({
    ...youngPose,
    position: [-7 - 10 * progress, 0, -3.5]
  });
  // A long stipe would cross the young specimen and obscure the base, which is diagnostic.
  const isStout =
    model.cap.shape !== 'fan' && !model.stipe.volva && model.stipeHeight < 1.7 * model.capRadius;
  const specimens = placeSpecimens(model, isStout ? [() => pose, getYoungPose] : [() => pose]);
  const body = specimens.flatMap((specimen, index) =>
    index === 0 ? createWholeBody(specimen, 1.3, true) : createWholeBody(specimen, 0.7)
  );
  const patch = { radiusX: 6.5, radiusZ: 3, scale: 0.8, anchors: [] };
  const litter = createLooseLitter([], patch, random);
  return {
    meshes: [...body, ...litter],
    camera: fitCamera(body, 0.36, MODEL_SIZE, 0.88, aspectRatio),
    shadowCatcher: createShadowCatcher([-1, 0, -1], [13, 0, 0], [0, 0, 12], 0.1),
    rig: { keyDirection: UNDERSIDE_KEY_DIRECTION, center: [0, 3, 0], radius: MODEL_SIZE }
  };
}

/** Both halves of one specimen: freshly cut on the left, after the colour change on the right. */
export function createSectionScene(model: Model, aspectRatio: number, random: Random): Scene {
  const noiseOffset = random() * 40;
  const isFan = model.cap.shape === 'fan';
  const meshes = [-1, 1].flatMap((side) => {
    const specimen = createSpecimen(model, {
      ...createUprightPose(0.92, noiseOffset),
      position: [side * (isFan ? 1.6 : Math.max(2, model.capRadius * 0.95)), 0.8 - side * 0.5, 0],
      baseRoll: side * 0.03,
      capRoll: isFan ? 0 : side * 0.15,
      yaw: side * -0.25,
      isMirrored: side > 0,
      extensionAngle: (side * Math.PI) / 2
    });
    return createHalfBody(specimen, side > 0 ? 1 : 0);
  });
  const depth = model.capRadius * 0.3 + model.stipeRadius * 0.3;
  return {
    meshes,
    camera: fitCamera(meshes, -0.16, MODEL_SIZE * 1.3, 0.89, aspectRatio),
    isCatcherBehind: true,
    shadowCatcher: createShadowCatcher([0, 7, -depth], [22, 0, 0], [0, -17, 0]),
    rig: { keyDirection: SECTION_KEY_DIRECTION, center: [0, 7, 0], radius: MODEL_SIZE * 1.2 }
  };
}
