import { z } from 'zod';

/** Answer ids by criterion id, the most typical answer first. */
export type Traits = Readonly<Record<string, readonly string[] | undefined>>;

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'expected a colour as #rrggbb');
/** Evenly spaced colour stops. */
const gradientSchema = z.array(colorSchema).min(2);
/** Centimetres on a mature specimen. */
const lengthSchema = z.number().positive();
/** Nominally 0 to 1; larger values exaggerate the character. */
const strengthSchema = z.number().min(0).max(2);

export const capSchema = z.strictObject({
  diameter: lengthSchema,
  heightRatio: z.number().positive(),
  waviness: strengthSchema,
  colors: gradientSchema,
  mottleColor: colorSchema,
  rimColor: colorSchema.optional(),
  wrinkles: strengthSchema.optional(),
  velvet: strengthSchema.optional(),
  viscidity: strengthSchema.optional(),
  fibrils: strengthSchema.optional(),
  cracks: z
    .strictObject({ cellSize: lengthSchema, color: colorSchema, edgeColor: colorSchema })
    .optional(),
  scales: z
    .strictObject({ color: colorSchema, size: lengthSchema, relief: strengthSchema })
    .optional(),
  overhang: lengthSchema.optional()
});

export const poresSchema = z.strictObject({
  kind: z.literal('pores'),
  youngColor: colorSchema,
  color: colorSchema,
  marginColor: colorSchema,
  tubeColor: colorSchema,
  bruiseColor: colorSchema.optional(),
  poreSize: lengthSchema,
  angularity: strengthSchema,
  bulge: z.number().min(-0.1).max(0.4),
  isLabyrinthine: z.boolean().optional(),
  isDecurrent: z.boolean().optional(),
  hasDroplets: z.boolean().optional()
});

export const ringSchema = z.strictObject({
  position: z.number().min(0).max(1),
  length: lengthSchema,
  flare: z.number().min(0),
  color: colorSchema,
  edgeColor: colorSchema
});

export const stipeSchema = z.strictObject({
  height: lengthSchema,
  radii: z.array(lengthSchema).min(2),
  colors: gradientSchema,
  reticulum: z
    .strictObject({
      colors: z.array(colorSchema).min(1),
      cellSize: lengthSchema,
      extent: strengthSchema,
      lineWidth: strengthSchema,
      relief: strengthSchema
    })
    .optional(),
  dots: z
    .strictObject({
      color: colorSchema,
      spacing: lengthSchema,
      start: strengthSchema,
      end: strengthSchema,
      coverage: strengthSchema
    })
    .optional(),
  scabers: z.strictObject({ color: colorSchema, spacing: lengthSchema }).optional(),
  streaks: z.strictObject({ color: colorSchema, strength: strengthSchema }).optional(),
  bands: z.strictObject({ color: colorSchema }).optional(),
  ring: ringSchema.optional(),
  isHollow: z.boolean().optional(),
  rootLength: lengthSchema.optional(),
  myceliumColor: colorSchema.optional()
});

export const fleshStainSchema = z.strictObject({
  zone: z.enum(['all', 'cap', 'subcuticle', 'aboveTubes', 'tubes', 'apex', 'stipe', 'base']),
  color: colorSchema,
  strength: strengthSchema
});

export const fleshSchema = z.strictObject({
  color: colorSchema,
  pigments: z.array(fleshStainSchema).default([]),
  changes: z.array(fleshStainSchema).default([])
});

export type Pores = z.infer<typeof poresSchema>;
export type Ring = z.infer<typeof ringSchema>;
export type FleshStain = z.infer<typeof fleshStainSchema>;
export type FleshZone = FleshStain['zone'];

/** The parts that the shared cap, stipe and flesh materials read. */
export interface CapAndStipe {
  cap: z.infer<typeof capSchema>;
  stipe: z.infer<typeof stipeSchema>;
  flesh: z.infer<typeof fleshSchema>;
}

/** Replaces the substrate and the litter that the traits would select. */
export const groundSchema = z.enum(['wood-chips', 'sand', 'bare-soil']);

export type Ground = z.infer<typeof groundSchema>;
