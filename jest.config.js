// A zone with daylight saving, so that date tests cross a real clock change.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@content/(.*)$': '<rootDir>/content/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  moduleNameMapper,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', platform: 'android', engine: 'hermes' },
      },
    ],
  },
};

// These packages publish JSX, Flow or ES modules, so Jest has to transform them.
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/react-native-skia',
  'nativewind',
  'standard-navigation',
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    // Skia's mock draws with CanvasKit, which this environment loads.
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeModules.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
    moduleNameMapper,
  };
}

module.exports = {
  // With a cold cache, a file's first render compiles every module that it loads lazily.
  testTimeout: 600_000,
  projects: [logicProject, createNativeProject('ios'), createNativeProject('android')],
};
