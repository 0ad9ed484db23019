import { adjustDensity, copyColor, parseColor, scaleColor, type Color } from '../../core/color';
import { sampleRange, smoothStep } from '../../core/math';
import { mergeMeshes } from '../../render/merge-meshes';
import type { Material, Mesh } from '../../render/mesh';
import { offsetCurve } from './cap-profile';
import { getHymenophoreColor } from './gill-material';
import { createGillMesh, getGillPoint } from './gills';
import { createTissueMaterial, type PartContext } from './part';
import { createProjectionMesh } from './projections';

const SPINE_COUNT = 1300;
const GOLDEN_RATIO = 0.618034;
/** Inward position, angle and relative size of each drop: an arc where a blade crossed the gills. */
const LATEX_DROPS = [
  [0.42, 0.95, 0.7],
  [0.38, 1.16, 1.15],
  [0.4, 1.4, 0.85],
  [0.36, 1.62, 1.3],
  [0.41, 1.86, 0.65],
  [0.33, 0.2, 1],
  [0.38, -0.05, 0.6],
  [0.36, 2.7, 0.9]
];

function createSpines({ specimen, getAngle, angleFraction, detail, random }: PartContext): Mesh[] {
  const { capRadius, getUnderside } = specimen;
  const applyTissue = createTissueMaterial(getHymenophoreColor(specimen));
  const material: Material = (point, surface) => {
    applyTissue(point, surface);
    adjustDensity(surface.color, -0.25);
    surface.translucency = 3.2 - 4 * point.v;
  };
  const length = Math.round(SPINE_COUNT * angleFraction * Math.min(1, detail));
  return Array.from({ length }, (_, index) => {
    const inward = 0.03 + 0.92 * (1 - ((index + 0.5) / length) ** 0.42);
    const angle = getAngle((index * GOLDEN_RATIO + random() * 0.02) % 1);
    const size =
      capRadius * 0.155 * Math.sin(Math.PI * inward ** 0.7) ** 0.6 * sampleRange(random, 0.7, 1.15);
    const [tipRadius, tipY] = offsetCurve(getUnderside, inward, size * 0.6);
    return createProjectionMesh({
      kind: 'cone',
      base: specimen.getCapPosition(getUnderside(inward), angle),
      tip: specimen.getCapPosition(
        [tipRadius, tipY - size * 0.5],
        angle + sampleRange(random, -0.02, 0.02)
      ),
      radius: (capRadius * 0.022) / Math.sqrt(Math.min(1, detail)),
      material
    });
  });
}

function createLatexDrops({ specimen }: PartContext, color: Color): Mesh[] {
  // A clear drop shows the gills behind it, darkened by refraction towards its base.
  const gillColor = getHymenophoreColor(specimen);
  const material: Material = ({ v }, surface) => {
    copyColor(surface.color, specimen.model.hasClearLatex ? gillColor : color);
    if (specimen.model.hasClearLatex) adjustDensity(surface.color, 3.5 * v - 0.2);
    // A darker rim separates white latex from white gills.
    scaleColor(surface.color, 1 - 0.3 * smoothStep(0.07, 0.22, v));
    surface.specular = 0.9;
    surface.roughness = 0.12;
    surface.translucency = 1.6;
  };
  return LATEX_DROPS.map(([inward, angle, size]) => {
    const radius = specimen.capRadius * 0.048 * size;
    const getEdgePoint = (position: number) => getGillPoint(specimen, position, 0.9);
    const base = specimen.getCapPosition(getEdgePoint(inward), angle);
    const tip = specimen.getCapPosition(offsetCurve(getEdgePoint, inward, radius * 1.25), angle);
    return createProjectionMesh({ kind: 'drop', base, tip, radius, material });
  });
}

export function createHymenophoreMeshes(context: PartContext, hasLatex: boolean): Mesh[] {
  const { kind, latex } = context.specimen.model.hymenophore;
  const meshes = [createGillMesh(context)];
  if (kind === 'spines') meshes.push(...mergeMeshes(createSpines(context)));
  if (latex && hasLatex) meshes.push(...createLatexDrops(context, parseColor(latex)));
  return meshes;
}
