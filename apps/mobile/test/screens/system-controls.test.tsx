// The parts of the screens that the phone itself draws or drives.
import { Platform } from 'react-native';

import { field, fill, launch, pick, press, records, screen, wait } from '../support/app';
import { pressSystemBack, setPhoneZone } from '../support/device-events';
import { files, pickers } from '../support/doubles';
import { doseReminders } from '../support/reminders';
import { lacks, launchWithRoutine, open, sees } from '../support/routine';

const onAndroid = Platform.OS === 'android';

/** What the system's picker opens on. */
async function shownIn(label: string) {
  if (!onAndroid) return pickers.shownBy(screen.getByLabelText(label).props);
  await press(`${label},`);
  const shown = pickers.shownBy(pickers.dialog.props);
  pickers.dialog.cancel();
  await wait();
  return shown;
}

describe('the pickers', () => {
  it('show and save the time chosen, in a zone that has changed its rules', async () => {
    setPhoneZone('America/Vancouver');
    await launchWithRoutine({ schedule: { times: ['20:00'] } });
    pickers.zoneRulesDiffer = -60;
    await open(`/schedules/${records().schedules[0].id}`);
    expect(await shownIn('Time 1')).toMatch(/T20:00$/);
    await pick('Time 1', '08:00');
    await press('Save');
    expect(records().schedules[0].times).toEqual(['08:00']);
    expect(doseReminders()[0]).toBe('2027-01-05 08:00');
  });

  it.each([
    ['Pacific/Kiritimati', '2027-01-01T10:15:00.000Z'],
    ['Pacific/Pago_Pago', '2027-01-02T11:15:00.000Z'],
  ])('keep the day in %s', async (zone, at) => {
    setPhoneZone(zone);
    await launch();
    await open('/symptoms/new');
    await fill('Symptom name', 'Headache');
    expect(await shownIn('Date')).toMatch(/^2027-01-04/);
    await pick('Date', '2027-01-02');
    await pick('Time', '00:15');
    await press('Save');
    expect(records().symptoms).toMatchObject([{ at }]);
  });
});

it('gives the severity slider a name and a value that a screen reader can say', async () => {
  await launch();
  await open('/symptoms/new');
  const slider = screen.getByLabelText('Severity');
  expect(slider.props).toMatchObject({
    accessibilityLabel: 'Severity',
    accessibilityValue: { min: 0, max: 10, now: 5, text: '5 of 10' },
  });
});

describe('cancelling', () => {
  beforeEach(async () => {
    await launchWithRoutine();
    await press('Settings');
  });

  it('the share sheet shows no error, claims no saved copy, and lets the user try again', async () => {
    files.cancelsShare = true;
    await press('Export');
    expect(files.shared).toEqual([]);
    lacks(/could not|saved|Working/i);
    files.cancelsShare = false;
    await press('Export');
    expect(files.shared).toHaveLength(1);
  });

  it('the file picker changes nothing and shows nothing', async () => {
    const before = records();
    await press('Import');
    lacks(/Nothing was imported|Working|Replace/);
    expect(records()).toBe(before);
  });
});

if (onAndroid) {
  it("leaves a form unchanged when the picker's dialog is cancelled", async () => {
    await launch();
    await open('/symptoms/new');
    await press('Time,');
    expect(pickers.dialog.props.is24Hour).toBe(true);
    pickers.dialog.cancel();
    await press('Back');
    expect(screen).toHavePathname('/');
  });

  describe("Android's back button", () => {
    const QUESTION = /^Discard/;

    it('closes a sheet, and leaves the page under it', async () => {
      await launchWithRoutine();
      await press('Settings');
      await press('Delete all data');
      sees(/^This removes every/);
      await pressSystemBack();
      lacks(/^This removes every/);
      expect(screen).toHavePathname('/settings');
      await pressSystemBack();
      expect(screen).toHavePathname('/');
    });

    it('asks before it drops what was typed in a sheet', async () => {
      await launchWithRoutine();
      await press('Taken, Semaglutide');
      await fill('Amount', '0.3');
      await pressSystemBack();
      sees(QUESTION);
      await pressSystemBack();
      expect(field('Amount').props.value).toBe('0.3');
      await pressSystemBack();
      await press('Discard');
      expect(records().doses).toEqual([]);
      expect(screen.queryByLabelText(/^Amount/)).toBeNull();
    });

    it('asks before it leaves an edited form', async () => {
      await launch();
      await press('Add treatment');
      await fill('Name', 'Metformin');
      await pressSystemBack();
      await press('Keep editing');
      expect(field('Name').props.value).toBe('Metformin');
      await pressSystemBack();
      await press('Discard');
      expect(screen).toHavePathname('/');
      expect(records().treatments).toEqual([]);
    });
  });
}
