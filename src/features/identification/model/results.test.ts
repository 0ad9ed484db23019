import {
  createCriterion,
  createSpecies,
  createTestCatalog
} from '../../../../test/support/content-factory';
import { getResults } from './results';

const criteria = [
  createCriterion('ring', ['present', 'absent']),
  createCriterion('net', ['present', 'absent']),
  createCriterion('cap', ['red', 'brown'], { difficulty: 'hard' })
];
const MATCHING_TRAITS = { ring: ['present'], net: ['present'], cap: ['red'] };
const MATCHING_ANSWERS = { hymenophore: 'pores', ring: 'present', net: 'present', cap: 'red' };

const createVariant = (id: string, traits = {}, overrides = {}) =>
  createSpecies(id, { ...MATCHING_TRAITS, ...traits }, overrides);
const getResultsOf = (species, answers = MATCHING_ANSWERS) =>
  getResults(createTestCatalog({ species, criteria }), answers);
const getIds = (candidates) => candidates.map(({ species }) => species.id);

describe('score', () => {
  test.each([
    ['every answer matches', {}, 1],
    ['a hard answer differs', { cap: ['brown'] }, 0.875],
    ['an easy answer differs', { ring: ['absent'] }, 0.75],
    ['the answer is one of several values', { cap: ['brown', 'red'] }, 1]
  ])('when %s', (_title, traits, expectedScore) => {
    const { candidates } = getResultsOf([createVariant('a', traits)]);

    expect(candidates[0].score).toBe(expectedScore);
  });

  test('ignores unknown answers', () => {
    const answers = { hymenophore: 'pores', ring: 'absent', net: 'unknown' };

    expect(getResultsOf([createVariant('a')], answers).candidates[0].score).toBe(0.5);
  });

  test('ignores an answer to a criterion that no longer applies', () => {
    const netColor = createCriterion('net-color', ['red'], { appliesWhen: { net: ['present'] } });
    const catalog = createTestCatalog({
      species: [createSpecies('a', { net: ['absent'] })],
      criteria: [...criteria, netColor]
    });

    const results = getResults(catalog, { net: 'absent', 'net-color': 'red' });

    expect(results.answerCount).toBe(1);
  });
});

describe('list', () => {
  const twelveSpecies = [...'abcdefghijkl'].map((id) => createVariant(id));

  test('orders by score, then by scientific name', () => {
    const species = [
      createVariant('a', { cap: ['brown'] }),
      createVariant('b'),
      createVariant('c')
    ];

    expect(getIds(getResultsOf(species).candidates)).toEqual(['b', 'c', 'a']);
  });

  test('counts the species outside the top 10 that tie with the tenth', () => {
    const results = getResultsOf(twelveSpecies);

    expect([results.candidates.length, results.hiddenTieCount]).toEqual([10, 2]);
  });

  test('holds every species at 0 when nothing is answered', () => {
    const { candidates } = getResultsOf(twelveSpecies, { hymenophore: 'unknown' });

    expect(candidates.map(({ score }) => score)).toEqual(Array(12).fill(0));
  });
});

describe('verdict', () => {
  test('names the question that separates tied leaders', () => {
    const species = [createVariant('a'), createVariant('b', { cap: ['brown'] })];

    const results = getResultsOf(species, { hymenophore: 'pores', ring: 'present' });

    expect(results).toMatchObject({ verdict: 'tie', tieBreakCriterion: { id: 'cap' } });
  });

  test('is "no good match", without edible badge, after two easy mismatches', () => {
    const results = getResultsOf([createVariant('a', { ring: ['absent'], net: ['absent'] })]);

    expect(results).toMatchObject({ verdict: 'noGoodMatch', isEdibleBadgeHidden: true });
  });

  test('names the one answer that contradicts the top candidate', () => {
    const results = getResultsOf([createVariant('a', { net: ['absent'] })]);

    expect(results.contradictedCriterion.id).toBe('net');
  });

  test('has no edible badge while a question could still rule out a deadly species', () => {
    const deadlyTraits = { cap: ['brown'], volva: ['present'] };
    const catalog = createTestCatalog({
      species: [
        createVariant('a', { volva: ['absent'] }),
        createVariant('b', deadlyTraits, { edibility: 'deadly' })
      ],
      criteria: [...criteria, createCriterion('volva', ['present', 'absent'])]
    });

    expect(getResults(catalog, MATCHING_ANSWERS).isEdibleBadgeHidden).toBe(true);
  });

  test('has no edible badge while an edible species ties with a deadly one', () => {
    const catalog = createTestCatalog({
      species: [
        createVariant('a', { volva: ['present'] }, { edibility: 'deadly' }),
        createVariant('b', { volva: ['absent'] })
      ],
      criteria: [...criteria, createCriterion('volva', ['present', 'absent'])]
    });

    expect(getResults(catalog, MATCHING_ANSWERS)).toMatchObject({
      verdict: 'tie',
      isEdibleBadgeHidden: true
    });
  });

  test('ranks nothing for gills in the lite edition', () => {
    const results = getResultsOf([createVariant('a')], { hymenophore: 'gills' });

    expect(results).toMatchObject({ verdict: 'outOfScope', candidates: [] });
  });
});

describe('not ruled out', () => {
  const TOXIC = { edibility: 'toxic' };
  const DISTANT_TRAITS = { ring: ['absent'], cap: ['brown'] };

  test('holds a toxic species one full answer behind', () => {
    const species = [createVariant('a'), createVariant('b', { ring: ['absent'] }, TOXIC)];

    expect(getIds(getResultsOf(species).notRuledOut)).toEqual(['b']);
  });

  test('omits a toxic species more than one full answer behind', () => {
    const species = [createVariant('a'), createVariant('b', DISTANT_TRAITS, TOXIC)];

    expect(getResultsOf(species).notRuledOut).toEqual([]);
  });

  test('holds a deadly species two and a half answers behind', () => {
    const traits = { ring: ['absent'], net: ['absent'], cap: ['brown'] };
    const species = [createVariant('a'), createVariant('b', traits, { edibility: 'deadly' })];

    expect(getIds(getResultsOf(species).notRuledOut)).toEqual(['b']);
  });

  test('holds a toxic look-alike of the leader whatever its score', () => {
    const species = [
      createVariant('a', {}, { lookAlikeIds: ['b'] }),
      createVariant('b', DISTANT_TRAITS, TOXIC)
    ];

    expect(getIds(getResultsOf(species).notRuledOut)).toEqual(['b']);
  });

  test('lists a deadly species before a toxic one that scores higher', () => {
    const species = [
      createVariant('a', {}, TOXIC),
      createVariant('b', { cap: ['brown'] }, { edibility: 'deadly' })
    ];

    expect(getIds(getResultsOf(species).notRuledOut)).toEqual(['b', 'a']);
  });
});
