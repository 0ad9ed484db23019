import { addScaled, sampleRange, type Random, type Vector3 } from '../../core/math';
import type { Wood } from '../../scene/wood';
import { MODEL_SIZE, type Model } from './model';
import { createLyingPose, placeSpecimens } from './placement';
import type { GilledPose, Specimen } from './specimen';

/** Returns the position of a stipe base near x and z on the substrate. */
export type BaseLocator = (x: number, z: number) => Vector3;

interface TroopMember {
  age: number;
  /** Direction in which the specimen leaves the centre: -1 is left. */
  side: number;
  depth: number;
  capPitch: number;
  heightFactor?: number;
}

function createStandingGenerator(
  model: Model,
  member: TroopMember,
  locateBase: BaseLocator,
  random: Random
) {
  const { side, depth, ...pose } = member;
  const [lean, capLean, noiseOffset] = [
    sampleRange(random, 0.1, 0.3),
    sampleRange(random, -0.06, 0.2),
    random() * 40
  ];
  const start = side === 0 ? 0 : Math.max(2.2, model.capRadius * 0.6 + 0.8);
  return (progress: number): GilledPose => ({
    ...pose,
    extensionAngle: model.cap.shape === 'fan' ? side * 1.7 : 0,
    position: locateBase(side * (start + progress * MODEL_SIZE * 1.1), depth),
    basePitch: 0.05,
    baseRoll: side === 0 ? lean - 0.2 : side * lean,
    capRoll: side === 0 ? 1.6 * (0.07 - capLean) : side * capLean,
    noiseOffset
  });
}

/** Separate specimens of several ages; one shows its hymenophore, by tilting back or by lying down. */
export function createTroop(
  model: Model,
  locateBase: BaseLocator,
  canLie: boolean,
  random: Random
): Specimen[] {
  const slenderness = model.stipeHeight / (2 * model.capRadius);
  const isOpen = ['funnel', 'umbonate-funnel', 'trumpet'].includes(model.cap.shape);
  // Latex on the gills is drawn only on a lying specimen.
  const lyingProbability = model.hymenophore.latex ? 1 : slenderness < 0.95 ? 0.8 : 0.25;
  const isLying = canLie && slenderness < 1.5 && random() < lyingProbability;
  // A lying specimen goes on the right, where its hymenophore faces the key light.
  const side = isLying || random() < 0.5 ? 1 : -1;
  const members: TroopMember[] = [
    {
      age: 1,
      side: 0,
      depth: -1.5,
      capPitch: isLying ? 0.14 : isOpen ? -0.25 : -0.5,
      heightFactor: isLying && slenderness < 0.7 ? 1.2 : 0.95
    },
    {
      age: sampleRange(random, 0.72, 0.86),
      side,
      depth: 1.6,
      capPitch: isOpen ? 0.4 : 0.24,
      heightFactor: 0.85
    },
    { age: sampleRange(random, 0.08, 0.24), side: -side, depth: 2.4, capPitch: 0.06 }
  ];
  if (slenderness > 1.3 && model.cap.shape !== 'cylindrical')
    members.push({ age: 0.55, side: -side, depth: -0.4, capPitch: 0.1, heightFactor: 1.05 });
  if (slenderness > 2 && model.cap.shape !== 'cylindrical')
    members.push({ age: 0.9, side, depth: -0.8, capPitch: -0.05, heightFactor: 0.95 });
  const generators = members.map((member) =>
    createStandingGenerator(model, member, locateBase, random)
  );
  if (isLying) {
    const pose = createLyingPose(model, 0.78, -0.8, 0.3, random() * 40);
    generators[1] = (progress) => ({
      ...pose,
      position: addScaled(pose.position, [2 + 14 * progress, 0, 4.2], 1)
    });
  }
  return placeSpecimens(model, generators);
}

/** Specimens that diverge from one base, the oldest at the back. */
export function createTuft(model: Model, locateBase: BaseLocator, random: Random): Specimen[] {
  const length = model.stipeHeight > 3 * model.capRadius ? 11 : 7;
  const generators = Array.from({ length }, (_, index) => (progress: number): GilledPose => {
    const rank = index / (length - 1);
    const spread = Math.min(1, 2.2 * rank + progress);
    const side = (index % 2 ? 1 : -1) * spread * sampleRange(random, 0.15, 0.6 + progress * 0.6);
    const forward = index === 0 ? -0.1 : sampleRange(random, -0.15, 0.25) + 0.5 * rank;
    const distance = 0.4 + model.stipeRadius * 2.2 + progress * model.capRadius * 0.3;
    return {
      position: locateBase(side * distance, forward * distance),
      age: Math.max(0.12, 1 - 0.8 * rank ** 1.4 - 0.15 * progress),
      heightFactor: index === 0 ? 1.05 : sampleRange(random, 0.7, 1.15),
      basePitch: forward * 1.3 + (index === 0 ? 0.3 : 0),
      capPitch: index === 0 ? -0.55 : forward * 0.5,
      baseRoll: side * 1.25,
      capRoll: side * 0.35,
      noiseOffset: random() * 40
    };
  });
  return placeSpecimens(model, generators, true);
}

/** Height fraction, angle and age of each cap of a tier on a stump. */
const TIERS = [
  [0.68, -0.25, 1],
  [0.56, 0.75, 0.95],
  [0.42, -0.7, 0.9],
  [0.32, 0.15, 0.8],
  [0.8, 1, 0.6],
  [0.2, -0.9, 0.55],
  [0.2, 1, 0.5],
  [0.62, -1.3, 0.5]
];

/** Overlapping lateral caps; the upper ones tilt up to show their gills. */
export function createTiers(model: Model, stump: Wood, random: Random): Specimen[] {
  const side = random() < 0.5 ? 1 : -1;
  const generators = TIERS.map(
    ([fraction, baseAngle, age], index) =>
      (progress: number): GilledPose => {
        const angle = side * baseAngle * (1 + 0.5 * progress) + sampleRange(random, -0.12, 0.12);
        const pitch = index === 0 ? -0.55 : 0.62 - 0.85 * fraction;
        return {
          // The base is sunk into the bark.
          position: addScaled(
            stump.getSurfacePoint(fraction + sampleRange(random, -0.2, 0.1) * progress, angle),
            [Math.sin(angle), 0, Math.cos(angle)],
            -0.9
          ),
          age: age * (1 - 0.5 * progress),
          sizeFactor: model.cap.diameter < 5 ? 0.55 : 0.68,
          heightFactor: Math.min(1, (0.3 * model.capRadius) / model.stipeHeight),
          basePitch: pitch,
          capPitch: pitch,
          baseRoll: 0,
          capRoll: sampleRange(random, -0.12, 0.12),
          yaw: angle,
          noiseOffset: random() * 40
        };
      }
  );
  return placeSpecimens(model, generators, true);
}
