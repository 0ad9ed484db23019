import {
  createCriterion,
  createSpecies,
  createTestCatalog
} from '../../../../test/support/content-factory';
import { compareTraits } from './compare-traits';

function getGroupNames(values: string[], otherValues: string[]): string[] {
  const catalog = createTestCatalog({
    criteria: [createCriterion('color', ['red', 'white'])],
    species: [
      createSpecies('first', { color: values }),
      createSpecies('second', { color: otherValues })
    ]
  });
  return Object.entries(compareTraits(catalog, 'first', 'second'))
    .filter(([, criteria]) => criteria.some(({ id }) => id === 'color'))
    .map(([groupName]) => groupName);
}

test.each([
  [['red'], ['white'], ['different']],
  [['red', 'white'], ['white'], ['overlapping']],
  [['red', 'white'], ['white', 'red'], ['identical']],
  [[], ['white'], ['oneSided']],
  [[], [], []]
])('puts the values %j and %j in %j', (values, otherValues, expectedGroupNames) => {
  expect(getGroupNames(values, otherValues)).toEqual(expectedGroupNames);
});
