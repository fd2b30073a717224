import {
  addSupply,
  addTreatment,
  recordOccurrence,
  saveSchedule,
  type Command,
  type ScheduleDraft,
} from '@treatment-log/domain';
import { router, type Href } from 'expo-router';
import { act, within } from 'expo-router/testing-library';

import { dispatch } from '@/store/records-store';

import { fill, launch, press, records, screen, wait } from './app';

export const SAVE_FAILED = /^Could not save, so nothing was changed/;
export const TAKEN = { status: 'taken', amount: 0.25, unit: 'mg', site: null, note: '' } as const;

export async function given(command: Command) {
  await act(async () => expect(await dispatch(command)).toMatchObject({ ok: true }));
  await wait();
}

interface Routine {
  schedule?: Partial<ScheduleDraft>;
  quantity?: number;
  lowThreshold?: number;
}

/** Semaglutide, 0.25 mg daily at 08:00 from Monday 4 January 2027, using one pen of 10 a dose. */
export async function addRoutine(run, { schedule, quantity = 10, lowThreshold = 0 }: Routine = {}) {
  await run(
    addTreatment({
      name: 'Semaglutide',
      form: 'injection',
      unit: 'mg',
      concentration: null,
      concentrationUnit: null,
      notes: '',
      asNeeded: false,
    }),
  );
  const treatmentId = records().treatments[0].id;
  const supply = {
    name: 'Pens',
    unit: 'pens',
    lowThreshold,
    perDoseUse: 1,
    perAmount: null,
    openedOn: null,
    useWithinDays: null,
  };
  await run(addSupply(treatmentId, supply, quantity));
  await run(
    saveSchedule(null, {
      treatmentId,
      amount: 0.25,
      unit: 'mg',
      pattern: 'daily',
      weekdays: [],
      intervalDays: null,
      intervalMonths: null,
      cycle: null,
      amountAt: {},
      steps: [],
      times: ['08:00'],
      startDate: '2027-01-04',
      endDate: null,
      reminders: true,
      ...schedule,
    }),
  );
}

export async function launchWithRoutine(options: Routine & Parameters<typeof launch>[0] = {}) {
  await launch(options);
  await addRoutine(given, options);
}

export const takeCommand = (time = '08:00') =>
  recordOccurrence({ scheduleId: records().schedules[0].id, date: '2027-01-04', time }, TAKEN);

export const stock = () => records().supplies[0].quantity;

export async function open(href: Href) {
  act(() => router.navigate(href));
  await wait();
}

export async function backToToday() {
  act(() => router.dismissTo('/'));
  await wait();
}

export const openTreatment = () => open(`/treatments/${records().treatments[0].id}`);

/** Sets the clock of the open app to a local time. */
export async function moveClockTo(at: string) {
  jest.setSystemTime(new Date(at));
  await wait(1000);
}

/** The words of each of Today's rows. */
export const rows = () =>
  screen.queryAllByTestId('occurrence').map((row) =>
    within(row)
      .getAllByText(/\w/)
      .map((text) => text.props.children)
      .join(' | '),
  );

export function expectRows(...patterns: RegExp[]) {
  expect(rows()).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

export const sees = (text: string | RegExp) => expect(screen.queryAllByText(text)).not.toEqual([]);

export const lacks = (text: string | RegExp) => expect(screen.queryAllByText(text)).toHaveLength(0);

export async function take(time = '08:00') {
  await press(`Taken, Semaglutide, ${time}`);
  await press('Save');
}

export async function deleteTakenDose() {
  await press(/^Semaglutide, .*Taken/);
  await press('Delete');
  await press('Delete');
}

/** From Settings. */
export async function deleteAllData() {
  await press('Delete all data');
  await fill('Type DELETE', 'DELETE');
  await press('Delete all data');
}
