import { sampleSpline, smoothStep, type Vector3 } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { Flesh, Stipe } from '../../morphology/other-form-fields';
import type { Mesh } from '../../render/mesh';
import { createCutMaterial } from './cut-material';
import type { SpecimenOptions } from './model';
import { sampleMaze } from './patterns';
import { createSkinMaterial, type SkinTexture } from './skin-material';
import { createSolidMeshes, createVertex } from './solid';
import { createTubeSurface, getEndFactor } from './tube';

export interface StipeShape {
  stipe: Stipe & { isRibbed?: boolean };
  flesh: Flesh;
  /** From the apex to the base. */
  getCenter(t: number): Vector3;
  /** Multiples of the stipe radius, from the apex to the base. */
  radii: number[];
  interior?: 'hollow' | 'chambered' | 'cottony';
  texture?: SkinTexture;
  gloss?: number;
  tipColor?: string;
}

const HOLLOW_RATIO = 0.72;

/** A stipe with a closed base, shared by every stalked form. */
export function createStipeMeshes(shape: StipeShape, options: SpecimenOptions): Mesh[] {
  const { stipe, flesh, getCenter, radii, interior, texture = 'fibers', gloss, tipColor } = shape;
  const { seed, exposure } = options;
  const size = Math.max(stipe.width * 1.8, stipe.length * 0.3);
  const baseFraction = Math.min(0.25, (0.3 * stipe.width) / stipe.length);

  function getGroove(t: number, angle: number): number {
    const sine = Math.sin(angle),
      cosine = Math.cos(angle);
    if (stipe.isRibbed)
      return smoothStep(
        0.08,
        0.5,
        Math.abs(sampleMaze(angle * 1.5 + seed, (t * stipe.length * 0.5) / stipe.width))
      );
    return (
      (0.04 + 0.2 * t * t) * (0.5 + sampleSmoothNoise(sine * 1.6 + seed, t * 1.2, cosine * 1.6))
    );
  }
  const getRadius = (t: number, angle: number) =>
    (stipe.width / 2) *
    sampleSpline(radii, t) *
    (1 - 0.5 * getGroove(t, angle)) *
    getEndFactor(1 - t, baseFraction);

  const colors = [
    stipe.baseColor ?? stipe.color,
    stipe.baseColor ?? stipe.color,
    stipe.color,
    stipe.color
  ];
  const getCavityDepth = (x: number, y: number) =>
    0.2 *
    stipe.width *
    smoothStep(0, 0.35, sampleMaze((x * 6) / stipe.width + seed, (y * 1.3) / stipe.width));
  const chambers = interior === 'chambered' ? { getCavityDepth } : {};
  const cotton = interior === 'cottony' ? { color: '#f4f1e8', veinColor: '#c9bb9c' } : undefined;
  const skin = {
    color: stipe.baseColor ?? stipe.color,
    thickness: stipe.width * (cotton ? 0.14 : 0.02)
  };
  const cavity = {
    getVertex: createTubeSurface({
      getCenter: (t) => getCenter(t * (1 - baseFraction * 0.6)),
      getRadius: (t, angle) => getRadius(t, angle) * HOLLOW_RATIO,
      createTubeVertex: (position) => createVertex(position, 1, 0.16)
    }),
    material: createSkinMaterial({ colors: [flesh.color], size, seed, texture: 'granules' })
  };
  return createSolidMeshes(
    {
      columnCount: stipe.isRibbed ? 130 : 48,
      rowCount: 56,
      getVertex: createTubeSurface({
        getCenter,
        getRadius,
        createTubeVertex: (position, t, angle) =>
          createVertex(position, 1 - t, 0.3 * Math.max(0, getGroove(t, angle)))
      }),
      material: createSkinMaterial({ colors, size, seed, texture, gloss, tipColor }),
      inner: interior === 'hollow' && options.isCut ? cavity : undefined,
      cutMaterial: createCutMaterial({ flesh: cotton ?? flesh, size, exposure, skin, ...chambers }),
      ...chambers
    },
    options
  );
}

/** Axis of an upright stipe from (0, length) down to the origin, with a slight bow. */
export function createUprightAxis(length: number, seed: number): (t: number) => Vector3 {
  return (t) => [0.04 * length * Math.sin(seed * 5) * Math.sin(Math.PI * t), length * (1 - t), 0];
}
