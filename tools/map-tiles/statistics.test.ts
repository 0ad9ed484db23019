import { projectToMercator } from '@/shared/geo';

import { computeStatistics } from './statistics';

// At the equator, 0.01° is 1,113.2 m on both axes.
function createRectangle(west: number, east: number) {
  return [
    [
      [west, 0],
      [east, 0],
      [east, 0.01],
      [west, 0.01],
      [west, 0]
    ].map(([lon, lat]) => projectToMercator({ lat: lat!, lon: lon! }))
  ];
}

const projectLongitude = (lon: number) => projectToMercator({ lat: 0.005, lon });

test('counts only what lies inside the outline', () => {
  const statistics = computeStatistics({
    outline: { name: 'Forest', shape: createRectangle(0, 0.04) },
    stands: [
      { tree_group: 'pine', shape: createRectangle(0.03, 0.09) },
      { tree_group: 'oak', shape: createRectangle(0, 0.03) }
    ],
    paths: [{ pathClass: 'track', shape: [projectLongitude(0.02), projectLongitude(0.09)] }],
    junctions: [
      { name: 'Inside', shape: projectLongitude(0.02) },
      { name: 'Outside', shape: projectLongitude(0.05) }
    ]
  });

  expect(statistics).toEqual({
    outlineHectares: expect.closeTo(496, -1),
    woodedHectares: expect.closeTo(496, -1),
    treeGroups: [
      { treeGroup: 'oak', hectares: expect.closeTo(372, -1), share: 0.75 },
      { treeGroup: 'pine', hectares: expect.closeTo(124, -1), share: 0.25 }
    ],
    pathKilometers: 2,
    junctionCount: 1
  });
});
