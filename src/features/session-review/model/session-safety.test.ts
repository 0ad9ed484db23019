import { getResults } from '@/features/identification/model';

import { loadCatalog } from '../../../../bench/support/load-catalog';
import { getSessionSafety } from './session-safety';

const catalog = loadCatalog('lite');

function createOutcome(answers: Record<string, string>) {
  const { candidates } = getResults(catalog, answers);
  const topResults = candidates.map(({ species, score }) => ({ speciesId: species.id, score }));
  return { answers, topResults };
}

test('shows the edible badge where Results showed it', () => {
  const outcome = createOutcome({ hymenophore: 'pores', 'pore-color': 'white' });

  expect(getSessionSafety(catalog, outcome).isEdibleBadgeHidden).toBe(false);
});

test('hides the edible badge while the hymenophore is unknown', () => {
  const outcome = createOutcome({ 'pore-color': 'white' });

  expect(getSessionSafety(catalog, outcome).isEdibleBadgeHidden).toBe(true);
});

test('hides the edible badge when the installed content ranks the answers differently', () => {
  const outcome = {
    answers: { hymenophore: 'pores', 'pore-color': 'white' },
    topResults: [{ speciesId: 'boletus-edulis', score: 0.5 }]
  };

  expect(getSessionSafety(catalog, outcome).isEdibleBadgeHidden).toBe(true);
});

test('names a toxic species that the answers do not rule out', () => {
  const outcome = createOutcome({ hymenophore: 'pores', 'pore-color': 'red' });

  const { notRuledOut } = getSessionSafety(catalog, outcome);

  expect(notRuledOut.map(({ id }) => id)).toContain('rubroboletus-satanas');
});
