import type { Vector3 } from '../../core/math';
import type { CushionMorphology } from '../../morphology/other-forms';
import type { Mesh } from '../../render/mesh';
import { createBlobSurface } from '../solid/blob';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { createRibbonMeshes } from '../solid/ribbons';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes } from '../solid/solid';

const SHAPES = {
  ball: { heightRatio: 0.78, lumpiness: 0.07, folds: undefined },
  lump: { heightRatio: 0.82, lumpiness: 0.17, folds: undefined },
  canker: { heightRatio: 1.15, lumpiness: 0.42, folds: { frequency: 2, depth: 0.14 } },
  crust: { heightRatio: 0.24, lumpiness: 0.26, folds: { frequency: 1.4, depth: 0.12 } },
  brain: { heightRatio: 0.52, lumpiness: 0.2, folds: { frequency: 2.8, depth: 0.22 } },
  leafy: { heightRatio: 0.66, lumpiness: 0.1, folds: undefined }
};
const TEXTURES = {
  smooth: 'smooth',
  pimpled: 'granules',
  warty: 'pyramids',
  cracked: 'cracks'
} as const;

function createCushionMeshes(morphology: CushionMorphology, options: SpecimenOptions): Mesh[] {
  const { shape, width, colors, surface = 'smooth', gloss, flesh } = morphology;
  const { heightRatio, lumpiness, folds } = SHAPES[shape];
  const { seed, exposure } = options;
  const height = width * heightRatio;
  const material = createSkinMaterial({
    colors,
    size: width,
    seed,
    gloss,
    texture: TEXTURES[surface]
  });
  const cutMaterial = createCutMaterial({
    flesh,
    size: width,
    exposure,
    skin: { color: colors[colors.length - 1], thickness: width * 0.02 }
  });
  const coreScale = shape === 'leafy' ? 0.5 : 1;
  const center: Vector3 = [0, height * (shape === 'crust' ? 0.1 : 0.36) * coreScale, 0];
  const getVertex = createBlobSurface({
    center,
    radius: (coreScale * width) / 2,
    halfHeight: (coreScale * height) / 2,
    seed,
    lumpiness,
    folds
  });
  const core = createSolidMeshes(
    {
      columnCount: folds ? 190 : 80,
      rowCount: folds ? 110 : 56,
      getVertex,
      material,
      cutMaterial,
      center
    },
    options
  );
  if (shape !== 'leafy') return core;
  const cluster = {
    radius: width * 0.46,
    height,
    lobeWidth: width * 0.42,
    thickness: width * 0.05,
    lobeCount: 24,
    material
  };
  return [...core, ...createRibbonMeshes(cluster, options)];
}

export function createCushionModel(morphology: CushionMorphology): SpecimenModel {
  const { shape, width } = morphology;
  const height = width * SHAPES[shape].heightRatio;
  const createMeshes = (options: SpecimenOptions) => createCushionMeshes(morphology, options);
  // The stump is scaled to the model width, and must be wider than a canker.
  if (shape === 'canker')
    return { width: width * 1.5, height, attachment: 'lateral', specimenCount: 1, createMeshes };
  return {
    width,
    height,
    attachment: 'upright',
    specimenCount: width < 1.6 ? 9 : 3,
    elevation: 0.4,
    createMeshes
  };
}
