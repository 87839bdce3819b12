const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${folder.replace('*', '$1')}`,
  ]),
);

const shared = { roots: ['<rootDir>/app', '<rootDir>/test'], moduleNameMapper };
const RULES = '<rootDir>/app/(Planner|Ics)/';

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.{ts,tsx}'],
  // As Metro does, take the sheet's source, so that Babel turns its callbacks into worklets.
  moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@gorhom|@shopify/flash-list|@exodus|'),
  ),
  testPathIgnorePatterns: [RULES],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/app/{Planner,Ics}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!@exodus)'],
    },
    phone('android'),
    phone('ios'),
  ],
};
