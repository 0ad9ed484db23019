import { getResults } from '@/features/identification/model';
import type { Catalog } from '@/shared/content';

/** Each entry becomes a note, a photo and an identification, as often as the counts require. */
export const SAMPLE_FINDS = [
  {
    speciesId: 'boletus-edulis',
    text: 'Five under the old beeches, ten days after the rain. Two were already full of larvae.'
  },
  {
    speciesId: 'imleria-badia',
    text: 'Along the ditch in the pine plantation. The pores turned blue where I held it.'
  },
  {
    speciesId: 'tylopilus-felleus',
    text: 'Took it for a cep until I turned it over: pinkish pores. Left it there.'
  },
  {
    speciesId: 'leccinum-versipelle',
    text: 'Lisière des bouleaux, près de l’étang. À revoir à la fin de l’été.'
  },
  {
    speciesId: 'rubroboletus-satanas',
    text: 'Huge, on the chalk bank. Photographed it for the club’s exhibition 🍄'
  },
  { speciesId: 'suillus-grevillei', text: 'A whole ring of them around the single larch.' }
];

const ANSWER_COUNT = 7;

/** Answers the first criteria with the most typical values of the species. */
export function createSampleOutcome(catalog: Catalog, speciesId: string) {
  const answers = Object.fromEntries(
    catalog.criteria
      .flatMap(({ id }) => {
        const [answerId] = catalog.getTraitValues(speciesId, id);
        return answerId === undefined ? [] : [[id, answerId] as const];
      })
      .slice(0, ANSWER_COUNT)
  );
  const topResults = getResults(catalog, answers).candidates.map(({ species, score }) => ({
    speciesId: species.id,
    score
  }));
  return { answers, topResults };
}
