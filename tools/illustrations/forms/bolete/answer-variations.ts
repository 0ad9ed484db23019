import type { BoleteMorphology } from '../../morphology/bolete';
import type { SceneRequest } from '../scene-request';

type Variation = (morphology: BoleteMorphology) => Partial<BoleteMorphology>;

/** A record describes the typical specimen; these answers show on a younger, older or darker one. */
const ANSWER_VARIATIONS: Record<string, Variation | undefined> = {
  'pore-color--white': ({ hymenophore }) => ({
    hymenophore: { ...hymenophore, color: '#f2eee2', marginColor: '#f2eee2', tubeColor: '#f2eee2' }
  }),
  'pore-color--olive': ({ hymenophore }) => ({
    hymenophore: { ...hymenophore, color: '#a09e4e', marginColor: '#b0aa56' }
  }),
  'cap-color--gray': ({ cap }) => ({
    cap: { ...cap, colors: ['#84827a', '#a09e96'], mottleColor: '#7c7a72', viscidity: 0.3 }
  }),
  'cap-color--purple': ({ cap }) => ({
    cap: { ...cap, colors: ['#70344c', '#8a4860'], mottleColor: '#5e3450' }
  }),
  'cap-color--black': ({ cap }) => ({
    cap: { ...cap, colors: ['#48433e', '#66605a'], mottleColor: '#38332f' }
  }),
  'flesh-color-change--gray-black': ({ flesh }) => ({
    flesh: {
      ...flesh,
      changes: [
        { zone: 'all', color: '#7a7276', strength: 0.95 },
        { zone: 'cap', color: '#454044', strength: 0.85 },
        { zone: 'apex', color: '#332f32', strength: 0.85 }
      ]
    }
  }),
  'pore-size--maze': ({ hymenophore }) => ({
    hymenophore: { ...hymenophore, isLabyrinthine: true }
  })
};

export function applyAnswerVariation({
  morphology,
  answer
}: SceneRequest<BoleteMorphology>): BoleteMorphology {
  const variation = answer && ANSWER_VARIATIONS[`${answer.criterionId}--${answer.answerId}`];
  return { ...morphology, ...variation?.(morphology) };
}
