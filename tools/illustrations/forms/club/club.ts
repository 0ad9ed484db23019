import { sampleSpline, smoothStep, type Vector3 } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { ClubMorphology } from '../../morphology/other-forms';
import type { Mesh } from '../../render/mesh';
import { createBlobSurface } from '../solid/blob';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes, createVertex } from '../solid/solid';
import { createTubeSurface, getEndFactor } from '../solid/tube';

/** radii run from the tip to the base; the head takes headFraction of the height, the round tip tipLength widths. */
const PROFILES = {
  club: {
    radii: [0.9, 1, 0.85, 0.64, 0.48, 0.38, 0.32],
    headFraction: 0.7,
    tipLength: 0.5,
    knobbiness: 0.09
  },
  truncate: {
    radii: [1.05, 0.88, 0.66, 0.52, 0.42, 0.34, 0.3],
    headFraction: 0.7,
    tipLength: 0.14,
    knobbiness: 0.1
  },
  spindle: {
    radii: [0.35, 0.8, 1, 1, 0.9, 0.7, 0.5],
    headFraction: 0.8,
    tipLength: 0.7,
    knobbiness: 0.1
  },
  finger: {
    radii: [0.75, 0.98, 1, 0.92, 0.7, 0.42, 0.34],
    headFraction: 0.75,
    tipLength: 0.55,
    knobbiness: 0.2
  },
  tongue: {
    radii: [0.6, 1, 0.95, 0.5, 0.32, 0.3, 0.3, 0.3, 0.3],
    headFraction: 0.38,
    tipLength: 0.6,
    knobbiness: 0.14
  },
  'oval-head': {
    radii: [0.85, 1, 0.95, 0.42, 0.38, 0.38, 0.38, 0.38, 0.4, 0.42],
    headFraction: 0.3,
    tipLength: 0.6,
    knobbiness: 0.1
  },
  'round-head': { radii: [0.36, 0.36, 0.4, 0.44], headFraction: 0, tipLength: 0.1, knobbiness: 0.1 }
};

function createClubMeshes(morphology: ClubMorphology, options: SpecimenOptions): Mesh[] {
  const { shape, height, width, color, stipeColor = color, tipColor, gloss, flesh } = morphology;
  const { radii, headFraction, tipLength, knobbiness } = PROFILES[shape];
  const { seed, exposure } = options;
  const size = Math.max(width * 1.6, height * 0.3);
  const getCenter = (t: number): Vector3 => {
    const along = 1 - t ** 1.6;
    return [
      height * (0.1 * Math.sin(seed * 3) * along * along + 0.022 * Math.sin(along * 6 + seed)),
      height * along,
      0
    ];
  };
  function getRadius(t: number, angle: number): number {
    const fromTip = t ** 1.6;
    const sine = Math.sin(angle),
      cosine = Math.cos(angle);
    const knob =
      sampleSmoothNoise(sine * 0.8 + seed, fromTip * 2.4, cosine * 0.8) +
      0.4 * sampleSmoothNoise(sine * 3, fromTip * 2 + seed, cosine * 3);
    return (
      (width / 2) *
      sampleSpline(radii, fromTip) *
      (1 + knobbiness * knob) *
      getEndFactor(fromTip, (tipLength * width) / height) *
      getEndFactor(1 - t, 0.02)
    );
  }
  const colors = Array.from({ length: 12 }, (_, index) =>
    index / 11 > 1 - headFraction ? color : stipeColor
  );
  const texture = morphology.isPimpled ? 'granules' : 'fibers';
  const depthRatio = shape === 'tongue' ? 0.55 : 1;
  const cutMaterial = createCutMaterial({
    flesh,
    size,
    exposure,
    skin: { color, thickness: width * 0.045 }
  });
  const cavity = {
    getVertex: createTubeSurface({
      getCenter: (t) => getCenter(0.1 + 0.85 * t),
      getRadius: (t, angle) =>
        0.5 * getRadius(0.1 + 0.85 * t, angle) * smoothStep(0, 0.1, Math.min(t, 1 - t)),
      depthRatio,
      createTubeVertex: (position) => createVertex(position, 1, 0.3)
    }),
    material: createSkinMaterial({ colors: [flesh.color], size, seed })
  };
  const body = createSolidMeshes(
    {
      columnCount: 44,
      rowCount: 72,
      getVertex: createTubeSurface({
        getCenter,
        getRadius,
        depthRatio,
        createTubeVertex: (position, t) => createVertex(position, 1 - t ** 1.6)
      }),
      material: createSkinMaterial({ colors, tipColor, gloss, size, seed, texture }),
      inner: morphology.isHollow && options.isCut ? cavity : undefined,
      cutMaterial
    },
    options
  );
  if (shape !== 'round-head') return body;
  const center: Vector3 = [getCenter(0)[0], height * 0.97, width * 0.002];
  const getVertex = createBlobSurface({
    center,
    radius: width / 2,
    halfHeight: width * 0.33,
    seed,
    lumpiness: 0.16,
    folds: { frequency: 1.1, depth: 0.14 }
  });
  const material = createSkinMaterial({ colors: [color], gloss, size, seed });
  return [
    ...body,
    ...createSolidMeshes(
      { columnCount: 72, rowCount: 40, getVertex, material, cutMaterial, center },
      options
    )
  ];
}

export function createClubModel(morphology: ClubMorphology): SpecimenModel {
  const { width, height } = morphology;
  return {
    width,
    height,
    attachment: 'upright',
    specimenCount: height > width * 8 ? 9 : 5,
    createMeshes: (options) => createClubMeshes(morphology, options)
  };
}
