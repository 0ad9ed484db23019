import { chooseScaleDistance } from './scale-bar';

test.each([
  [249, 'metric', 200],
  [7000, 'metric', 5000],
  [249, 'imperial', 152.4],
  [310, 'imperial', 152.4],
  [2000, 'imperial', 1609.344]
])('the scale bar for at most %d m in %s units is %d m', (maxMeters, units, expectedMeters) => {
  expect(chooseScaleDistance(maxMeters, units)).toBeCloseTo(expectedMeters);
});
