import {
  DAY_MS,
  changeSettings,
  saveMetric,
  saveSymptom,
  type Command,
  type MetricType,
} from '@treatment-log/domain';
import { router, type Href } from 'expo-router';
import { act, fireEvent } from 'expo-router/testing-library';
import { Polyline } from 'react-native-svg';

import { eraseRecords } from '@/store/erase-records';
import { dispatch } from '@/store/records-store';

import { choose, field, fill, launch, pick, press, records, screen, wait } from '../support/app';

const TOO_FEW = 'Add at least two entries to see a trend';

const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS);

const reading = (type: MetricType, value: number, days = 0) =>
  saveMetric(null, {
    type,
    value,
    systolic: null,
    diastolic: null,
    pulse: null,
    note: '',
    at: daysAgo(days),
  });

async function given(...commands: Command[]) {
  await act(async () => {
    for (const command of commands) expect((await dispatch(command)).ok).toBe(true);
  });
  await wait();
}

async function open(href: Href) {
  act(() => router.navigate(href));
  await wait();
}

async function openMetrics() {
  await press('Log', 'tab');
  await choose('Metrics');
}

async function openEntry(value: string) {
  fireEvent.press(screen.getByText(value));
  await wait();
}

const drawnLines = () =>
  screen.UNSAFE_getAllByType(Polyline).map(({ props }) =>
    String(props.points)
      .split(' ')
      .map((spot) => spot.split(',').map(Number)),
  );

beforeEach(() => launch());

describe('metrics', () => {
  it('refuses a blood pressure of 80/90, and lists 120/80', async () => {
    await openMetrics();
    await press('Add metric');
    await choose('Blood pressure');
    await fill('Systolic', '80');
    await fill('Diastolic', '90');
    await press('Save');
    expect(screen.getByText('Systolic must be higher than diastolic')).toBeOnTheScreen();
    expect(records().metrics).toEqual([]);

    await fill('Systolic', '120');
    await fill('Diastolic', '80');
    await press('Save');
    expect(screen.getByText('120/80 mmHg')).toBeOnTheScreen();
  });

  it('reads 180 lb back as 180, and names the range in pounds', async () => {
    await given(changeSettings({ unitSystem: 'imperial' }));
    await openMetrics();
    await press('Add metric');
    await fill('Weight (lb)', '44');
    await press('Save');
    expect(screen.getByText('Enter a value from 44.1 to 881.8 lb')).toBeOnTheScreen();

    await fill('Weight (lb)', '180');
    await press('Save');
    expect(screen.getByText('180 lb')).toBeOnTheScreen();
    expect(records().metrics[0]?.value).toBeCloseTo(81.6466266, 7);
  });

  it('keeps the stored value and time of untouched fields', async () => {
    await given(reading('weight', 20, 1), changeSettings({ unitSystem: 'imperial' }));
    const at = records().metrics[0]?.at;
    await openMetrics();
    await openEntry('44.09 lb');
    await fill('Note', 'Morning');
    await press('Save');
    expect(records().metrics).toMatchObject([{ value: 20, at, note: 'Morning' }]);
  });

  it('keeps a corrected value through a slip to another type', async () => {
    await given(reading('weight', 90));
    await openMetrics();
    await openEntry('90 kg');
    await fill('Weight', '87');
    await choose('Waist');
    expect(field('Waist')).toHaveDisplayValue('');
    await choose('Weight');
    await press('Save');
    expect(records().metrics).toMatchObject([{ type: 'weight', value: 87 }]);
  });

  it('keeps the stored value when only the kind of measurement is corrected', async () => {
    await given(reading('waist', 92), changeSettings({ unitSystem: 'imperial' }));
    await openMetrics();
    await openEntry('36.22 in');
    await choose('Hip');
    await press('Save');
    expect(records().metrics).toMatchObject([{ type: 'hip', value: 92 }]);
  });

  it('drops a typed weight when the type becomes mood', async () => {
    await open('/metrics/new');
    await fill('Weight', '3');
    await choose('Mood');
    await press('Save');
    expect(records().metrics).toEqual([]);

    await choose('4');
    await press('Save');
    expect(records().metrics).toMatchObject([{ type: 'mood', value: 4 }]);
  });
});

