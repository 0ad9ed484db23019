import { smoothStep, type Vector3 } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { LobedHeadMorphology } from '../../morphology/other-forms';
import { createBlobSurface } from '../solid/blob';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { sampleLabyrinth } from '../solid/patterns';
import { createHeadLining, createPittedMaterial, createPittedSurface } from '../solid/pitted-head';
import { placeMeshes } from '../solid/placement';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes, createVertex, type Solid, type SurfaceFunction } from '../solid/solid';
import { createStipeMeshes, createUprightAxis } from '../solid/stipe';

const PITTED_HEADS = {
  'round-morel': {
    radii: [0, 0.46, 0.78, 0.96, 1, 0.86, 0.42],
    heights: [1, 0.93, 0.76, 0.55, 0.32, 0.11, 0],
    columnCount: 15,
    rowCount: 7,
    irregularity: 1,
    pitDepth: 0.27
  },
  'conical-morel': {
    radii: [0, 0.32, 0.58, 0.8, 0.97, 0.98, 0.55],
    heights: [1, 0.89, 0.71, 0.51, 0.3, 0.1, 0],
    columnCount: 16,
    rowCount: 7,
    irregularity: 0.5,
    pitDepth: 0.26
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
  thimble: 0.78,
  brain: 0.25,
  saddle: 0.6
};

/** A sheet folded over the stipe apex: two lobes rise along x and the flanks hang down. */
function createSaddleSurface(
  { width, height, wrinkles = 0.3 }: LobedHeadMorphology,
  seed: number,
  side: number
): SurfaceFunction {
  return (angle, t) => {
    const s = Math.sin((t * Math.PI) / 2) * (1 + 0.1 * Math.sin(angle * 3 + seed));
    const along = s * Math.sin(angle),
      across = s * Math.cos(angle);
    const fold =
      sampleSmoothNoise(along * 1.7 + seed, 0, across * 1.7) +
      0.45 * sampleSmoothNoise(along * 3.6, seed, across * 3.6);
    const relief = (0.03 + 0.11 * wrinkles) * fold * s + side * 0.022 * Math.sqrt(1 - t ** 6);
    const flank = Math.tanh(across * 2.6);
    const x = along * (0.5 + 0.12 * across * across) * width;
    const y =
      height *
        (0.68 +
          0.42 * along * along * (1 + 0.3 * Math.sin(seed) * along) -
          0.8 * Math.abs(across) ** 1.7) +
      relief * width * (1 - 0.7 * Math.abs(flank));
    return createVertex(
      [x, y, flank * width * (0.27 + 0.08 * across * across + relief)],
      1,
      Math.max(0, -0.3 * fold * wrinkles)
    );
  };
}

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
      folds: { frequency: 3.1, depth: 0.2 }
    });
    const getCavityDepth = (x: number, y: number) =>
      width *
      0.1 *
      smoothStep(0.12, 0.4, Math.abs(sampleLabyrinth((x * 4) / width + seed, (y * 4) / width, 0)));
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
  const isThimble = shape === 'thimble';
  const head = { ...PITTED_HEADS[shape], width, height, seed };
  if (isThimble) head.pitDepth *= wrinkles;
  else head.radii = [...head.radii.slice(0, -1), (stipe.width * 0.95) / width];
  const lining = createHeadLining(
    head,
    isThimble ? 0.24 : 0.38,
    isThimble ? width * 0.47 : stipe.width * 0.33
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
        yaw: shape === 'saddle' && !options.isCut ? 0.6 * Math.sin(options.seed) : 0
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
