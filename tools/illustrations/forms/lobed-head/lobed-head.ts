import { smoothStep, type Vector3 } from '../../core/math';
import type { LobedHeadMorphology } from '../../morphology/other-forms';
import { createBlobSurface } from '../solid/blob';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { sampleMaze } from '../solid/patterns';
import { createHeadLining, createPittedMaterial, createPittedSurface } from '../solid/pitted-head';
import { placeMeshes } from '../solid/placement';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes, type Solid } from '../solid/solid';
import { createStipeMeshes, createUprightAxis } from '../solid/stipe';
import { createSaddleSurface } from './saddle';

const PITTED_HEADS = {
  'round-morel': {
    radii: [0, 0.46, 0.78, 0.96, 1, 0.86, 0.42],
    heights: [1, 0.93, 0.76, 0.55, 0.32, 0.11, 0],
    columnCount: 19,
    rowCount: 8,
    irregularity: 1,
    pitDepth: 0.22
  },
  'conical-morel': {
    radii: [0, 0.32, 0.58, 0.8, 0.97, 0.98, 0.55],
    heights: [1, 0.89, 0.71, 0.51, 0.3, 0.1, 0],
    columnCount: 16,
    rowCount: 7,
    irregularity: 0.5,
    pitDepth: 0.26
  },
  'half-free-morel': {
    radii: [0, 0.3, 0.52, 0.7, 0.85, 0.96, 1],
    heights: [1, 0.89, 0.71, 0.51, 0.32, 0.15, 0],
    columnCount: 15,
    rowCount: 4,
    irregularity: 0.5,
    pitDepth: 0.18
  },
  thimble: {
    radii: [0, 0.46, 0.72, 0.88, 0.97, 1, 0.98],
    heights: [1, 0.95, 0.8, 0.6, 0.4, 0.2, 0],
    columnCount: 24,
    rowCount: 3,
    irregularity: 1,
    pitDepth: 0.17
  }
};
/** How far the stipe continues inside the head, as a fraction of the head height. */
const STIPE_INSERTIONS = {
  'round-morel': 0.02,
  'conical-morel': 0.02,
  'half-free-morel': 0.52,
  thimble: 0.9,
  brain: 0.08,
  saddle: 0.6
};

function createHeadSolid(
  morphology: LobedHeadMorphology,
  { seed, exposure, isCut }: SpecimenOptions
): Solid {
  const {
    shape,
    width,
    height,
    color,
    ridgeColor = color,
    wrinkles = 0.3,
    stipe,
    flesh
  } = morphology;
  const cut = { flesh, size: width, exposure, skin: { color, thickness: width * 0.018 } };
  const material = createSkinMaterial({ colors: [color], size: width, seed, gloss: 0.3 });
  const liningMaterial = createSkinMaterial({
    colors: [flesh.color],
    size: width,
    seed,
    texture: 'granules'
  });
  if (shape === 'saddle') {
    const inner = {
      getVertex: createSaddleSurface(morphology, seed, -1),
      material: liningMaterial
    };
    return {
      columnCount: 130,
      rowCount: 44,
      getVertex: createSaddleSurface(morphology, seed, 1),
      material,
      inner,
      cutMaterial: createCutMaterial(cut)
    };
  }
  if (shape === 'brain') {
    const center: Vector3 = [0, height * 0.45, 0];
    const getVertex = createBlobSurface({
      center,
      radius: width * 0.52,
      halfHeight: height * 0.54,
      seed,
      lumpiness: 0.19,
      folds: { frequency: 3.7, depth: 0.19 }
    });
    const getCavityDepth = (x: number, y: number) =>
      width * 0.1 * smoothStep(-0.2, 0.25, sampleMaze((x * 11) / width + seed, (y * 9) / width));
    return {
      columnCount: 230,
      rowCount: 130,
      getVertex,
      material,
      center,
      getCavityDepth,
      cutMaterial: createCutMaterial({ ...cut, getCavityDepth })
    };
  }
  const hasFreeMargin = shape === 'thimble' || shape === 'half-free-morel';
  const head = { ...PITTED_HEADS[shape], width, height, seed };
  if (shape === 'thimble') head.pitDepth *= wrinkles;
  if (!hasFreeMargin) head.radii = [...head.radii.slice(0, -1), (stipe.width * 0.95) / width];
  const lining = createHeadLining(
    head,
    hasFreeMargin ? 0.24 : 0.38,
    hasFreeMargin ? width * 0.47 : stipe.width * 0.33
  );
  return {
    columnCount: 230,
    rowCount: 130,
    getVertex: createPittedSurface(head),
    material: createPittedMaterial(color, ridgeColor, width, seed),
    inner: isCut ? { getVertex: lining, material: liningMaterial } : undefined,
    cutMaterial: createCutMaterial(cut)
  };
}

export function createLobedHeadModel(morphology: LobedHeadMorphology): SpecimenModel {
  const { shape, width, height, stipe, interior, flesh } = morphology;
  const length = stipe.length + height * STIPE_INSERTIONS[shape];
  const radii =
    shape === 'thimble' || shape === 'saddle'
      ? [0.55, 0.85, 1, 1.1, 1.1]
      : [0.95, 0.92, 1, 1.2, 1.3];
  return {
    width,
    height: height + stipe.length,
    attachment: 'upright',
    specimenCount: 3,
    createMeshes: (options) => [
      ...placeMeshes(createSolidMeshes(createHeadSolid(morphology, options), options), {
        position: [0, stipe.length, width * 0.002],
        yaw: shape === 'saddle' && !options.isCut ? 0.9 * Math.sin(options.seed) : 0
      }),
      ...createStipeMeshes(
        {
          stipe,
          flesh,
          interior,
          radii,
          texture: 'granules',
          getCenter: createUprightAxis(length, options.seed)
        },
        options
      )
    ]
  };
}
