import {
  createAnswerRecord,
  createContentSources,
  createCriterionRecord,
  createLookAlikeRecord,
  createSpeciesRecord
} from '../../../test/support/content-records';
import { assembleContent } from './assemble-content';
import { renderIndexModule } from './index-module';

const SOURCES = createContentSources(
  [
    createSpeciesRecord('Tylopilus felleus', { edibility: 'inedible' }),
    createSpeciesRecord('Boletus edulis', {
      edibility: 'edible',
      lookAlikes: [createLookAlikeRecord('tylopilus-felleus')],
      traits: { hymenophore: ['pores'], 'cap-color': ['brown'], texture: ['fleshy'] }
    }),
    createSpeciesRecord('Paxillus involutus', {
      edition: 'full',
      edibility: 'deadly',
      lookAlikes: [createLookAlikeRecord('boletus-edulis')],
      traits: { hymenophore: ['gills'], 'cap-color': ['olive'] }
    })
  ],
  [
    createCriterionRecord('hymenophore', ['pores', 'gills', 'spines']),
    createCriterionRecord('cap-color', [], {
      answers: [
        { ...createAnswerRecord('brown'), exampleSpeciesId: 'boletus-edulis' },
        createAnswerRecord('olive'),
        createAnswerRecord('blue'),
        { ...createAnswerRecord('hidden'), countsAsUnknown: true }
      ]
    }),
    createCriterionRecord('texture', ['fleshy', 'woody'], { edition: 'full' })
  ]
);
const lite = assembleContent(SOURCES, 'lite');
const full = assembleContent(SOURCES, 'full');

test('sorts species by scientific name', () => {
  expect(full.species.map(({ id }) => id)).toEqual([
    'boletus-edulis',
    'paxillus-involutus',
    'tylopilus-felleus'
  ]);
});

test('omits full-edition species, criteria, answers and pictures from lite', () => {
  expect(JSON.stringify(lite) + renderIndexModule(lite)).not.toMatch(/paxillus|texture|olive/i);
});

test('keeps listed answers, unknown answers and every hymenophore answer', () => {
  expect(lite.criteria.map(({ answers }) => answers.map(({ id }) => id))).toEqual([
    ['pores', 'gills', 'spines'],
    ['brown', 'hidden']
  ]);
});

test('makes look-alikes mutual, most dangerous first', () => {
  expect(full.species[0]?.lookAlikes).toMatchObject([
    { speciesId: 'paxillus-involutus', distinguishingFeature: { en: 'Reverse' } },
    { speciesId: 'tylopilus-felleus', distinguishingFeature: { en: 'Forward' } }
  ]);
});

test('resolves reference ids to citations', () => {
  expect(lite.species[0]?.references).toEqual(['DGfM list']);
});

test('resolves the example species of an answer', () => {
  expect(lite.criteria[1]?.answers[0]?.exampleSciName).toBe('Boletus edulis');
});

test('describes each bundled view as an illustration', () => {
  expect(lite.photos[0]).toEqual({
    id: 'boletus-edulis-habit',
    speciesId: 'boletus-edulis',
    kind: 'illustration',
    view: 'habit',
    localAsset: 'species/boletus-edulis-habit',
    remoteKey: 'boletus-edulis-habit',
    credit: 'Boletarium'
  });
});

test('requires each picture lazily', () => {
  expect(renderIndexModule(lite)).toContain(
    "case 'answers/cap-color--brown': return require('../../assets/illustrations/answers/cap-color--brown.webp')"
  );
});

test('changes the version when the content changes', () => {
  const edited = { ...SOURCES, citations: { 'dgfm-taxref': 'Edited' } };

  expect(assembleContent(edited, 'lite').version).not.toBe(lite.version);
});

test('keeps the version when only the order of the files changes', () => {
  const reordered = { ...SOURCES, species: [...SOURCES.species].reverse() };

  expect(assembleContent(reordered, 'lite').version).toBe(lite.version);
});
