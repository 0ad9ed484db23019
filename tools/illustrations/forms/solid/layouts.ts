import { addScaled, sampleRange, type Random, type Vector3 } from '../../core/math';
import type { Mesh } from '../../render/mesh';
import type { BarkKind } from '../../scene/habitat';
import { createLog, createStump } from '../../scene/wood';
import type { SpecimenModel } from './model';
import { getBounds, placeMeshes } from './placement';
import { GOLDEN_ANGLE } from './vectors';

export interface Group {
  meshes: Mesh[];
  /** Bases that the litter must leave clear. */
  anchors: { x: number; z: number; radius: number }[];
}

/** x and z in specimen widths, then age. */
const TROOP: Vector3[] = [
  [0, -0.2, 0.8],
  [-0.92, 0.3, 1],
  [0.8, 0.45, 0.25],
  [1.3, -0.55, 0.7],
  [-0.15, 0.85, 0.45],
  [-1.3, -0.75, 0.6],
  [0.35, -1.25, 0.9],
  [1.6, 0.4, 0.5],
  [-1.75, 0.1, 0.35]
];
/** Height fraction, angle about the stump, scale and pitch; the pitch of the second exposes its underside. */
const SHELVES = [
  [0.5, 0.5, 1, 0.3],
  [0.7, -0.68, 0.82, -0.34],
  [0.86, 0.55, 0.45, 0.2]
];
const SOLITARY = [[0.56, 0.2, 1, 0]];
const TIERS = [
  [0.44, 0.1, 1, 0.26],
  [0.78, -0.5, 0.75, -0.38],
  [0.24, -0.3, 0.85, 0.26],
  [0.63, 0.45, 0.85, 0.2],
  [0.2, 0.85, 0.6, 0.2],
  [0.52, -0.95, 0.65, 0],
  [0.82, 0.75, 0.55, -0.1]
];

const getScale = (age: number) => 0.42 + 0.58 * Math.min(1, age / 0.8);

/** Specimens that stand on the ground, or on a log when barkKind is given. */
export function createUprightGroup(
  model: SpecimenModel,
  isTufted: boolean,
  barkKind: BarkKind | undefined,
  random: Random
): Group {
  const { width, height, specimenCount } = model;
  const isOnWood = barkKind !== undefined;
  const spacing = Math.max(width * 0.95, height * 0.42);
  // Squat specimens gather in depth, where a row would leave most of the frame empty.
  const [spreadX, spreadZ] =
    height < width * 0.95 && !isOnWood ? [height < width * 0.45 ? 0.88 : 0.66, 1.45] : [1, 1];
  const isFascicle = isTufted && height > width * 2.4;
  const count = isFascicle ? Math.max(specimenCount, 6) : specimenCount;
  const mirror = random() < 0.5 ? -1 : 1;
  const slots = Array.from({ length: count }, (_, index): Vector3 => {
    if (!isFascicle)
      return [
        TROOP[index][0] * spacing * spreadX * mirror,
        TROOP[index][1] * spacing * spreadZ,
        TROOP[index][2]
      ];
    const distance = width * 0.42 * Math.sqrt(index);
    return [
      distance * Math.sin(index * GOLDEN_ANGLE),
      distance * Math.cos(index * GOLDEN_ANGLE),
      sampleRange(random, 0.3, 1)
    ];
  });
  const xs = slots.map(([x]) => x);
  const middle = (Math.min(...xs) + Math.max(...xs)) / 2;
  const zs = slots.map(([, z]) => z);
  const middleZ = isOnWood ? 0 : (Math.min(...zs) + Math.max(...zs)) / 2;
  const length = Math.max(Math.max(...xs) - Math.min(...xs) + width * 1.15, height * 1.25);
  const radius = length * (count > 5 || height < width * 0.3 ? 0.19 : 0.14);
  const log = isOnWood
    ? createLog({ position: [0, 0, 0], radius, length, yaw: 0.22, barkKind }, random)
    : undefined;

  const specimens = slots.flatMap(([slotX, z, age], index) => {
    const x = slotX - middle;
    const angle = Math.max(0.05, Math.min(1.3, 0.5 + (z / radius) * 0.7));
    const base: Vector3 = log
      ? log.getSurfacePoint(0.5 + x / length, Math.PI / 2 - angle)
      : [x, length * (height < width * 0.55 ? 0.048 : 0.016), z - middleZ];
    const splay = isFascicle ? 0.55 / (width * Math.sqrt(count)) : 0.1 / spacing;
    const meshes = model.createMeshes({
      age,
      seed: random() * 50,
      detail: index === 0 ? 1 : count > 3 ? 0.6 : 0.8
    });
    return placeMeshes(meshes, {
      position: addScaled(base, [0, -1, -0.5], log ? 0.06 * Math.min(height, radius) : 0),
      scale: getScale(age) * sampleRange(random, 0.94, 1.04),
      roll: x * splay * (isFascicle ? 1.6 : 1) + sampleRange(random, -0.07, 0.07),
      pitch: log ? angle * Math.min(0.9, (0.45 * width) / height) : z * splay
    });
  });
  const anchors = log
    ? [-0.3, 0, 0.3].map((fraction) => ({ x: fraction * length, z: 0, radius }))
    : slots.map(([x, z]) => ({ x: x - middle, z: z - middleZ, radius: width * 0.15 }));
  return { meshes: [...specimens, ...(log?.meshes ?? [])], anchors };
}

