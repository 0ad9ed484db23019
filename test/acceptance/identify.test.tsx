import { screen, within } from '@testing-library/react-native';

import {
  answerQuestions,
  findShownCriterionId,
  getCandidateIds,
  pressAnswer,
  showResultsFor
} from '../support/identify-actions';
import { pressByTestId, pressByText, renderApp } from '../support/render-app';

const BITTER_BOLETE_ANSWERS = {
  hymenophore: 'pores',
  'pore-color': 'pink',
  'stipe-ornament': 'reticulum'
};
const PARASITIC_BOLETE_ANSWERS = {
  hymenophore: 'pores',
  substrate: 'fungus',
  'pore-color': 'yellow'
};

const getCandidate = (speciesId: string) => within(screen.getByTestId(`candidate-${speciesId}`));

test('spec check 2: three matching answers rank the species first at 100%', async () => {
  await renderApp();

  await showResultsFor(PARASITIC_BOLETE_ANSWERS);

  expect(getCandidateIds()[0]).toBe('pseudoboletus-parasiticus');
  expect(getCandidate('pseudoboletus-parasiticus').getByText('100%')).toBeOnTheScreen();
});

test('spec check 3: "Don’t know" throughout lists species alphabetically at 0%', async () => {
  const { content } = await renderApp();

  await answerQuestions(() => undefined);
  await pressByTestId('show-results');

  const shownIds = getCandidateIds();
  const alphabeticalIds = content.species.map(({ id }) => id).sort();
  expect(shownIds).toEqual(alphabeticalIds.slice(0, shownIds.length));
  expect(screen.getAllByText('0%')).toHaveLength(shownIds.length);
});

test('spec check 4: one wrong hard answer and three right ones score 87.5%', async () => {
  await renderApp();

  await showResultsFor({ ...BITTER_BOLETE_ANSWERS, 'cap-color': 'purple' });

  expect(getCandidate('tylopilus-felleus').getByText('87.5%')).toBeOnTheScreen();
});

test('Results carries the warning, which leads to the emergency number', async () => {
  await renderApp();
  await showResultsFor(BITTER_BOLETE_ANSWERS);

  await pressByText(/never a guarantee of edibility/);

  expect(await screen.findByText('Call 112')).toBeOnTheScreen();
});

test('gills in the lite edition show the out-of-scope screen and no ranking', async () => {
  await renderApp({ edition: 'lite' });

  await pressAnswer('hymenophore', 'gills');

  expect(await screen.findByText('Deadly species look like this')).toBeOnTheScreen();
  expect(screen.queryByTestId(/^candidate-/)).toBeNull();
});

test('a skipped first question shows the warning about gills and no edible badge', async () => {
  await renderApp();

  await showResultsFor({ 'stipe-ornament': 'scabers', 'cap-color': 'orange' });

  expect(screen.getByText('First, look under the cap')).toBeOnTheScreen();
  expect(screen.queryByTestId('edibility-badge-edible')).toBeNull();
});

test('Back shows the previous question with its answer selected', async () => {
  await renderApp();
  await pressAnswer('hymenophore', 'pores');

  await pressByTestId('previous-question');

  expect(screen.getByTestId('answer-pores')).toBeChecked();
});

test('an identification in progress survives a restart', async () => {
  const { restartApp } = await renderApp();
  await pressAnswer('hymenophore', 'pores');

  await restartApp();

  expect(screen.getByText('Question 2')).toBeOnTheScreen();
});

test('"Next mushroom" clears the answers after saving', async () => {
  await renderApp();
  await showResultsFor(BITTER_BOLETE_ANSWERS);
  await pressByTestId('save-identification');

  await pressByTestId('next-mushroom');

  await screen.findByText('Question 1');
  expect(findShownCriterionId()).toBe('hymenophore');
});

test('the first-launch notice is not shown again once accepted', async () => {
  const { restartApp } = await renderApp({ preferences: { hasSeenSafetyNotice: false } });
  await pressByText('I understand');

  await restartApp();

  expect(screen.getByTestId('questions-screen')).toBeOnTheScreen();
});
