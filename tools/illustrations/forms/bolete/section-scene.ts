import { addScaled, createRandom, normalizeVector, type Vector3 } from '../../core/math';
import type { Pose } from '../../fungus/shape';
import type { BoleteMorphology } from '../../morphology/bolete';
import { createCamera } from '../../render/camera';
import { transformMesh, type Mesh } from '../../render/mesh';
import type { Scene } from '../../render/renderer';
import { findClearOffset } from '../../scene/collision';
import { createShadowCatcher, fitCamera } from '../../scene/framing';
import { getLitterKinds } from '../../scene/habitat';
import { createLooseLitter } from '../../scene/litter';
import type { SceneRequest } from '../scene-request';
import { createHalfSpecimen } from './body';
import { createShape, getSpecimenHeight, type BoleteShape } from './shape';
import { createSolid } from './solid';

type Request = SceneRequest<BoleteMorphology>;

/** Both cut faces must receive equal light, or the difference reads as a colour change. */
const KEY_DIRECTION = normalizeVector([-0.05, 0.68, 0.73]);
const ELEVATION = -0.3;

/** The plane that the halves lie on intersects their rear; a tangent plane makes them appear to float. */
function getSupportPlane({ cap, stipe }: BoleteMorphology) {
  const baseDepth = Math.max(...stipe.radii) * 0.6;
  const slope = (cap.diameter * 0.3 - baseDepth) / (stipe.height * 0.9);
  return { slope, getPoint: (y: number): Vector3 => [0, y, -baseDepth - slope * y] };
}

function createSupportedScene(
  morphology: BoleteMorphology,
  meshes: Mesh[],
  camera: Scene['camera']
): Scene {
  const height = getSpecimenHeight(morphology);
  const size = Math.max(height, morphology.cap.diameter * 1.3);
  const { slope, getPoint } = getSupportPlane(morphology);
  return {
    meshes,
    camera,
    isCatcherBehind: true,
    shadowCatcher: createShadowCatcher(
      getPoint(height * 0.5),
      [size * 1.35, 0, 0],
      [0, -size * 1.1, slope * size * 1.1]
    ),
    rig: { keyDirection: KEY_DIRECTION, center: [0, height * 0.5, 0], radius: size },
    supersampling: 1.1
  };
}

function createHalfShapes({ id, morphology, variant }: Request): BoleteShape[] {
  const random = createRandom(`${id}:section-pose:${variant}`);
  const height = getSpecimenHeight(morphology);
  const stagger = 0.1 * (random() - 0.5);
  const curve = 0.1 + 0.16 * random();
  function createHalf(side: number, offset: Vector3): BoleteShape {
    const pose: Pose = {
      position: addScaled(
        [side * morphology.cap.diameter * 0.38, height * (0.06 + side * stagger), 0],
        offset,
        side / 2
      ),
      age: 0.9,
      basePitch: 0,
      capPitch: 0,
      baseRoll: side * (0.16 - curve),
      capRoll: side * curve,
      yaw: side * -0.38,
      isMirrored: side > 0,
      isUprooted: true
    };
    return createShape(morphology, pose, createRandom(`${id}:section:${variant}`));
  }
  const [left, right] = [-1, 1].map((side) => createSolid(createHalf(side, [0, 0, 0])));
  const offset = findClearOffset(right, left, [height / 100, 0, 0]);
  return [-1, 1].map((side) =>
    createHalf(side, addScaled(offset, [1, 0, 0], 0.05 * morphology.cap.diameter))
  );
}

/** Both halves of one specimen: freshly cut on the left, after the colour change on the right. */
export function createSectionScene(request: Request): Scene {
  const { id, morphology, traits, aspectRatio, answer } = request;
  const height = getSpecimenHeight(morphology);
  const meshes = createHalfShapes(request).flatMap((shape, exposure) =>
    createHalfSpecimen(shape, exposure)
  );
  const camera = fitCamera(meshes, ELEVATION, height * 1.4, 0.89, aspectRatio);
  if (answer) return createSupportedScene(morphology, meshes, camera);

  const patch = {
    radiusX: morphology.cap.diameter * 0.9,
    radiusZ: height * 0.12,
    scale: height / 17,
    anchors: []
  };
  const litter = createLooseLitter(getLitterKinds(traits), patch, createRandom(`${id}:litter`));
  const { slope, getPoint } = getSupportPlane(morphology);
  for (const mesh of litter)
    transformMesh(mesh, Math.PI / 2 - Math.atan(slope), getPoint(height * 0.18));
  return createSupportedScene(morphology, [...meshes, ...litter], camera);
}

/** Part of one freshly cut half; the base also shows the colour that it takes in the air. */
export function createSectionDetailScene({ id, morphology, view }: Request): Scene {
  const changes = morphology.flesh.changes.filter(
    ({ zone }) => view === 'section-base' && zone === 'base'
  );
  const roll = view === 'section-cap' ? 0.06 : 0.9;
  const pose: Pose = {
    position: [0, 0, 0],
    age: 0.9,
    basePitch: 0,
    capPitch: 0,
    baseRoll: roll,
    capRoll: roll,
    isUprooted: true
  };
  const shape = createShape(
    { ...morphology, flesh: { ...morphology.flesh, changes } },
    pose,
    createRandom(`${id}:section`)
  );
  const { apexY, capRadius, capHeight } = shape;
  const [targetY, viewHeight] =
    view === 'section-cap'
      ? [apexY + 0.05 * capHeight, 1.55 * capRadius]
      : view === 'section-base'
        ? [0.24 * apexY, Math.max(0.48 * apexY, 3.4 * shape.getStipeRadius(0.25 * apexY))]
        : [0.52 * apexY, 0.95 * apexY];
  const camera = createCamera(shape.deformStipe([0, targetY, 0]), viewHeight, ELEVATION / 2);
  return createSupportedScene(
    morphology,
    createHalfSpecimen(shape, changes.length > 0 ? 1 : 0),
    camera
  );
}
