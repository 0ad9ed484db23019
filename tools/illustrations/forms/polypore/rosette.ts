import { createRandom, sampleRange, type Vector3 } from '../../core/math';
import type { RosetteMorphology } from '../../morphology/polypore-forms';
import type { Mesh } from '../../render/mesh';
import { createBranchMeshes, growBranches } from '../solid/branching';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { placeMeshes } from '../solid/placement';
import { createRibbonMeshes } from '../solid/ribbons';
import { createSkinMaterial } from '../solid/skin-material';
import { createDomeDirections } from '../solid/vectors';
import {
  createFanReach,
  createPileusMeshes,
  getDomeHeight,
  getUndersidePoint,
  type PileusShape
} from './pileus';
import { createCentralShape } from './stipitate';

const HEIGHT_RATIO = 0.5;

function createLobeShape({ shape, lobeWidth }: RosetteMorphology): PileusShape {
  if (shape === 'umbrellas')
    return createCentralShape('flat', lobeWidth, lobeWidth * 0.09, lobeWidth * 0.16);
  const thickness = 0.3 + lobeWidth * 0.06;
  return {
    width: lobeWidth,
    tubeFraction: 0.25,
    getReach: createFanReach(lobeWidth * 0.95, 5),
    getTop: (s) => thickness * 0.5 * getDomeHeight(s, 6) * (1 - 0.55 * s),
    getBottom: (s) => thickness * 0.9 * getDomeHeight(s, 6) * (1 - 0.75 * s),
    getRise: (s) => 0.3 * s - 0.27 * s ** 3
  };
}

function createRosetteMeshes(
  morphology: RosetteMorphology,
  lobe: PileusShape,
  options: SpecimenOptions
): Mesh[] {
  const { shape, width, lobeWidth, flesh, hymenophore } = morphology;
  const { seed, isCut, exposure } = options;
  const random = createRandom(`rosette:${seed}`);
  const lobeCount = Math.round(
    Math.min(170, Math.max(9, (shape === 'fans' ? 4 : 2.2) * (width / lobeWidth) ** 2))
  );
  const radius = Math.max(width * 0.1, width / 2 - lobeWidth * (shape === 'fans' ? 0.85 : 0.5));
  const height = width * HEIGHT_RATIO - lobeWidth * 0.45;
  const getTip = ([x, y, z]: Vector3): Vector3 => {
    const distance = sampleRange(random, 0.88, 1.06);
    return [x * radius * distance, height * (0.16 + 0.84 * y * distance), z * radius * distance];
  };
  const tips = createDomeDirections(lobeCount, 0, seed)
    .filter(([, , z]) => (isCut ? z < -0.3 : z > -0.75))
    .map(getTip);
  const cutCount = isCut ? 2 * Math.round(Math.sqrt(lobeCount) * 0.62) : 0;
  const cutTips = Array.from({ length: cutCount }, (_, index) => {
    const y = 0.08 + (0.9 * index) / (cutCount - 1);
    return getTip([(index % 2 ? 1 : -1) * Math.sqrt(1 - y * y), y, 0]);
  });
  const style = {
    trunkRadius: width * 0.1,
    tipRadius: lobeWidth * 0.045 + 0.22,
    forkFraction: 0.3,
    uprightness: 0.15,
    bluntness: 1
  };
  const materials = {
    material: createSkinMaterial({
      colors: [flesh.color, hymenophore.color, morphology.colors[0]],
      size: width / 3,
      seed
    }),
    cutMaterial: createCutMaterial({ flesh, size: width / 2, exposure })
  };
  const stalks = [
    ...placeMeshes(createBranchMeshes(growBranches(tips, style, random), style, materials), {
      position: [0, 0, isCut ? -style.trunkRadius : 0]
    }),
    ...(isCut
      ? createBranchMeshes(growBranches(cutTips, style, random), style, materials, true)
      : [])
  ];
  if (shape === 'cauliflower') {
    const colors = [
      ...morphology.colors,
      ...(morphology.marginColor ? [morphology.marginColor] : [])
    ];
    const material = createSkinMaterial({ colors, size: width / 2, seed, isThin: true });
    const cluster = {
      radius: width / 2,
      height: width * 0.58,
      lobeWidth,
      thickness: lobeWidth * 0.04,
      lobeCount: 190,
      material
    };
    return [
      ...placeMeshes(stalks, { scale: isCut ? 1 : 0.8 }),
      ...createRibbonMeshes(cluster, options)
    ];
  }
  const detail = Math.min(0.8, 2.8 / Math.sqrt(lobeCount));
  const lobes = [...tips, ...cutTips].flatMap(([x, y, z], index) => {
    const isLobeCut = index >= tips.length;
    const meshes = createPileusMeshes(morphology, lobe, {
      ...options,
      seed: random() * 50,
      detail,
      isCut: isLobeCut
    });
    const scale = sampleRange(random, 0.8, 1.12) * (1.1 - (0.12 * y) / height);
    const roll =
      shape === 'fans'
        ? 0.15 - 0.5 * (y / height) ** 2 + sampleRange(random, -0.2, 0.2)
        : 0.75 * (1 - y / height);
    if (isLobeCut)
      return placeMeshes(meshes, {
        position: [x * 0.96, y, 0.01],
        scale,
        roll: roll * Math.sign(x),
        isMirrored: x < 0
      });
    const yaw = Math.atan2(-z, x) + sampleRange(random, -0.3, 0.3);
    const position: Vector3 = [
      x * 0.96,
      y,
      z * 0.96 - (isCut ? Math.max(style.trunkRadius, lobeWidth * 0.3) : 0)
    ];
    return placeMeshes(meshes, {
      position,
      scale,
      roll,
      yaw,
      pitch: sampleRange(random, -0.32, 0.32)
    });
  });
  return [...stalks, ...lobes];
}

export function createRosetteModel(morphology: RosetteMorphology): SpecimenModel {
  const { width, lobeWidth, shape } = morphology;
  const lobe = createLobeShape(morphology);
  return {
    width,
    height: width * HEIGHT_RATIO,
    attachment: 'upright',
    specimenCount: 1,
    elevation: 0.34,
    createMeshes: (options) =>
      options.isCloseUp
        ? createPileusMeshes(morphology, lobe, options)
        : createRosetteMeshes(morphology, lobe, options),
    getCloseUp:
      shape === 'cauliflower'
        ? undefined
        : ({ seed }) => ({
            target: getUndersidePoint(morphology, lobe, seed, 0.76),
            viewHeight: lobeWidth * 0.44,
            pitch: -0.8
          })
  };
}
