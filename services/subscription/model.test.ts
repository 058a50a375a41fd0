import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { returnToForeground } from '@/test/app-state';
import { hasInternet, setConnection } from '@/test/network';
import { phoneForEachTest } from '@/test/store/phone';
import { NO_FAULTS, NO_QUIRKS } from '@/test/store/quirks';
import { DAY, LISTING_DELAY, MINUTE, store } from '@/test/store/simulator';
import { createSubscriptionService } from '.';
import { LISTING_LAG_MS } from './premium-rule';

const phone = phoneForEachTest(createSubscriptionService);
const isIos = Platform.OS === 'ios';
const whenOwn = (states, act) => () => states.includes(store.own()?.state) && act();
/** Only its own records let the app bridge the minutes before a store lists a purchase. */
const onceListed = (act) => () => (phone.pass(LISTING_DELAY), act());
const isLagging = () => store.live().some((held) => held.listedAt > store.now());

async function buy(plan, sheet) {
  store.sheet = sheet;
  const outcome = await phone.buy(plan);
  if (outcome === 'purchased') expect(phone.shown).toMatchObject({ isPremium: true, plan });
  if (outcome === 'unsettled') await phone.launch();
}

const STEPS = {
  ...Object.fromEntries(
    ['monthly', 'yearly'].flatMap((plan) =>
      ['pay', 'cancel', 'refuse', 'defer', 'payThenFail', 'payThenKill'].map((sheet) => [
        `${plan}: ${sheet}`,
        () => buy(plan, sheet),
      ]),
    ),
  ),
  'buy elsewhere': () => store.own() || store.boughtEarlier('monthly'),
  approve: whenOwn(['pending'], () => store.approve()),
  renew: whenOwn(['active', 'grace', 'hold', 'paused'], () => store.renew()),
  'turn off renewal': whenOwn(['active'], () => store.turnOffRenewal()),
  grace: whenOwn(['active'], () => store.missPayment('grace')),
  hold: whenOwn(['active', 'grace'], () => store.missPayment('hold')),
  pause: whenOwn(['active'], () => isIos || store.missPayment('paused')),
  'refund or decline': () => store.own() && store.end(),
  'join family': () => isIos && store.joinFamily(),
  'leave family': () => store.leaveFamily(),
  restore: () => phone.restore(),
  restart: () => phone.launch(),
  reinstall: onceListed(() => phone.reinstall()),
  foreground: returnToForeground,
  offline: () => setConnection('offline'),
  captive: () => setConnection('captive'),
  online: () => setConnection('online'),
  'reads fail': () => (store.faults.readFails = true),
  'acknowledgements fail': () => (store.faults.acknowledgementFails = true),
  'store recovers': () => (store.faults = { ...NO_FAULTS }),
  '2 hours': () => phone.pass(120 * MINUTE),
  '4 days': () => phone.pass(4 * DAY),
  '40 days': () => phone.pass(40 * DAY),
  'clock back': () => phone.setClock(-3 * DAY),
  'clock forward': () => store.clockSkew < DAY && phone.setClock(DAY),
};

/** The library judges an App Store date by the phone's clock, so a wrong clock can blur the last day. */
const isBlurred = () =>
  isIos &&
  store.inForce().some((held) => (held.state === 'grace' ? held.graceEnd : held.expiresAt) <= Date.now());

function expectToMatchStore(entitlement) {
  if (isBlurred()) return;
  const inForce = store.inForce();
  const best = inForce.find((held) => !held.shared) ?? inForce[0];
  const { isPremium, plan, source } = entitlement;
  expect([isPremium, plan, source === 'family']).toEqual([!!best, best?.plan ?? 'none', !!best?.shared]);
}

async function runSequence(quirks, steps) {
  phone.quit();
  store.reset();
  setConnection('online');
  jest.clearAllTimers();
  jest.clearAllMocks();
  store.quirks = quirks;
  await phone.reinstall();
  let compared = 0;

  for (const [step, thenRead] of steps) {
    await STEPS[step]();
    await phone.wait(100);
    expect(store.ownAll().length).toBeLessThanOrEqual(1);
    if (!thenRead) continue;

    phone.pass(1);
    const before = await phone.service.lastEntitlement();
    const after = await phone.read();
    if (!hasInternet() || store.faults.readFails) {
      // On connecting, iOS may deliver a transaction. That is a grant, not a read.
      if (after.checkedAt === before.checkedAt) expect(after).toEqual(before);
      else expect([isIos, hasInternet(), after.isPremium]).toEqual([true, true, true]);
    } else if (after.checkedAt !== before.checkedAt && !isLagging()) {
      expectToMatchStore(after);
      compared += 1;
    }
  }

  store.faults = { ...NO_FAULTS };
  setConnection('online');
  await phone.wait(100);
  phone.pass(LISTING_LAG_MS);
  expectToMatchStore(await phone.read());
  expect(store.unacknowledged()).toEqual([]);
  return compared;
}

it('matches the store, acknowledges everything and never holds two subscriptions in 1,000 random lives', async () => {
  const quirks = fc.record(Object.fromEntries(Object.keys(NO_QUIRKS).map((quirk) => [quirk, fc.boolean()])));
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(STEPS)) },
    { weight: 1, arbitrary: fc.constantFrom('monthly: pay', 'yearly: pay', 'online', 'store recovers') },
  );
  const steps = fc.array(fc.tuple(step, fc.boolean()), { minLength: 4, maxLength: 20, size: 'max' });
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(quirks, steps, async (...life) => void (compared += await runSequence(...life))),
    { seed: 5, numRuns: 1000 },
  );
  expect(compared).toBeGreaterThan(3000);
}, 180_000);
