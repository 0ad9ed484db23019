import { copyColor, parseColor, scaleColor } from '../../core/color';
import { addScaled, smoothStep, TAU, type Vector3 } from '../../core/math';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import type { PartContext } from './part';

const MINIMUM_AGE = 0.8;
/** Scene units; a drop in proportion to a filiform stipe would not survive encoding. */
const MINIMUM_DROP_RADIUS = 0.34;

/** A pendent drop of latex below a wound, on the camera side of a `bleeding` stipe. */
export function createStipeLatexMeshes({ specimen }: PartContext): Mesh[] {
  const { model, pose, stipeHeight, stipeRadius } = specimen;
  const { latex } = model.hymenophore;
  if (!latex || !model.stipe.features.includes('bleeding') || pose.age < MINIMUM_AGE) return [];
  const color = parseColor(latex);
  const material: Material = ({ v }, surface) => {
    copyColor(surface.color, color);
    // A darker base separates white latex from the background.
    scaleColor(surface.color, 1 - 0.3 * smoothStep(0.6, 1, v));
    surface.specular = 0.9;
    surface.roughness = 0.12;
    surface.translucency = 1.6;
  };
  const dropRadius = Math.max(MINIMUM_DROP_RADIUS, 1.5 * stipeRadius);
  const woundY = stipeHeight * (0.45 + 0.1 * Math.sin(pose.noiseOffset));
  const drop = createGridMesh({ columnCount: 20, rowCount: 20, material }, (u, v) => {
    const progress = (1 - Math.cos(Math.PI * v)) / 2;
    const y = woundY - 3.6 * dropRadius * progress;
    const radius = 1.45 * dropRadius * Math.sin(Math.PI * v) * (0.2 + 0.8 * progress);
    const angle = (u - 0.5) * TAU;
    const center = specimen.getStipePosition(
      [specimen.getStipeRadius(y) + 0.8 * dropRadius * progress, y],
      -0.9
    );
    const direction: Vector3 = [Math.sin(angle), 0, Math.cos(angle)];
    const position = addScaled(center, direction, radius);
    return { position, attributes: [...position, u, v] };
  });
  return [drop];
}
