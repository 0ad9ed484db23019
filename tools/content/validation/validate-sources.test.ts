import {
  createAnswerRecord,
  createContentSources,
  createCriterionRecord,
  createSpeciesRecord,
  createWords
} from '../../../test/support/content-records';
import { findMissingImageErrors } from './images';
import { validateSources } from './validate-sources';

type SpeciesOverrides = Parameters<typeof createSpeciesRecord>[1];

const CRITERIA = [
  createCriterionRecord('hymenophore', ['pores', 'gills']),
  createCriterionRecord('stipe-ring', ['present', 'absent'], {
    order: 2,
    appliesWhen: { hymenophore: ['pores'] }
  })
];
const TRAITS = { hymenophore: ['pores'], 'stipe-ring': ['absent'] };
const FRENCH_SUMMARY = ['Un', 'Deux'];

function createSources(overrides: SpeciesOverrides = {}, criteria = CRITERIA) {
  const record = createSpeciesRecord('Boletus edulis', { traits: TRAITS, ...overrides });
  return createContentSources([record], criteria);
}

function listErrorFields(...parameters: Parameters<typeof createSources>): string[] {
  return validateSources(createSources(...parameters)).map(({ field }) => field);
}

test('accepts a valid record', () => {
  expect(listErrorFields()).toEqual([]);
});

test.each([
  ['lite', 69, ['description.en']],
  ['lite', 70, []],
  ['lite', 130, []],
  ['lite', 131, ['description.en']],
  ['full', 49, ['description.en']],
  ['full', 50, []],
  ['full', 101, ['description.en']]
] as const)('checks a %s description of %i words', (edition, wordCount, expected) => {
  const description = { en: `${createWords(wordCount)} ;`, fr: createWords(80) };

  expect(listErrorFields({ edition, description })).toEqual(expected);
});

test.each<[string, SpeciesOverrides, string]>([
  ['the word "safe"', { edibilityNote: { en: 'Safe cooked.', fr: 'Cuit.' } }, 'edibilityNote.en'],
  [
    'a summary with its own name',
    { summary: { en: ['Cap', 'As B. edulis'], fr: FRENCH_SUMMARY } },
    'summary.en.1'
  ],
  [
    'a summary about taste',
    { summary: { en: ['Bitter taste', 'Cap'], fr: FRENCH_SUMMARY } },
    'summary.en.0'
  ],
  [
    'summaries of different lengths',
    { summary: { en: ['A', 'B', 'C'], fr: FRENCH_SUMMARY } },
    'summary.fr'
  ],
  ['an unknown reference id', { references: ['book'] }, 'references'],
  ['isToxicRaw on a species that is not edible', { isToxicRaw: true }, 'isToxicRaw'],
  ['a missing applicable trait', { traits: { hymenophore: ['pores'] } }, 'traits.stipe-ring'],
  ['an inapplicable trait', { traits: { ...TRAITS, hymenophore: ['gills'] } }, 'traits.stipe-ring'],
  [
    'an unknown answer id',
    { traits: { ...TRAITS, 'stipe-ring': ['absent', 'double'] } },
    'traits.stipe-ring'
  ],
  ['an unknown criterion id', { traits: { ...TRAITS, weight: ['heavy'] } }, 'traits'],
  ['a morphology conflict', { traits: { ...TRAITS, 'stipe-ring': ['present'] } }, 'morphology']
])('rejects %s', (_title, overrides, expectedField) => {
  expect(listErrorFields(overrides)).toContain(expectedField);
});

test('rejects an example species that lacks the answer', () => {
  const gills = { ...createAnswerRecord('gills'), exampleSpeciesId: 'boletus-edulis' };
  const criterion = createCriterionRecord('hymenophore', [], {
    answers: [createAnswerRecord('pores'), gills]
  });

  expect(listErrorFields({ traits: { hymenophore: ['pores'] } }, [criterion])).toEqual([
    'answers.gills.exampleSpeciesId'
  ]);
});

test('rejects a condition on an unknown answer', () => {
  const criterion = createCriterionRecord('latex', ['none', 'white'], {
    order: 3,
    appliesWhen: { hymenophore: ['teeth'] }
  });

  expect(listErrorFields({}, [...CRITERIA, criterion])).toEqual(['appliesWhen.hymenophore']);
});

test('reports each missing picture', () => {
  const errors = findMissingImageErrors(
    createSources(),
    (file) => !/thumbnail|stipe-ring/.test(file)
  );

  expect(errors.map(({ value }) => value)).toEqual([
    'assets/illustrations/species/boletus-edulis-thumbnail.webp',
    'assets/illustrations/answers/stipe-ring--absent.webp'
  ]);
});
