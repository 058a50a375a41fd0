const alias = { '^@/(.*)$': '<rootDir>/$1' };
const PURE_TESTS = ['<rootDir>/{label,dictionary,cli,bench}/**/*.test.ts', '<rootDir>/**/*.node.test.ts'];
const HERMES = '<rootDir>/test/hermes.js';

/** Code with no React Native in it runs once, in plain Node. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: PURE_TESTS,
  setupFilesAfterEnv: [HERMES],
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  moduleNameMapper: alias,
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/{components,context,hooks,i18n,services,test}/**/*.test.{ts,tsx}',
    '!**/*.node.test.ts',
  ],
  setupFilesAfterEnv: [HERMES, '<rootDir>/test/setup.ts', '<rootDir>/test/store/install.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/stylesheet.js',
    // Metro takes the source. In the compiled copy, the worklets plugin cannot find the gesture's callbacks.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
    ...alias,
  },
});

// With a cold cache, the first test of a flow waits for the whole app to compile.
module.exports = { testTimeout: 600_000, projects: [node, phone('ios'), phone('android')] };
