import {
  adjustDensity,
  blendColor,
  copyColor,
  parseColor,
  sampleGradient,
  scaleColor,
  type Color
} from '../../core/color';
import { addScaled, clampUnit, interpolateLinear, smoothStep } from '../../core/math';
import { sampleFractalNoise, sampleNoise } from '../../core/noise';
import { createGridMesh, type Material, type Mesh } from '../../render/mesh';
import type { Curve, ProfilePoint } from './cap-profile';
import { getHymenophoreColor } from './gill-material';
import { getGillPoint } from './gills';
import { parseGradient, parseOptionalColor } from './part';
import type { Specimen } from './specimen';

/** y is measured from the stipe base, u is the depth below the surface and v that of the cavity. */
function createFleshMaterial(
  specimen: Specimen,
  exposure: number,
  surfaceColors: Color[]
): Material {
  const { cap, flesh } = specimen.model;
  const cuticleColor = parseColor(cap.colors[0]);
  const color = parseColor(flesh.color);
  const [stipeColor, baseColor, changeColor] = [
    flesh.stipeColor,
    flesh.baseColor,
    flesh.change
  ].map(parseOptionalColor);
  const surfaceColor: Color = [0.5, 0.5, 0.5];
  return ({ x, y, z, u, v }, surface) => {
    const cloud = sampleFractalNoise(x + specimen.pose.noiseOffset, y * 0.7, 0, 0.4, 4, 0.62);
    const level = y / specimen.stipeHeight + 0.12 * cloud;
    const inStipe = smoothStep(1.05, 0.85, level);
    const inBase = smoothStep(0.35, 0.08, level);
    const fiber = inStipe * sampleNoise(x * 9 + cloud * 0.5, y * 0.4, 5);
    copyColor(surface.color, color);
    if (stipeColor) blendColor(surface.color, stipeColor, inStipe);
    if (baseColor) blendColor(surface.color, baseColor, inBase);
    if (changeColor) {
      const zoneWeight = { all: 1, cap: 1 - inStipe, stipe: inStipe, base: inBase }[
        flesh.changeZone
      ];
      blendColor(
        surface.color,
        changeColor,
        exposure * zoneWeight * (0.8 + 0.4 * cloud + 0.2 * fiber)
      );
    }
    adjustDensity(
      surface.color,
      0.18 + 0.22 * cloud + 0.16 * fiber + 0.35 * smoothStep(0.4, 0, u) + 0.5 * v
    );
    scaleColor(surface.color, 1 - 0.2 * v);
    if (cap.shape === 'trumpet') blendColor(surface.color, cuticleColor, v);
    sampleGradient(surfaceColor, surfaceColors, z);
    adjustDensity(surfaceColor, 0.7);
    blendColor(surface.color, surfaceColor, smoothStep(0.13, 0.04, u));
    surface.height = 0.012 * fiber + 0.07 * cloud;
    surface.translucency = 0.5;
  };
}

/** Ruled surface between two profile curves, on the side of the axis given by sign. */
function createCapFace(
  specimen: Specimen,
  sign: number,
  upper: Curve,
  lower: Curve,
  material: Material
): Mesh {
  return createGridMesh({ columnCount: 64, rowCount: 6, material, isTwoSided: true }, (u, v) => {
    const [start, end] = [upper(u), lower(u)];
    const point: ProfilePoint = [
      interpolateLinear(start[0], end[0], v),
      interpolateLinear(start[1], end[1], v)
    ];
    const depth = v * Math.hypot(end[0] - start[0], end[1] - start[1]);
    return {
      position: specimen.getCapPosition(point, (sign * Math.PI) / 2),
      attributes: [sign * point[0], specimen.stipeHeight + point[1], u, depth, 0]
    };
  });
}

function createStipeFace(specimen: Specimen, material: Material): Mesh {
  const { stipeHeight, stipeRadius, model } = specimen;
  return createGridMesh({ columnCount: 24, rowCount: 72, material }, (u, v) => {
    const y = (stipeHeight + 0.02) * (1 - v) ** 1.5;
    const radius = specimen.getStipeRadius(y);
    const x = radius * (2 * u - 1);
    const apexDistance =
      model.cap.shape === 'trumpet' ? Infinity : stipeHeight - 0.3 * stipeRadius - y;
    const taper = Math.sqrt(
      clampUnit(Math.min(apexDistance, y - 0.6 * stipeRadius) / (1.5 * stipeRadius))
    );
    const cavityWidth = model.cap.shape === 'trumpet' ? 0.8 : 0.55;
    const cavityRadius = model.isHollow
      ? cavityWidth * Math.min(radius, stipeRadius * 1.2) * taper
      : 0;
    const recess = Math.sqrt(Math.max(0, cavityRadius ** 2 - x * x));
    const backward = addScaled(
      specimen.getStipePosition([recess, y], Math.PI),
      specimen.getStipePosition([0, y], 0),
      -1
    );
    const depth = Math.min(radius - Math.abs(x), y) / Math.min(1, stipeRadius * 1.5);
    return {
      position: addScaled(specimen.getStipePosition([x, y], Math.PI / 2), backward, 1),
      attributes: [x, y, 1 - y / stipeHeight, depth, Math.min(1, (3 * recess) / stipeRadius)]
    };
  });
}

/** Faces of a lengthwise cut; exposure runs from 0 (fresh) to 1 (full colour change). */
export function createCutFaces(specimen: Specimen, exposure: number): Mesh[] {
  const { cap, stipe, hymenophore } = specimen.model;
  const capMaterial = createFleshMaterial(specimen, exposure, parseGradient(cap.colors));
  const gillColor = getHymenophoreColor(specimen);
  // Pale gills are darkened to stand out from the flesh.
  const paleness = smoothStep(0.5, 0.8, Math.min(...gillColor));
  const gillMaterial: Material = ({ x, y, u }, surface) => {
    const rib = sampleNoise(x * 9, y * 0.5, 2);
    copyColor(surface.color, gillColor);
    adjustDensity(surface.color, paleness * 0.9 + 0.4 * rib + 0.4 * smoothStep(0.25, 0, u));
    scaleColor(surface.color, 1 - 0.1 * paleness - 0.12 * smoothStep(0.12, 0, u));
    surface.height = 0.012 * rib;
  };
  const getLowerLimit: Curve = (position) => {
    // The cuticle of a trumpet continues inside the stipe, whose own face covers that part.
    if (specimen.getCuticle(position)[1] < 0 && position < 0.5 && cap.shape === 'trumpet')
      return specimen.getCuticle(position);
    const [radius, y] = specimen.getFleshLimit(position);
    return [radius, radius < specimen.getUnderside(1)[0] ? Math.min(0, y) : y];
  };
  const getGillEdge: Curve = (inward) => {
    const [radius, y] = getGillPoint(specimen, inward, 1);
    return [Math.max(radius, specimen.getStipeRadius(specimen.stipeHeight + y)), y];
  };
  return [
    createStipeFace(specimen, createFleshMaterial(specimen, exposure, parseGradient(stipe.colors))),
    ...[-1, 1].flatMap((sign) => [
      createCapFace(specimen, sign, specimen.getCuticle, getLowerLimit, capMaterial),
      ...(hymenophore.kind === 'spines'
        ? []
        : [createCapFace(specimen, sign, specimen.getUnderside, getGillEdge, gillMaterial)])
    ])
  ];
}
