import { copyColor, mixColors, parseColor } from '../../core/color';
import { createRandom, interpolateLinear, sampleRange, TAU } from '../../core/math';
import type { Material, Mesh } from '../../render/mesh';
import { createRevolutionMesh, getEllipseRadius } from '../../scene/revolution';
import type { BoleteShape } from './shape';

const DROPLET_COUNT = 44;
const MILKY_COLOR = parseColor('#fbf6e6');
const AMBER_COLOR = parseColor('#e8b040');

/** Guttation droplets: amber on red pores, milky on others. */
export function createDropletMeshes(shape: BoleteShape): Mesh[] {
  const random = createRandom(`droplets:${shape.noiseOffset}`);
  const poreColor = parseColor(shape.morphology.hymenophore.color);
  const isRed = poreColor[1] < 0.55 * poreColor[0];
  const color = mixColors(poreColor, isRed ? AMBER_COLOR : MILKY_COLOR, 0.8);
  const material: Material = (_point, surface) => {
    copyColor(surface.color, color);
    surface.specular = 1.2;
    surface.roughness = 0.25;
    surface.translucency = 1.5;
  };
  return Array.from({ length: DROPLET_COUNT }, () => {
    const angle = random() * TAU;
    const distance = interpolateLinear(
      shape.apexRadius,
      shape.marginRadius,
      sampleRange(random, 0.1, 0.85)
    );
    const size = 0.05 + 0.08 * random() ** 2;
    const getPoint = (drop: number) =>
      shape.deformCap([
        distance * Math.sin(angle),
        shape.getUnderside(distance) - drop,
        distance * Math.cos(angle)
      ]);
    const getRadius = (t: number) => size * getEllipseRadius(t);
    return createRevolutionMesh({
      start: getPoint(-0.6 * size),
      end: getPoint(1.5 * size),
      getRadius,
      material,
      resolution: 10
    });
  });
}
