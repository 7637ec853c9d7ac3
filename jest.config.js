const path = require('node:path')

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@contracts/(.*)$': '<rootDir>/contracts/$1',
  '^@modules/(.*)$': '<rootDir>/modules/$1',
}

// dev/package.json makes dev/ an Expo project root; it is not a package.
const modulePathIgnorePatterns = ['<rootDir>/dev/package.json']

const UNCOMPILED_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', '@kingstinct', 'lucide-react-native', 'standard-navigation']

function createPlatformProject(platform) {
  const { transform } = require(path.join('jest-expo', platform, 'jest-preset'))
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,components,services}/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-modules.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns,
  }
}

module.exports = {
  // With a cold cache, the first test of a run compiles every route.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{api,build,bundle,contracts,dev,domain,lib,server,stores,theme}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!cookie/|expo/virtual/)'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}
