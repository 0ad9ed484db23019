const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs',
  '@badrap/valita'
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,tools,test,plugins,bench}/**/*.test.ts'],
  moduleNameMapper,
  setupFiles: ['<rootDir>/test/setup/seed-property-tests.ts']
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  moduleNameMapper,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/mock-native-modules.ts'],
  transform: {
    // Replaces the preset's entry, so that the tests run React Compiler's output, as the app does.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } }
    ],
    '\\.mjs$': 'babel-jest',
    '\\.(db|webp)$': 'jest-expo/src/preset/assetFileTransformer.js'
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/'
  ]
}));

module.exports = {
  projects: [nodeProject, ...platformProjects],
  // The first render of the whole navigator compiles it, which takes a minute on a cold cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB'
};
