import { drawQuestions, isDangerousConfusion, QUIZ_LEVELS } from '@/features/quiz/model';
import { getSimilarity } from '@/features/quiz/model/similarity';
import { createCatalog } from '@/shared/content';
import { createSeededRandom } from '@/shared/lib';

const ROUND_COUNT = 1000;

describe.each(['lite', 'full'])('%s edition', (edition) => {
  const catalog = createCatalog(require(`../../generated/${edition}/content.json`));
  const getItems = (level: number) => catalog.quizItems.filter((item) => item.level === level);
  const getPairs = (level: number) =>
    getItems(level).flatMap(({ correctSpeciesId, distractorIds }) =>
      distractorIds.map((id) => [catalog.getSpecies(correctSpeciesId), catalog.getSpecies(id)])
    );

  function drawRounds(level, missCounts = new Map()) {
    return Array.from({ length: ROUND_COUNT }, (_, seed) =>
      drawQuestions(catalog.quizItems, level, missCounts, createSeededRandom(seed))
    );
  }

  test.each(QUIZ_LEVELS)('level %i has at least 60 items', (level) => {
    expect(getItems(level).length).toBeGreaterThanOrEqual(60);
  });

  test.each(QUIZ_LEVELS)('every round of level %i has ten different species', (level) => {
    const speciesCounts = drawRounds(level).map(
      (questions) => new Set(questions.map(({ item }) => item.correctSpeciesId)).size
    );

    expect(new Set(speciesCounts)).toEqual(new Set([10]));
  });

  test.each(QUIZ_LEVELS)('every question of level %i has one right choice of four', (level) => {
    const faultyQuestions = drawRounds(level)
      .flat()
      .filter(
        ({ item, choiceIds }) =>
          new Set(choiceIds).size !== 4 ||
          choiceIds.filter((id) => id === item.correctSpeciesId).length !== 1
      );

    expect(faultyQuestions).toEqual([]);
  });

  test('only the right species can show the detail of a detail question', () => {
    const ambiguousItems = catalog.quizItems.filter(
      ({ criterionId, answerId, distractorIds }) =>
        criterionId &&
        distractorIds.some((id) => catalog.getTraitValues(id, criterionId).includes(answerId))
    );

    expect(ambiguousItems).toEqual([]);
  });

  test('distractors resemble the right species more at each level', () => {
    const meanSimilarities = QUIZ_LEVELS.map(getPairs).map(
      (pairs) =>
        pairs.reduce((sum, [species, other]) => sum + getSimilarity(catalog, species, other), 0) /
        pairs.length
    );

    expect(meanSimilarities).toEqual([...meanSimilarities].sort());
  });

  test.each([2, 3, 4, 5])('level %i has dangerous confusions', (level) => {
    const confusions = getPairs(level).filter(([first, second]) =>
      isDangerousConfusion(first, second)
    );

    expect(confusions.length).toBeGreaterThanOrEqual(10);
  });

  test('a missed species comes back at least twice as often', () => {
    const speciesId = getItems(2)[0].correctSpeciesId;
    const countAppearances = (rounds) =>
      rounds.flat().filter(({ item }) => item.correctSpeciesId === speciesId).length;

    const countAfterMiss = countAppearances(drawRounds(2, new Map([[speciesId, 1]])));

    expect(countAfterMiss).toBeGreaterThan(2 * countAppearances(drawRounds(2)));
  });
});
