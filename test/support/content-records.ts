import type { z } from 'zod';

import {
  type CriterionRecord,
  criterionRecordSchema
} from '../../tools/content/records/criterion-record';
import type { ContentSources } from '../../tools/content/records/read-records';
import {
  type SpeciesRecord,
  speciesRecordSchema
} from '../../tools/content/records/species-record';
import type { ReferenceRows } from '../../tools/content/verification/reference-tables';

const TEXT = { en: 'Text', fr: 'Texte' };

export function createWords(wordCount: number): string {
  return Array(wordCount).fill('word').join(' ');
}

export function createSpeciesRecord(
  sciName: string,
  overrides: Partial<z.input<typeof speciesRecordSchema>> = {}
): SpeciesRecord {
  return speciesRecordSchema.parse({
    id: sciName.toLowerCase().replace(' ', '-'),
    edition: 'lite',
    sciName,
    authority: 'Bull.',
    family: 'Boletaceae',
    order: 'Boletales',
    synonyms: [],
    commonNames: { en: [], fr: [], it: [], de: [], es: [] },
    references: ['dgfm-taxref'],
    franceRecordCount: 0,
    fruitingMonths: [9],
    edibility: 'unknown',
    edibilityNote: TEXT,
    description: { en: createWords(80), fr: createWords(80) },
    summary: { en: ['Brown cap', 'White net'], fr: ['Chapeau brun', 'Réseau blanc'] },
    traits: { hymenophore: ['pores'] },
    morphology: {
      cap: {
        diameter: 14,
        heightRatio: 0.68,
        waviness: 0.8,
        mottleColor: '#a07648',
        colors: ['#694023', '#82532d', '#b8915f']
      },
      hymenophore: {
        kind: 'pores',
        youngColor: '#eee7d0',
        color: '#dec888',
        marginColor: '#e2d69c',
        tubeColor: '#c6b666',
        poreSize: 0.07,
        angularity: 0.1,
        bulge: 0.07
      },
      stipe: { height: 11, radii: [1.8, 2, 2.6, 3, 2.7], colors: ['#bf9f72', '#e9e0ca'] },
      flesh: { color: '#f0e8d5', pigments: [], changes: [] }
    },
    ...overrides
  });
}

export function createLookAlikeRecord(id: string, isExpertOnly = false) {
  return {
    id,
    distinguishingFeature: { en: 'Forward', fr: 'Aller' },
    reverseFeature: { en: 'Reverse', fr: 'Retour' },
    isExpertOnly
  };
}

export function createAnswerRecord(id: string) {
  return { id, label: TEXT, hint: TEXT, helpText: TEXT };
}

export function createCriterionRecord(
  id: string,
  answerIds: string[],
  overrides: Partial<CriterionRecord> = {}
): CriterionRecord {
  return criterionRecordSchema.parse({
    id,
    edition: 'lite',
    order: 1,
    difficulty: 'easy',
    label: TEXT,
    question: TEXT,
    instruction: TEXT,
    checkLabel: TEXT,
    helpText: TEXT,
    answers: answerIds.map(createAnswerRecord),
    ...overrides
  });
}

export function createContentSources(
  species: SpeciesRecord[],
  criteria = [createCriterionRecord('hymenophore', ['pores', 'gills'])]
): ContentSources {
  const citations = { 'dgfm-taxref': 'DGfM list' };
  return { species, criteria, citations, photographs: [], malformedSpeciesIds: new Set() };
}

export function createReferenceRows(overrides: Partial<ReferenceRows> = {}): ReferenceRows {
  return {
    taxonomy: {
      species: 'Boletus edulis',
      authority: 'Bull.',
      family: 'Boletaceae',
      order: 'Boletales',
      source_id: 'dgfm-taxref',
      fongibase_name: '',
      gbif_name: '',
      gbif_family: ''
    },
    genusTaxonomy: [],
    synonyms: [],
    commonNames: [],
    ratings: [],
    genusRatings: [],
    frequency: undefined,
    hasTraits: false,
    ...overrides
  };
}
