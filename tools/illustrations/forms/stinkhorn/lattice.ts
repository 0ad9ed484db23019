import {
  addScaled,
  computeCross,
  normalizeVector,
  sampleRange,
  type Random,
  type Vector3
} from '../../core/math';
import { computeDot, createDomeDirections, scaleVector, subtractVectors } from '../solid/vectors';

/** Edges of the Voronoi diagram of cellCount jittered sites on the unit sphere. */
export function createLatticeEdges(cellCount: number, random: Random): [Vector3, Vector3][] {
  const getJitter = () => sampleRange(random, -0.13, 0.13);
  const sites = createDomeDirections(cellCount, -1, random() * 6).map((site) =>
    normalizeVector(addScaled(site, [getJitter(), getJitter(), getJitter()], 1))
  );
  const corners: { position: Vector3; siteIndices: number[] }[] = [];
  for (let a = 0; a < cellCount; a++)
    for (let b = a + 1; b < cellCount; b++)
      for (let c = b + 1; c < cellCount; c++) {
        const normal = normalizeVector(
          computeCross(subtractVectors(sites[b], sites[a]), subtractVectors(sites[c], sites[a]))
        );
        const position = scaleVector(normal, Math.sign(computeDot(normal, sites[a])));
        const limit = computeDot(position, sites[a]) + 1e-9;
        if (sites.every((site) => computeDot(position, site) <= limit))
          corners.push({ position, siteIndices: [a, b, c] });
      }
  return corners.flatMap((start, index) =>
    corners
      .slice(index + 1)
      .filter(
        (end) => end.siteIndices.filter((site) => start.siteIndices.includes(site)).length === 2
      )
      .map((end): [Vector3, Vector3] => [start.position, end.position])
  );
}
