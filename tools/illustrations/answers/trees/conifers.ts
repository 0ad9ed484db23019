import { addScaled, sampleRange, TAU, type Random, type Vector3 } from '../../core/math';
import type { Mesh } from '../../render/mesh';
import { createCone } from './cone';
import { createNeedleMesh, createTwig, getDirection, getPointBetween, type Needle } from './parts';

/** Needles around the shoot from start to end, at most spread radians from its axis. */
function listShootNeedles(
  start: Vector3,
  end: Vector3,
  count: number,
  length: number,
  spread: number,
  random: Random
): Needle[] {
  const heading = Math.atan2(end[1] - start[1], end[0] - start[0]);
  return Array.from({ length: count }, (_, index) => {
    const angle = index * 2.4;
    const direction = addScaled(
      getDirection(heading + spread * Math.cos(angle)),
      [0, 0, 1],
      0.4 * Math.abs(Math.sin(angle))
    );
    return {
      origin: getPointBetween(start, end, (index + 1) / count),
      direction,
      length: length * sampleRange(random, 0.85, 1.1)
    };
  });
}

export function createPineSample(random: Random): Mesh[] {
  const pairs = [
    ...listShootNeedles([-6, -3, 0.5], [-2.5, 1, 0.5], 44, 5.2, 0.85, random),
    { origin: [1, -5, 0.2], direction: getDirection(0.05), length: 6.5 } satisfies Needle
  ];
  const needles = pairs.flatMap((needle) => [
    needle,
    {
      ...needle,
      direction: addScaled(needle.direction, [-needle.direction[1], needle.direction[0], 0], 0.13)
    }
  ]);
  return [
    createTwig([-7.6, -4.8, 0.5], [-2.5, 1, 0.5], 0.3, '#8a6238'),
    createNeedleMesh(needles, 0.065, ['#3c6444', '#6c9060'], random),
    ...createCone({
      start: [5.2, -2.2, 2],
      end: [6.2, 3, 2],
      radii: [1.7, 2.5, 2.2, 1.5, 0.5],
      scaleCount: 75,
      scaleWidth: 1.25,
      color: '#9a7a56'
    })
  ];
}

export function createSpruceSample(random: Random): Mesh[] {
  const base: Vector3 = [-7.5, -4.2, 0.4];
  const tip: Vector3 = [0.5, 3.8, 0.4];
  const shoots: [Vector3, Vector3][] = [
    [base, tip],
    [getPointBetween(base, tip, 0.3), [-6, 3.6, 0.4]],
    [getPointBetween(base, tip, 0.38), [1, -2.6, 0.4]]
  ];
  const needles = shoots.flatMap(([start, end], index) =>
    listShootNeedles(start, end, index === 0 ? 210 : 110, 1.5, 1.05, random)
  );
  return [
    ...shoots.map(([start, end]) => createTwig(start, end, 0.16, '#a07440')),
    createNeedleMesh(needles, 0.075, ['#2f5830', '#5a8444'], random),
    ...createCone({
      start: [5.2, 4.6, 1.4],
      end: [6.6, -4.8, 1.4],
      radii: [0.9, 1.5, 1.55, 1.45, 1.2, 0.5],
      scaleCount: 130,
      scaleWidth: 1.15,
      color: '#b07e4a'
    })
  ];
}

export function createLarchSample(random: Random): Mesh[] {
  const start: Vector3 = [-8, -2.6, 0.4];
  const end: Vector3 = [7, 1.6, 0.4];
  const rosettes = [0.1, 0.3, 0.52, 0.74, 0.98].map((fraction, index) => {
    const side = index % 2 === 0 ? 1 : -1;
    const origin = addScaled(getPointBetween(start, end, fraction), [0, side, 0.4], 0.4);
    const needles = Array.from({ length: 34 }, (): Needle => ({
      origin,
      direction: addScaled(
        getDirection(side * 1.57 + 0.2 + sampleRange(random, -0.21, 0.21) * TAU),
        [0, 0, 1],
        0.5 * random()
      ),
      length: sampleRange(random, 2, 3)
    }));
    return createNeedleMesh(
      needles,
      0.055,
      index < 3 ? ['#64903c', '#94b454'] : ['#a8a840', '#d4b044'],
      random
    );
  });
  const cone = { radii: [0.9, 1.35, 1.2, 0.6], scaleCount: 40, scaleWidth: 1.05, color: '#a0744c' };
  return [
    createTwig(start, end, 0.22, '#a08454'),
    ...rosettes,
    ...createCone({ start: [-3.3, -0.8, 1.2], end: [-3.7, 1.9, 1.2], ...cone }),
    ...createCone({ start: [6, 0.7, 1.2], end: [6.8, -1.9, 1.2], ...cone })
  ];
}
