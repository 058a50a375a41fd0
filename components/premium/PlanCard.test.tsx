import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createSettingsStore } from '@/services/settings';
import { wait } from '@/test/app';
import { press } from '@/test/scanning';
import { store } from '@/test/store/simulator';
import { PlanCard } from './PlanCard';

const isIos = Platform.OS === 'ios';

async function showCard() {
  await createSettingsStore().update({ onboardingDone: true });
  renderRouter({ _layout: jest.requireActual('@/app/_layout'), index: PlanCard });
  await wait();
  await wait();
}

test('a free user restores, and sees the plan, its source and what comes next', async () => {
  await showCard();
  expect(screen.getByText('5 scans a day and your 10 newest results')).toBeOnTheScreen();
  store.boughtEarlier('yearly');
  await press(/Restore/);
  expect(screen.getByText('Premium · Yearly')).toBeOnTheScreen();
  expect(screen.getByText(`Restored from ${isIos ? 'the App Store' : 'Google Play'}`)).toBeOnTheScreen();
  expect(screen.getByText(isIos ? /^Renews on .*\d{4}/ : 'Renews automatically')).toBeOnTheScreen();
  expect(screen.getByText('Change plan')).toBeOnTheScreen();
});

test('a cancelled subscription says that it ends', async () => {
  store.boughtEarlier('monthly');
  store.turnOffRenewal();
  await showCard();
  expect(screen.getByText(isIos ? /^Ends on / : /^Ends when/)).toBeOnTheScreen();
});

test('a failed payment is explained, with no offer of a second subscription', async () => {
  store.boughtEarlier('monthly');
  store.missPayment('hold');
  await showCard();
  expect(screen.getByText('Your subscription is on hold')).toBeOnTheScreen();
  expect(screen.queryByText('Get Premium')).toBeNull();
});
