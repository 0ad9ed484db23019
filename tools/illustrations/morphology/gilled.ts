import { z } from 'zod';
import { groundSchema } from './parts';

const colorSchema = z.templateLiteral(['#', z.string().regex(/^[0-9a-fA-F]{6}$/)]);
const gradientSchema = z.array(colorSchema).min(1).max(5);

const capSchema = z.strictObject({
  shape: z.enum([
    'hemispherical',
    'convex',
    'flat',
    'umbonate',
    'papillate',
    'conical',
    'bell',
    'cylindrical',
    'depressed',
    'umbilicate',
    'funnel',
    'umbonate-funnel',
    'trumpet',
    'fan'
  ]),
  diameter: z.number().min(0.2).max(50),
  colors: gradientSchema,
  features: z
    .array(
      z.enum([
        'viscid',
        'velvety',
        'granular',
        'wrinkled',
        'hygrophanous',
        'striate',
        'grooved',
        'inrolled',
        'hairy',
        'wavy',
        'fringed',
        'deliquescent'
      ])
    )
    .default([]),
  disc: colorSchema.optional(),
  mottle: colorSchema.optional(),
  warts: colorSchema.optional(),
  patches: colorSchema.optional(),
  scales: colorSchema.optional(),
  scaleKind: z.enum(['fine', 'coarse', 'erect', 'shaggy']).default('fine'),
  fibrils: colorSchema.optional(),
  zones: colorSchema.optional(),
  spots: colorSchema.optional(),
  cracks: colorSchema.optional()
});

const hymenophoreSchema = z.strictObject({
  kind: z.enum(['gills', 'ridges', 'spines', 'smooth']).default('gills'),
  color: colorSchema,
  attachment: z.enum(['free', 'notched', 'adnate', 'subdecurrent', 'decurrent']),
  spacing: z.enum(['crowded', 'medium', 'distant']).default('medium'),
  hasEqualGills: z.boolean().optional(),
  youngColor: colorSchema.optional(),
  edgeColor: colorSchema.optional(),
  spots: colorSchema.optional(),
  latex: colorSchema.optional()
});

const stipeSchema = z.strictObject({
  height: z.number().min(0.1).max(45),
  width: z.number().min(0.02).max(8),
  colors: gradientSchema,
  shape: z
    .enum(['cylindrical', 'club', 'bulb', 'rimmed-bulb', 'tapering', 'rooting', 'spindle'])
    .default('cylindrical'),
  ring: z.enum(['skirt', 'band', 'double', 'sheath', 'zone', 'cortina']).optional(),
  ringColor: colorSchema.optional(),
  volva: z.enum(['sac', 'sheath', 'collar', 'warts']).optional(),
  volvaColor: colorSchema.optional(),
  features: z
    .array(z.enum(['viscid', 'velvety', 'grooved', 'eccentric', 'belted', 'bleeding']))
    .default([]),
  bands: colorSchema.optional(),
  scales: colorSchema.optional(),
  dots: colorSchema.optional(),
  fibrils: colorSchema.optional(),
  pits: colorSchema.optional(),
  mycelium: colorSchema.optional()
});

const fleshSchema = z.strictObject({
  color: colorSchema.default('#f2ede0'),
  stipeColor: colorSchema.optional(),
  baseColor: colorSchema.optional(),
  change: colorSchema.optional(),
  changeZone: z.enum(['all', 'cap', 'stipe', 'base']).default('all')
});

/** Lengths are centimetres on a mature specimen. docs/morphology-gilled.md describes each field. */
export const gilledMorphologySchema = z
  .strictObject({
    form: z.literal('gilled'),
    ground: groundSchema.optional(),
    cap: capSchema,
    hymenophore: hymenophoreSchema,
    stipe: stipeSchema.optional(),
    flesh: fleshSchema.prefault({})
  })
  .refine(({ cap, stipe }) => stipe !== undefined || cap.shape === 'fan', {
    path: ['stipe'],
    message: 'stipe is required unless cap.shape is "fan"'
  });

export type GilledMorphology = z.infer<typeof gilledMorphologySchema>;

const ATTACHMENT_ANSWERS = {
  free: ['free'],
  notched: ['attached'],
  adnate: ['attached'],
  subdecurrent: ['attached', 'decurrent'],
  decurrent: ['decurrent']
};

function getRingAnswers({ stipe }: GilledMorphology): string[] {
  if (!stipe?.ring) return ['absent'];
  if (stipe.ring === 'zone') return ['present', 'cobweb'];
  return [stipe.ring === 'cortina' ? 'cobweb' : 'present'];
}

function getVolvaAnswers({ stipe }: GilledMorphology): string[] {
  if (stipe?.volva === 'sac' || stipe?.volva === 'sheath') return ['sac'];
  if (stipe?.volva || stipe?.shape === 'rimmed-bulb') return ['rimmed-bulb'];
  return stipe?.shape === 'bulb' ? ['none', 'rimmed-bulb'] : ['none'];
}

/** Returns one message per criterion whose traits list none of the answers that morphology shows. */
export function findGilledConflicts(
  morphology: GilledMorphology,
  traits: Readonly<Partial<Record<string, readonly string[]>>>
): string[] {
  const { cap, hymenophore } = morphology;
  const drawnAnswers = {
    hymenophore: [hymenophore.kind],
    'stipe-position': [cap.shape === 'fan' ? 'lateral-or-absent' : 'central'],
    'stipe-ring': getRingAnswers(morphology),
    volva: getVolvaAnswers(morphology),
    latex: hymenophore.latex ? ['white', 'orange-red', 'clear'] : ['none'],
    'gill-attachment': ATTACHMENT_ANSWERS[hymenophore.attachment]
  };
  if (morphology.stipe?.features.includes('eccentric'))
    drawnAnswers['stipe-position'] = ['central', 'lateral-or-absent'];
  return Object.entries(drawnAnswers).flatMap(([criterionId, answerIds]) => {
    const listedIds = traits[criterionId];
    if (!listedIds || answerIds.some((answerId) => listedIds.includes(answerId))) return [];
    return `morphology shows ${criterionId} "${answerIds.join('" or "')}", but traits list [${listedIds.join(', ')}]`;
  });
}
