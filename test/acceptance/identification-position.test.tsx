import { act, screen, waitFor } from '@testing-library/react-native';

import { insertPois } from '@/entities/poi/model';
import { getUserDatabase, schema } from '@/shared/database';

import { FOREST_POSITION } from '../../dev/fakes/fake-location-provider';
import { showResultsFor } from '../support/identify-actions';
import { createServicesWithAccess } from '../support/navigate-actions';
import { pressByTestId, renderApp } from '../support/render-app';

const ANSWERS = { hymenophore: 'pores', 'pore-color': 'pink', 'stipe-ornament': 'reticulum' };
const FIND = {
  ...FOREST_POSITION,
  id: 'find',
  kind: 'find' as const,
  name: 'Pine stump',
  speciesIds: ['tylopilus-felleus'],
  createdAt: 1,
  updatedAt: 1
};

async function openResultsNearFind(services) {
  await getUserDatabase(services).write((orm) => insertPois(orm, [FIND]));
  await renderApp({ services });
  await showResultsFor(ANSWERS);
}

async function expectSession(services, expectedFields) {
  await waitFor(async () => {
    const database = getUserDatabase(services);
    const sessions = await database.read((orm) => orm.select().from(schema.identificationSessions));
    expect(sessions).toMatchObject([expectedFields]);
  });
}

test('an identification is saved without a fix, and gets its position when one arrives', async () => {
  const services = createServicesWithAccess();
  services.locationProvider.position = null;
  await openResultsNearFind(services);

  await pressByTestId('save-identification');
  await screen.findByTestId('next-mushroom');
  await expectSession(services, { lat: null });
  await act(() => services.locationProvider.emitFix(FOREST_POSITION));

  await expectSession(services, { lat: 49.3701, lon: 2.9052, accuracyM: 6 });
});

test('the saved position can be replaced by a marked point', async () => {
  const services = createServicesWithAccess();
  await openResultsNearFind(services);
  await pressByTestId('save-identification');
  await expectSession(services, { lat: 49.3701 });
  await pressByTestId('next-mushroom');
  await pressByTestId('tab-MyData');
  await pressByTestId('session-card');

  await pressByTestId('choose-session-poi');
  await pressByTestId('pick-poi');

  await expectSession(services, { poiId: 'find', lat: null, lon: null });
});

test('Results mentions a candidate that the user marked nearby', async () => {
  await openResultsNearFind(createServicesWithAccess());

  expect(await screen.findByTestId('nearby-finds-hint')).toHaveTextContent(/Pine stump/);
});

test('neither Results nor saving prompts for the permission', async () => {
  const services = createServicesWithAccess('undetermined');
  await openResultsNearFind(services);

  await pressByTestId('save-identification');
  await screen.findByTestId('add-session-position');

  expect(services.locationProvider.access).toBe('undetermined');
  expect(screen.queryByTestId('nearby-finds-hint')).toBeNull();
});
