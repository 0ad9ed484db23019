import { adjustDensity, blendColor, copyColor, parseColor, type Color } from '../../core/color';
import { smoothStep, type Random } from '../../core/math';
import { sampleFractalNoise } from '../../core/noise';
import type { AngleMapping } from '../../fungus/shape';
import type { Material } from '../../render/mesh';
import type { Specimen } from './specimen';

/** Input of every function that creates the meshes of one part of a specimen. */
export interface PartContext {
  specimen: Specimen;
  getAngle: AngleMapping;
  /** 1 for a whole specimen, 0.5 for the rear half of a section. */
  angleFraction: number;
  /** Multiplies grid resolutions; 1 for a specimen that fills the frame. */
  detail: number;
  random: Random;
}

/** The shading raises saturation, so colours lose some beforehand; whites darken to stand out. */
export function parsePigment(hex: string): Color {
  const color = parseColor(hex);
  const luminance = 0.3 * color[0] + 0.55 * color[1] + 0.15 * color[2];
  blendColor(color, [luminance, luminance * 0.98, luminance * 0.93], 0.1);
  adjustDensity(color, 0.22 * smoothStep(0.86, 0.95, luminance));
  return color;
}

export function parseOptionalColor(color: string | undefined): Color | undefined {
  return color ? parsePigment(color) : undefined;
}

/** Gradient stops for sampleGradient, which needs at least two. */
export function parseGradient(colors: string[]): Color[] {
  return (colors.length > 1 ? colors : [colors[0], colors[0]]).map(parsePigment);
}

/** Matt tissue of warts, scales and threads; the v attribute adds pigment density. */
export function createTissueMaterial(color: Color): Material {
  return ({ x, y, z, v }, surface) => {
    const grain = sampleFractalNoise(x, y, z, 5, 2);
    copyColor(surface.color, color);
    adjustDensity(surface.color, 0.25 * grain + v);
    surface.height = 0.015 * grain;
    surface.translucency = 1.5;
  };
}
