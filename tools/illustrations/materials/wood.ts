import { adjustDensity, blendColor, copyColor, parseColor } from '../core/color';
import { smoothStep } from '../core/math';
import { sampleFractalNoise, sampleNoise, sampleVoronoi } from '../core/noise';
import type { Material } from '../render/mesh';

const BARK_COLOR = parseColor('#75624c');
const FISSURE_COLOR = parseColor('#33261b');
const LICHEN_COLOR = parseColor('#989880');
const MOSS_COLOR = parseColor('#66752f');
const BIRCH_COLOR = parseColor('#dad5c8');
const BIRCH_STAIN_COLOR = parseColor('#a89c88');
const BIRCH_SCAR_COLOR = parseColor('#2e2925');
const SAPWOOD_COLOR = parseColor('#c2a274');
const HEARTWOOD_COLOR = parseColor('#8f683f');

/** Fissured bark of a trunk along y; u runs from 0 to 1 around it. */
export function createBarkMaterial(radius: number, mossiness: number): Material {
  return (point, surface) => {
    const { color } = surface;
    const x = point.x / radius;
    const y = point.y / radius;
    const z = point.z / radius;
    const mottle = sampleFractalNoise(x, y * 0.6, z, 1.1, 3);
    const grain = sampleFractalNoise(x, y * 0.45, z, 11, 2, 0.8);
    const cell = sampleVoronoi(
      point.u * 34 + 0.9 * mottle + 0.25 * grain,
      y * 1.1 + 0.2 * grain,
      1
    );
    const ridge = smoothStep(0, 0.4, cell.edgeDistance + 0.1 * grain);
    const moss = smoothStep(0.75 - mossiness, 1.05 - mossiness, mottle + 0.35 * grain);
    copyColor(color, BARK_COLOR);
    blendColor(color, LICHEN_COLOR, 0.6 * smoothStep(0.1, -0.7, mottle + 0.4 * grain));
    adjustDensity(color, 0.3 * grain + 0.3 * (cell.cellValue - 0.5));
    blendColor(color, FISSURE_COLOR, 0.7 * (1 - ridge));
    blendColor(color, MOSS_COLOR, moss * (0.8 + 0.4 * grain));
    surface.height = radius * (0.025 * ridge * (1 - moss) + 0.014 * grain);
    surface.specular = 0.01;
    surface.translucency = 0;
  };
}

/** White bark of a trunk along y, with transverse lenticels and rough black scars. */
export function createBirchBarkMaterial(radius: number): Material {
  return (point, surface) => {
    const { color } = surface;
    const x = point.x / radius;
    const y = point.y / radius;
    const z = point.z / radius;
    const grain = sampleFractalNoise(x, y * 2, z, 9, 2, 0.8);
    const band = sampleFractalNoise(x * 0.5, y * 2.5, z * 0.5, 1.4, 3);
    const lenticel = smoothStep(0.42, 0.62, sampleNoise(x * 3.5, y * 30, z * 3.5));
    const scar = smoothStep(
      0.36,
      0.46,
      sampleFractalNoise(x, y * 2.2, z + 7, 1.5, 3) + 0.2 * grain
    );
    copyColor(color, BIRCH_COLOR);
    blendColor(color, BIRCH_STAIN_COLOR, 0.7 * smoothStep(-0.2, 0.6, band + 0.2 * grain));
    blendColor(color, BIRCH_SCAR_COLOR, Math.max(0.8 * lenticel, 0.97 * scar));
    surface.height = radius * (0.004 * band + 0.003 * lenticel + 0.014 * scar * grain);
    surface.specular = 0.02;
    surface.translucency = 0;
  };
}

/** Weathered cut end with growth rings and radial cracks; v runs from 0 at the pith to 1 at the bark. */
export function createEndGrainMaterial(radius: number): Material {
  return ({ x, y, z, u, v }, surface) => {
    const { color } = surface;
    const mottle = sampleFractalNoise(x / radius, y, z / radius, 2, 4, 0.7);
    const ring = Math.sin((v + 0.025 * mottle) * 75);
    const crack = smoothStep(0.55, 0.8, sampleNoise(u * 42, v * 0.9, y));
    copyColor(color, SAPWOOD_COLOR);
    blendColor(color, HEARTWOOD_COLOR, smoothStep(0.85, 0.1, v + 0.3 * mottle));
    adjustDensity(color, 0.13 * ring + 0.4 * mottle);
    blendColor(
      color,
      FISSURE_COLOR,
      Math.max(0.7 * crack, 0.85 * smoothStep(0.88, 0.93, v + 0.03 * mottle))
    );
    surface.height = radius * (0.002 * ring + 0.02 * mottle - 0.02 * crack);
    surface.translucency = 0;
  };
}
