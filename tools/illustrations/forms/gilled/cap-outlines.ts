import type { Model } from './model';

/** Control points from the centre to the margin, in cap radii; heights are relative to the centre. */
export interface CapOutline {
  radii: number[];
  heights: number[];
}

interface CapShape {
  young: CapOutline;
  mature: CapOutline;
  /** Gaussian added at the centre, in cap radii; a negative height is a navel. */
  umbo?: { height: number; width: number };
}

const SPREAD_RADII = [0, 0.18, 0.36, 0.54, 0.71, 0.87, 1];

const BUTTON: CapOutline = {
  radii: [0, 0.31, 0.6, 0.83, 0.97, 1, 0.9],
  heights: [0, -0.04, -0.17, -0.39, -0.67, -0.97, -1.25]
};
const HEMISPHERE: CapOutline = {
  radii: [0, 0.26, 0.5, 0.71, 0.87, 0.97, 1],
  heights: [0, -0.025, -0.1, -0.23, -0.41, -0.62, -0.85]
};
const DOME: CapOutline = {
  radii: [0, 0.2, 0.4, 0.59, 0.76, 0.91, 1],
  heights: [0, -0.012, -0.05, -0.115, -0.2, -0.32, -0.47]
};
const PLANE: CapOutline = {
  radii: SPREAD_RADII,
  heights: [0, -0.004, -0.018, -0.04, -0.075, -0.13, -0.23]
};
const CONE: CapOutline = {
  radii: [0, 0.17, 0.35, 0.53, 0.7, 0.86, 1],
  heights: [0, -0.07, -0.22, -0.38, -0.54, -0.71, -0.9]
};
const NARROW_CONE: CapOutline = {
  radii: [0, 0.27, 0.52, 0.73, 0.89, 0.98, 1],
  heights: [0, -0.12, -0.4, -0.74, -1.1, -1.45, -1.8]
};
const BELL: CapOutline = {
  radii: [0, 0.26, 0.49, 0.67, 0.8, 0.9, 1],
  heights: [0, -0.05, -0.2, -0.42, -0.68, -0.95, -1.2]
};
const OVOID: CapOutline = {
  radii: [0, 0.38, 0.69, 0.89, 0.99, 1, 0.92],
  heights: [0, -0.08, -0.34, -0.7, -1.1, -1.52, -1.92]
};
const CYLINDER: CapOutline = {
  radii: [0, 0.5, 0.74, 0.85, 0.9, 0.93, 1.04],
  heights: [0, -0.25, -0.85, -1.55, -2.25, -2.95, -3.6]
};
const CLOSED_CYLINDER: CapOutline = {
  radii: [0, 0.66, 1.02, 1.18, 1.2, 1.08, 0.7],
  heights: [0, -0.3, -1, -1.8, -2.6, -3.4, -4.1]
};
const CUSHION: CapOutline = {
  radii: [0, 0.22, 0.44, 0.65, 0.83, 0.96, 1],
  heights: [0, 0.01, 0.01, -0.03, -0.13, -0.3, -0.5]
};
const DEPRESSION: CapOutline = {
  radii: SPREAD_RADII,
  heights: [0, 0.03, 0.085, 0.125, 0.13, 0.09, -0.01]
};
const FUNNEL: CapOutline = {
  radii: [0, 0.16, 0.33, 0.51, 0.69, 0.86, 1],
  heights: [0, 0.07, 0.21, 0.33, 0.41, 0.43, 0.37]
};
const TRUMPET: CapOutline = {
  radii: [0, 0.13, 0.25, 0.42, 0.63, 0.85, 1],
  heights: [0, 0.55, 1.15, 1.6, 1.88, 1.95, 1.8]
};
const SHELL: CapOutline = {
  radii: SPREAD_RADII,
  heights: [0, 0.04, 0.12, 0.18, 0.2, 0.16, 0.05]
};

export const CAP_SHAPES: Record<Model['cap']['shape'], CapShape> = {
  hemispherical: { young: BUTTON, mature: HEMISPHERE },
  convex: { young: BUTTON, mature: DOME },
  flat: { young: BUTTON, mature: PLANE },
  umbonate: { young: BUTTON, mature: PLANE, umbo: { height: 0.2, width: 0.3 } },
  papillate: { young: BELL, mature: PLANE, umbo: { height: 0.2, width: 0.13 } },
  conical: { young: NARROW_CONE, mature: CONE, umbo: { height: 0.09, width: 0.14 } },
  bell: { young: OVOID, mature: BELL },
  cylindrical: { young: CLOSED_CYLINDER, mature: CYLINDER },
  depressed: { young: HEMISPHERE, mature: DEPRESSION },
  umbilicate: { young: HEMISPHERE, mature: DOME, umbo: { height: -0.2, width: 0.24 } },
  funnel: { young: CUSHION, mature: FUNNEL },
  'umbonate-funnel': { young: CUSHION, mature: FUNNEL, umbo: { height: 0.42, width: 0.2 } },
  trumpet: { young: TRUMPET, mature: TRUMPET },
  fan: { young: CUSHION, mature: SHELL }
};
