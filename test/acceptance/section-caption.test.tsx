import { screen } from '@testing-library/react-native';

import { openSpeciesSheet } from '../support/encyclopedia-actions';
import { renderApp } from '../support/render-app';

test.each([
  ['Boletus edulis', 'boletus-edulis', 'Freshly cut on the left, some minutes later on the right'],
  ['Fistulina hepatica', 'fistulina-hepatica', 'Cut in half'],
  // In the order Boletales, but not a bolete.
  ['Scleroderma citrinum', 'scleroderma-citrinum', 'Cut in half']
])('captions the section of %s by its form', async (sciName, speciesId, expectedCaption) => {
  await renderApp({ edition: 'full' });

  await openSpeciesSheet(sciName);

  const pictures = (await screen.findByTestId('picture-carousel')).props.data;
  expect(pictures.find(({ id }) => id === `${speciesId}-section`).caption).toBe(expectedCaption);
});
