import { adjustDensity, blendColor, copyColor, parseColor } from '../../core/color';
import { smoothStep, type Random, type Vector3 } from '../../core/math';
import { sampleFractalNoise, sampleSmoothNoise, sampleVoronoi } from '../../core/noise';
import type { Material, Mesh } from '../../render/mesh';
import type { Sphere } from '../../scene/collision';
import { createRevolutionMesh, getEllipseRadius } from '../../scene/revolution';
import { createStump } from '../../scene/wood';

/** What a group of boletes grows from. */
export interface Host {
  meshes: Mesh[];
  solid: Sphere[];
}

const PERIDIUM_COLOR = parseColor('#d6bf7c');
const WART_COLOR = parseColor('#8c6434');

/** The ochre peridium of Scleroderma citrinum, cracked into brown warts. */
const applyEarthballSurface: Material = ({ x, y, z, u, v }, surface) => {
  const mottle = sampleFractalNoise(x, y, z, 1.4, 3, 0.8);
  const arc = Math.acos(2 * v - 1) * 6;
  const cell = sampleVoronoi(Math.sin(u) * arc + 0.3 * mottle, Math.cos(u) * arc, 1);
  const wart = smoothStep(0.12, 0.45, cell.edgeDistance + 0.15 * mottle) * smoothStep(0.05, 0.5, v);
  copyColor(surface.color, PERIDIUM_COLOR);
  blendColor(surface.color, WART_COLOR, wart * (0.45 + 0.45 * cell.cellValue));
  adjustDensity(surface.color, 0.3 * mottle);
  surface.height = 0.05 * wart + 0.015 * mottle;
};

export function createEarthballHost(size: number): Host {
  const radius = 0.4 * size;
  const mesh = createRevolutionMesh({
    start: [0, -0.05 * radius, 0],
    end: [0, 1.55 * radius, 0],
    getRadius: (t, angle) =>
      radius *
      getEllipseRadius(t) *
      (1 + 0.06 * sampleSmoothNoise(Math.sin(angle), t, Math.cos(angle))),
    material: applyEarthballSurface,
    resolution: 72
  });
  return { meshes: [mesh], solid: [{ center: [0, 0.75 * radius, 0], radius }] };
}

export function createStumpHost(size: number, random: Random): Host {
  const radius = 0.36 * size;
  const length = 0.7 * size;
  const position: Vector3 = [-0.2 * size, -0.02 * size, -0.26 * size];
  const solid = [0, 0.3, 0.6, 0.9].map((fraction): Sphere => ({
    center: [position[0], fraction * length, position[2]],
    radius: 1.1 * radius
  }));
  return { meshes: createStump({ position, radius, length }, random).meshes, solid };
}
