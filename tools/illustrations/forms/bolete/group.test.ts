import fc from 'fast-check';
import { hasCollision } from '../../scene/collision';
import { PLAIN_BOLETE } from '../../test-support/bolete';
import { placeGroup } from './group';
import { selectLayout } from './layouts';

test('places no two specimens inside each other', () => {
  const proportions = fc.record({
    diameter: fc.integer({ min: 8, max: 20 }),
    height: fc.integer({ min: 7, max: 16 }),
    radius: fc.integer({ min: 1, max: 3 }),
    variant: fc.nat(6),
    clustering: fc.constantFrom('single', 'tufted')
  });

  fc.assert(
    fc.property(proportions, ({ diameter, height, radius, variant, clustering }) => {
      const morphology = {
        ...PLAIN_BOLETE,
        cap: { ...PLAIN_BOLETE.cap, diameter },
        stipe: { ...PLAIN_BOLETE.stipe, height, radii: [0.6 * radius, radius] }
      };
      const layout = selectLayout({
        id: 'species',
        morphology,
        traits: { clustering: [clustering] },
        view: 'habit',
        variant,
        aspectRatio: 1
      });

      const solids = placeGroup(morphology, layout, [], 'seed').map(({ solid }) => solid);

      expect(
        solids.filter((solid, index) => hasCollision(solid, solids.slice(0, index).flat()))
      ).toEqual([]);
    }),
    { numRuns: 20 }
  );
});
