import { z } from 'zod';
import { matchesColorClass } from './color-classes';
import { capSchema, fleshSchema, poresSchema, stipeSchema, type Traits } from './parts';

export const boleteSchema = z.strictObject({
  form: z.undefined().optional(),
  cap: capSchema,
  hymenophore: poresSchema,
  stipe: stipeSchema,
  flesh: fleshSchema
});

export type BoleteMorphology = z.infer<typeof boleteSchema>;

/** A drawn character and the answers of criterionId that agree with it. */
interface DrawnCharacter {
  description: string;
  criterionId: string;
  isCompatible(answerId: string): boolean;
}

function createCharacter(
  description: string,
  criterionId: string,
  answerIds: string[]
): DrawnCharacter {
  return { description, criterionId, isCompatible: (answerId) => answerIds.includes(answerId) };
}

function listStipeCharacters({ stipe }: BoleteMorphology): DrawnCharacter[] {
  const ornaments = (['reticulum', 'scabers', 'dots'] as const).filter((name) => stipe[name]);
  return [
    stipe.ring
      ? createCharacter('stipe.ring is drawn', 'stipe-ring', ['present', 'cobweb'])
      : createCharacter('stipe.ring is missing', 'stipe-ring', ['absent', 'cobweb']),
    ...ornaments.map((name) => createCharacter(`stipe.${name} is drawn`, 'stipe-ornament', [name])),
    ...(ornaments.length === 0
      ? [createCharacter('the stipe has no ornament', 'stipe-ornament', ['plain'])]
      : [])
  ];
}

function listPoreCharacters({
  hymenophore: { color, bruiseColor }
}: BoleteMorphology): DrawnCharacter[] {
  return [
    {
      description: `hymenophore.color is ${color}`,
      criterionId: 'pore-color',
      isCompatible: (answerId) => matchesColorClass(color, answerId)
    },
    {
      description: `hymenophore.bruiseColor is ${bruiseColor ?? 'missing'}`,
      criterionId: 'pore-bruising',
      isCompatible: (answerId) => {
        if (!bruiseColor) return answerId === 'none';
        if (answerId === 'blue') return matchesColorClass(bruiseColor, 'blue');
        return (
          answerId === 'brown' &&
          (!matchesColorClass(bruiseColor, 'blue') || matchesColorClass(bruiseColor, 'gray'))
        );
      }
    }
  ];
}

function getBluingCharacter({ flesh }: BoleteMorphology, traits: Traits): DrawnCharacter {
  const blueStains = flesh.changes.filter(({ color }) => matchesColorClass(color, 'blue'));
  const hasBlueBase = traits['stipe-base-flesh']?.includes('blue-green');
  // Bluish grays also depict blackening flesh, and a blue-green base has a criterion of its own.
  const isBluing = blueStains.some(
    ({ color, zone }) =>
      !matchesColorClass(color, 'gray') &&
      zone !== 'tubes' &&
      !(hasBlueBase && ['base', 'stipe'].includes(zone))
  );
  return {
    description: `flesh.changes has ${isBluing ? 'a' : 'no'} blue stain`,
    criterionId: 'flesh-color-change',
    isCompatible: (answerId) => (answerId.endsWith('-blue') ? blueStains.length > 0 : !isBluing)
  };
}

export function findBoleteConflicts(morphology: BoleteMorphology, traits: Traits): string[] {
  return [
    createCharacter('hymenophore.kind is pores', 'hymenophore', ['pores']),
    ...listStipeCharacters(morphology),
    ...listPoreCharacters(morphology),
    getBluingCharacter(morphology, traits)
  ].flatMap(({ description, criterionId, isCompatible }) => {
    const answerIds = traits[criterionId];
    if (!answerIds || answerIds.some(isCompatible)) return [];
    return [`${description}, but ${criterionId} is [${answerIds.join(', ')}]`];
  });
}
