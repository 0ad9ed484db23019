import { createCatalog } from '@/shared/content';

const createText = (text: string) => ({ en: text, fr: text });

export function createCriterion(id: string, answerIds: string[], overrides = {}) {
  return {
    id,
    difficulty: 'easy',
    appliesWhen: {},
    isSlow: false,
    answers: answerIds.map((answerId) => ({ id: answerId, label: createText(answerId) })),
    ...overrides
  };
}

/** `traits` maps a criterion id to the species' values; the hymenophore defaults to pores. */
export function createSpecies(id: string, traits: Record<string, string[]> = {}, overrides = {}) {
  return {
    id,
    sciName: id,
    edibility: 'edible',
    lookAlikeIds: [],
    lookAlikes: [],
    summary: { en: [], fr: [] },
    traits: { hymenophore: ['pores'], ...traits },
    ...overrides
  };
}

/** A catalog of these species, in this order, with `hymenophore` before these criteria. */
export function createTestCatalog({ species, criteria, edition = 'lite' }) {
  return createCatalog({
    version: 'test',
    edition,
    species,
    criteria: [createCriterion('hymenophore', ['pores', 'gills']), ...criteria],
    speciesTraits: species.flatMap(({ id, traits }) =>
      Object.entries(traits).map(([criterionId, answerIds]) => ({
        speciesId: id,
        criterionId,
        answerIds
      }))
    ),
    photos: [],
    quizItems: []
  });
}
