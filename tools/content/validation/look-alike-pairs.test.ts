import {
  createContentSources,
  createCriterionRecord,
  createLookAlikeRecord,
  createSpeciesRecord
} from '../../../test/support/content-records';
import { findLookAlikeErrors } from './look-alike-pairs';

type SpeciesOverrides = Parameters<typeof createSpeciesRecord>[1];

const TOXIC_ID = 'rubroboletus-satanas';
const CRITERIA = [
  createCriterionRecord('pore-color', ['white', 'red']),
  createCriterionRecord('texture', ['fleshy', 'woody'], { edition: 'full' })
];
const OVERLAPPING_TRAITS = { 'pore-color': ['red', 'white'], texture: ['woody'] };

/** Validates an edible species and a toxic look-alike that pore-color separates by default. */
function listMessages(edible: SpeciesOverrides, toxic: SpeciesOverrides = {}): string[] {
  const species = [
    createSpeciesRecord('Boletus edulis', {
      edibility: 'edible',
      traits: { 'pore-color': ['white'], texture: ['fleshy'] },
      lookAlikes: [createLookAlikeRecord(TOXIC_ID)],
      ...edible
    }),
    createSpeciesRecord('Rubroboletus satanas', {
      edibility: 'toxic',
      traits: { 'pore-color': ['red'] },
      ...toxic
    })
  ];
  return findLookAlikeErrors(createContentSources(species, CRITERIA)).map(({ message }) => message);
}

test('accepts a pair that a criterion separates', () => {
  expect(listMessages({})).toEqual([]);
});

test('accepts a toxic look-alike declared by the other species', () => {
  expect(
    listMessages({ lookAlikes: [] }, { lookAlikes: [createLookAlikeRecord('boletus-edulis')] })
  ).toEqual([]);
});

test('rejects a pair declared twice', () => {
  expect(listMessages({}, { lookAlikes: [createLookAlikeRecord('boletus-edulis')] })).toEqual([
    'pair is already declared in content/species/boletus/boletus-edulis.yaml'
  ]);
});

test('rejects a dangling id', () => {
  expect(listMessages({}, { lookAlikes: [createLookAlikeRecord('boletus-absent')] })).toEqual([
    'unknown species id'
  ]);
});

test('rejects an edible species that states nothing about toxic look-alikes', () => {
  expect(listMessages({ lookAlikes: [] })).toEqual([
    'an edible species needs a toxic or deadly look-alike, or this flag'
  ]);
});

test('rejects hasNoKnownToxicLookAlike beside a toxic look-alike', () => {
  expect(listMessages({ hasNoKnownToxicLookAlike: true })).toEqual([
    'contradicts the poisonous look-alike rubroboletus-satanas'
  ]);
});

test('does not let a full-edition criterion separate two lite species', () => {
  expect(listMessages({}, { traits: OVERLAPPING_TRAITS })).toEqual([
    expect.stringContaining('no criterion separates')
  ]);
});

test('lets a full-edition criterion separate a lite species from a full one', () => {
  expect(listMessages({}, { edition: 'full', traits: OVERLAPPING_TRAITS })).toEqual([]);
});

test('does not let a criterion separate a species that has no value for it', () => {
  expect(listMessages({}, { traits: {} })).toEqual([
    expect.stringContaining('no criterion separates')
  ]);
});

test('accepts an inseparable pair declared isExpertOnly', () => {
  expect(
    listMessages(
      { lookAlikes: [createLookAlikeRecord(TOXIC_ID, true)] },
      { traits: OVERLAPPING_TRAITS }
    )
  ).toEqual([]);
});

test('rejects isExpertOnly on a separable pair', () => {
  expect(listMessages({ lookAlikes: [createLookAlikeRecord(TOXIC_ID, true)] })).toEqual([
    'isExpertOnly, but pore-color separates them'
  ]);
});
