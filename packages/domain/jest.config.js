module.exports = {
  testEnvironment: '<rootDir>/test/support/zone-environment.js',
  testTimeout: 60_000,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};
