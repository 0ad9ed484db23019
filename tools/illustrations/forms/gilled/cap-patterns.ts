import { adjustDensity, blendColor, parseColor, type Color } from '../../core/color';
import { smoothStep } from '../../core/math';
import { sampleNoise, sampleVoronoi } from '../../core/noise';
import type { Surface } from '../../render/mesh';
import type { Specimen } from './specimen';

/** Azimuthal equidistant coordinates (x, z; v is their length) and the noise of the cap material. */
export interface CapSample {
  x: number;
  z: number;
  v: number;
  mottle: number;
  dimple: number;
  grain: number;
  streak: number;
}

/** Adds one marking to surface, whose height is in cap radii. */
type CapPattern = (sample: CapSample, surface: Surface) => void;
type PatternFactory = (color: Color, specimen: Specimen) => CapPattern;

const createZones: PatternFactory = (color, { pose }) => {
  return ({ x, z, v, mottle, dimple, grain }, surface) => {
    const ring = Math.sin(
      v * 34 + 2.2 * Math.sin(v * 9 + pose.noiseOffset) + 1.3 * mottle + 0.9 * dimple
    );
    const beading = sampleNoise(x * 11, pose.noiseOffset, z * 11);
    blendColor(
      surface.color,
      color,
      0.85 * smoothStep(-0.3, 0.9, ring + 0.7 * beading + 0.2 * grain)
    );
  };
};

const createSpots: PatternFactory = (color, { pose }) => {
  return ({ x, z, v, dimple, mottle }, surface) => {
    const cell = sampleVoronoi(x * 7.5 + pose.noiseOffset + 0.3 * dimple, z * 7.5, 0.9);
    const size = 0.42 * cell.cellValue * smoothStep(0.1, 0.7, v + 0.4 * mottle);
    const spot = smoothStep(size + 0.05, size - 0.1, cell.centerDistance);
    blendColor(surface.color, color, 0.8 * spot);
    surface.height -= 0.002 * spot;
  };
};

const createCracks: PatternFactory = (color, { pose }) => {
  return ({ x, z, v, dimple, grain, mottle }, surface) => {
    const cell = sampleVoronoi(x * 8 + pose.noiseOffset + 0.4 * dimple, z * 8 + 0.12 * grain, 1);
    const width = 0.34 * (0.4 + 0.6 * pose.age) * smoothStep(0, 0.9, v + 0.3 * mottle) + 0.001;
    const crack = smoothStep(width * 1.3, width * 0.4, cell.edgeDistance);
    blendColor(surface.color, color, 0.85 * crack);
    surface.height -= 0.003 * crack;
  };
};

/** The cuticle is continuous at the centre and breaks into scales that shrink towards the margin. */
const createScales: PatternFactory = (color, { model, pose }) => {
  const isCoarse = model.cap.scaleKind === 'coarse';
  const frequency = isCoarse ? 7.5 : 19;
  const opacity = isCoarse || model.cap.scaleKind === 'fine' ? 0.95 : 0.35;
  return ({ x, z, v, dimple, grain, streak }, surface) => {
    // Radial compression elongates the cells into concentric arcs.
    const scale = frequency * (1 + 0.2 * v + 0.04 * streak);
    const cell = sampleVoronoi(
      x * scale + pose.noiseOffset + 0.4 * dimple,
      z * scale + 0.15 * grain,
      0.95
    );
    const gap =
      smoothStep(0.1, 1, v * (0.6 + 0.4 * pose.age)) * (0.45 + 0.5 * cell.cellValue) - 0.08;
    const distance = cell.edgeDistance + 0.22 * streak - gap;
    const coverage = smoothStep(-0.08, 0.08, distance);
    adjustDensity(surface.color, 0.3 * smoothStep(-0.25, 0, distance) + 0.2 * streak);
    blendColor(surface.color, color, opacity * coverage * (0.85 + 0.3 * grain));
    surface.height += (coverage * 0.045 * opacity) / frequency;
    surface.specular *= 1 - 0.7 * coverage;
  };
};

const createDisc: PatternFactory = (color, { model }) => {
  const extent = model.cap.shape === 'cylindrical' ? 0.2 : 0.24;
  return ({ v, dimple, streak, mottle }, surface) => {
    const weight = smoothStep(extent + 0.05, extent - 0.05, v + 0.06 * dimple + 0.05 * streak);
    blendColor(surface.color, color, weight * (0.92 + 0.2 * mottle));
  };
};

const createPatches: PatternFactory = (color, { pose }) => {
  return ({ x, z, v, dimple, grain }, surface) => {
    const cell = sampleVoronoi(
      x * 3.3 + pose.noiseOffset + 0.35 * dimple,
      z * 3.3 + 0.05 * grain,
      1
    );
    const distance =
      cell.edgeDistance - (0.12 + 0.2 * pose.age + 0.55 * cell.cellValue ** 2 + 0.3 * v ** 3);
    const coverage = smoothStep(-0.03, 0.04, distance) * smoothStep(0.98, 0.9, v);
    adjustDensity(surface.color, 0.4 * smoothStep(-0.12, 0, distance));
    blendColor(surface.color, color, coverage * (0.95 + 0.15 * grain));
    surface.height += coverage * (0.009 + 0.0015 * grain);
    surface.specular *= 1 - coverage;
  };
};

/** In drawing order. */
const PATTERN_FACTORIES = [
  ['zones', createZones],
  ['spots', createSpots],
  ['cracks', createCracks],
  ['scales', createScales],
  ['disc', createDisc],
  ['patches', createPatches]
] as const;

export function createCapPatterns(specimen: Specimen): CapPattern[] {
  return PATTERN_FACTORIES.flatMap(([field, createPattern]) => {
    const color = specimen.model.cap[field];
    return color ? createPattern(parseColor(color), specimen) : [];
  });
}
