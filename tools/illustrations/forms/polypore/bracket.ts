import { smoothStep } from '../../core/math';
import type { BracketMorphology } from '../../morphology/polypore-forms';
import type { SpecimenModel } from '../solid/model';
import { placeMeshes } from '../solid/placement';
import { createStipeMeshes } from '../solid/stipe';
import { createCurve } from '../solid/vectors';
import {
  createFanReach,
  createPileusMeshes,
  getDomeHeight,
  getUndersidePoint,
  type PileusShape
} from './pileus';

/** Thickness and projection are fractions of the width; taper thins the cap towards its margin. */
const PROPORTIONS = {
  thin: { thickness: 0.05, projection: 0.6, taper: 0.6, bottomShare: 0.4, tubeFraction: 0.4 },
  thick: { thickness: 0.2, projection: 0.6, taper: 0.62, bottomShare: 0.3, tubeFraction: 0.28 },
  hoof: { thickness: 0.7, projection: 0.56, taper: 0.15, bottomShare: 0.07, tubeFraction: 0.62 },
  kidney: { thickness: 0.26, projection: 0.78, taper: 0.1, bottomShare: 0.3, tubeFraction: 0.16 },
  tongue: { thickness: 0.26, projection: 0.9, taper: 0.4, bottomShare: 0.45, tubeFraction: 0.2 }
};

/** embedding is the depth to which a sessile cap continues into the bark, as a fraction of its width. */
function createBracketShape(
  { shape, width, stipe, ...morphology }: BracketMorphology,
  embedding: number
): PileusShape {
  const { projection, taper, bottomShare, tubeFraction } = PROPORTIONS[shape];
  const thickness = morphology.thickness ?? PROPORTIONS[shape].thickness * width;
  const getSessileReach = (bearing: number) => {
    const cosine = Math.cos(bearing);
    return (
      width / Math.hypot(Math.sin(bearing) / 0.5, cosine / (cosine > 0 ? projection : embedding))
    );
  };
  const hasNarrowBase = stipe !== undefined || shape === 'kidney' || shape === 'tongue';
  const getFanReach = createFanReach(
    width * (stipe ? 0.68 : projection),
    shape === 'tongue' ? 4.4 : 2.6
  );
  return {
    width,
    tubeFraction,
    getReach: hasNarrowBase ? getFanReach : getSessileReach,
    getTop: (s) =>
      thickness *
      (1 - bottomShare) *
      getDomeHeight(s, shape === 'hoof' ? 2 : 5) *
      (1 - taper * s) *
      (stipe ? 0.75 + s * 0.3 : 1),
    getBottom: (s) =>
      thickness *
        (bottomShare * getDomeHeight(s, 6) * (1 - taper * s) +
          (shape === 'hoof' ? 0.05 : 0.16) * smoothStep(0.6, 0, s)) +
      (stipe?.width ?? 0) * 0.4 * smoothStep(0.45, 0, s),
    getRise: (s) =>
      stipe ? 0.26 * s - 0.13 * s ** 3 : shape === 'hoof' ? 0 : 0.08 * s - 0.09 * s ** 3
  };
}

function getSpecimenCount({ shape, stipe, hymenophore }: BracketMorphology): number {
  // Plates are diagnostic, and a crowded tier hides the underside.
  return shape === 'thin' && !stipe && hymenophore.kind !== 'plates' ? 13 : 3;
}

export function createBracketModel(morphology: BracketMorphology): SpecimenModel {
  const { width, stipe, flesh } = morphology;
  const shape = createBracketShape(morphology, 0.17);
  const cutShape = createBracketShape(morphology, 0.012);
  // A long stipe rises to the cap; a short one is almost level.
  const rise = stipe ? stipe.length * (stipe.length > width * 0.4 ? 0.85 : 0.4) : 0;
  const run = stipe ? Math.sqrt(stipe.length ** 2 - rise ** 2) : 0;
  return {
    width,
    height: shape.getTop(0) + shape.getBottom(0) + rise,
    attachment: 'lateral',
    specimenCount: getSpecimenCount(morphology),
    createMeshes(options) {
      const cap = placeMeshes(
        createPileusMeshes(morphology, options.isCut ? cutShape : shape, options),
        {
          position: [run, rise, 0]
        }
      );
      if (!stipe) return cap;
      const getCenter = createCurve([
        [run + stipe.width * 0.3, rise - shape.getBottom(0) * 0.2, 0],
        [run * 0.7, rise * 0.4 - stipe.width * 0.25, 0],
        [-stipe.width * 0.3, -stipe.width * 0.35, 0]
      ]);
      const gloss = morphology.surface === 'lacquered' ? 0.8 : 0;
      const stipeMeshes = createStipeMeshes(
        { stipe, flesh, getCenter, radii: [0.5, 1, 1, 0.95, 0.95, 0.9], gloss },
        options
      );
      return [...cap, ...placeMeshes(stipeMeshes, { position: [0, 0, -0.002 * width] })];
    },
    getCloseUp({ seed }) {
      const [x, y, z] = getUndersidePoint(morphology, shape, seed, 0.76);
      return { target: [x + run, y + rise, z], viewHeight: width * 0.36, pitch: -0.8 };
    }
  };
}
