import {
  createCriterion,
  createSpecies,
  createTestCatalog
} from '../../../../test/support/content-factory';
import { planNextQuestion } from './question-selection';

const createYesNo = (id: string, overrides = {}) => createCriterion(id, ['yes', 'no'], overrides);

/** Builds species from rows such as "yn": one letter per criterion, y for yes and n for no. */
function createGridCatalog(criteria, rows: string[], overridesByRow = []) {
  const species = rows.map((row, rowIndex) =>
    createSpecies(
      `species-${rowIndex}`,
      Object.fromEntries(
        criteria.map(({ id }, index) => [id, [row[index] === 'y' ? 'yes' : 'no']])
      ),
      overridesByRow[rowIndex]
    )
  );
  return createTestCatalog({ species, criteria });
}

const getNextId = (catalog, answers = {}) =>
  planNextQuestion(catalog, { hymenophore: 'pores', ...answers }).nextCriterion?.id;

test('asks what is under the cap first', () => {
  const catalog = createGridCatalog([createYesNo('a')], ['y', 'n']);

  expect(planNextQuestion(catalog, {}).nextCriterion.id).toBe('hymenophore');
});

test('prefers the question that splits the species evenly', () => {
  const catalog = createGridCatalog([createYesNo('a'), createYesNo('b')], ['yy', 'ny', 'nn', 'nn']);

  expect(getNextId(catalog)).toBe('b');
});

test('prefers an easy question to a hard one that splits alike', () => {
  const criteria = [createYesNo('a', { difficulty: 'hard' }), createYesNo('b')];

  expect(getNextId(createGridCatalog(criteria, ['yy', 'nn']))).toBe('b');
});

test('breaks a tie by order', () => {
  expect(getNextId(createGridCatalog([createYesNo('a'), createYesNo('b')], ['yn', 'ny']))).toBe(
    'a'
  );
});

test('asks a slow question after the others', () => {
  const criteria = [createYesNo('a', { isSlow: true }), createYesNo('b')];

  expect(getNextId(createGridCatalog(criteria, ['yy', 'yn', 'nn', 'nn']))).toBe('b');
});

test('asks nothing when no question tells species apart', () => {
  expect(getNextId(createGridCatalog([createYesNo('a')], ['y', 'y']))).toBeUndefined();
});

describe('a conditional question', () => {
  const criteria = [createYesNo('a'), createYesNo('b', { appliesWhen: { a: ['yes'] } })];
  const catalog = createGridCatalog(criteria, ['yy', 'yn']);

  test('is not asked when its condition fails', () => {
    expect(getNextId(catalog, { a: 'no' })).toBeUndefined();
  });

  test('is asked when its condition is unknown', () => {
    expect(getNextId(catalog, { a: 'unknown' })).toBe('b');
  });
});

describe('a clear edible leader', () => {
  const criteria = ['a', 'b', 'c', 'd'].map((id) => createYesNo(id));
  const answers = { hymenophore: 'pores', a: 'yes', b: 'yes', c: 'yes' };

  test('is announced', () => {
    const plan = planNextQuestion(createGridCatalog(criteria, ['yyyy', 'yynn']), answers);

    expect(plan.clearCandidate.species.id).toBe('species-0');
  });

  test('waits for the question that separates it from a deadly species', () => {
    const catalog = createGridCatalog(criteria, ['yyyy', 'yynn'], [{}, { edibility: 'deadly' }]);

    const plan = planNextQuestion(catalog, answers);

    expect([plan.clearCandidate, plan.nextCriterion.id]).toEqual([undefined, 'd']);
  });
});
