import { smoothStep } from '../../core/math';
import { createGridMesh, type Mesh } from '../../render/mesh';
import { createCapMaterial, getStriaCount, getStriaStart } from './cap-material';
import { EDGE_END, offsetCurve } from './cap-profile';
import type { PartContext } from './part';

export function createCapMesh({ specimen, getAngle, detail }: PartContext): Mesh {
  const { capRadius, getCuticle } = specimen;
  const striaCount = getStriaCount(specimen);
  // Narrow pleats are left to the bump of the material.
  const hasPleats = specimen.model.cap.features.includes('grooved') && striaCount < 30;
  const columnCount = hasPleats ? striaCount * 6 : Math.round(128 * detail);
  const rowCount = 11 * Math.max(3, Math.round(4 * detail));
  const material = createCapMaterial(specimen);
  return createGridMesh({ columnCount, rowCount, material, occluderStride: 3 }, (u, v) => {
    const angle = getAngle(u);
    const position = v * EDGE_END;
    const [radius, y] = getCuticle(position);
    const point: [number, number] = [radius, y];
    if (hasPleats) {
      const relief =
        Math.abs(Math.sin((angle * striaCount) / 2)) *
        smoothStep(getStriaStart(specimen), 1, position);
      const base = getCuticle(Math.min(1, position));
      const raised = offsetCurve(getCuticle, Math.min(1, position), 0.055 * capRadius * relief);
      point[0] += raised[0] - base[0];
      point[1] += raised[1] - base[1];
    }
    const relativeRadius = radius / capRadius;
    return {
      position: specimen.getCapPosition(point, angle),
      attributes: [
        relativeRadius * Math.sin(angle),
        y / capRadius,
        relativeRadius * Math.cos(angle),
        angle,
        Math.min(1, position)
      ]
    };
  });
}
