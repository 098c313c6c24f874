// Far from the campus zone, so that a date computed in the phone's zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@formatjs',
];

function buildProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['app', 'components', 'core', 'domains', 'testing', 'tokens'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': require.resolve('axios'),
      '^sql.js$': require.resolve('sql.js'),
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 120_000 };
