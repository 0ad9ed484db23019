import type { Random } from '../../core/math';
import type { Traits } from '../../morphology/parts';
import type { Mesh } from '../../render/mesh';
import type { Scene } from '../../render/renderer';
import { createGroundShadowCatcher, fitCamera, KEY_DIRECTION } from '../../scene/framing';
import type { GroundPatch } from '../../scene/ground';
import { getLitterKinds } from '../../scene/habitat';
import { createLitter } from '../../scene/litter';
import { createStump } from '../../scene/wood';
import { createWholeBody } from './body';
import { createTiers, createTroop, createTuft } from './layouts';
import { MODEL_SIZE, type Model } from './model';
import type { Specimen } from './specimen';
import { createSubstrate } from './substrates';

interface Group {
  specimens: Specimen[];
  substrateMeshes: Mesh[];
}

/** The `cone` answer also covers beech cupules, which are drawn as litter on soil. */
function getSubstrateKind(model: Model, traits: Traits): string {
  if (model.ground) return 'soil';
  const kind = traits.substrate?.[0] ?? 'soil';
  return kind === 'cone' && traits['host-tree']?.[0] === 'beech' ? 'soil' : kind;
}

function createGroup(model: Model, traits: Traits, litterScale: number, random: Random): Group {
  const kind = getSubstrateKind(model, traits);
  if (model.isShelf && kind === 'wood') {
    const stump = createStump({ position: [0, 0, -2], radius: 4, length: 13.5 }, random);
    return { specimens: createTiers(model, stump, random), substrateMeshes: stump.meshes };
  }
  const substrate = createSubstrate(kind, model, 0.55 * litterScale, random);
  // The lateral caps of a tuft would droop to the ground.
  const isTufted = traits.clustering?.[0] === 'tufted' && !model.isShelf;
  const specimens = isTufted
    ? createTuft(model, substrate.locateBase, random)
    : createTroop(model, substrate.locateBase, kind === 'soil' && !model.isShelf, random);
  const halfWidth = Math.max(...specimens.map(({ pose }) => Math.abs(pose.position[0])));
  return { specimens, substrateMeshes: substrate.createMeshes(halfWidth) };
}

/** Range of x over the vertices of meshes that lie near the ground. */
function measureFootprint(meshes: Mesh[]): [number, number] {
  let [left, right] = [0, 0];
  for (const { positions } of meshes) {
    for (let index = 0; index < positions.length; index += 3) {
      if (positions[index + 1] > 3) continue;
      left = Math.min(left, positions[index]);
      right = Math.max(right, positions[index]);
    }
  }
  return [left, right];
}

function translateMeshes(meshes: Mesh[], offsetX: number): void {
  for (const { positions } of meshes)
    for (let index = 0; index < positions.length; index += 3) positions[index] += offsetX;
}

export function createHabitScene(
  model: Model,
  traits: Traits,
  aspectRatio: number,
  random: Random
): Scene {
  // Litter follows the real size of the species, within the range where it frames the group.
  const scale = Math.min(1.6, Math.max(0.75, 0.85 * model.unitsPerCentimeter));
  const { specimens, substrateMeshes } = createGroup(model, traits, scale, random);
  const subjects = [
    ...specimens.flatMap((specimen) =>
      createWholeBody(
        specimen,
        Math.min(1, 0.35 + specimen.capRadius / 8),
        Boolean(specimen.pose.yaw)
      )
    ),
    ...substrateMeshes
  ];
  const [left, right] = measureFootprint(subjects);
  const centerX = (left + right) / 2;
  translateMeshes(subjects, -centerX);
  const patch: GroundPatch = {
    radiusX: Math.max(7.5, (right - left) / 2 + 1.6),
    radiusZ: 6.2,
    scale,
    anchors: specimens.map(({ pose, stipeRadius }) => ({
      x: pose.position[0] - centerX,
      z: pose.position[2],
      radius: stipeRadius * (model.stipe.volva ? 3 : 1.2)
    }))
  };
  const kinds = getLitterKinds(traits, model.ground);
  // Moss would hide a volva or a low substrate.
  const visibleKinds =
    model.stipe.volva || ['cone', 'dung', 'burnt', 'fungus'].includes(traits.substrate?.[0] ?? '')
      ? kinds.filter((kind) => kind !== 'moss')
      : kinds;
  const meshes = [...subjects, ...createLitter(visibleKinds, patch, random)];
  const camera = fitCamera(meshes, 0.22, MODEL_SIZE * 1.4, 0.93, aspectRatio);
  return {
    meshes,
    camera,
    shadowCatcher: createGroundShadowCatcher(patch),
    rig: {
      keyDirection: KEY_DIRECTION,
      center: [0, MODEL_SIZE * 0.45, 0],
      radius: Math.max(MODEL_SIZE, patch.radiusX * 1.2)
    },
    focus: {
      distance: camera.distance - 1,
      sharpRange: 6,
      blurRange: 11,
      maximumSigma: 2,
      cornerBlur: 0
    }
  };
}
