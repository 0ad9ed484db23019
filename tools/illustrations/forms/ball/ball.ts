import { adjustDensity, blendColor, parseColor } from '../../core/color';
import { addScaled, createRandom, sampleRange, sampleSpline, smoothStep } from '../../core/math';
import { sampleRotatedNoise, sampleSmoothNoise } from '../../core/noise';
import type { BallMorphology } from '../../morphology/other-forms';
import type { Material, Mesh } from '../../render/mesh';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes, createVertex, type SurfaceFunction } from '../solid/solid';
import { createSpineMeshes, sampleSurface } from '../solid/spines';
import { getEndFactor } from '../solid/tube';
import { revolvePoint, scaleVector } from '../solid/vectors';

const TEXTURES = {
  smooth: 'smooth',
  granules: 'granules',
  warts: 'granules',
  spines: 'granules',
  scales: 'scales',
  cracks: 'cracks'
} as const;
/** Radii of the base below the head, from the top down, as fractions of the head radius. */
const BASE_RADII = {
  round: [0.5, 0.42, 0.22],
  pear: [0.92, 0.6, 0.46, 0.36],
  pestle: [0.8, 0.62, 0.62, 0.55],
  stalked: [0.26, 0.24, 0.24, 0.3]
};
const STERILE_COLOR = parseColor('#ded3b6');

function getHeadHeight({ shape, width, height }: BallMorphology): number {
  return shape === 'round' ? height * 0.95 : Math.min(height * 0.7, width * 0.82);
}

function createBallSurface(
  morphology: BallMorphology,
  seed: number,
  hasOstiole: boolean
): SurfaceFunction {
  const { shape, width, height } = morphology;
  const headHeight = getHeadHeight(morphology);
  const neckY = height - headHeight / 2;
  return (angle, t) => {
    const y = (height * (1 + Math.cos(Math.PI * t))) / 2;
    const head = Math.sqrt(Math.max(0, 1 - ((y - neckY) / (headHeight / 2)) ** 2));
    const base =
      sampleSpline(BASE_RADII[shape], 1 - y / neckY) *
      smoothStep(height, neckY, y) *
      getEndFactor(y / height, 0.06);
    const radius =
      (width / 2) *
      (head ** 6 + base ** 6 * smoothStep(neckY, neckY - headHeight * 0.4, y)) ** (1 / 6);
    const [x, , z] = revolvePoint(radius / width, 0, angle);
    const lump =
      sampleSmoothNoise(x * 1.8 + seed, (y / width) * 1.8, z * 1.8) +
      0.3 * sampleSmoothNoise(x * 5, (y / width) * 4 + seed, z * 5);
    const pleat =
      smoothStep(neckY, 0, y) *
      sampleSmoothNoise(Math.sin(angle) * 3.5, seed + y / height, Math.cos(angle) * 3.5);
    const ostiole = hasOstiole
      ? smoothStep(0.075, 0.045, t + 0.012 * Math.sin(angle * 5 + seed))
      : 0;
    const factor = width * (1 + 0.085 * lump + 0.06 * pleat);
    return createVertex(
      [x * factor, y + headHeight * (0.035 * lump * (y / height) - 0.1 * ostiole), z * factor],
      y / height,
      1.5 * ostiole + 0.15 * Math.max(0, -pleat)
    );
  };
}

/** The spore mass fills the head, above a spongy sterile base. */
function createGlebaMaterial(morphology: BallMorphology, exposure: number): Material {
  const { shape, width, height, flesh, matureColor, skinThickness, colors } = morphology;
  const skin = skinThickness
    ? { color: '#e6d8b4', thickness: skinThickness }
    : { color: colors[colors.length - 1], thickness: width * 0.014 };
  const isRipe = exposure > 0 && matureColor !== undefined;
  const applyGleba = createCutMaterial({
    flesh: isRipe ? { color: matureColor } : flesh,
    size: width * (flesh.veinColor ? 0.35 : 1),
    exposure,
    skin
  });
  const glebaFloor = shape === 'round' ? -height : height - getHeadHeight(morphology) * 0.95;
  return (point, surface) => {
    applyGleba(point, surface);
    const cell = sampleRotatedNoise(point.x / width, point.y / width, 0, 34);
    const sterile = smoothStep(
      0.05,
      -0.05,
      (point.y - glebaFloor - (0.9 * point.x ** 2) / width) / width + 0.03 * cell
    );
    blendColor(surface.color, STERILE_COLOR, 0.9 * sterile);
    adjustDensity(surface.color, (isRipe ? 0.3 : 0.4 * sterile) * cell);
  };
}

function createBallMeshes(morphology: BallMorphology, options: SpecimenOptions): Mesh[] {
  const { shape, width, colors, ornament = 'smooth', ornamentColor, matureColor } = morphology;
  const { seed, age, exposure = 0 } = options;
  const hasOstiole =
    shape === 'stalked' ||
    (age === 1 &&
      shape !== 'pestle' &&
      width < 7 &&
      matureColor !== undefined &&
      !morphology.skinThickness);
  const material = createSkinMaterial({
    colors,
    size: width,
    seed,
    texture: TEXTURES[ornament],
    textureColor: ornamentColor
  });
  const getVertex = createBallSurface(morphology, seed, hasOstiole);
  const body = createSolidMeshes(
    {
      columnCount: 110,
      rowCount: 84,
      getVertex,
      material,
      cutMaterial: createGlebaMaterial(morphology, exposure)
    },
    options
  );
  if (ornament !== 'warts' && ornament !== 'spines') return body;
  const random = createRandom(`ball:${seed}`);
  const length = width * (ornament === 'spines' ? 0.1 : 0.036);
  const spines = sampleSurface(body[0], width / (ornament === 'spines' ? 21 : 19), random)
    .filter(({ t }) => t < 0.72 && t > (hasOstiole ? 0.09 : 0))
    .map(({ position, normal, t }) => {
      const scale = sampleRange(random, 0.6, 1.15) * smoothStep(0.9, 0.3, t);
      return {
        base: addScaled(position, normal, -0.1 * length),
        vector: scaleVector(normal, length * scale),
        radius: width * 0.018 * scale
      };
    });
  const spineColors = [colors[colors.length - 1], ornamentColor ?? colors[colors.length - 1]];
  return [
    ...body,
    ...createSpineMeshes(spines, createSkinMaterial({ colors: spineColors, size: width, seed }))
  ];
}

export function createBallModel(morphology: BallMorphology): SpecimenModel {
  const { width, height } = morphology;
  return {
    width,
    height,
    attachment: 'upright',
    specimenCount: 3,
    elevation: 0.32,
    createMeshes: (options) => createBallMeshes(morphology, options)
  };
}
