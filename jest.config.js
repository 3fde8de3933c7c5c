const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
];

module.exports = {
  // With a cold cache, the first screen test transforms every route module.
  testTimeout: 180_000,
  // Each screen test file loads the whole app, so a worker's heap grows until it is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
