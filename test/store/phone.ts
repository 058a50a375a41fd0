import AsyncStorage from '@react-native-async-storage/async-storage';
import { store } from './simulator';

/** Runs a subscription service as the app does, under Jest's fake timers. */
export function createPhone(createService) {
  let stop;
  const phone = {
    /** The last entitlement that the screens were told of. */
    shown: undefined,
    wait: (ms = 0) => jest.advanceTimersByTimeAsync(ms),
    /** Lets short timers run until the call settles. */
    async settle(call) {
      let settled = false;
      const result = call.finally(() => (settled = true));
      result.catch(() => {});
      await phone.wait();
      for (let second = 0; !settled && second < 30; second++) await phone.wait(1000);
      return settled ? result : 'unsettled';
    },
    quit() {
      stop?.();
      store.killApp();
    },
    async launch() {
      phone.quit();
      phone.service = createService();
      stop = phone.service.subscribe((entitlement) => (phone.shown = entitlement));
      await phone.wait();
    },
    async reinstall() {
      phone.quit();
      await AsyncStorage.clear();
      await phone.launch();
    },
    /** Moves the clock without running timers, as while the app is in the background. */
    pass: (ms) => jest.setSystemTime(Date.now() + ms),
    setClock(ms) {
      store.clockSkew += ms;
      phone.pass(ms);
    },
    buy: (plan) => phone.settle(phone.service.purchase(plan)),
    restore: () => phone.settle(phone.service.restore()),
    read: () => phone.settle(phone.service.getEntitlement()),
    plans: () => phone.settle(phone.service.getPlans()),
  };
  return phone;
}

/** A phone that is freshly installed and launched for each test. */
export function phoneForEachTest(createService) {
  const phone = createPhone(createService);
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
    // A phone's uptime keeps true time whatever its clock is set to.
    performance.now = () => store.now();
    await phone.reinstall();
  });
  afterEach(() => {
    phone.quit();
    jest.useRealTimers();
  });
  return phone;
}
