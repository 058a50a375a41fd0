import { crashlytics, everythingSent, firebaseBuild, installFirebase } from '@/test/native/crashlytics';

const LABEL = 'Ingredients: sugar, whey';
const PHOTO = 'file:///data/photos/kitchen.jpg';
const PRIVATE = /sugar|whey|kitchen|photos/;

const reactNativeHandler = jest.fn();
let rejectionTracker;

/** Loads the reporter as a new launch would. */
function launch(build = {}) {
  Object.assign(firebaseBuild, { linked: true, collecting: true }, build);
  jest.resetModules();
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  globalThis.HermesInternal = { enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker) };
  installFirebase(jest.requireActual('react-native').TurboModuleRegistry);
  return jest.requireActual('.').reportError;
}

const settle = () => new Promise((resolve) => setTimeout(resolve, 20));
const reports = () => crashlytics.recordErrorPromise.mock.calls.map(([report]) => report);

const THROWN = {
  'its message': () => new Error(`Cannot read ${PHOTO}: ${LABEL}`),
  'lines that look like frames': () =>
    new Error(`Bad text\n    at whey (${PHOTO}:1:2)\n    at sugar (kitchen.js:3:4)`),
  'its name, cause and fields': () =>
    Object.assign(new Error('Failed', { cause: new Error(LABEL) }), { name: LABEL, uri: PHOTO }),
  'a message that was later replaced': () => {
    const error = new Error(`${LABEL}\n${PHOTO}\n    at whey (${PHOTO}:1:2)`);
    return Object.assign(error, { stack: error.stack, message: 'Failed' });
  },
  'a thrown string': () => `${LABEL} ${PHOTO}`,
  'a thrown object': () => ({ message: LABEL, stack: PHOTO, toString: () => LABEL }),
};

test.each(Object.entries(THROWN))(
  'label text and a photo path in %s never reach Crashlytics',
  async (_, make) => {
    launch()('recognition_failed', make());
    await settle();
    await ErrorUtils.getGlobalHandler()(make(), true);
    rejectionTracker.onUnhandled(1, make());
    await settle();

    expect(reports().map(({ message }) => message)).toEqual([
      'recognition_failed',
      'uncaught_error',
      'unhandled_rejection',
    ]);
    expect(everythingSent()).not.toMatch(PRIVATE);
    // React Native turns this one into a native crash, which Crashlytics reports too.
    const [[passedOn, isFatal]] = reactNativeHandler.mock.calls;
    expect(JSON.stringify(passedOn, Object.getOwnPropertyNames(passedOn))).not.toMatch(PRIVATE);
    expect(isFatal).toBe(true);
  },
);

test("a report keeps the positions of Hermes's frames", async () => {
  const stack = [
    `TypeError: ${LABEL}`,
    '    at matchItem (address at index.android.bundle:1:48211)',
    '    at map (native)',
    '    at ?anon_0_ (address at /var/containers/1F2E/Vegan Scanner.app/main.jsbundle:1:907)',
  ].join('\n');
  launch()('matching_failed', Object.assign(new TypeError(LABEL), { stack }));
  await settle();
  expect(reports()[0].frames.slice(1)).toMatchObject([
    { fn: 'matchItem', file: 'index.android.bundle:1:48211' },
    { fn: '?anon_0_', file: 'main.jsbundle:1:907' },
  ]);
});

test('a failing reporter is never visible', async () => {
  const reportError = launch();
  crashlytics.recordErrorPromise.mockRejectedValueOnce(new Error('Unreachable'));
  const unreadable = Object.defineProperty(new Error(), 'stack', { get: () => JSON.parse('{') });
  reportError('matching_failed', new Error());
  reportError('matching_failed', unreadable);
  await settle();
  expect(reports()).toHaveLength(1);
  expect(reactNativeHandler).not.toHaveBeenCalled();
});

test.each([{ linked: false }, { collecting: false }])(
  'reporting is off in a build with %o',
  async (build) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const error = new Error(LABEL);
    launch(build)('matching_failed', error);
    await ErrorUtils.getGlobalHandler()(error, true);
    await settle();
    expect(reports()).toEqual([]);
    expect(warn).toHaveBeenCalledWith('matching_failed', error);
    expect(reactNativeHandler).toHaveBeenCalledWith(error, true);
  },
);
