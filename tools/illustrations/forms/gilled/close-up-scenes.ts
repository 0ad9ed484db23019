import { addScaled, normalizeVector, type Random } from '../../core/math';
import { createCamera } from '../../render/camera';
import type { Scene } from '../../render/renderer';
import { createShadowCatcher, KEY_DIRECTION } from '../../scene/framing';
import { createHalfBody, createWholeBody } from './body';
import { getCloseUp, type CloseUpName } from './close-up-frames';
import { createCutFaces } from './cut-face';
import type { Model } from './model';
import { createSpecimen } from './specimen';
import { createUprightPose, SECTION_KEY_DIRECTION } from './specimen-scenes';

/** Light from above would leave white gills grey. */
const FRONT_KEY_DIRECTION = normalizeVector([-0.3, -0.02, 0.95]);
const SIDE_KEY_DIRECTION = normalizeVector([-0.65, 0.2, 0.73]);

export function createCloseUpScene(model: Model, name: CloseUpName, random: Random): Scene {
  const { pitch, roll = 0, getFrame } = getCloseUp(model, name);
  // A cortina is intact only on a young specimen.
  const age = name === 'ring' && model.stipe.ring === 'cortina' ? 0.45 : 1;
  const pose = {
    ...createUprightPose(age, random() * 40),
    basePitch: pitch,
    capPitch: pitch,
    baseRoll: roll,
    capRoll: roll
  };
  const specimen = createSpecimen(model, pose);
  const [target, viewHeight] = getFrame(specimen);
  const camera = createCamera(target, viewHeight, 0, 6);
  const rig = { keyDirection: SECTION_KEY_DIRECTION, center: target, radius: viewHeight * 1.3 };
  if (name.startsWith('section')) {
    // A thin slice, without the gills behind it, shows the gap between free gills and the stipe.
    const meshes =
      name === 'section-gills' ? createCutFaces(specimen, 0) : createHalfBody(specimen, 0);
    const center = addScaled(target, [0, 0, -0.07], viewHeight);
    const shadowCatcher = createShadowCatcher(
      center,
      [viewHeight * 1.3, 0, 0],
      [0, -viewHeight, 0]
    );
    return { meshes, camera, rig, shadowCatcher, isCatcherBehind: true };
  }
  const lowKeyDirection = pitch < -0.9 ? FRONT_KEY_DIRECTION : SIDE_KEY_DIRECTION;
  const keyDirection = pitch < -0.3 ? lowKeyDirection : KEY_DIRECTION;
  return {
    meshes: createWholeBody(specimen, 1.6, name === 'pores'),
    camera,
    rig: { ...rig, keyDirection }
  };
}
