import { createRandom, normalizeVector } from '../../core/math';
import { createAdheringNeedles } from '../../fungus/debris';
import type { Pose } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';
import { createCamera } from '../../render/camera';
import { transformMesh } from '../../render/mesh';
import type { Scene } from '../../render/renderer';
import { createShadowCatcher, fitCamera, KEY_DIRECTION } from '../../scene/framing';
import type { GroundPatch } from '../../scene/ground';
import { getLitterKinds } from '../../scene/habitat';
import { createLitter, createLooseLitter } from '../../scene/litter';
import type { SceneRequest } from '../scene-request';
import { createHalfSpecimen, createWholeSpecimen } from './body';
import { createGroupPoses } from './layouts';
import { createShape } from './shape';

function getSpecimenHeight({ stipe, cap }: BoleteMorphology): number {
  return stipe.height + (cap.diameter / 2) * cap.heightRatio;
}

function createHabitScene({ id, morphology, traits }: SceneRequest<BoleteMorphology>): Scene {
  const random = createRandom(`${id}:habit`);
  const height = getSpecimenHeight(morphology);
  const radius = morphology.cap.diameter / 2;
  const size = Math.max(height, radius * 2.1);
  const stipeRadius = Math.max(...morphology.stipe.radii);
  const poses = createGroupPoses(morphology, size, stipeRadius, random);
  const patch: GroundPatch = {
    radiusX: Math.max(size * 0.58, radius * 0.62 + stipeRadius * 2.2),
    radiusZ: size * 0.42,
    scale: size / 15,
    anchors: poses
      .filter((pose) => !pose.yaw)
      .map(({ position, age }) => ({
        x: position[0],
        z: position[2],
        radius: stipeRadius * (0.66 + 0.34 * age)
      }))
  };
  const shapes = poses.map((pose) => createShape(morphology, pose, random));
  const meshes = [
    ...shapes.flatMap((shape) => createWholeSpecimen(shape)),
    ...createLitter(getLitterKinds(traits), patch, random)
  ];
  if ((morphology.cap.viscidity ?? 0) > 0.8 && getLitterKinds(traits).includes('pine'))
    meshes.push(...createAdheringNeedles(shapes[0], random));
  const camera = fitCamera(meshes, 0.19, size * 1.3, 0.92);
  return {
    meshes,
    camera,
    shadowCatcher: createShadowCatcher(
      [0, 0, 0],
      [patch.radiusX * 1.45, 0, 0],
      [0, 0, patch.radiusZ * 1.5],
      0.7
    ),
    rig: { keyDirection: KEY_DIRECTION, center: [0, height * 0.4, 0], radius: size * 0.9 },
    focus: {
      distance: camera.distance - size * 0.06,
      sharpRange: size * 0.3,
      blurRange: size * 0.6,
      maximumSigma: 2,
      cornerBlur: 0
    }
  };
}

/** Both halves of one specimen lying on the background: freshly cut on the left, after the colour change on the right. */
function createSectionScene({ id, morphology, traits }: SceneRequest<BoleteMorphology>): Scene {
  const height = getSpecimenHeight(morphology);
  const radius = morphology.cap.diameter / 2;
  const size = Math.max(height, radius * 2.6);
  const meshes = [-1, 1].flatMap((side) => {
    const pose: Pose = {
      position: [side * radius * 0.84, height * (0.06 - side * 0.04), 0],
      age: 0.9,
      basePitch: 0,
      capPitch: 0,
      baseRoll: side * 0.02 + 0.02,
      capRoll: side * 0.16 + 0.02,
      yaw: side * -0.3,
      isMirrored: side > 0
    };
    return createHalfSpecimen(
      createShape(morphology, pose, createRandom(`${id}:section`)),
      side > 0 ? 1 : 0
    );
  });
  // The background intersects the rear of both halves; a tangent plane makes them appear to float.
  const baseDepth = Math.max(...morphology.stipe.radii) * 0.6;
  const slope = (radius * 0.6 - baseDepth) / (morphology.stipe.height * 0.9);
  const camera = fitCamera(meshes, -0.22, size * 1.3, 0.89);
  const litter = createLooseLitter(
    getLitterKinds(traits),
    { radiusX: radius * 1.65, radiusZ: height * 0.12, scale: size / 17, anchors: [] },
    createRandom(`${id}:litter`)
  );
  for (const mesh of litter)
    transformMesh(mesh, Math.PI / 2 - Math.atan(slope), [
      0,
      height * 0.12,
      -baseDepth - slope * height * 0.12
    ]);
  return {
    meshes: [...meshes, ...litter],
    camera,
    isCatcherBehind: true,
    shadowCatcher: createShadowCatcher(
      [0, height * 0.5, -baseDepth - slope * height * 0.5],
      [size * 1.35, 0, 0],
      [0, -size * 1.1, slope * size * 1.1]
    ),
    // Both cut faces must receive equal light, or the difference reads as a colour change.
    rig: {
      keyDirection: normalizeVector([-0.05, 0.68, 0.73]),
      center: [0, height * 0.5, 0],
      radius: size
    }
  };
}

/** Close-up of the hymenophore and stipe apex from below. */
function createPoreScene({ id, morphology }: SceneRequest<BoleteMorphology>): Scene {
  const pose: Pose = {
    position: [0, 0, 0],
    age: 0.95,
    basePitch: -0.6,
    capPitch: -0.66,
    baseRoll: 0.2,
    capRoll: 0.2
  };
  const shape = createShape(morphology, pose, createRandom(`${id}:pores`));
  const { capRadius, apexRadius, marginY } = shape;
  const target = shape.deformCap([
    apexRadius * 0.5 + capRadius * 0.14,
    marginY - capRadius * 0.12,
    apexRadius * 0.45 + capRadius * 0.34
  ]);
  const camera = createCamera(target, capRadius * 0.92, 0);
  return {
    meshes: createWholeSpecimen(shape, true),
    camera,
    rig: {
      keyDirection: normalizeVector([-0.72, 0.04, 0.69]),
      center: target,
      radius: capRadius * 1.6
    },
    focus: {
      distance: camera.distance + capRadius * 0.07,
      sharpRange: capRadius * 0.11,
      blurRange: capRadius * 0.5,
      maximumSigma: 7,
      cornerBlur: 0.55
    }
  };
}

export function createBoleteScene(request: SceneRequest<BoleteMorphology>): Scene {
  if (request.view === 'habit') return createHabitScene(request);
  return request.view === 'section' ? createSectionScene(request) : createPoreScene(request);
}
