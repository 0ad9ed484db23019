import { smoothStep } from '../../core/math';
import type { StipitatePolyporeMorphology } from '../../morphology/polypore-forms';
import type { SpecimenModel } from '../solid/model';
import { placeMeshes } from '../solid/placement';
import { createStipeMeshes, createUprightAxis } from '../solid/stipe';
import { createPileusMeshes, getDomeHeight, getUndersidePoint, type PileusShape } from './pileus';

const RISES = {
  convex: (s: number) => 0.16 * s - 0.3 * s ** 3,
  flat: (s: number) => 0.18 * s - 0.14 * s ** 3,
  funnel: (s: number) => 0.55 * s - 0.25 * s ** 3
};

/** A round cap whose pores run down a central stipe of stipeWidth. */
export function createCentralShape(
  profile: keyof typeof RISES,
  width: number,
  thickness: number,
  stipeWidth: number
): PileusShape {
  const stipeFraction = stipeWidth / width;
  return {
    width,
    isCentral: true,
    tubeFraction: 0.16,
    getReach: () => width / 2,
    getTop: (s) => thickness * 0.6 * getDomeHeight(s, 4) * (1 - 0.4 * s),
    getBottom: (s) =>
      thickness * 0.4 * getDomeHeight(s, 5) * (1 - 0.5 * s) +
      stipeWidth * 0.9 * smoothStep(stipeFraction * 3.2, 0, s) ** 2,
    getRise: RISES[profile]
  };
}

/** Shifts the outline of shape towards +x by eccentricity times its radius. */
function createEccentricShape(shape: PileusShape, eccentricity: number): PileusShape {
  const getReach = (bearing: number) =>
    shape.getReach(bearing) *
    (eccentricity * Math.cos(bearing) + Math.sqrt(1 - (eccentricity * Math.sin(bearing)) ** 2));
  return { ...shape, getReach };
}

export function createStipitateModel(morphology: StipitatePolyporeMorphology): SpecimenModel {
  const { width, stipe, flesh, thickness = width * 0.08, eccentricity = 0 } = morphology;
  const shape = createEccentricShape(
    createCentralShape(morphology.shape, width, thickness, stipe.width),
    eccentricity
  );
  const capY = stipe.length + stipe.width * 0.4;
  return {
    width: width * 1.08,
    height: capY + thickness,
    attachment: 'upright',
    specimenCount: 3,
    elevation: 0.26,
    createMeshes(options) {
      const { age, isCut, isCloseUp } = options;
      const getCenter = createUprightAxis(capY, options.seed);
      const meshes = [
        ...placeMeshes(createPileusMeshes(morphology, shape, options), { position: [0, capY, 0] }),
        ...placeMeshes(
          createStipeMeshes(
            { stipe, flesh, getCenter, radii: [1.1, 1.12, 1, 1.05, 0.95] },
            options
          ),
          { position: [0, 0, -0.002 * width] }
        )
      ];
      if (isCut || isCloseUp) return meshes;
      // In a group the oldest specimen leans back to show its pores, and the others lean forwards.
      const pitch = age === 1 ? -0.6 : 0.12;
      return placeMeshes(meshes, { pitch, position: [(-eccentricity * width) / 2, 0, 0] });
    },
    getCloseUp({ seed }) {
      const [x, y, z] = getUndersidePoint(morphology, shape, seed, 0.55);
      return { target: [x, y + capY, z], viewHeight: width * 0.38, pitch: -0.8 };
    }
  };
}
