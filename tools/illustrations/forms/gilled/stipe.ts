import { parseColor } from '../../core/color';
import { interpolateLinear, sampleRange, smoothStep } from '../../core/math';
import { sampleSmoothNoise } from '../../core/noise';
import { mergeMeshes } from '../../render/merge-meshes';
import { createGridMesh, type Mesh } from '../../render/mesh';
import { createTissueMaterial, type PartContext } from './part';
import { createFlapMesh } from './projections';
import { getRingY } from './ring';
import { createStipeMaterial } from './stipe-material';

function createSurface({ specimen, getAngle, detail }: PartContext): Mesh {
  const { stipeHeight, stipeRadius, pose, model } = specimen;
  const furrowDepth = model.stipe.features.includes('grooved') ? 0.2 : 0.04;
  const columnCount = 4 * Math.round(interpolateLinear(4, 13, Math.min(1, stipeRadius * detail)));
  const material = createStipeMaterial(specimen);
  return createGridMesh({ columnCount, rowCount: 72, material, occluderStride: 3 }, (u, v) => {
    const angle = getAngle(u);
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    // The stipe continues a little into the cap flesh, which closes the joint.
    const y = (stipeHeight + specimen.capRadius * 0.03) * (1 - v) ** 1.5;
    const level = y / stipeHeight;
    const furrow =
      furrowDepth * sampleSmoothNoise(sine * 2 + pose.noiseOffset, level * 1.1, cosine * 2) +
      0.05 * sampleSmoothNoise(sine + pose.noiseOffset, level * 3.5, cosine);
    // Furrows vanish on the section plane and at the apex, where other meshes meet the surface.
    const weight = smoothStep(0, 0.4, Math.abs(cosine)) * smoothStep(1, 0.85, level);
    const radius = specimen.getStipeRadius(y) * (1 + furrow * weight);
    return {
      position: specimen.getStipePosition([radius, y], angle),
      attributes: [radius * sine, y, radius * cosine, angle, 1 - level]
    };
  });
}

function createScales(
  { specimen, getAngle, angleFraction, random }: PartContext,
  color: string
): Mesh[] {
  const material = createTissueMaterial(parseColor(color));
  const top = specimen.model.stipe.ring ? getRingY(specimen) : specimen.stipeHeight * 0.88;
  const size = Math.max(0.1, 0.3 * specimen.stipeRadius ** 0.7);
  const length = Math.round(
    Math.min(260, (1.6 * top * specimen.stipeRadius) / size ** 2) * angleFraction
  );
  return Array.from({ length }, () => {
    const [angle, startY] = [getAngle(random()), top * sampleRange(random, 0.12, 1)];
    const scaleSize = size * sampleRange(random, 0.5, 1.1);
    return createFlapMesh(material, (lateral, progress) => {
      const y = startY - scaleSize * progress * (1.4 - 0.5 * progress);
      const radius = specimen.getStipeRadius(y) * 1.03 + 0.6 * scaleSize * progress ** 2;
      return specimen.getStipePosition(
        [radius, y],
        angle + (0.6 * lateral * scaleSize) / specimen.stipeRadius
      );
    });
  });
}

export function createStipeMeshes(context: PartContext): Mesh[] {
  const { scales } = context.specimen.model.stipe;
  return [createSurface(context), ...mergeMeshes(scales ? createScales(context, scales) : [])];
}
