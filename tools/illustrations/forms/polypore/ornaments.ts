import { addScaled, createRandom, sampleRange, smoothStep, type Vector3 } from '../../core/math';
import type { PolyporeMorphology } from '../../morphology/polypore-forms';
import type { Mesh } from '../../render/mesh';
import { createBlobSurface } from '../solid/blob';
import type { SpecimenOptions } from '../solid/model';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes } from '../solid/solid';
import { createSpineMeshes, sampleSurface } from '../solid/spines';

/** Spines, hairs and droplets on the two surfaces of a pileus. */
export function createOrnamentMeshes(
  morphology: PolyporeMorphology,
  width: number,
  [upper, underside]: Mesh[],
  { seed, detail = 1 }: SpecimenOptions
): Mesh[] {
  const random = createRandom(`ornament:${seed}`);
  const { kind, color, dropletColor } = morphology.hymenophore;
  const meshes: Mesh[] = [];
  if (kind === 'spines') {
    const spines = sampleSurface(underside, width / 46, random).map(({ position, t }) => ({
      base: addScaled(position, [0, 1, 0], width * 0.004),
      vector: [
        0,
        -width * sampleRange(random, 0.05, 0.08) * smoothStep(1.15, 0.6, t),
        0
      ] as Vector3,
      radius: width / 95
    }));
    meshes.push(
      ...createSpineMeshes(spines, createSkinMaterial({ colors: [color], size: width, seed }))
    );
  }
  if (morphology.surface === 'hairy') {
    const hairs = sampleSurface(upper, width / (60 * detail ** 1.5), random).map(
      ({ position, normal }) => ({
        base: position,
        vector: addScaled(
          [position[0] * 0.04, 0, position[2] * sampleRange(random, 0.01, 0.07)],
          normal,
          width * sampleRange(random, 0.008, 0.025)
        ),
        radius: width / 330
      })
    );
    meshes.push(
      ...createSpineMeshes(
        hairs,
        createSkinMaterial({ colors: morphology.colors.slice(-2), size: width, seed, isThin: true })
      )
    );
  }
  if (dropletColor) {
    const material = createSkinMaterial({ colors: [dropletColor], size: width, seed, gloss: 1 });
    // Hydnellum exudes large droplets on the upper surface; polypores exude them from the pores.
    const isOnUpperSurface = kind === 'spines';
    const samples = isOnUpperSurface
      ? sampleSurface(upper, width / 6, random)
      : sampleSurface(underside, width / 9, random).filter(({ t }) => t > 0.5);
    for (const { position } of samples) {
      const radius = width * sampleRange(random, 0.006, 0.016) * (isOnUpperSurface ? 2.4 : 1);
      const getVertex = createBlobSurface({
        center: position,
        radius,
        halfHeight: radius * 1.2,
        seed,
        lumpiness: 0
      });
      meshes.push(
        ...createSolidMeshes(
          { columnCount: 10, rowCount: 8, getVertex, material, cutMaterial: material },
          {}
        )
      );
    }
  }
  return meshes;
}
