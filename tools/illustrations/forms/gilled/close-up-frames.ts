import type { Vector3 } from '../../core/math';
import type { SceneView } from '../scene-request';
import type { Model } from './model';
import { getRingY } from './ring';
import type { Specimen } from './specimen';

export type CloseUpName = Exclude<SceneView, 'habit' | 'section' | 'underside'>;

interface CloseUp {
  pitch: number;
  roll?: number;
  /** Returns the camera target and the visible height. */
  getFrame(specimen: Specimen): [Vector3, number];
}

function getCapFrame(specimen: Specimen): [Vector3, number] {
  const [topY, marginY] = [specimen.getCuticle(0)[1], specimen.getCuticle(1)[1]];
  const { capRadius } = specimen;
  const target = specimen.getCapPosition([0, (topY + marginY) / 2 - 0.18 * capRadius], 0);
  return [target, Math.max(1.7 * capRadius, Math.abs(topY - marginY) + capRadius)];
}

const getAxisPoint = (specimen: Specimen, y: number) => specimen.getStipePosition([0, y], 0);

function getBaseFrame(specimen: Specimen): [Vector3, number] {
  const height = Math.min(specimen.stipeHeight * 0.8, Math.max(3, specimen.stipeRadius * 7.5));
  return [getAxisPoint(specimen, height * 0.46), height];
}

function getWholeFrame(specimen: Specimen): [Vector3, number] {
  const height =
    specimen.stipeHeight + Math.max(specimen.getCuticle(0)[1], specimen.getCuticle(0.8)[1]);
  return [getAxisPoint(specimen, height * 0.53), Math.max(height * 1.25, specimen.capRadius * 1.7)];
}

function getSliceFrame(specimen: Specimen): [Vector3, number] {
  const topY = Math.max(specimen.getCuticle(0)[1], specimen.getCuticle(0.85)[1]);
  const height = Math.max(specimen.capRadius * 1.58, topY * 1.6);
  return [specimen.getCapPosition([0, topY - 0.32 * height], 0), height];
}

const CLOSE_UPS: Record<CloseUpName, CloseUp> = {
  specimen: { pitch: -0.1, getFrame: getWholeFrame },
  size: { pitch: 0.1, getFrame: getWholeFrame },
  cap: { pitch: 0.45, roll: 0.08, getFrame: getCapFrame },
  'cap-profile': { pitch: 0.26, getFrame: getCapFrame },
  'cap-surface': {
    pitch: 0.65,
    roll: 0.1,
    getFrame: (specimen) => [
      specimen.getCapPosition(specimen.getCuticle(0.42), 0.3),
      specimen.capRadius * 1.2
    ]
  },
  'cap-margin': {
    pitch: 0.6,
    getFrame: (specimen) => [
      specimen.getCapPosition(specimen.getCuticle(0.72), 0.45),
      specimen.capRadius * 0.85
    ]
  },
  pores: {
    pitch: -1,
    roll: 0.3,
    getFrame: (specimen) => [
      specimen.getCapPosition(specimen.getUnderside(0.68), 0.9),
      specimen.capRadius * 1.05
    ]
  },
  stipe: {
    pitch: -0.15,
    roll: 0.2,
    getFrame: (specimen) => [
      getAxisPoint(specimen, specimen.stipeHeight * 0.6),
      specimen.stipeHeight * 1.05
    ]
  },
  'stipe-surface': {
    pitch: -0.1,
    roll: 0.55,
    getFrame: (specimen) => [
      getAxisPoint(specimen, specimen.stipeHeight * 0.48),
      Math.max(2.4, specimen.stipeRadius * 4.4)
    ]
  },
  ring: {
    pitch: -0.35,
    roll: 0.1,
    getFrame: (specimen) => [
      getAxisPoint(specimen, getRingY(specimen) * 1.02),
      Math.max(specimen.stipeRadius * 7, specimen.capRadius)
    ]
  },
  base: { pitch: 0.42, roll: 0.15, getFrame: getBaseFrame },
  'section-cap': { pitch: -0.04, getFrame: getCapFrame },
  'section-gills': { pitch: 0, getFrame: getSliceFrame },
  'section-stipe': { pitch: 0, getFrame: getWholeFrame },
  'section-base': { pitch: 0, getFrame: getBaseFrame }
};

/** Ridges and spines show their relief only from the side. */
const RELIEF_CLOSE_UP: CloseUp = {
  pitch: -0.55,
  roll: -0.15,
  getFrame: (specimen) => [
    specimen.getCapPosition(specimen.getUnderside(0.55), 0.5),
    specimen.capRadius * (specimen.model.hymenophore.kind === 'spines' ? 1.05 : 1.55)
  ]
};

/** Centred on the drops, which are too small to compare in a view of the whole underside. */
const LATEX_CLOSE_UP: CloseUp = {
  ...CLOSE_UPS.pores,
  getFrame: (specimen) => [
    specimen.getCapPosition(specimen.getUnderside(0.44), 1.4),
    specimen.capRadius * 0.66
  ]
};

export function getCloseUp(model: Model, name: CloseUpName): CloseUp {
  if (name === 'pores' && model.hymenophore.latex) return LATEX_CLOSE_UP;
  return name === 'pores' && model.hymenophore.kind !== 'gills' ? RELIEF_CLOSE_UP : CLOSE_UPS[name];
}
