import { addScaled, createRandom, sampleRange, type Vector3 } from '../../core/math';
import type { SpineClusterMorphology } from '../../morphology/other-forms';
import type { Mesh } from '../../render/mesh';
import { createBlobSurface } from '../solid/blob';
import { createBranchMeshes, growBranches } from '../solid/branching';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes } from '../solid/solid';
import { createSpineMeshes, sampleSurface, type Spine } from '../solid/spines';
import { createDomeDirections } from '../solid/vectors';

function createClusterMeshes(morphology: SpineClusterMorphology, options: SpecimenOptions): Mesh[] {
  const { width, spineLength, colors, flesh } = morphology;
  const { seed, isCut, exposure, age } = options;
  const random = createRandom(`spines:${seed}`);
  const materials = {
    material: createSkinMaterial({ colors: colors.slice(0, 1), size: width, seed, isThin: true }),
    cutMaterial: createCutMaterial({ flesh, size: width, exposure })
  };
  const spineMaterial = createSkinMaterial({ colors, size: width, seed, isThin: true });
  const getLength = () => spineLength * sampleRange(random, 0.6, 1.2);
  if (morphology.shape === 'cushion') {
    const center: Vector3 = [width * 0.22, 0, 0];
    const getVertex = createBlobSurface({
      center,
      radius: width * 0.42,
      halfHeight: width * 0.3,
      seed,
      lumpiness: 0.2
    });
    const body = createSolidMeshes(
      { columnCount: 110, rowCount: 60, getVertex, center, ...materials },
      options
    );
    const spines = sampleSurface(body[0], width / (28 * Math.sqrt(age)), random).map(
      ({ position, normal, t }): Spine => {
        const length = getLength() * Math.min(1, 0.2 + 1.8 * t);
        return {
          base: position,
          vector: addScaled([0, -0.25 * length, 0], normal, 0.35 * length),
          droop: 0.75 * length,
          radius: width / 95
        };
      }
    );
    return [...body, ...createSpineMeshes(spines, spineMaterial)];
  }
  const style = {
    trunkRadius: width * 0.06,
    tipRadius: width * 0.014,
    forkFraction: 0.24,
    uprightness: 0.1,
    bluntness: 0.7
  };
  const tips = createDomeDirections(Math.round(120 * age), 0, seed).map(([x, y, z]): Vector3 => {
    const reach = width * sampleRange(random, 0.38, 0.54);
    return [y * reach * 1.15, x * reach * 0.85, z * reach];
  });
  const branches = growBranches(
    isCut ? tips.filter((_, index) => index % 3 === 0).map(([x, y]): Vector3 => [x, y, 0]) : tips,
    style,
    random
  );
  const spines = branches
    .filter(({ progress }) => progress[1] > 0.55)
    .flatMap(({ getCenter }) =>
      Array.from({ length: 11 }, (): Spine => {
        const length = getLength() * 1.7;
        const vector: Vector3 = [
          sampleRange(random, -0.3, 0.4) * length,
          -0.5 * length,
          sampleRange(random, -0.4, 0.4) * length
        ];
        return {
          base: getCenter(random() ** 1.4),
          vector,
          droop: 0.6 * length,
          radius: width / 150
        };
      })
    );
  return [
    ...createBranchMeshes(branches, style, materials, isCut),
    ...createSpineMeshes(spines, spineMaterial)
  ];
}

export function createSpineClusterModel(morphology: SpineClusterMorphology): SpecimenModel {
  const { width } = morphology;
  return {
    width,
    height: width * 0.6,
    attachment: 'lateral',
    specimenCount: 1,
    createMeshes: (options) => createClusterMeshes(morphology, options),
    getCloseUp: () => ({
      target:
        morphology.shape === 'branched'
          ? [width * 0.46, -width * 0.08, width * 0.1]
          : [width * 0.42, -width * 0.22, 0],
      viewHeight: width * 0.7,
      pitch: -0.2
    })
  };
}
