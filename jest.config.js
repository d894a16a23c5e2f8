const untransformedPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@dr.pogodin',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${untransformedPackages.join('|')})/)`,
    ],
  };
}

// Components and screens run on both platforms; platform-independent tests run once.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('android', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('ios', ['**/*.test.tsx']),
  ],
};
