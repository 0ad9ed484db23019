import { gilledMorphologySchema, type GilledMorphology } from '../morphology/gilled';

/** Generic specimens for answers that name no species, by `criterionId--answerId`. */
export const GILLED_EXAMPLES: Record<string, GilledMorphology> = {
  'flesh-color--gray': gilledMorphologySchema.parse({
    form: 'gilled',
    cap: { shape: 'convex', diameter: 8, colors: ['#4e4842', '#6c655c'] },
    hymenophore: { color: '#c4bfb4', attachment: 'adnate' },
    stipe: { height: 6, width: 2, colors: ['#8c867e'] },
    flesh: { color: '#807d7a' }
  }),
  'hymenophore--gills': gilledMorphologySchema.parse({
    form: 'gilled',
    cap: { shape: 'convex', diameter: 8, colors: ['#86562e', '#a87848'] },
    hymenophore: { color: '#dcc49a', attachment: 'notched' },
    stipe: { height: 7, width: 1.3, colors: ['#e9dfc8'] }
  }),
  'hymenophore--ridges': gilledMorphologySchema.parse({
    form: 'gilled',
    cap: { shape: 'funnel', diameter: 7, colors: ['#e3a52e'], features: ['wavy', 'inrolled'] },
    hymenophore: { kind: 'ridges', color: '#e6b044', attachment: 'decurrent' },
    stipe: { height: 4.5, width: 1.4, colors: ['#ebbb4e', '#eed081'], shape: 'tapering' }
  }),
  'hymenophore--spines': gilledMorphologySchema.parse({
    form: 'gilled',
    cap: { shape: 'flat', diameter: 8, colors: ['#d9a868'], features: ['inrolled'] },
    hymenophore: { kind: 'spines', color: '#e6cc9c', attachment: 'subdecurrent' },
    stipe: { height: 5, width: 1.8, colors: ['#f0e5cb'] }
  })
};
