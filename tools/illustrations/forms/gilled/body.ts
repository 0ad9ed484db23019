import { createRandom, TAU } from '../../core/math';
import type { Mesh } from '../../render/mesh';
import { createCapMesh } from './cap';
import { createCapOrnaments } from './cap-ornaments';
import { createCutFaces } from './cut-face';
import { createHymenophoreMeshes } from './hymenophore';
import type { PartContext } from './part';
import { createRingMeshes } from './ring';
import type { Specimen } from './specimen';
import { createStipeMeshes } from './stipe';
import { createStipeLatexMeshes } from './stipe-latex';
import { createVolvaMeshes } from './volva';

function createSurfaceMeshes(options: Omit<PartContext, 'random'>, hasLatex: boolean): Mesh[] {
  const context = { ...options, random: createRandom(String(options.specimen.pose.noiseOffset)) };
  return [
    createCapMesh(context),
    ...createCapOrnaments(context),
    ...createHymenophoreMeshes(context, hasLatex),
    ...createStipeMeshes(context),
    ...createStipeLatexMeshes(context),
    ...createRingMeshes(context),
    ...createVolvaMeshes(context)
  ];
}

/** detail is 1 for a specimen that fills the frame and less for a smaller one. */
export function createWholeBody(specimen: Specimen, detail: number, hasLatex = false): Mesh[] {
  const getAngle = (u: number) => (u - 0.5) * TAU;
  return createSurfaceMeshes({ specimen, getAngle, angleFraction: 1, detail }, hasLatex);
}

/** Rear half with its cut face; exposure runs from 0 (fresh) to 1 (full colour change). */
export function createHalfBody(specimen: Specimen, exposure: number): Mesh[] {
  const getAngle = (u: number) => (u + 0.5) * Math.PI;
  return [
    ...createSurfaceMeshes({ specimen, getAngle, angleFraction: 0.5, detail: 0.8 }, false),
    ...createCutFaces(specimen, exposure)
  ];
}
