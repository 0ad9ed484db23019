import { screen, within } from '@testing-library/react-native';

import { answerQuestions, getCandidateIds } from '../support/identify-actions';
import { pressByTestId, renderApp } from '../support/render-app';

// What a forager sees on a typical specimen; every other question gets "Don't know".
const GILLED = {
  hymenophore: 'gills',
  'stipe-position': 'central',
  substrate: 'soil',
  clustering: 'single',
  latex: 'none',
  'flesh-color': 'white',
  'flesh-color-change': 'none',
  'flesh-texture': 'fleshy',
  'gill-color': 'white',
  'gill-attachment': 'free',
  'gill-spacing': 'crowded',
  'stipe-ring': 'present',
  'stipe-width': 'over-10',
  'cap-margin': 'plain'
};

const DEATH_CAP = {
  ...GILLED,
  volva: 'sac',
  'cap-color': 'olive',
  'cap-surface': 'fibrous',
  'cap-shape': 'convex',
  'cap-diameter': '6-to-12',
  'stipe-color': 'white',
  'stipe-surface': 'banded',
  'host-tree': 'oak'
};

const SPECIMENS = {
  'amanita-phalloides': DEATH_CAP,
  'cantharellus-cibarius': {
    hymenophore: 'ridges',
    'growth-form': 'cap-and-stem',
    'stipe-position': 'central',
    'cap-color': 'yellow',
    'cap-surface': 'dry',
    'cap-diameter': '6-to-12',
    'flesh-color': 'white',
    'flesh-texture': 'fleshy',
    substrate: 'soil',
    'host-tree': 'pine'
  },
  'macrolepiota-procera': {
    ...GILLED,
    volva: 'none',
    'cap-color': 'light-brown',
    'cap-surface': 'scaly',
    'cap-shape': 'umbonate',
    'cap-diameter': 'over-12',
    'stipe-color': 'brown',
    'stipe-surface': 'banded',
    'stipe-interior': 'hollow',
    'host-tree': 'grassland'
  },
  'morchella-esculenta': {
    hymenophore: 'pitted',
    'growth-form': 'lobed-head',
    'head-pattern': 'honeycomb',
    'head-attachment': 'lower-edge',
    'cap-color': 'yellow',
    'cap-diameter': '6-to-12',
    'flesh-color': 'white',
    substrate: 'soil',
    'host-tree': 'other-broadleaf'
  },
  'fomitopsis-betulina': {
    hymenophore: 'pores',
    'stipe-position': 'lateral-or-absent',
    substrate: 'wood',
    'host-tree': 'birch',
    'woodland-type': 'broadleaf',
    'cap-color': 'light-brown',
    'cap-surface': 'dry',
    'cap-diameter': 'over-12',
    'pore-color': 'white',
    'pore-size': 'fine',
    'pore-bruising': 'none',
    'flesh-color': 'white',
    'flesh-color-change': 'none',
    clustering: 'single'
  }
};

async function identifySpecimen(answers: Record<string, string | undefined>) {
  await renderApp({ edition: 'full' });
  await answerQuestions((criterionId) => answers[criterionId]);
  await pressByTestId('show-results');
}

test.each([
  ['amanita-phalloides', 0],
  ['cantharellus-cibarius', 0],
  // A typical parasol also fits Macrolepiota mastoidea, which precedes it alphabetically.
  ['macrolepiota-procera', 1],
  ['morchella-esculenta', 0],
  ['fomitopsis-betulina', 0]
])('%s scores 100%% at index %i of Results', async (speciesId, expectedIndex) => {
  await identifySpecimen(SPECIMENS[speciesId]);

  expect(getCandidateIds()[expectedIndex]).toBe(speciesId);
  expect(within(screen.getByTestId(`candidate-${speciesId}`)).getByText('100%')).toBeOnTheScreen();
});

test.each([
  ['"Don’t know" for the stem base', { volva: undefined }],
  ['a cut stem and a fallen ring', { volva: 'not-dug-up', 'stipe-ring': 'absent' }]
])('a death cap with %s is not ruled out', async (_title, changes) => {
  await identifySpecimen({ ...DEATH_CAP, ...changes });

  const notRuledOut = within(screen.getByTestId('not-ruled-out'));
  expect(notRuledOut.getByTestId('not-ruled-out-amanita-phalloides')).toBeOnTheScreen();
});
