const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@?firebase',
  '@tabler',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['src', 'test/components'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/components/setup.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' },
  transform: Object.fromEntries(
    ['\\.[jt]sx?$', '\\.mjs$'].map((files) => [
      files,
      [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    ]),
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 90_000 };
