import { z } from 'zod';

import { EDITIONS } from '../editions';
import { createUniqueListSchema, idSchema, localizedTextSchema } from './fields';

const answerRecordSchema = z.strictObject({
  id: idSchema,
  label: localizedTextSchema,
  imperialLabel: localizedTextSchema.optional(),
  hint: localizedTextSchema,
  helpText: localizedTextSchema,
  exampleSpeciesId: idSchema.optional(),
  swatchColor: z
    .string()
    .regex(/^#[0-9a-f]{6}$/, 'expected a lowercase #rrggbb')
    .optional(),
  countsAsUnknown: z.boolean().optional()
});

export const criterionRecordSchema = z.strictObject({
  id: idSchema,
  edition: z.enum(EDITIONS),
  order: z.int().positive(),
  difficulty: z.enum(['easy', 'hard']),
  appliesWhen: z.record(idSchema, createUniqueListSchema(idSchema).min(1)).default({}),
  isSlow: z.boolean().default(false),
  label: localizedTextSchema,
  question: localizedTextSchema,
  instruction: localizedTextSchema,
  checkLabel: localizedTextSchema,
  helpText: localizedTextSchema,
  answers: z.array(answerRecordSchema).min(2)
});

export type AnswerRecord = z.infer<typeof answerRecordSchema>;
export type CriterionRecord = z.infer<typeof criterionRecordSchema>;
