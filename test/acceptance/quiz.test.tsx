import { screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { pressByTestId, renderApp } from '../support/render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn()
}));

function findShownItem(content) {
  const { testID } = screen.getByTestId(/^clue-/).props;
  return content.quizItems.find(({ id }) => testID === `clue-${id}`);
}

async function startLevelOne() {
  await pressByTestId('tab-Quiz');
  await pressByTestId('quiz-level-1');
}

async function playRound(content, score: number) {
  for (let index = 0; index < 10; index++) {
    const item = findShownItem(content);
    await pressByTestId(`choice-${index < score ? item.correctSpeciesId : item.distractorIds[0]}`);
    await pressByTestId('next-quiz-question');
  }
  await screen.findByText(`${score} out of 10`);
}

const findLevelCard = async (level: number) =>
  within(await screen.findByTestId(`quiz-level-${level}`));

test('spec check 10: 7/10 unlocks level 2, and a later 6 keeps the best score', async () => {
  const { content, restartApp } = await renderApp();
  await startLevelOne();

  await playRound(content, 7);
  await pressByTestId('replay-level');
  await playRound(content, 6);
  await restartApp();
  await pressByTestId('tab-Quiz');

  expect((await findLevelCard(1)).getByText('Best: 7/10')).toBeOnTheScreen();
  expect((await findLevelCard(2)).getByText('Play')).toBeOnTheScreen();
});

test('6/10 leaves level 2 locked', async () => {
  const { content } = await renderApp();
  await startLevelOne();

  await playRound(content, 6);
  await pressByTestId('back-button');

  expect((await findLevelCard(2)).getByText('Needs 7/10 at level 1')).toBeOnTheScreen();
});

test('a wrong choice gives error haptics', async () => {
  const { content } = await renderApp();
  await startLevelOne();

  await pressByTestId(`choice-${findShownItem(content).distractorIds[0]}`);

  expect(notificationAsync).toHaveBeenLastCalledWith('error');
});

test('a wrong choice shows the separating feature', async () => {
  const { content } = await renderApp();
  await startLevelOne();

  await pressByTestId(`choice-${findShownItem(content).distractorIds[0]}`);

  expect(screen.getByText(/The clue: /)).toBeOnTheScreen();
});

test('leaving a round asks first', async () => {
  await renderApp();
  await startLevelOne();

  await pressByTestId('back-button');

  expect(await screen.findByText('Leave this round?')).toBeOnTheScreen();
});
