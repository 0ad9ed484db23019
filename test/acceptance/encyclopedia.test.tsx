import { screen, within } from '@testing-library/react-native';

import { showResultsFor } from '../support/identify-actions';
import { enterText, pressByTestId, pressByText, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function openEncyclopedia(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressByTestId('tab-Encyclopedia');
  return app;
}

async function openCepSheet() {
  await enterText('species-search', 'Boletus edulis');
  await pressByTestId('species-boletus-edulis');
  await screen.findByTestId('common-names-it');
}

function getCardIds(): string[] {
  return within(screen.getByTestId('species-list'))
    .getAllByTestId(/^species-(?!list)/)
    .map(({ props }) => props.testID.replace('species-', ''));
}

function getListedCount(): number {
  return Number(screen.getByText(/^\d+ species$/).props.children.split(' ')[0]);
}

test('spec check 5: "cep" finds the Cep, and one character does not filter', async () => {
  const { content } = await openEncyclopedia();

  await enterText('species-search', 'c');
  expect(getListedCount()).toBe(content.species.length);

  await enterText('species-search', 'cep');
  expect(getCardIds()).toContain('boletus-edulis');
  expect(getListedCount()).toBeLessThan(content.species.length / 2);
});

test('spec check 11: French changes the interface and descriptions, and other names remain', async () => {
  const { content } = await openEncyclopedia();
  const { description } = content.species.find(({ id }) => id === 'boletus-edulis');
  await openCepSheet();
  expect(screen.getByText(description.en)).toBeOnTheScreen();
  await pressByTestId('back-button');

  await pressByTestId('settings-button');
  await pressByTestId('segment-fr');
  await pressByTestId('back-button');
  await openCepSheet();

  expect(screen.getByRole('heading', { name: 'Cèpe de Bordeaux' })).toBeOnTheScreen();
  expect(screen.getByText('Comment le reconnaître')).toBeOnTheScreen();
  expect(screen.getByText(description.fr)).toBeOnTheScreen();
  expect(screen.getByTestId('common-names-it')).toHaveTextContent(/Porcino/);
  expect(screen.getByTestId('common-names-de')).toHaveTextContent(/Steinpilz/);
  expect(screen.getByTestId('common-names-es')).toHaveTextContent(/calabaza/i);
});

test('a misspelled synonym gets a suggestion, whose result shows the synonym', async () => {
  await openEncyclopedia();

  await enterText('species-search', 'Boletus badiuz');
  await pressByText('Boletus badius');

  expect(screen.getByTestId('species-imleria-badia')).toHaveTextContent(/Synonym: Boletus badius/);
});

test('"In season" uses the month of the clock', async () => {
  const clock = { getTime: () => new Date(2027, 1, 15).getTime() };
  await openEncyclopedia({ services: { ...createTestServices(), clock } });
  await enterText('species-search', 'Boletus edulis');

  await pressByTestId('filter-in-season');
  expect(screen.queryByTestId('species-boletus-edulis')).toBeNull();

  clock.getTime = () => new Date(2027, 8, 15).getTime();
  await pressByTestId('filter-all');
  await pressByTestId('filter-in-season');
  expect(screen.getByTestId('species-boletus-edulis')).toBeOnTheScreen();
});

test('the favourites filter lists a species marked on its sheet', async () => {
  await openEncyclopedia();
  await openCepSheet();
  await pressByTestId('favourite-button');
  await pressByTestId('back-button');
  await enterText('species-search', '');

  await pressByTestId('filter-favourites');

  expect(await screen.findByText('1 species')).toBeOnTheScreen();
  expect(getCardIds()).toEqual(['boletus-edulis']);
});

test('Compare opens from a look-alike and replaces a side through the picker', async () => {
  await openEncyclopedia();
  await openCepSheet();
  await pressByTestId('compare-look-alike-tylopilus-felleus');

  await pressByTestId('change-tylopilus-felleus');
  await enterText('species-picker-search', 'Rubroboletus satanas');
  await pressByTestId('pick-rubroboletus-satanas');

  const comparison = within(screen.getByTestId('compare-screen'));
  expect(comparison.getByTestId('compared-rubroboletus-satanas')).toHaveTextContent(/Toxic/);
  expect(comparison.getByTestId('compared-trait-pore-color')).toHaveTextContent(/Red/);
  expect(comparison.getByTestId('safety-warning')).toBeOnTheScreen();
});

test('a sheet says when only an expert can separate a look-alike', async () => {
  const { content } = await openEncyclopedia();
  const species = content.species.find(({ lookAlikes }) =>
    lookAlikes.some(({ isExpertOnly }) => isExpertOnly)
  );
  await enterText('species-search', species.sciName);

  await pressByTestId(`species-${species.id}`);

  const [notice] = await screen.findAllByTestId('expert-only-notice');
  expect(notice).toHaveTextContent(/Only an expert/);
});

test('an unconfirmed identification shows no edible badge on sheets or in Compare', async () => {
  const { content } = await renderApp();
  const { edibilityNote } = content.species.find(({ id }) => id === 'boletus-edulis');
  await showResultsFor({ 'stipe-ornament': 'reticulum', 'pore-color': 'white' });
  const expectUnconfirmed = () => {
    expect(screen.getByTestId('unconfirmed-notice')).toBeOnTheScreen();
    expect(screen.queryByTestId('edibility-badge-edible')).toBeNull();
  };

  await pressByTestId('candidate-boletus-edulis');
  expectUnconfirmed();
  expect(screen.queryByText(edibilityNote.en)).toBeNull();

  await pressByTestId('look-alike-imleria-badia');
  expectUnconfirmed();

  await pressByTestId('compare-look-alike-boletus-edulis');
  expectUnconfirmed();
});
