import { createRandom, sampleRange } from '../../core/math';
import type { NestMorphology } from '../../morphology/other-forms';
import type { Mesh } from '../../render/mesh';
import { createCupSurface } from '../cup/cup-solid';
import { createBlobSurface } from '../solid/blob';
import { createCutMaterial } from '../solid/cut-material';
import type { SpecimenModel, SpecimenOptions } from '../solid/model';
import { placeMeshes } from '../solid/placement';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes } from '../solid/solid';
import { createSpineMeshes, sampleSurface } from '../solid/spines';
import { GOLDEN_ANGLE, revolvePoint, scaleVector } from '../solid/vectors';

function createNestMeshes(morphology: NestMorphology, options: SpecimenOptions): Mesh[] {
  const { width, height, outerColor, innerColor, eggColor, isFluted } = morphology;
  const { seed, isCut } = options;
  const random = createRandom(`nest:${seed}`);
  const radius = width / 2;
  const shape = {
    radius,
    radii: [1, 0.86, 0.74, 0.58, 0.4, 0],
    heights: [1, 0.78, 0.52, 0.25, 0.03, 0].map((fraction) => (fraction * height) / radius),
    floorHeight: 0.3,
    wall: 0.1,
    waviness: 0.15,
    seed,
    getInnerRelief: (angle: number) => (isFluted ? 0.03 * Math.sin(angle * 22) : 0)
  };
  const material = createSkinMaterial({
    colors: [outerColor],
    size: width,
    seed,
    texture: 'fibers'
  });
  const cutMaterial = createCutMaterial({ flesh: { color: outerColor }, size: width });
  const inner = {
    getVertex: createCupSurface(shape, true),
    material: createSkinMaterial({ colors: [innerColor], size: width, seed, gloss: 0.4 })
  };
  const cup = createSolidMeshes(
    {
      columnCount: 190,
      rowCount: 24,
      getVertex: createCupSurface(shape, false),
      material,
      inner,
      cutMaterial
    },
    options
  );
  const hairs = sampleSurface(cup[0], width / 13, random).map(({ position, normal }) => ({
    base: position,
    vector: scaleVector([normal[0], normal[1] - 0.8, normal[2]], width * (isFluted ? 0.07 : 0.02)),
    radius: width * 0.018
  }));
  const eggMaterial = createSkinMaterial({ colors: [eggColor], size: width, seed, gloss: 0.4 });
  const eggs = Array.from({ length: 9 }, (_, index) => {
    const getVertex = createBlobSurface({
      center: [0, 0, 0],
      radius: radius * 0.27,
      halfHeight: radius * 0.12,
      seed,
      lumpiness: 0.04
    });
    const position = revolvePoint(
      radius * 0.15 * Math.sqrt(index),
      height - radius * (1.05 - index * 0.045),
      index * GOLDEN_ANGLE
    );
    if (isCut) position[2] = -Math.abs(position[2]);
    const egg = createSolidMeshes(
      { columnCount: 16, rowCount: 10, getVertex, material: eggMaterial, cutMaterial },
      {}
    );
    return placeMeshes(egg, {
      position,
      pitch: sampleRange(random, 0, 0.6),
      roll: sampleRange(random, -0.4, 0.4)
    });
  });
  return [...cup, ...createSpineMeshes(hairs, material), ...eggs.flat()];
}

export function createNestModel(morphology: NestMorphology): SpecimenModel {
  const { width, height } = morphology;
  return {
    width,
    height,
    attachment: 'upright',
    specimenCount: 5,
    elevation: 0.68,
    createMeshes: (options) => createNestMeshes(morphology, options)
  };
}
