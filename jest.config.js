/** Packages that ship untranspiled code, beside those that jest-expo lists. */
const UNTRANSPILED_PACKAGES = ['@gorhom', '@noble'];

function defineProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [packagePattern, ...otherPatterns] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    moduleNameMapper: {
      '\\.(pmtiles|wasm|gz)$': '<rootDir>/test/screens/asset-reference.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  maxWorkers: '100%',
  testTimeout: 300_000,
};
