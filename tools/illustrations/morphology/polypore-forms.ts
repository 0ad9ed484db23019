import { z } from 'zod';
import { centimeters, color, flesh, gradient, stipe, strength } from './other-form-fields';

const hymenophore = z.strictObject({
  kind: z.enum(['pores', 'maze', 'plates', 'spines', 'wrinkles', 'smooth']),
  color,
  poreSize: z.number().positive().max(0.6).optional(),
  tubeColor: color.optional(),
  bruiseColor: color.optional(),
  dropletColor: color.optional()
});

const pileusFields = {
  colors: gradient,
  marginColor: color.optional(),
  zones: strength.optional(),
  waviness: strength.optional(),
  surface: z
    .enum(['matt', 'velvety', 'hairy', 'fibrous', 'lacquered', 'scaly', 'cracked', 'rough'])
    .optional(),
  scaleColor: color.optional(),
  hymenophore,
  flesh
};

export const bracketSchema = z.strictObject({
  form: z.literal('bracket'),
  shape: z.enum(['thin', 'thick', 'hoof', 'kidney', 'tongue']),
  width: centimeters,
  thickness: centimeters.optional(),
  stipe: stipe.optional(),
  ...pileusFields
});

export const stipitatePolyporeSchema = z.strictObject({
  form: z.literal('stipitate-polypore'),
  shape: z.enum(['convex', 'flat', 'funnel']),
  width: centimeters,
  thickness: centimeters.optional(),
  stipe,
  eccentricity: z.number().min(0).max(0.8).optional(),
  ...pileusFields
});

export const rosetteSchema = z.strictObject({
  form: z.literal('rosette'),
  shape: z.enum(['fans', 'umbrellas', 'cauliflower']),
  width: centimeters,
  lobeWidth: centimeters,
  ...pileusFields
});

export type BracketMorphology = z.infer<typeof bracketSchema>;
export type StipitatePolyporeMorphology = z.infer<typeof stipitatePolyporeSchema>;
export type RosetteMorphology = z.infer<typeof rosetteSchema>;
export type PolyporeMorphology =
  BracketMorphology | StipitatePolyporeMorphology | RosetteMorphology;
