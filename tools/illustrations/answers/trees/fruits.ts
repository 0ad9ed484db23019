import { adjustDensity, blendColor, copyColor, parseColor } from '../../core/color';
import {
  addScaled,
  GOLDEN_ANGLE,
  normalizeVector,
  sampleRange,
  smoothStep,
  TAU,
  type Random,
  type Vector3
} from '../../core/math';
import { sampleNoise, sampleVoronoi } from '../../core/noise';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import { createRevolutionMesh, getEllipseRadius } from '../../scene/revolution';
import { createNeedleMesh, getDirection, getPointBetween, type Needle } from './parts';

const SCAR_COLOR = parseColor('#cdb488');

/** A glossy, striated nut with a pale scar at start and a point at end; ridge flattens it into three faces. */
export function createNut(
  start: Vector3,
  end: Vector3,
  radius: number,
  color: string,
  ridge = 0
): Mesh {
  const shellColor = parseColor(color);
  const material: Material = ({ u, v }, surface) => {
    copyColor(surface.color, shellColor);
    adjustDensity(surface.color, 0.3 * sampleNoise(u * 7, v, 0));
    blendColor(surface.color, SCAR_COLOR, ridge > 0 ? 0 : smoothStep(0.22, 0.17, v));
    surface.specular = 0.2;
    surface.roughness = 0.45;
  };
  const getRadius = (t: number, angle: number) =>
    radius *
    (getEllipseRadius(Math.min(1, t * 1.1)) * (1.1 - 0.25 * t + ridge * (1.2 - 3 * t)) +
      0.8 * t * (1 - t) * t) *
    (1 - ridge * Math.abs(Math.sin(1.5 * (angle - 0.2))));
  return createRevolutionMesh({ start, end, getRadius, material, resolution: 36 });
}

export function createAcorn(start: Vector3, heading: number): Mesh[] {
  const end = addScaled(start, getDirection(heading), 3.6);
  const cupColor = parseColor('#94805a');
  const material: Material = ({ u, v }, surface) => {
    const scale = smoothStep(0, 0.6, sampleVoronoi(u * 5, Math.sqrt(v) * 9, 0.3).edgeDistance);
    copyColor(surface.color, cupColor);
    adjustDensity(surface.color, 0.7 * (0.6 - scale));
    surface.height = 0.04 * scale;
  };
  const getRadius = (t: number) => 1.2 * getEllipseRadius(0.5 * t);
  return [
    createNut(getPointBetween(start, end, 0.06), end, 0.98, '#a06c30'),
    createRevolutionMesh({ start, end: getPointBetween(start, end, 0.38), getRadius, material })
  ];
}

/** A ball of the given radius, covered in spines. */
export function createBurr(
  center: Vector3,
  radius: number,
  spineLength: number,
  colors: [string, string],
  random: Random
): Mesh[] {
  const spines = Array.from({ length: 650 }, (): Needle => {
    const normal = normalizeVector([random() - 0.5, random() - 0.5, random() - 0.35]);
    const direction = addScaled(normal, [random() - 0.5, random() - 0.5, 0], 0.9);
    return {
      origin: addScaled(center, normal, radius),
      direction,
      length: spineLength * sampleRange(random, 0.6, 1)
    };
  });
  const body = createNut(
    addScaled(center, [0, -1, 0], radius),
    addScaled(center, [0, 1, 0], radius),
    radius,
    colors[0],
    0.01
  );
  return [body, createNeedleMesh(spines, 0.035, colors, random)];
}

/** Five crumpled pink petals around yellow stamens. */
export function createRockroseFlower(center: Vector3, radius: number, random: Random): Mesh[] {
  const petalColor = parseColor('#dc8cb4');
  const material: Material = ({ x, y, u, v }, surface) => {
    const crease =
      Math.abs(sampleNoise(x * 1.3, y * 1.3, 0)) + 0.4 * sampleNoise(u * 9, v * 1.5, 3);
    copyColor(surface.color, petalColor);
    adjustDensity(surface.color, 0.45 * (0.4 - crease));
    surface.height = 0.1 * crease;
    surface.translucency = 1;
  };
  const petals = [0, 1, 2, 3, 4].map((index) =>
    createGridMesh(
      { columnCount: 24, rowCount: 10, material, isTwoSided: true, occluderStride: 2 },
      (u, v) => {
        const distance =
          radius * v * getEllipseRadius(u) ** 0.3 * (1 + 0.04 * Math.sin(u * 19 + index));
        const point = addScaled(
          center,
          getDirection((index * TAU) / 5 + 1.5 * (u - 0.5)),
          distance
        );
        return {
          position: addScaled(point, [0, 0, 1], 0.14 * distance * u),
          attributes: [...point, u, v]
        };
      }
    )
  );
  const stamens = Array.from({ length: 140 }, (_, index): Needle => {
    const direction = addScaled(getDirection(index * GOLDEN_ANGLE), [0, 0, 1], 0.5 + 2 * random());
    return { origin: addScaled(center, [0, 0, 1], 0.1), direction, length: 0.4 * radius };
  });
  return [...petals, createNeedleMesh(stamens, 0.06, ['#e8a820', '#f6d440'], random)];
}
