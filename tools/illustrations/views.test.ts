import { getBundledViews } from './views';

test.each([
  ['lite', 'inedible', 'pores', ['habit', 'section', 'pores']],
  ['full', 'inedible', 'gills', ['habit']],
  ['full', 'edible', 'pores', ['habit', 'pores']],
  ['full', 'deadly', 'gills', ['habit', 'underside']],
  ['full', 'toxic', 'enclosed', ['habit', 'section']]
])(
  'bundles the views of a %s, %s species with %s',
  (edition, edibility, hymenophore, expectedViews) => {
    expect(getBundledViews({ edition, edibility, traits: { hymenophore: [hymenophore] } })).toEqual(
      expectedViews
    );
  }
);
