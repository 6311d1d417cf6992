// A zone with daylight saving time, so that date tests mean the same on every machine.
process.env.TZ = 'Europe/London';

const untranspiledPackages = [
  '(@)?react-native',
  '(@)?expo',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
  'fast-check',
  'pure-rand',
  'p-limit',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first render of the route tree transpiles the whole app when the cache is cold.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    // Screens and native adapters differ by platform; plain logic runs once.
    createProject('android', ['**/*.test.tsx', '**/src/native/**/*.test.ts', '!**/*.ios.test.ts']),
  ],
};
