import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { pressByTestId } from './render-app';

/** Waits out the double-tap guard of the answer grid, then presses an answer. */
export async function pressAnswer(criterionId: string, answerId: string) {
  const getGrid = () => screen.getAllByTestId(`question-${criterionId}`).at(-1);
  await waitFor(() => expect(getGrid()).not.toHaveStyle({ pointerEvents: 'none' }));
  await act(async () => fireEvent.press(within(getGrid()).getByTestId(`answer-${answerId}`)));
}

/** Answers through the list of all questions, then opens Results. */
export async function showResultsFor(answers: Record<string, string>) {
  await pressByTestId('all-criteria');
  for (const [criterionId, answerId] of Object.entries(answers)) {
    await pressByTestId(`criterion-${criterionId}`);
    await pressAnswer(criterionId, answerId);
  }
  await pressByTestId('criteria-results');
}

export function findShownCriterionId(): string | undefined {
  return screen.queryByTestId(/^question-/)?.props.testID.replace('question-', '');
}

/** Answers the app's own questions, with "Don't know" where `getAnswerId` returns undefined. */
export async function answerQuestions(getAnswerId: (criterionId: string) => string | undefined) {
  for (let id = findShownCriterionId(); id !== undefined; id = findShownCriterionId()) {
    if (screen.queryByTestId('clear-candidate')) return;
    const answerId = getAnswerId(id);
    await (answerId ? pressAnswer(id, answerId) : pressByTestId('dont-know'));
  }
}

export function getCandidateIds(): string[] {
  return screen
    .getAllByTestId(/^candidate-/)
    .map(({ props }) => props.testID.replace('candidate-', ''));
}
