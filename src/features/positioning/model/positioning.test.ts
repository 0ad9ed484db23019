import { FakeLocationProvider } from '../../../../dev/fakes/fake-location-provider';
import { acquireBestFix, watchFixes } from '.';

const createPosition = (accuracyM: number, lat = 49.37) => ({ lat, lon: 2.9, accuracyM });

function createServices() {
  const clock = { getTime: () => Date.now() };
  const locationProvider = new FakeLocationProvider(clock);
  Object.assign(locationProvider, { access: 'granted', position: null });
  return { clock, locationProvider };
}

function startAcquisition() {
  const services = createServices();
  const controller = new AbortController();
  const result = acquireBestFix(services, { signal: controller.signal });
  return { provider: services.locationProvider, controller, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('acquireBestFix', () => {
  test('returns the 8 m fix after fixes of 900 m and 60 m', async () => {
    const { provider, result } = startAcquisition();

    for (const accuracyM of [900, 60, 8]) await provider.emitFix(createPosition(accuracyM));

    expect(await result).toMatchObject({ accuracyM: 8 });
  });

  test('returns the best fix on timeout', async () => {
    const { provider, result } = startAcquisition();

    for (const accuracyM of [900, 60, 120]) await provider.emitFix(createPosition(accuracyM));
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toMatchObject({ accuracyM: 60 });
  });

  test('ignores a cached fix, however accurate', async () => {
    const { provider, result } = startAcquisition();

    await provider.emitFix(createPosition(3, 49.1), Date.now() - 5000);
    await provider.emitFix(createPosition(9, 49.2));

    expect(await result).toMatchObject({ lat: 49.2 });
  });

  test('ignores a fix taken after the app was suspended past the timeout', async () => {
    const { provider, result } = startAcquisition();

    await provider.emitFix(createPosition(3), Date.now() + 600_000);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toBeNull();
  });

  test('stops the watch when the signal aborts', async () => {
    const { provider, controller, result } = startAcquisition();

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(await result).toBeNull();
    expect(provider.watchers.size).toBe(0);
  });
});

describe('watchFixes', () => {
  async function watchForTwelveSeconds(accuracyM: number) {
    const { locationProvider } = createServices();
    const stopWatch = watchFixes(locationProvider, 'balanced', () => {});
    for (let fixCount = 0; fixCount < 4; fixCount += 1) {
      await locationProvider.emitFix(createPosition(accuracyM));
      await jest.advanceTimersByTimeAsync(3000);
    }
    return { watchers: locationProvider.watchers, stopWatch };
  }

  test('stays balanced while fixes are within 25 m', async () => {
    const { watchers } = await watchForTwelveSeconds(25);

    expect([...watchers.values()]).toEqual(['balanced']);
  });

  test('moves to high accuracy after 10 s without a fix within 25 m', async () => {
    const { watchers } = await watchForTwelveSeconds(26);

    expect([...watchers.values()]).toEqual(['high']);
  });

  test('stops the escalated watch', async () => {
    const { watchers, stopWatch } = await watchForTwelveSeconds(100);

    stopWatch();
    await jest.advanceTimersByTimeAsync(0);

    expect(watchers.size).toBe(0);
  });
});
