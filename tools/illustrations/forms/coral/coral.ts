import { createRandom, sampleRange, type Random, type Vector3 } from '../../core/math';
import type { CoralMorphology } from '../../morphology/other-forms';
import { createBranchMeshes, growBranches } from '../solid/branching';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel } from '../solid/model';
import { placeMeshes } from '../solid/placement';
import { createSkinMaterial } from '../solid/skin-material';
import { createDomeDirections } from '../solid/vectors';

/** Radii are fractions of the height; each crown point carries tuftSize tips, spread over tuftRadius. */
const STYLES = {
  bushy: {
    crownCount: 100,
    tuftSize: 3,
    tuftRadius: 0.028,
    lowestTip: 0.45,
    trunk: 0.12,
    tip: 0.012,
    forkFraction: 0.21,
    uprightness: 1.8,
    bluntness: 0.7,
    specimenCount: 2
  },
  cauliflower: {
    crownCount: 160,
    tuftSize: 4,
    tuftRadius: 0.04,
    lowestTip: 0.34,
    trunk: 0.21,
    tip: 0.018,
    forkFraction: 0.3,
    uprightness: 0.7,
    bluntness: 0.8,
    gradientExponent: 4,
    specimenCount: 2
  },
  crested: {
    crownCount: 34,
    tuftSize: 6,
    tuftRadius: 0.07,
    lowestTip: 0.5,
    trunk: 0.085,
    tip: 0.011,
    forkFraction: 0.23,
    uprightness: 0.8,
    bluntness: 0.15,
    specimenCount: 3
  },
  antler: {
    crownCount: 7,
    tuftSize: 2,
    tuftRadius: 0.07,
    lowestTip: 0.6,
    trunk: 0.052,
    tip: 0.024,
    forkFraction: 0.27,
    uprightness: 1.2,
    bluntness: 0.45,
    specimenCount: 5
  },
  flattened: {
    crownCount: 4,
    tuftSize: 1,
    tuftRadius: 0.03,
    lowestTip: 0.7,
    trunk: 0.05,
    tip: 0.042,
    forkFraction: 0.42,
    uprightness: 0.8,
    bluntness: 0.35,
    specimenCount: 6,
    depthRatio: 0.45
  }
};

function createTips(
  { shape, width, height }: CoralMorphology,
  crown: Vector3[],
  isPlanar: boolean,
  random: Random
): Vector3[] {
  const { tuftSize, tuftRadius, lowestTip } = STYLES[shape];
  const getJitter = () => sampleRange(random, -1, 1) * tuftRadius * height;
  const depth = isPlanar ? 0 : shape === 'flattened' ? 0.3 : 1;
  return crown.flatMap(([x, y, z]) => {
    const reach = sampleRange(random, 0.86, 1.03);
    return Array.from({ length: tuftSize }, (): Vector3 => [
      (x * width * reach) / 2 + getJitter(),
      height * (lowestTip + (1 - lowestTip) * y) * reach + 0.4 * getJitter(),
      ((z * width * reach) / 2 + getJitter()) * depth
    ]);
  });
}

export function createCoralModel(morphology: CoralMorphology): SpecimenModel {
  const { width, height, colors, tipColor, gloss, flesh } = morphology;
  const { crownCount, trunk, tip, specimenCount, ...rest } = STYLES[morphology.shape];
  const style = {
    ...rest,
    trunkRadius: Math.min(trunk * height, width * 0.22),
    tipRadius: tip * height
  };
  return {
    width,
    height,
    attachment: 'upright',
    specimenCount,
    createMeshes({ seed, isCut, exposure, detail = 1 }) {
      const random = createRandom(`coral:${seed}`);
      const materials = {
        material: createSkinMaterial({
          colors,
          tipColor,
          gloss,
          size: height * 0.6,
          seed,
          isThin: crownCount > 10
        }),
        cutMaterial: createCutMaterial({ flesh, size: height, exposure })
      };
      const createTree = (crown: Vector3[], isPlanar: boolean) =>
        createBranchMeshes(
          growBranches(createTips(morphology, crown, isPlanar, random), style, random),
          style,
          materials,
          isPlanar
        );
      const crown = createDomeDirections(Math.ceil(crownCount * detail), 0, seed);
      if (!isCut) return createTree(crown, false);
      const planarCount = Math.ceil(Math.sqrt(crownCount) * 1.2);
      const planarCrown = Array.from({ length: planarCount }, (_, index): Vector3 => {
        const angle = (Math.PI * (index + 0.5)) / planarCount;
        return [Math.cos(angle), Math.sin(angle), 0];
      });
      const rear =
        crownCount > 10
          ? createTree(
              crown.filter(([, , z]) => z < -0.1),
              false
            )
          : [];
      return [
        ...createTree(planarCrown, true),
        ...placeMeshes(rear, { position: [0, 0, -style.trunkRadius] })
      ];
    }
  };
}
