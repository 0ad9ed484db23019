import fc from 'fast-check';

import { clusterPoints } from './clusters';

test('clusters hold every point once and are at least 80 dp apart', () => {
  const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 60 }),
      (points) => {
        const clusters = clusterPoints(points, 1);

        const distances = clusters.flatMap((first, index) =>
          clusters
            .slice(index + 1)
            .map((second) => Math.hypot(first.x - second.x, first.y - second.y) * 512)
        );
        expect(clusters.flatMap(({ members }) => members)).toHaveLength(points.length);
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(80);
      }
    )
  );
});
