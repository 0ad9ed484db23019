import { sampleSpline, smoothStep, type Vector3 } from '../../core/math';
import type { StinkhornMorphology } from '../../morphology/other-forms';
import type { Mesh } from '../../render/mesh';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { createPittedMaterial, createPittedSurface } from '../solid/pitted-head';
import { placeMeshes } from '../solid/placement';
import { createSolidMeshes, createVertex } from '../solid/solid';
import { getEndFactor } from '../solid/tube';
import { createEggMeshes, createVolvaMeshes, SLIME_COLOR } from './egg';
import { createReceptacleMaterial, createTubeMeshes } from './receptacle';
import { createCageMeshes, createArmMeshes } from './clathrus';

/** Egg radius divided by the width field, whose meaning depends on the shape. */
const EGG_RATIOS = { capped: 0.85, tapered: 0.95, cage: 0.33, arms: 0.15 };
const HATCHING_AGE = 0.4;

function createColumnMeshes(morphology: StinkhornMorphology, options: SpecimenOptions): Mesh[] {
  const { shape, width, height, color } = morphology;
  const { seed, age } = options;
  const isCapped = shape === 'capped';
  const bend = height * (isCapped ? 0.05 : 0.16) * Math.sin(seed * 3);
  const getCenter = (t: number): Vector3 => [bend * (1 - t) ** 2, height * (1 - t), 0];
  const getRadius = (t: number) =>
    (width / 2) *
    sampleSpline(isCapped ? [0.3, 0.8, 0.98, 1.05, 1, 0.7] : [0.3, 0.9, 1, 1, 0.95, 0.7], t) *
    getEndFactor(t, 0.015);
  const createTubeVertex = (position: Vector3, t: number) =>
    createVertex(
      position,
      1 - t * 0.6,
      isCapped ? 0 : (age < 1 ? 0.9 : 0.4) * smoothStep(0.24, 0.2, t) * smoothStep(0.01, 0.04, t)
    );
  const stipe = createTubeMeshes(
    { getCenter, getRadius, createTubeVertex },
    createReceptacleMaterial(morphology, [], width * 1.5, seed),
    80
  );
  if (!isCapped) return stipe;
  // Insects strip the slime from the oldest cap and expose its pale honeycomb.
  const isStripped = age === 1;
  const capHeight = width * 1.45;
  const head = {
    width: width * 1.25,
    height: capHeight,
    radii: [0.22, 0.5, 0.76, 0.93, 1, 0.97],
    heights: [1, 0.88, 0.68, 0.45, 0.22, 0],
    columnCount: 15,
    rowCount: 6,
    irregularity: 1,
    pitDepth: isStripped ? 0.16 : 0.05,
    seed
  };
  const material = isStripped
    ? createPittedMaterial('#7d7a50', color, width, seed)
    : createPittedMaterial(SLIME_COLOR, '#55552e', width, seed, 0.85);
  const cap = createSolidMeshes(
    {
      columnCount: 150,
      rowCount: 80,
      getVertex: createPittedSurface(head),
      material,
      cutMaterial: material
    },
    options
  );
  const roll = (1.8 * bend) / height;
  return [
    ...stipe,
    ...placeMeshes(cap, {
      position: [bend - roll * capHeight, height * 0.985 - capHeight, 0],
      roll
    })
  ];
}

const RECEPTACLE_BUILDERS = {
  capped: createColumnMeshes,
  tapered: createColumnMeshes,
  cage: createCageMeshes,
  arms: createArmMeshes
};

export function createStinkhornModel(morphology: StinkhornMorphology): SpecimenModel {
  const { shape, width, height } = morphology;
  const eggRadius = width * EGG_RATIOS[shape];
  return {
    width: Math.max(width * (shape === 'arms' ? 0.8 : 1), eggRadius * 2),
    height,
    attachment: 'upright',
    specimenCount: 3,
    elevation: shape === 'arms' ? 0.55 : 0.22,
    createMeshes(options) {
      // The egg keeps its size, so it compensates for the scale that the scene gives a young specimen.
      if (options.isCut || options.age < HATCHING_AGE)
        return createEggMeshes(morphology, eggRadius * 1.55, options);
      return [
        ...createVolvaMeshes(morphology, eggRadius, options.seed),
        ...RECEPTACLE_BUILDERS[shape](morphology, options)
      ];
    }
  };
}
