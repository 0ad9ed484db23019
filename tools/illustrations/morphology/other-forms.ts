import { z } from 'zod';
import { centimeters, color, flesh, gradient, stipe, strength } from './other-form-fields';
import { groundSchema } from './parts';
import { bracketSchema, rosetteSchema, stipitatePolyporeSchema } from './polypore-forms';

const spineClusterSchema = z.strictObject({
  form: z.literal('spine-cluster'),
  shape: z.enum(['cushion', 'branched']),
  width: centimeters,
  spineLength: centimeters,
  colors: gradient,
  flesh
});

const coralSchema = z.strictObject({
  form: z.literal('coral'),
  shape: z.enum(['bushy', 'cauliflower', 'crested', 'antler', 'flattened']),
  height: centimeters,
  width: centimeters,
  colors: gradient,
  tipColor: color.optional(),
  gloss: strength.optional(),
  flesh
});

const clubSchema = z.strictObject({
  form: z.literal('club'),
  shape: z.enum(['club', 'truncate', 'spindle', 'finger', 'tongue', 'oval-head', 'round-head']),
  height: centimeters,
  width: centimeters,
  color,
  stipeColor: color.optional(),
  tipColor: color.optional(),
  gloss: strength.optional(),
  isPimpled: z.boolean().optional(),
  isHollow: z.boolean().optional(),
  flesh
});

const ballSchema = z.strictObject({
  form: z.literal('ball'),
  shape: z.enum(['round', 'pear', 'pestle', 'stalked']),
  height: centimeters,
  width: centimeters,
  colors: gradient,
  ornament: z.enum(['smooth', 'granules', 'warts', 'spines', 'scales', 'cracks']).optional(),
  ornamentColor: color.optional(),
  skinThickness: centimeters.optional(),
  matureColor: color.optional(),
  flesh
});

const earthstarSchema = z.strictObject({
  form: z.literal('earthstar'),
  shape: z.enum(['flat', 'recurved', 'arched']),
  width: centimeters,
  rayCount: z.int().min(4).max(14),
  rayColor: color,
  sacColor: color,
  hasCollar: z.boolean().optional(),
  hasBeak: z.boolean().optional(),
  isCracked: z.boolean().optional(),
  flesh
});

const nestSchema = z.strictObject({
  form: z.literal('nest'),
  height: centimeters,
  width: centimeters,
  outerColor: color,
  innerColor: color,
  eggColor: color,
  isFluted: z.boolean().optional()
});

const stinkhornSchema = z.strictObject({
  form: z.literal('stinkhorn'),
  ground: groundSchema.optional(),
  shape: z.enum(['capped', 'tapered', 'cage', 'arms']),
  height: centimeters,
  width: centimeters,
  color,
  tipColor: color.optional(),
  eggColor: color
});

const lobedHeadSchema = z.strictObject({
  form: z.literal('lobed-head'),
  shape: z.enum(['round-morel', 'conical-morel', 'half-free-morel', 'thimble', 'brain', 'saddle']),
  height: centimeters,
  width: centimeters,
  color,
  ridgeColor: color.optional(),
  wrinkles: strength.optional(),
  stipe: stipe.extend({ isRibbed: z.boolean().optional() }),
  interior: z.enum(['hollow', 'chambered', 'cottony']),
  flesh
});

const cupSchema = z.strictObject({
  form: z.literal('cup'),
  ground: groundSchema.optional(),
  shape: z.enum(['bowl', 'saucer', 'disc', 'top', 'split', 'crown', 'ear']),
  width: centimeters,
  innerColor: color,
  outerColor: color,
  hairColor: color.optional(),
  waviness: strength.optional(),
  wrinkles: strength.optional(),
  gloss: strength.optional(),
  stipe: stipe.extend({ isRibbed: z.boolean().optional() }).optional(),
  flesh
});

const cushionSchema = z.strictObject({
  form: z.literal('cushion'),
  shape: z.enum(['ball', 'lump', 'canker', 'crust', 'brain', 'leafy']),
  width: centimeters,
  colors: gradient,
  surface: z.enum(['smooth', 'pimpled', 'warty', 'cracked']).optional(),
  gloss: strength.optional(),
  flesh
});

/** Every form that is neither a bolete nor gilled. Reference: docs/morphology-other-forms.md. */
export const otherFormSchemas = [
  bracketSchema,
  stipitatePolyporeSchema,
  rosetteSchema,
  spineClusterSchema,
  coralSchema,
  clubSchema,
  ballSchema,
  earthstarSchema,
  nestSchema,
  stinkhornSchema,
  lobedHeadSchema,
  cupSchema,
  cushionSchema
] as const;

export type SpineClusterMorphology = z.infer<typeof spineClusterSchema>;
export type CoralMorphology = z.infer<typeof coralSchema>;
export type ClubMorphology = z.infer<typeof clubSchema>;
export type BallMorphology = z.infer<typeof ballSchema>;
export type EarthstarMorphology = z.infer<typeof earthstarSchema>;
export type NestMorphology = z.infer<typeof nestSchema>;
export type StinkhornMorphology = z.infer<typeof stinkhornSchema>;
export type LobedHeadMorphology = z.infer<typeof lobedHeadSchema>;
export type CupMorphology = z.infer<typeof cupSchema>;
export type CushionMorphology = z.infer<typeof cushionSchema>;
export type OtherFormMorphology = z.infer<(typeof otherFormSchemas)[number]>;