describe('symptoms', () => {
  it('adds one from a recent name, then deletes it and undoes that', async () => {
    await given(saveSymptom(null, { name: 'Nausea', severity: 1, notes: '', at: daysAgo(1) }));
    await press('Log', 'tab');
    await choose('Symptoms');
    await press('Add symptom');
    await press('Nausea', 'checkbox');
    expect(field('Symptom name')).toHaveDisplayValue('Nausea');
    fireEvent(screen.getByLabelText('Severity'), 'valueChange', 9);
    await press('Raise severity');
    await press('Raise severity');
    await press('Lower severity');
    await press('Save');

    await openEntry('9 of 10');
    await press('Delete');
    await press('Delete');
    expect(screen.queryByText('9 of 10')).toBeNull();
    await press('Undo');
    expect(screen.getByText('9 of 10')).toBeOnTheScreen();
  });

  it('keeps an old name in view once it is picked', async () => {
    const names = ['Rash', 'Ache', 'Bloating', 'Chills', 'Dizziness', 'Fatigue', 'Nausea'];
    await given(...names.map((name) => saveSymptom(null, { name, severity: 1, notes: '' })));
    await open('/symptoms/new');
    await fill('Symptom name', 'ra');
    await press('Rash', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Rash' })).toBeChecked();
  });

  it('refuses a future date', async () => {
    await open('/symptoms/new');
    await fill('Symptom name', 'Headache');
    await pick('Date', '2027-01-05T09:00');
    await press('Save');
    expect(screen.getByText(/5 minutes in the future/)).toBeOnTheScreen();
    expect(records().symptoms).toEqual([]);
  });
});

it.each(['/symptoms/gone', '/metrics/gone'] as const)('finds nothing at %s', async (href) => {
  await open(href);
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});

describe('progress', () => {
  it('follows an edit', async () => {
    await given(reading('weight', 90, 2), reading('weight', 88, 1));
    await press('Progress', 'tab');
    expect(screen.getByText('−2 kg')).toBeOnTheScreen();

    await openMetrics();
    await openEntry('88 kg');
    await fill('Weight (kg)', '87');
    await press('Save');
    await press('Progress', 'tab');
    expect(screen.getByText('−3 kg')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /first 90 kg, last 87 kg/ })).toBeOnTheScreen();
  });

  it('draws no chart of one point, and a flat line of equal values', async () => {
    await given(reading('weight', 80, 1));
    await press('Progress', 'tab');
    expect(screen.getByText(TOO_FEW)).toBeOnTheScreen();

    await given(reading('weight', 80));
    expect(screen.getByText('0 kg')).toBeOnTheScreen();
    const heights = drawnLines()
      .flat()
      .map(([, y]) => y);
    expect(heights).toEqual([heights[0], heights[0]]);
    expect(heights[0]).toBeGreaterThan(0);
  });

  it('adds an entry of the subject that is shown', async () => {
    await given(saveSymptom(null, { name: 'Dry mouth & thirst', severity: 2, notes: '' }));
    await press('Progress', 'tab');
    await press('Add symptom');
    expect(field('Symptom name')).toHaveDisplayValue('Dry mouth & thirst');
    await press('Back');

    await press('Choose');
    await choose('Waist');
    await press('Add metric');
    await fill('Waist (cm)', '92');
    await press('Save');
    expect(records().metrics).toMatchObject([{ type: 'waist', value: 92, unit: 'cm' }]);
  });

  it('forgets a symptom that was picked once its entries are gone', async () => {
    await given(saveSymptom(null, { name: 'Nausea', severity: 2, notes: '' }));
    await press('Progress', 'tab');
    await press('Choose');
    await choose('Nausea');
    await act(eraseRecords);
    expect(screen.queryByText('Nausea')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Weight' })).toBeOnTheScreen();
  });

  it('says why entries make no trend', async () => {
    await given(reading('weight', 90, 41), reading('weight', 88, 40));
    await press('Progress', 'tab');
    expect(screen.getByText('2 entries are outside the chosen range.')).toBeOnTheScreen();

    await given(reading('hydration', 250), reading('hydration', 500));
    expect(screen.getByText(/all on one day/)).toBeOnTheScreen();
    expect(screen.queryByText(/outside the chosen range/)).toBeNull();
  });

  it('draws a year of points', async () => {
    await given(...Array.from({ length: 365 }, (_, day) => reading('weight', 70 + day / 10, day)));
    await press('Progress', 'tab');
    await choose('365 days');
    expect(screen.getByText('−36.4 kg')).toBeOnTheScreen();
    expect(drawnLines()[0]).toHaveLength(365);
    expect(drawnLines().flat(2).every(Number.isFinite)).toBe(true);

    await choose('7 days');
    expect(drawnLines()[0]).toHaveLength(7);
  });

  it('draws two lines for blood pressure, and one for a symptom however it is spelled', async () => {
    const pressure = { type: 'bloodPressure', value: null, pulse: null, note: '' } as const;
    await given(
      saveMetric(null, { ...pressure, systolic: 130, diastolic: 85, at: daysAgo(1) }),
      saveMetric(null, { ...pressure, systolic: 120, diastolic: 80 }),
      saveSymptom(null, { name: ' nausea ', severity: 2, notes: '', at: daysAgo(1) }),
      saveSymptom(null, { name: 'Nausea', severity: 6, notes: '' }),
    );
    await press('Progress', 'tab');
    expect(drawnLines()).toHaveLength(2);
    expect(screen.getByText('−10 mmHg')).toBeOnTheScreen();

    await press('Choose');
    await choose('Nausea');
    expect(screen.getByText('+4 of 10')).toBeOnTheScreen();
  });
});
