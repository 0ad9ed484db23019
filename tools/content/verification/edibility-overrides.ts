import { z } from 'zod';

import { idSchema, textSchema } from '../records/fields';
import { readYamlFile } from '../records/parse-yaml';

const cookedExceptionSchema = z.strictObject({ id: idSchema, reason: textSchema });

const minimumRatingSchema = z.strictObject({
  rating: z.enum(['toxic', 'deadly']),
  reason: textSchema,
  species: z.array(textSchema).default([]),
  genera: z.array(textSchema).default([])
});

export interface EdibilityOverrides {
  cookedExceptions: z.infer<typeof cookedExceptionSchema>[];
  minimumRatings: z.infer<typeof minimumRatingSchema>[];
}

export function readEdibilityOverrides(): EdibilityOverrides {
  return {
    cookedExceptions: readYamlFile(
      'content/edibility/cooked-exceptions.yaml',
      z.array(cookedExceptionSchema)
    ),
    minimumRatings: readYamlFile(
      'content/edibility/minimum-ratings.yaml',
      z.array(minimumRatingSchema)
    )
  };
}
