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

module.exports = { projects: [logicProject] };
