import { act, renderRouter } from 'expo-router/testing-library';
import { createSettingsStore } from '@/services/settings';

// The router's testing library swaps Reanimated for a partial mock. The real one runs under Jest.
jest.dontMock('react-native-reanimated');

/** Lets pending promises and timers run for a while on Jest's clock. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/**
 * Launches the whole app through its router, on fake timers, past onboarding unless `settings` says otherwise.
 * To restart it, unmount it and call this again: the database, the files and the settings stay.
 */
export async function launchApp({ url = '/', settings = {} } = {}) {
  await createSettingsStore().update({ onboardingDone: true, ...settings });
  const app = renderRouter('./app', { initialUrl: url });
  await wait();
  await wait();
  return app;
}
