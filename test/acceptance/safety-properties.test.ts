import fc from 'fast-check';

import { isPoisonous } from '@/entities/species/model';
import { getResults } from '@/features/identification/model';
import { createCatalog } from '@/shared/content';

const RUN_COUNT = 2000;

const loadCatalog = (edition: string) =>
  createCatalog(require(`../../generated/${edition}/content.json`));

/** Any subset of criteria, each answered with one of the species' own values. */
function createCorrectAnswersArbitrary(catalog, species) {
  const entries = catalog.criteria
    .map(({ id }) => [id, catalog.getTraitValues(species.id, id)])
    .filter(([, values]) => values.length > 0)
    .map(([id, values]) => [id, fc.constantFrom(...values)]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] });
}

/** One criterion with any of its answers, right or wrong. */
function createAnyAnswerArbitrary(catalog) {
  return fc.constantFrom(
    ...catalog.criteria.flatMap(({ id, answers }) => answers.map((answer) => ({ [id]: answer.id })))
  );
}

describe.each(['lite', 'full'])('%s edition', (edition) => {
  const catalog = loadCatalog(edition);

  test('Results shows a poisonous species when at most one answer is wrong', () => {
    const observations = fc
      .constantFrom(...catalog.species.filter(isPoisonous))
      .chain((species) =>
        fc.tuple(fc.constant(species), createCorrectAnswersArbitrary(catalog, species))
      );

    fc.assert(
      fc.property(observations, createAnyAnswerArbitrary(catalog), ([species, answers], error) => {
        const results = getResults(catalog, { ...answers, ...error });

        const isListed = [...results.candidates, ...results.notRuledOut].some(
          (candidate) => candidate.species === species
        );
        expect(isListed || results.verdict === 'outOfScope').toBe(true);
      }),
      { numRuns: RUN_COUNT }
    );
  });
});

test('the lite edition shows no edible badge for a gilled mushroom', () => {
  const catalog = loadCatalog('lite');
  const firstAnswers = fc.constantFrom('gills', 'unknown', undefined);
  const otherAnswers = fc.array(createAnyAnswerArbitrary(catalog), { maxLength: 12 });

  fc.assert(
    fc.property(firstAnswers, otherAnswers, (hymenophore, answerList) => {
      const answers = Object.assign({}, ...answerList, { hymenophore });

      expect(getResults(catalog, answers).isEdibleBadgeHidden).toBe(true);
    }),
    { numRuns: RUN_COUNT }
  );
});
