import type { Vector3 } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import type { PolyporeMorphology } from '../../morphology/polypore-forms';
import type { Mesh } from '../../render/mesh';
import type { SpecimenOptions } from '../solid/model';
import { createSolidMeshes, type SurfaceFunction } from '../solid/solid';
import { revolvePoint } from '../solid/vectors';
import { createContextMaterial } from './context-material';
import { createHymenophoreMaterial } from './hymenophore-material';
import { createOrnamentMeshes } from './ornaments';
import { createUpperMaterial } from './upper-material';

/** A cap that spreads from the origin, mainly along +x. s runs from the origin (0) to the margin (1). */
export interface PileusShape {
  width: number;
  /** Distance to the margin at a bearing measured from +x. */
  getReach(bearing: number): number;
  /** Heights above and below the middle surface; both must reach 0 at the margin. */
  getTop(s: number): number;
  getBottom(s: number): number;
  /** Height of the middle surface, as a fraction of the reach. */
  getRise(s: number): number;
  /** Share of the thickness that the tubes take. */
  tubeFraction: number;
  isCentral?: boolean;
}

/** side is 1 for the upper surface and -1 for the underside. */
function createPileusSurface(
  morphology: PolyporeMorphology,
  shape: PileusShape,
  seed: number,
  side: number
): SurfaceFunction {
  const { waviness = 0.4, zones = 0 } = morphology;
  const { width } = shape;
  return (angle, t) => {
    // Rows crowd towards the margin, where the surface turns over.
    const s = Math.sin((t * Math.PI) / 2);
    const bearing = Math.atan2(-Math.cos(angle), Math.sin(angle));
    const sine = Math.sin(bearing),
      cosine = Math.cos(bearing);
    const lobe = sampleSmoothNoise(sine * 1.2 + seed, s * 0.3, cosine * 1.2);
    const ripple = sampleSmoothNoise(sine * 3.3, s * 0.5 + seed, cosine * 3.3);
    const notch = Math.exp(-Math.abs(sampleSmoothNoise(sine * 1.7, seed, cosine * 1.7)) * 7);
    const reach = shape.getReach(bearing);
    const radius =
      s *
      reach *
      (1 + s * (0.06 * lobe + waviness * (0.05 * lobe + 0.035 * ripple - 0.09 * notch * s)));
    const [x, , z] = revolvePoint(radius, 0, angle);
    const lump = sampleSmoothNoise((x / width) * 3.2 + seed, 0, (z / width) * 3.2);
    const furrow = 1 + zones * 0.05 * Math.sin(s * 21 + 2 * Math.sin(s * 9 + seed));
    const offset = side > 0 ? shape.getTop(s) * (1 + 0.13 * lump) * furrow : -shape.getBottom(s);
    const wave =
      s *
      s *
      (0.03 * lobe +
        waviness *
          (0.1 * sampleSmoothNoise(sine * 1.5, seed + 5, cosine * 1.5) + 0.085 * ripple * s));
    const y = offset + reach * (shape.getRise(s) + wave) + 0.016 * width * lump * s;
    return { position: [x, y, z], attributes: [x, y, z, bearing, s] };
  };
}

export function getUndersidePoint(
  morphology: PolyporeMorphology,
  shape: PileusShape,
  seed: number,
  s: number
): Vector3 {
  return createPileusSurface(morphology, shape, seed, -1)(Math.PI / 2, (Math.asin(s) * 2) / Math.PI)
    .position;
}

export function createPileusMeshes(
  morphology: PolyporeMorphology,
  shape: PileusShape,
  options: SpecimenOptions
): Mesh[] {
  const { width, isCentral } = shape;
  const { seed, exposure } = options;
  const meshes = createSolidMeshes(
    {
      columnCount: 130,
      rowCount: 44,
      getVertex: createPileusSurface(morphology, shape, seed, 1),
      material: createUpperMaterial(morphology, width, seed),
      inner: {
        getVertex: createPileusSurface(morphology, shape, seed, -1),
        material: createHymenophoreMaterial(morphology, width, options)
      },
      cutMaterial: createContextMaterial(morphology, width, shape.tubeFraction, exposure),
      // The seam lies at -x, and a lateral cap spends few columns there.
      getAngle(u) {
        const signed = 0.9999 * (2 * u - 1);
        return Math.PI * (0.5 + (isCentral ? signed : 0.65 * signed + 0.35 * signed ** 5));
      }
    },
    options
  );
  return [...meshes, ...createOrnamentMeshes(morphology, width, meshes, options)];
}

/** Falls from 1 to 0 with a vertical tangent at s = 1; a larger exponent keeps the margin thicker. */
export function getDomeHeight(s: number, exponent: number): number {
  return Math.sqrt(Math.max(0, 1 - s ** exponent));
}

/** Reach of a fan that narrows towards its base; a larger exponent gives a narrower spoon. */
export function createFanReach(length: number, exponent: number): PileusShape['getReach'] {
  return (bearing) => length * (0.1 + 0.9 * Math.abs(Math.cos(bearing / 2)) ** exponent);
}
