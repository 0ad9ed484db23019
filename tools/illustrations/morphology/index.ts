import { z } from 'zod';
import { boleteSchema, findBoleteConflicts } from './bolete';
import { findGilledConflicts, gilledMorphologySchema } from './gilled';
import { findOtherFormConflicts } from './other-form-conflicts';
import { otherFormSchemas } from './other-forms';
import type { Traits } from './parts';

/** A record without `form` is a bolete: a cap with pores on a central stipe. */
export const morphologySchema = z.discriminatedUnion('form', [
  boleteSchema,
  gilledMorphologySchema,
  ...otherFormSchemas
]);

export type Morphology = z.infer<typeof morphologySchema>;

/** Lists every drawn character that contradicts traits; empty when they agree. */
export function findMorphologyConflicts(morphology: Morphology, traits: Traits): string[] {
  switch (morphology.form) {
    case 'gilled':
      return findGilledConflicts(morphology, traits);
    case undefined:
      return findBoleteConflicts(morphology, traits);
    default:
      return findOtherFormConflicts(morphology, traits);
  }
}
