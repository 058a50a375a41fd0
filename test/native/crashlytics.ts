// Stands in for Firebase's native modules only. Import it before the app.
import { TurboModuleRegistry } from 'react-native';

const METHODS = [
  'recordErrorPromise',
  'crashWithStackPromise',
  'log',
  'logPromise',
  'setAttribute',
  'setAttributes',
  'setUserId',
];

export const crashlytics = Object.fromEntries(METHODS.map((name) => [name, jest.fn(async () => null)]));

export const firebaseBuild = { linked: true, collecting: true };

/** Everything that has crossed to the native side, as text. */
export const everythingSent = () => JSON.stringify(METHODS.map((name) => crashlytics[name].mock.calls));

const MODULES = {
  NativeRNFBTurboApp: {
    getConstants: () => ({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
    }),
    addListener() {},
    removeListeners() {},
  },
  NativeRNFBTurboUtils: { getConstants: () => ({}) },
  NativeRNFBTurboCrashlytics: {
    ...crashlytics,
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: firebaseBuild.collecting,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
  },
};

export function installFirebase(registry = TurboModuleRegistry) {
  const get = registry.get;
  jest
    .spyOn(registry, 'get')
    .mockImplementation((name) => (firebaseBuild.linked && MODULES[name]) || get(name));
}
