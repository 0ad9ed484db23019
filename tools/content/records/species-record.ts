import { z } from 'zod';

import { morphologySchema } from '../../illustrations/morphology';
import { EDIBILITIES_BY_SEVERITY } from '../edibility';
import { EDITIONS } from '../editions';
import {
  COMMON_NAME_LANGUAGES,
  createUniqueListSchema,
  idSchema,
  localizedTextSchema,
  textSchema
} from './fields';

const summarySchema = z.array(textSchema).min(2).max(4);

const lookAlikeRecordSchema = z.strictObject({
  id: idSchema,
  distinguishingFeature: localizedTextSchema,
  reverseFeature: localizedTextSchema,
  isExpertOnly: z.boolean().default(false)
});

export const speciesRecordSchema = z.strictObject({
  id: idSchema,
  edition: z.enum(EDITIONS),
  sciName: z.string().regex(/^[A-Z][a-z]+ [a-z-]+$/, 'expected a binomial'),
  referenceName: textSchema.optional(),
  authority: textSchema,
  family: textSchema,
  order: textSchema,
  synonyms: createUniqueListSchema(textSchema),
  commonNames: z.record(z.enum(COMMON_NAME_LANGUAGES), createUniqueListSchema(textSchema)),
  references: createUniqueListSchema(textSchema).min(1),
  franceRecordCount: z.int().nonnegative(),
  fruitingMonths: createUniqueListSchema(z.int().min(1).max(12)).min(1),
  edibility: z.enum(EDIBILITIES_BY_SEVERITY),
  isToxicRaw: z.boolean().default(false),
  edibilityNote: localizedTextSchema,
  description: localizedTextSchema,
  summary: z.strictObject({ en: summarySchema, fr: summarySchema }),
  hasNoKnownToxicLookAlike: z.boolean().default(false),
  lookAlikes: z.array(lookAlikeRecordSchema).default([]),
  traits: z.record(idSchema, createUniqueListSchema(idSchema).min(1)),
  morphology: morphologySchema
});

export type SpeciesRecord = z.infer<typeof speciesRecordSchema>;

export function getGenus(sciName: string): string {
  return sciName.replace(/ .*/, '');
}
