import {
  addScaled,
  normalizeVector,
  sampleRange,
  smoothStep,
  type Random,
  type Vector3
} from '../../core/math';
import { mergeMeshes } from '../../render/merge-meshes';
import type { Material, Mesh } from '../../render/mesh';
import { placeMeshes } from './placement';
import { createSolidMeshes, createVertex } from './solid';
import { createTubeSurface, getEndFactor } from './tube';
import { computeDot, getDistance, mixVectors, scaleVector, subtractVectors } from './vectors';

export interface BranchingStyle {
  trunkRadius: number;
  tipRadius: number;
  /** Fraction of the remaining distance that a branch covers before it forks. */
  forkFraction: number;
  /** How strongly the branches turn upwards, from 0 to 1. */
  uprightness: number;
  /** 1 gives blunt tips and 0 pointed ones. */
  bluntness: number;
  depthRatio?: number;
  /** Larger values confine the last colour stops to the tips. */
  gradientExponent?: number;
}

export interface Branch {
  /** t runs from the far end (0) to the fork that bears the branch (1). */
  getCenter(t: number): Vector3;
  getRadius(t: number): number;
  /** Fraction of the path from the base to the tips, at the fork and at the far end. */
  progress: [number, number];
}

function getCentroid(points: Vector3[]): Vector3 {
  return scaleVector(
    points.reduce((sum, point) => addScaled(sum, point, 1)),
    1 / points.length
  );
}

/** Splits tips in two along the direction in which they spread most. */
function splitTips(tips: Vector3[], random: Random): Vector3[][] {
  const centroid = getCentroid(tips);
  const farthest = tips.reduce((a, b) =>
    getDistance(a, centroid) > getDistance(b, centroid) ? a : b
  );
  const [x, y, z] = subtractVectors(farthest, centroid);
  const axis: Vector3 = [x, 0.4 * y, z];
  const sorted = [...tips].sort((a, b) => computeDot(a, axis) - computeDot(b, axis));
  const splitIndex = Math.min(
    tips.length - 1,
    Math.max(1, Math.round(tips.length * sampleRange(random, 0.36, 0.64)))
  );
  return [sorted.slice(0, splitIndex), sorted.slice(splitIndex)];
}

/** Grows a dichotomous tree from the origin to tips. Tips in the plane z = 0 give a tree in that plane. */
export function growBranches(tips: Vector3[], style: BranchingStyle, random: Random): Branch[] {
  const { trunkRadius, tipRadius, forkFraction, uprightness, bluntness } = style;
  const exponent = Math.log(trunkRadius / tipRadius) / Math.log(Math.max(2, tips.length));
  const branches: Branch[] = [];

  function growBranch(
    group: Vector3[],
    start: Vector3,
    heading: Vector3,
    startRadius: number,
    progress: number
  ): void {
    const isTerminal = group.length === 1;
    const fraction = isTerminal
      ? 1
      : forkFraction * sampleRange(random, 0.75, 1.25) * (1 + 1.6 / group.length);
    const end = mixVectors(start, getCentroid(group), Math.min(isTerminal ? 1 : 0.8, fraction));
    const length = getDistance(start, end);
    const chord = normalizeVector(subtractVectors(end, start));
    const endHeading = normalizeVector(addScaled(chord, [0, 1, 0], uprightness));
    const startHeading = normalizeVector(addScaled(chord, heading, 0.35));
    const origin = addScaled(start, heading, -0.6 * startRadius);
    const radius = tipRadius * group.length ** exponent;
    const baseRadius = Math.min(startRadius * 0.9, radius * 1.3);
    const capFraction = Math.min(0.6, Math.max(0.12, (0.8 * radius) / length));
    const controls = [
      addScaled(end, endHeading, isTerminal ? 0 : 0.5 * radius),
      addScaled(end, endHeading, -length / 3),
      addScaled(start, startHeading, length / 3),
      origin
    ];
    const endProgress = progress + (1 - progress) * Math.min(1, fraction);
    branches.push({
      getCenter(t) {
        const [a, b, c] = [0, 1, 2].map((index) =>
          mixVectors(controls[index], controls[index + 1], t)
        );
        return mixVectors(mixVectors(a, b, t), mixVectors(b, c, t), t);
      },
      getRadius: (t) =>
        (radius + (baseRadius - radius) * smoothStep(0.3, 1, t)) *
        getEndFactor(t, capFraction) *
        (isTerminal ? bluntness + (1 - bluntness) * t : 1),
      progress: [progress, endProgress]
    });
    if (isTerminal) return;
    const fork = addScaled(end, endHeading, -0.1 * length);
    for (const half of splitTips(group, random))
      growBranch(half, fork, endHeading, radius, endProgress);
  }

  growBranch(tips, [0, 0, 0], [0, 1, 0], trunkRadius * 0.8, 0);
  return branches;
}

/** With isCut, branches must lie in the plane z = 0. */
export function createBranchMeshes(
  branches: Branch[],
  style: BranchingStyle,
  materials: { material: Material; cutMaterial: Material },
  isCut = false
): Mesh[] {
  const parts = branches.map(({ getCenter, getRadius, progress: [start, end] }, index) => {
    const [x, , z] = normalizeVector(subtractVectors(getCenter(0), getCenter(1)));
    const isThick = branches.length < 40 || getRadius(0.5) > style.tipRadius * 2.5;
    const getVertex = createTubeSurface({
      getCenter,
      getRadius,
      front: Math.abs(z) > 0.75 ? [1, 0, -x] : undefined,
      depthRatio: style.depthRatio,
      createTubeVertex: (position, t) =>
        createVertex(position, (end + (start - end) * t) ** (style.gradientExponent ?? 1.8))
    });
    const meshes = createSolidMeshes(
      { columnCount: isThick ? 14 : 6, rowCount: isThick ? 16 : 8, getVertex, ...materials },
      { isCut }
    );
    // Coplanar cut faces would otherwise compete for the same depth.
    return isCut
      ? placeMeshes(meshes, { position: [0, 0, -index * style.trunkRadius * 2e-4] })
      : meshes;
  });
  return [
    ...mergeMeshes(parts.map((meshes) => meshes[0])),
    ...mergeMeshes(parts.flatMap((meshes) => meshes.slice(1)))
  ];
}
