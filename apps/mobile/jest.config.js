const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/test/support/phone.js'],
  // The app's own code goes through the React Compiler, as it does in the builds.
  transform: {
    '[/\\\\]mobile[/\\\\](app|src)[/\\\\].+\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(\\.pnpm|(jest-)?react-native|@react-native|expo|@expo|standard-navigation))',
  ],
});

module.exports = { testTimeout: 120_000, projects: [project('ios'), project('android')] };
