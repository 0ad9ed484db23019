import { adjustDensity, copyColor, parseColor } from '../../core/color';
import {
  addScaled,
  createBasis,
  GOLDEN_ANGLE,
  normalizeVector,
  sampleSpline,
  smoothStep,
  type Vector3
} from '../../core/math';
import { sampleNoise } from '../../core/noise';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import { createRevolutionMesh, getEllipseRadius } from '../../scene/revolution';
import { getPointBetween } from './parts';

interface ConeOptions {
  start: Vector3;
  end: Vector3;
  /** Radii of the outline, evenly spaced from start to end. */
  radii: number[];
  scaleCount: number;
  /** Width of one scale in centimetres. */
  scaleWidth: number;
  color: string;
}

/** A cone of overlapping scales in spiral phyllotaxis. */
export function createCone({
  start,
  end,
  radii,
  scaleCount,
  scaleWidth,
  color
}: ConeOptions): Mesh[] {
  const axis = normalizeVector(addScaled(end, start, -1));
  const [right, up] = createBasis(axis);
  const scaleColor = parseColor(color);
  const material: Material = ({ x, u, v }, surface) => {
    copyColor(surface.color, scaleColor);
    adjustDensity(
      surface.color,
      1.1 * smoothStep(0.95, 0.3, v) - 0.25 + 0.25 * sampleNoise(u * 7, v, x)
    );
  };
  const scales = Array.from({ length: scaleCount }, (_, index) => {
    const fraction = index / scaleCount;
    const radius = sampleSpline(radii, fraction);
    return createGridMesh(
      { columnCount: 6, rowCount: 6, material, occluderStride: 2, isTwoSided: true },
      (u, v) => {
        const reach = 1 - (1 - v) ** 1.5;
        const angle =
          index * GOLDEN_ANGLE +
          ((u - 0.5) * scaleWidth * getEllipseRadius(0.2 + 0.8 * reach)) /
            Math.max(radius, 0.6 * scaleWidth);
        const center = addScaled(
          getPointBetween(start, end, fraction),
          axis,
          scaleWidth * 1.3 * (reach - 0.5)
        );
        const distance = radius * (0.45 + 0.55 * reach);
        return {
          position: addScaled(
            addScaled(center, right, distance * Math.cos(angle)),
            up,
            distance * Math.sin(angle)
          ),
          attributes: [index, 0, 0, u, reach]
        };
      }
    );
  });
  const coreMaterial: Material = (point, surface) => material({ ...point, v: 0 }, surface);
  return [
    ...scales,
    createRevolutionMesh({
      start,
      end,
      getRadius: (t) => 0.62 * sampleSpline(radii, t) * getEllipseRadius(t) ** 0.3,
      material: coreMaterial
    })
  ];
}
