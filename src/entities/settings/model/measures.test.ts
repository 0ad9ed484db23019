import { formatDistance, formatDuration } from './measures';

const { format: formatNumber } = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

test.each([
  [49.6, 'metric', '50\u00a0m'],
  [999.7, 'metric', '1\u00a0km'],
  [1240, 'metric', '1.2\u00a0km'],
  [108_400, 'metric', '108\u00a0km'],
  [50, 'imperial', '164\u00a0ft'],
  [4023, 'imperial', '2.5\u00a0mi']
] as const)('formats %d m in %s units as %s', (meters, units, expectedText) => {
  expect(formatDistance(meters, units, formatNumber)).toBe(expectedText);
});

test.each([
  [720_000, '12\u00a0min'],
  [3_590_000, '1\u00a0h\u00a000'],
  [7_500_000, '2\u00a0h\u00a005']
])('formats %d ms as %s', (milliseconds, expectedText) => {
  expect(formatDuration(milliseconds)).toBe(expectedText);
});