/** Brackets on a stump. */
export function createLateralGroup(
  model: SpecimenModel,
  isTufted: boolean,
  barkKind: BarkKind,
  random: Random
): Group {
  const { width, height } = model;
  const hasTiers = isTufted && (height < width * 0.4 || model.specimenCount > SHELVES.length);
  const isCrowded = hasTiers && model.specimenCount > TIERS.length;
  const radius = width * (isCrowded ? 0.72 : 0.42);
  const length = isCrowded
    ? width * 1.75
    : Math.max(width * 1.02, height * (model.specimenCount === 1 ? 1.9 : 2.1));
  const stump = createStump(
    { position: [0, 0, 0], radius, length, mossiness: 0.35, barkKind },
    random
  );
  const slots = isCrowded
    ? Array.from({ length: model.specimenCount }, (_, index) => {
        const fraction = 0.2 + (0.68 * index) / (model.specimenCount - 1);
        const pitch = index === model.specimenCount - 2 ? -0.6 : 0.62 - 0.45 * fraction;
        return [
          fraction,
          2.5 * (((index * 0.618) % 1) - 0.5),
          sampleRange(random, 0.7, 1.05),
          pitch
        ];
      })
    : hasTiers
      ? TIERS
      : model.specimenCount === 1
        ? SOLITARY
        : SHELVES;
  const mirror = random() < 0.5 ? -1 : 1;
  const specimens = slots.flatMap(([fraction, slotAngle, scale, pitch], index) => {
    const angle = slotAngle * mirror;
    const meshes = model.createMeshes({
      age: scale,
      seed: random() * 50,
      detail: isCrowded ? 0.55 : index < 2 ? 1 : 0.7
    });
    const [x, y, z] = stump.getSurfacePoint(fraction, angle);
    const { minimum, maximum } = getBounds(meshes);
    return placeMeshes(placeMeshes(meshes, { yaw: -Math.PI / 2 }), {
      position: [x * 0.88, y - (minimum[1] + maximum[1]) * 0.3 * scale, z * 0.88],
      pitch,
      roll: sampleRange(random, -0.09, 0.09),
      yaw: angle,
      scale
    });
  });
  return {
    meshes: [...specimens, ...stump.meshes],
    anchors: [{ x: 0, z: 0, radius: radius * 1.2 }]
  };
}
