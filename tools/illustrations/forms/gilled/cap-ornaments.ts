import { blendColor, mixColors, parseColor, type Color } from '../../core/color';
import { interpolateLinear, sampleRange, smoothStep } from '../../core/math';
import { mergeMeshes } from '../../render/merge-meshes';
import type { Material, Mesh } from '../../render/mesh';
import { offsetCurve } from './cap-profile';
import { createTissueMaterial, type PartContext } from './part';
import { createFlapMesh, createProjectionMesh } from './projections';

const VEIL_COLOR = parseColor('#efe9da');
const GOLDEN_RATIO = 0.618034;

/** Evenly spread (position, angle) pairs on the cuticle between start and end. */
function spreadOverCap(
  { getAngle, angleFraction, random }: PartContext,
  count: number,
  start: number,
  end: number
) {
  const length = Math.round(count * angleFraction);
  return Array.from({ length }, (_, index) => ({
    position: interpolateLinear(start, end, ((index + random()) / length) ** 0.6),
    angle: getAngle((index * GOLDEN_RATIO + random() * 0.035) % 1)
  }));
}

function createWarts(context: PartContext, color: Color, kind: 'wart' | 'cone'): Mesh[] {
  const { specimen, random } = context;
  const material = createTissueMaterial(color);
  const isWart = kind === 'wart';
  // Warts keep their size while the cap expands between them.
  const size =
    specimen.capRadius * interpolateLinear(1.9, 1, specimen.pose.age) * (isWart ? 0.052 : 0.027);
  return spreadOverCap(context, isWart ? 120 : 340, 0, 0.96).map(({ position, angle }) => {
    const radius = size * sampleRange(random, 0.5, 1.25) * (1.15 - 0.5 * position);
    const getPosition = (height: number) =>
      specimen.getCapPosition(offsetCurve(specimen.getCuticle, position, height), angle);
    return createProjectionMesh({
      kind,
      base: getPosition(0),
      tip: getPosition(radius * (isWart ? 0.62 : 1.9)),
      radius,
      material
    });
  });
}

/** Scales that are attached on the side of the centre and curl up at their coloured tip. */
function createShaggyScales(context: PartContext, tipColor: Color, count: number): Mesh[] {
  const { specimen, random } = context;
  const { capRadius, model } = specimen;
  const applyTissue = createTissueMaterial(
    parseColor(model.cap.colors[model.cap.colors.length - 1])
  );
  const material: Material = (point, surface) => {
    applyTissue(point, surface);
    blendColor(surface.color, tipColor, smoothStep(0.1, 0.7, point.u));
  };
  const isTall = model.cap.shape === 'cylindrical';
  return spreadOverCap(context, count, 0.16, 0.88).map(({ position, angle }) => {
    const size = sampleRange(random, 0.6, 1.2);
    const halfAngle =
      (size * capRadius * (isTall ? 0.15 : 0.06)) / specimen.getCuticle(position)[0];
    return createFlapMesh(material, (lateral, progress) => {
      const lift = capRadius * (0.004 + size * (isTall ? 0.2 : 0.075) * progress ** 2);
      const point = offsetCurve(
        specimen.getCuticle,
        position + 0.1 * size * progress * (1 - 0.25 * progress),
        lift
      );
      return specimen.getCapPosition(point, angle + lateral * halfAngle);
    });
  });
}

/** Hairs, veil remnants or ink that hang from the margin; length and halfAngle size each strand. */
function createFringe(
  context: PartContext,
  color: Color,
  count: number,
  length: number,
  halfAngle: number
): Mesh[] {
  const { specimen, getAngle, random } = context;
  const material = createTissueMaterial(color);
  const isHair = halfAngle < 0.02;
  return Array.from({ length: Math.round(count * context.angleFraction) }, () => {
    const angle = getAngle(random());
    const [radius, y] = specimen.getCuticle(isHair ? sampleRange(random, 0.8, 1.04) : 1.03);
    const drop = specimen.capRadius * length * sampleRange(random, 0.35, 1);
    const [flare, twist] = isHair
      ? [sampleRange(random, 0.4, 1), sampleRange(random, -0.07, 0.07)]
      : [-0.15, 0];
    return createFlapMesh(material, (lateral, progress) =>
      specimen.getCapPosition(
        [radius + flare * drop * Math.sqrt(progress), y - drop * progress ** 1.5],
        angle + lateral * halfAngle + twist * progress
      )
    );
  });
}

export function createCapOrnaments(context: PartContext): Mesh[] {
  const { cap } = context.specimen.model;
  const groups: Mesh[][] = [];
  if (cap.warts) groups.push(createWarts(context, parseColor(cap.warts), 'wart'));
  if (cap.scales && cap.scaleKind === 'erect')
    groups.push(createWarts(context, parseColor(cap.scales), 'cone'));
  if (cap.scales && cap.scaleKind === 'shaggy')
    groups.push(createShaggyScales(context, parseColor(cap.scales), 230));
  if (cap.features.includes('hairy')) {
    const color = mixColors(parseColor(cap.colors[cap.colors.length - 1]), VEIL_COLOR, 0.45);
    groups.push(createFringe(context, color, 1100 * context.detail, 0.1, 0.006));
  }
  if (cap.features.includes('fringed'))
    groups.push(createFringe(context, VEIL_COLOR, 80, 0.08, 0.05));
  if (cap.features.includes('deliquescent') && context.specimen.pose.age > 0.9)
    groups.push(createFringe(context, parseColor('#1c181a'), 40, 0.32, 0.08));
  return groups.flatMap(mergeMeshes);
}
