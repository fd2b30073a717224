const mockReload = jest.fn();
jest.mock('expo', () => ({ reloadAppAsync: mockReload }));

const { DateTimeFormat } = Intl;
const OFFSETS = { 'Asia/Tokyo': -540, 'Asia/Kolkata': -330 };
type Zone = keyof typeof OFFSETS;

/** As in Hermes, `Intl` follows the system while `Date` may keep another zone's offset. */
function setZones(system: Zone, date: Zone) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(OFFSETS[date]);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, timeZone: options?.timeZone ?? system }),
    );
}

function start(system: Zone, date: Zone): typeof import('@/device/zone') {
  setZones(system, date);
  mockReload.mockClear();
  jest.resetModules();
  return jest.requireActual('@/device/zone');
}

afterEach(() => jest.restoreAllMocks());

test('follows the system zone, and does not reload while Date does too', async () => {
  const { currentZone, reloadIfZoneIsStale } = start('Asia/Kolkata', 'Asia/Kolkata');
  setZones('Asia/Tokyo', 'Asia/Tokyo');
  await reloadIfZoneIsStale();
  expect(currentZone()).toBe('Asia/Tokyo');
  expect(mockReload).not.toHaveBeenCalled();
});

test('reloads once when Date has kept the old zone', async () => {
  const { reloadIfZoneIsStale } = start('Asia/Kolkata', 'Asia/Kolkata');
  setZones('Asia/Tokyo', 'Asia/Kolkata');
  await reloadIfZoneIsStale();
  await reloadIfZoneIsStale();
  expect(mockReload).toHaveBeenCalledTimes(1);
});

test('does not reload again if the reload did not help', async () => {
  await start('Asia/Tokyo', 'Asia/Kolkata').reloadIfZoneIsStale();
  expect(mockReload).not.toHaveBeenCalled();
});
