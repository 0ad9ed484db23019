import { findGilledConflicts, gilledMorphologySchema } from './gilled';

const CAP = { shape: 'convex', diameter: 8, colors: ['#a87848'] };
const HYMENOPHORE = { color: '#f0ece0', attachment: 'free' };
const STIPE = { height: 9, width: 1.2, colors: ['#f0ece0'] };

function createMorphology({ hymenophore = {}, stipe = {} }) {
  return gilledMorphologySchema.parse({
    form: 'gilled',
    cap: CAP,
    hymenophore: { ...HYMENOPHORE, ...hymenophore },
    stipe: { ...STIPE, ...stipe }
  });
}

test.each([
  ['fan', true],
  ['convex', false]
])('without a stipe, the validity of cap shape %s is %s', (shape, expected) => {
  const record = { form: 'gilled', cap: { ...CAP, shape }, hymenophore: HYMENOPHORE };

  expect(gilledMorphologySchema.safeParse(record).success).toBe(expected);
});

test('reports a missing volva on a species whose traits list a sac', () => {
  const morphology = createMorphology({ stipe: { shape: 'bulb' } });

  expect(findGilledConflicts(morphology, { volva: ['sac'] })).toEqual([
    'morphology shows volva "none" or "rimmed-bulb", but traits list [sac]'
  ]);
});

test.each([
  ['stipe-ring', 'absent', { stipe: { ring: 'skirt' } }],
  ['stipe-ring', 'present', { stipe: { ring: 'cortina' } }],
  ['latex', 'white', {}],
  ['latex', 'none', { hymenophore: { latex: '#ffffff' } }],
  ['gill-attachment', 'decurrent', { hymenophore: { attachment: 'adnate' } }],
  ['hymenophore', 'ridges', {}],
  ['stipe-position', 'lateral-or-absent', {}]
])('reports %s "%s" as a conflict with %j', (criterionId, answerId, overrides) => {
  const conflicts = findGilledConflicts(createMorphology(overrides), { [criterionId]: [answerId] });

  expect(conflicts).toHaveLength(1);
});

test('accepts a character that matches any one of the listed answers', () => {
  const morphology = createMorphology({ stipe: { ring: 'cortina' } });

  expect(findGilledConflicts(morphology, { 'stipe-ring': ['absent', 'cobweb'] })).toEqual([]);
});
