import { createRandom, type Random, type Vector3 } from '../../core/math';
import { createAdheringNeedles } from '../../fungus/debris';
import type { BoleteMorphology } from '../../morphology/bolete';
import { transformMesh } from '../../render/mesh';
import type { Scene } from '../../render/renderer';
import type { Sphere } from '../../scene/collision';
import { createGroundShadowCatcher, fitCamera, KEY_DIRECTION } from '../../scene/framing';
import type { GroundPatch } from '../../scene/ground';
import { getLitterKinds } from '../../scene/habitat';
import { createLitter } from '../../scene/litter';
import type { SceneRequest } from '../scene-request';
import { createWholeSpecimen } from './body';
import { placeGroup } from './group';
import { createEarthballHost, createStumpHost, type Host } from './hosts';
import { selectLayout, type Layout } from './layouts';
import { getSpecimenSize } from './shape';

function createHost({ host }: Layout, size: number, random: Random): Host {
  if (host === 'stump') return createStumpHost(size, random);
  return host === 'earthball' ? createEarthballHost(size) : { meshes: [], solid: [] };
}

/** The centre and half extent of spheres along axis. */
function measureExtent(spheres: Sphere[], axis: number): [number, number] {
  const minimum = Math.min(...spheres.map(({ center, radius }) => center[axis] - radius));
  const maximum = Math.max(...spheres.map(({ center, radius }) => center[axis] + radius));
  return [(minimum + maximum) / 2, (maximum - minimum) / 2];
}

/** A group of specimens of several ages on the litter of their host trees. */
export function createHabitScene(request: SceneRequest<BoleteMorphology>): Scene {
  const { id, morphology, traits, variant, aspectRatio } = request;
  const random = createRandom(`${id}:habit:${variant}`);
  const size = getSpecimenSize(morphology);
  const layout = selectLayout(request);
  const host = createHost(layout, size, random);
  const specimens = placeGroup(morphology, layout, host.solid, `${id}:group:${variant}`);
  const litterKinds = getLitterKinds(traits);

  const meshes = [...host.meshes, ...specimens.flatMap(({ shape }) => createWholeSpecimen(shape))];
  if ((morphology.cap.viscidity ?? 0) > 0.8 && litterKinds[0] === 'pine')
    meshes.push(...createAdheringNeedles(specimens[0].shape, random));

  const bases = specimens.map(({ pose, shape }) => ({
    center: pose.position,
    radius: shape.getStipeRadius(0.25 * shape.apexY)
  }));
  const lowSpheres = [...host.solid, ...specimens.flatMap(({ solid }) => solid)].filter(
    ({ center, radius }) => center[1] - radius < 0.25 * size
  );
  const [centerX, halfWidth] = measureExtent([...bases, ...lowSpheres], 0);
  const [centerZ, halfDepth] = measureExtent([...bases, ...lowSpheres], 2);
  const offset: Vector3 = [-centerX, 0, -centerZ];
  for (const mesh of meshes) transformMesh(mesh, 0, offset);

  const patch: GroundPatch = {
    radiusX: Math.max(0.55 * size, halfWidth + 0.08 * size),
    radiusZ: Math.max(0.42 * size, halfDepth + 0.1 * size),
    scale: size / 15,
    anchors: bases.map(({ center, radius }) => ({
      x: center[0] - centerX,
      z: center[2] - centerZ,
      radius
    }))
  };
  meshes.push(...createLitter(litterKinds, patch, random));
  const camera = fitCamera(meshes, 0.19, size * 1.3, 0.92, aspectRatio);
  return {
    meshes,
    camera,
    shadowCatcher: createGroundShadowCatcher(patch),
    rig: {
      keyDirection: KEY_DIRECTION,
      center: [0, size * 0.4, 0],
      radius: Math.max(size * 0.9, patch.radiusX * 1.25)
    },
    focus: {
      distance: camera.distance,
      sharpRange: 0.75 * patch.radiusZ,
      blurRange: 1.4 * patch.radiusZ,
      maximumSigma: 2,
      cornerBlur: 0
    }
  };
}
