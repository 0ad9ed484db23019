import { adjustDensity, blendColor, copyColor, parseColor } from '../core/color';
import { interpolateLinear, sampleSpline, smoothStep, type Vector3 } from '../core/math';
import { sampleFractalNoise, sampleNoise, sampleSmoothNoise } from '../core/noise';
import { createCapMaterial } from '../materials/cap';
import type { Ring } from '../morphology/parts';
import { createGridMesh, type Material, type Mesh } from '../render/mesh';
import type { AngleMapping, Shape } from './shape';

/** Torn flaps of cuticle that hang below the margin. */
export function createOverhangMesh(shape: Shape, width: number, getAngle: AngleMapping): Mesh {
  return createGridMesh(
    { columnCount: 336, rowCount: 6, material: createCapMaterial(shape), occluderStride: 2 },
    (u, v) => {
      const angle = getAngle(u);
      const sine = Math.sin(angle),
        cosine = Math.cos(angle);
      const flap =
        smoothStep(-0.4, 0.1, sampleNoise(sine * 4.5 + shape.noiseOffset, 0, cosine * 4.5)) *
        (0.8 + 0.5 * sampleNoise(sine * 13, 3, cosine * 13));
      const [startRadius, startY] = shape.getCapProfile(0.97);
      const drop = v * (startY - shape.marginY + width * flap * 0.62);
      const radius = startRadius - drop * (0.35 + 0.25 * v);
      const point: Vector3 = [radius * sine, startY - drop, radius * cosine];
      return { position: shape.deformCap(point), attributes: [...point, angle, 0.97] };
    }
  );
}

/** Pendent membranous ring with folds and a torn edge. */
export function createRingMesh(shape: Shape, ring: Ring, getAngle: AngleMapping): Mesh {
  const color = parseColor(ring.color),
    edgeColor = parseColor(ring.edgeColor);
  const material: Material = ({ x, y, z, u, v }, surface) => {
    const mottle = sampleFractalNoise(x, y, z, 2.2, 3);
    const striation = sampleNoise(u * 16, v * 0.7, 0);
    copyColor(surface.color, color);
    blendColor(
      surface.color,
      edgeColor,
      smoothStep(0.2, 1.1, v + 0.45 * mottle + 0.1 * striation) * (0.2 + 0.7 * shape.age)
    );
    adjustDensity(surface.color, 0.12 + 0.25 * mottle + 0.25 * striation);
    surface.height = 0.008 * striation + 0.02 * mottle;
    surface.translucency = 0.9;
  };
  const scale = interpolateLinear(0.6, 1, shape.age);
  return createGridMesh({ columnCount: 160, rowCount: 20, material, occluderStride: 2 }, (u, v) => {
    const angle = getAngle(u);
    const sine = Math.sin(angle),
      cosine = Math.cos(angle);
    const fold =
      1.3 * sampleSmoothNoise(sine * 1.4 + shape.noiseOffset, v * 0.9, cosine * 1.4) +
      0.7 * sampleSmoothNoise(sine * 4.5, v * 0.7, cosine * 4.5);
    const length =
      ring.length *
      scale *
      (1 +
        0.4 * sampleSmoothNoise(sine + shape.noiseOffset, 2, cosine) +
        0.14 * sampleNoise(sine * 4, 5, cosine * 4));
    const y =
      shape.marginY * (1 - ring.position) +
      0.16 * sampleSmoothNoise(sine, shape.noiseOffset, cosine) -
      v * length;
    const radius =
      shape.getStipeRadius(y) * 1.01 +
      ring.flare * scale * (sampleSpline([0, 0.22, 0.5, 0.76, 0.95], v) + 0.42 * fold * v);
    const point: Vector3 = [radius * sine, y, radius * cosine];
    return { position: shape.deformStipe(point), attributes: [...point, angle, v] };
  });
}

/** Intact partial veil of a button, stretched from the cap margin to the stipe. */
export function createClosedVeilMesh(shape: Shape, ring: Ring, getAngle: AngleMapping): Mesh {
  const color = parseColor(ring.color);
  const material: Material = ({ u, v }, surface) => {
    const striation = sampleNoise(u * 9, v, 0);
    copyColor(surface.color, color);
    adjustDensity(surface.color, 0.25 * striation);
    surface.height = 0.02 * striation;
    surface.translucency = 1;
  };
  return createGridMesh({ columnCount: 96, rowCount: 12, material }, (u, v) => {
    const y =
      shape.marginY + 0.02 - v * v * shape.capRadius * 0.3 * (1 + 0.25 * sampleNoise(u * 12, 0, 0));
    const radius = interpolateLinear(shape.marginRadius, shape.getStipeRadius(y), v);
    const point: Vector3 = [radius * Math.sin(getAngle(u)), y, radius * Math.cos(getAngle(u))];
    return { position: shape.deformCap(point), attributes: [...point, getAngle(u), v] };
  });
}
