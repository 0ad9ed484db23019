import { createRandom, normalizeVector, type Random } from '../../core/math';
import { createTriangleMesh, transformMesh, type Mesh, type Vertex } from '../../render/mesh';
import type { Scene } from '../../render/renderer';
import { createShadowCatcher, fitCamera, KEY_DIRECTION } from '../../scene/framing';
import type { GroundPatch } from '../../scene/ground';
import { appendTurf, applyVertexColor } from '../../scene/ground-cover';
import { createLitter } from '../../scene/litter';
import { BROADLEAF_SAMPLES } from './broadleaves';
import { createLarchSample, createPineSample, createSpruceSample } from './conifers';

const SAMPLES: Record<string, ((random: Random) => Mesh[]) | undefined> = {
  ...BROADLEAF_SAMPLES,
  pine: createPineSample,
  spruce: createSpruceSample,
  larch: createLarchSample
};

/** fitCamera ignores what lies below y = 0, so the samples are raised by this many centimetres. */
const SAMPLE_HEIGHT = 12;

function createGrasslandScene(random: Random, aspectRatio: number): Scene {
  const patch: GroundPatch = { radiusX: 9, radiusZ: 6, scale: 1, anchors: [] };
  const vertices: Vertex[] = [];
  appendTurf(vertices, { ...patch, scale: 1.7 }, random, 2600);
  const meshes = [
    ...createLitter(['moss', 'grass'], patch, random),
    createTriangleMesh(vertices, applyVertexColor, 4)
  ];
  return {
    meshes,
    camera: fitCamera(meshes, 0.42, 14, 0.92, aspectRatio),
    shadowCatcher: createShadowCatcher([0, 0, 0], [13, 0, 0], [0, 0, 9], 0.7),
    rig: { keyDirection: KEY_DIRECTION, center: [0, 0, 0], radius: 13 }
  };
}

/** The leaves and fruit of the `host-tree` answer treeId. */
export function createTreeScene(treeId: string, aspectRatio: number): Scene {
  const random = createRandom(treeId);
  if (treeId === 'grassland') return createGrasslandScene(random, aspectRatio);
  const meshes = SAMPLES[treeId]?.(random);
  if (!meshes) throw new RangeError(`treeId "${treeId}" has no sample`);
  for (const mesh of meshes) transformMesh(mesh, 0, [0, SAMPLE_HEIGHT, 0]);
  return {
    meshes,
    camera: fitCamera(meshes, 0, 2 * SAMPLE_HEIGHT, 0.88, aspectRatio),
    isCatcherBehind: true,
    shadowCatcher: createShadowCatcher([0, SAMPLE_HEIGHT, -0.3], [20, 0, 0], [0, -15, 0]),
    rig: {
      keyDirection: normalizeVector([-0.45, 0.5, 0.74]),
      center: [0, SAMPLE_HEIGHT, 0],
      radius: 12
    },
    supersampling: 2
  };
}
