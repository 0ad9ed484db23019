import type { Edibility } from '../../../src/shared/content/types';
import { createReferenceRows, createSpeciesRecord } from '../../../test/support/content-records';
import { readEdibilityOverrides } from './edibility-overrides';
import { findEdibilityErrors } from './edibility-rules';

type RatingsBySourceId = Record<string, string>;

const OVERRIDES = readEdibilityOverrides();

function listErrorFields(
  record: ReturnType<typeof createSpeciesRecord>,
  ratingsBySourceId: RatingsBySourceId,
  genusScope?: string
): string[] {
  const rows = createReferenceRows({
    ratings: Object.entries(ratingsBySourceId).map(([sourceId, rating]) => ({
      source_id: sourceId,
      normalized_rating: rating
    })),
    genusRatings: genusScope
      ? [{ source_id: 'dgfm-lists', raw_rating: 'poisonous', scope: genusScope }]
      : []
  });
  return findEdibilityErrors(record, rows, OVERRIDES).map(({ field }) => field);
}

test.each<[Edibility, RatingsBySourceId]>([
  ['edible', { 'dgfm-lists': 'edible' }],
  ['edible', { svampeatlas: 'edible', 'uib-bolets': 'edible' }],
  ['inedible', { 'dgfm-lists': 'edible' }],
  ['inedible', { svampeatlas: 'toxic' }],
  ['toxic', { 'dgfm-lists': 'toxic' }],
  ['unknown', {}]
])('accepts %s given %j', (edibility, ratings) => {
  expect(listErrorFields(createSpeciesRecord('Boletus edulis', { edibility }), ratings)).toEqual(
    []
  );
});

test.each<[Edibility, RatingsBySourceId]>([
  ['edible', { svampeatlas: 'edible' }],
  ['edible', { 'dgfm-lists': 'conditional', svampeatlas: 'edible' }],
  ['edible', { 'dgfm-lists': 'edible', svampeatlas: 'suspect' }],
  ['edible', { 'dgfm-lists': 'edible', svampeatlas: 'toxic' }],
  ['inedible', { 'dgfm-lists': 'toxic' }],
  ['unknown', { svampeatlas: 'deadly', 'uib-bolets': 'toxic' }],
  ['inedible', {}]
])('rejects %s given %j', (edibility, ratings) => {
  expect(listErrorFields(createSpeciesRecord('Boletus edulis', { edibility }), ratings)).toEqual([
    'edibility'
  ]);
});

test('accepts a cooked exception that sources call poisonous', () => {
  const record = createSpeciesRecord('Morchella esculenta', {
    edibility: 'edible',
    isToxicRaw: true
  });

  expect(listErrorFields(record, { svampeatlas: 'toxic' }, 'genus')).toEqual([]);
});

test.each(['Amanita rubescens', 'Leccinum scabrum'])('requires isToxicRaw on %s', (sciName) => {
  const record = createSpeciesRecord(sciName, { edibility: 'edible' });

  expect(listErrorFields(record, { 'dgfm-lists': 'edible' })).toEqual(['isToxicRaw']);
});

test('applies a minimum rating over the tables', () => {
  const record = createSpeciesRecord('Amanita phalloides', { edibility: 'toxic' });

  expect(listErrorFields(record, { 'dgfm-lists': 'toxic' })).toEqual(['edibility']);
});

test('applies the minimum rating of the displayed genus', () => {
  const record = createSpeciesRecord('Imperator torosus', { referenceName: 'Boletus torosus' });

  expect(listErrorFields(record, {})).toEqual(['edibility']);
});

test.each([
  ['genus', ['edibility']],
  ['some-species', []]
])('applies a genus warning of scope %s', (scope, expected) => {
  expect(listErrorFields(createSpeciesRecord('Russula nana'), {}, scope)).toEqual(expected);
});
