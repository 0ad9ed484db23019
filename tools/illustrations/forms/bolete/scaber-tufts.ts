import { mixColors, parseColor, sampleGradient, type Color } from '../../core/color';
import { createRandom, interpolateLinear, sampleRange, smoothStep, TAU } from '../../core/math';
import { sampleNoise } from '../../core/noise';
import { createTriangleMesh, type Mesh, type Vertex } from '../../render/mesh';
import { applyVertexColor } from '../../scene/ground-cover';
import { createColoredVertex } from '../../scene/strand';
import type { BoleteShape } from './shape';
import { getStipePoint } from './stipe';

/** Pointed tufts that stand out from the stipe along its ribs, above the flat scabers of the material. */
export function createScaberMesh(
  shape: BoleteShape,
  scabers: { color: string; spacing: number }
): Mesh {
  const random = createRandom(`scabers:${shape.noiseOffset}`);
  const tipColor = parseColor(scabers.color);
  const stipeColors = shape.morphology.stipe.colors.map(parseColor);
  const stipeColor: Color = [0.5, 0.5, 0.5];
  const spacing = scabers.spacing * interpolateLinear(0.75, 1, shape.age);
  const attemptCount =
    (TAU * shape.getStipeRadius(shape.apexY / 2) * shape.apexY) / (1.6 * spacing) ** 2;
  const vertices: Vertex[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const angle = (random() - 0.5) * TAU;
    const fraction = sampleRange(random, 0.03, 0.88);
    const y = shape.apexY * (1 - fraction);
    if (sampleNoise(angle * shape.apexRadius * 3.4, y * 0.55, 6) < sampleRange(random, -0.35, 0.3))
      continue;
    const size =
      spacing *
      sampleRange(random, 0.3, 0.62) *
      interpolateLinear(0.65, 1.15, smoothStep(0, 0.5, fraction));
    const halfAngle = (0.75 * size) / shape.getStipeRadius(y);
    sampleGradient(stipeColor, stipeColors, fraction);
    const baseColor = mixColors(stipeColor, tipColor, 0.6);
    const createVertex = (side: number, rise: number, lift: number, color: Color) =>
      createColoredVertex(
        shape.deformStipe(
          getStipePoint(shape, angle + side * halfAngle, y + rise * size, lift * size)
        ),
        color
      );
    const tip = createVertex(
      sampleRange(random, -0.8, 0.8),
      sampleRange(random, 0.5, 1.2),
      1.1,
      tipColor
    );
    const left = createVertex(-1, 0.3, 0, baseColor);
    const right = createVertex(1, 0.3, 0, baseColor);
    const bottom = createVertex(0, -1.3, 0, baseColor);
    vertices.push(tip, left, bottom, tip, bottom, right);
  }
  return createTriangleMesh(vertices, applyVertexColor, vertices.length);
}
