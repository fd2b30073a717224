// Stands in for the phone's native libraries in every test, so that the app's own `.native` files
// run. Tests inspect and steer the doubles through ./doubles.
jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('./doubles/async-storage').asyncStorageModule,
}));
jest.mock('expo-notifications', () => require('./doubles/expo-notifications').notificationsModule);
jest.mock('expo-file-system', () => require('./doubles/files').fileSystemModule);
jest.mock('expo-sharing', () => require('./doubles/files').sharingModule);
jest.mock('expo-document-picker', () => require('./doubles/files').documentPickerModule);
// Beneath expo-linking, because expo-router's test library replaces any mock of that package.
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('@react-native/jest-preset/jest/mocks/Linking').default,
    ...require('./doubles/system-pages').linkingOverrides,
  },
}));
jest.mock('expo-intent-launcher', () => require('./doubles/system-pages').intentLauncherModule);
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { expo } = require('../../app.json');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: expo } };
});
// Beneath the picker library, so that its own code runs. iOS's picker is a view, which renders as it is.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}Picker`, () => ({
    __esModule: true,
    default: require('./doubles/pickers').dialogModule(name.endsWith('Date') ? 'date' : 'time'),
  }));
}
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm.replace('-', '')).update(text).digest('hex'),
}));

// Hermes lacks it.
delete Intl.PluralRules;

if (process.env.EXPO_OS === 'android') {
  const { systemPages } = require('./doubles/system-pages');
  const { Platform } = require('react-native');
  Object.defineProperty(Platform, 'Version', { get: () => systemPages.androidVersion });
}
