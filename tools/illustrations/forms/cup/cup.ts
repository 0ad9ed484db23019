import { addScaled, createRandom, normalizeVector, sampleRange, TAU } from '../../core/math';
import type { CupMorphology } from '../../morphology/other-forms';
import type { Mesh } from '../../render/mesh';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { placeMeshes } from '../solid/placement';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes } from '../solid/solid';
import { createSpineMeshes } from '../solid/spines';
import { createStipeMeshes, createUprightAxis } from '../solid/stipe';
import { revolvePoint, scaleVector } from '../solid/vectors';
import { createCupSurface, type CupShape } from './cup-solid';

const PROFILES: Record<
  CupMorphology['shape'],
  Pick<CupShape, 'radii' | 'heights' | 'floorHeight' | 'wall' | 'getRimFactor'>
> = {
  bowl: {
    radii: [0.93, 1, 0.86, 0.5, 0],
    heights: [1, 0.68, 0.32, 0.08, 0],
    floorHeight: 0.12,
    wall: 0.07
  },
  saucer: {
    radii: [1, 0.93, 0.72, 0.38, 0],
    heights: [0.58, 0.36, 0.17, 0.05, 0],
    floorHeight: 0.09,
    wall: 0.06
  },
  disc: {
    radii: [0.96, 0.95, 0.72, 0.36, 0],
    heights: [0.42, 0.28, 0.15, 0.05, 0],
    floorHeight: 0.3,
    wall: 0.12
  },
  top: {
    radii: [0.96, 0.96, 0.72, 0.42, 0],
    heights: [1.1, 0.8, 0.42, 0.08, 0],
    floorHeight: 0.96,
    wall: 0.12
  },
  split: {
    radii: [0.8, 0.95, 0.8, 0.42, 0],
    heights: [1.9, 1.3, 0.7, 0.2, 0],
    floorHeight: 0.15,
    wall: 0.07,
    getRimFactor: (angle) => 0.15 + 1.15 * Math.abs(Math.sin((angle - 0.3) / 2)) ** 0.8
  },
  crown: {
    radii: [1.02, 0.98, 0.92, 0.58, 0],
    heights: [1.2, 0.8, 0.4, 0.1, 0],
    floorHeight: 0.14,
    wall: 0.1,
    getRimFactor: (angle) =>
      1.2 - (0.36 * Math.acos(Math.cos(angle * 7 + 0.8 * Math.sin(angle * 2)))) / 2
  },
  ear: {
    radii: [0.92, 1, 0.8, 0.42, 0],
    heights: [0.85, 0.6, 0.3, 0.1, 0],
    floorHeight: 0.1,
    wall: 0.09,
    getRimFactor: (angle) => 1 - 0.45 * Math.sin(angle)
  }
};

function createCupMeshes(morphology: CupMorphology, options: SpecimenOptions): Mesh[] {
  const {
    width,
    innerColor,
    outerColor,
    hairColor,
    waviness = 0.4,
    wrinkles,
    gloss = 0.2,
    stipe,
    flesh
  } = morphology;
  const { seed, exposure, isCut } = options;
  const shape = {
    ...PROFILES[morphology.shape],
    radius: width / 2,
    waviness: waviness + (morphology.shape === 'ear' ? 0.6 : 0),
    wrinkles,
    seed
  };
  const getVertex = createCupSurface(shape, false);
  const meshes = createSolidMeshes(
    {
      columnCount: 120,
      rowCount: 44,
      getVertex,
      material: createSkinMaterial({
        colors: [outerColor],
        size: width,
        seed,
        texture: 'granules'
      }),
      inner: {
        getVertex: createCupSurface(shape, true),
        material: createSkinMaterial({ colors: [innerColor], size: width * 1.5, seed, gloss })
      },
      cutMaterial: createCutMaterial({ flesh, size: width, exposure })
    },
    options
  );
  if (hairColor) {
    const random = createRandom(`hairs:${seed}`);
    const hairs = Array.from({ length: 170 }, () => {
      const angle = isCut ? Math.PI * (0.5 + random()) : random() * TAU;
      const direction = normalizeVector(
        addScaled(
          revolvePoint(1, 0, angle + sampleRange(random, -0.3, 0.3)),
          [0, 1, 0],
          sampleRange(random, 0.1, 1.2)
        )
      );
      return {
        base: getVertex(angle, random() * 0.2).position,
        vector: scaleVector(direction, width * sampleRange(random, 0.06, 0.16)),
        radius: width * 0.006
      };
    });
    meshes.push(
      ...createSpineMeshes(hairs, createSkinMaterial({ colors: [hairColor], size: width, seed }))
    );
  }
  if (morphology.shape === 'ear')
    return placeMeshes(meshes, { roll: Math.PI / 2 + 0.3, position: [width * 0.08, 0, 0] });
  if (!stipe) return meshes;
  const getCenter = createUprightAxis(stipe.length + width * 0.04, seed);
  return [
    ...placeMeshes(meshes, { position: [0, stipe.length, 0] }),
    ...createStipeMeshes({ stipe, flesh, getCenter, radii: [1.5, 1.05, 1, 1] }, options)
  ];
}

export function createCupModel(morphology: CupMorphology): SpecimenModel {
  const { shape, width, stipe } = morphology;
  const height = (PROFILES[shape].heights[0] * width) / 2 + (stipe?.length ?? 0);
  return {
    width: width * (shape === 'ear' ? 1.45 : 1.12),
    height: shape === 'ear' ? width * 0.8 : height,
    attachment: shape === 'ear' ? 'lateral' : 'upright',
    specimenCount: width < 1.6 ? 9 : shape === 'ear' ? 5 : 4,
    elevation: shape === 'ear' ? 0.15 : height > width ? 0.35 : 0.55,
    createMeshes: (options) => createCupMeshes(morphology, options)
  };
}
