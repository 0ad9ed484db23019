import { blendColor, parseColor } from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleFractalNoise } from '../../core/noise';
import type { StinkhornMorphology } from '../../morphology/other-forms';
import type { Material, Mesh } from '../../render/mesh';
import { createSkinMaterial } from '../solid/skin-material';
import { createSolidMeshes } from '../solid/solid';
import { createTubeSurface, type Tube } from '../solid/tube';
import { SLIME_COLOR } from './egg';

/** Spongy receptacle; the shade attribute holds the cover of slime. */
export function createReceptacleMaterial(
  { color, tipColor }: StinkhornMorphology,
  colors: string[],
  size: number,
  seed: number
): Material {
  const applySkin = createSkinMaterial({
    colors: [...colors, color],
    tipColor,
    size,
    seed,
    texture: 'sponge'
  });
  const slimeColor = parseColor(SLIME_COLOR);
  return (point, surface) => {
    const slime = smoothStep(
      0.45,
      0.6,
      point.u +
        0.6 * point.u * sampleFractalNoise(point.x / size, point.y / size, point.z / size, 6, 2)
    );
    point.u = 0;
    applySkin(point, surface);
    blendColor(surface.color, slimeColor, slime);
    surface.height *= 1 - 0.7 * slime;
    surface.specular += 0.35 * slime;
    surface.roughness -= 0.55 * slime;
  };
}

export function createTubeMeshes(tube: Tube, material: Material, rowCount: number): Mesh[] {
  return createSolidMeshes(
    {
      columnCount: Math.min(36, rowCount),
      rowCount,
      getVertex: createTubeSurface(tube),
      material,
      cutMaterial: material
    },
    {}
  );
}
