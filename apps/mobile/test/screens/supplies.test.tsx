import {
  addSupply,
  addTreatment,
  recordOneOff,
  saveSchedule,
  type DoseUnit,
} from '@treatment-log/domain';

import {
  scheduleDraft,
  supplyDraft,
  treatmentDraft,
} from '../../../../packages/domain/test/support/drafts';
import { choose, control, field, fill, launch, pick, press, records, screen } from '../support/app';
import { backToToday, given, lacks, moveClockTo, open, sees, stock } from '../support/routine';

const TABLETS = { form: 'tablet', unit: 'tablet' };
const AT_200 = { concentration: 200, concentrationUnit: 'mg/mL' };
const WEEKLY = { pattern: 'weekly' };
const BY_THE_MG = { unit: 'mg', perAmount: { amount: 1, unit: 'mg' } };
const step = (from: string, amount: number) => ({ from, amount, amountAt: {} });

const treatmentId = () => records().treatments[0].id;
const addSchedule = (fields) => given(saveSchedule(null, scheduleDraft(treatmentId(), fields)));
const stocked = (quantity: number, fields = {}) =>
  given(addSupply(treatmentId(), supplyDraft(fields), quantity));
const openForm = () => open(`/supplies/new?treatmentId=${treatmentId()}`);
const openSupply = (index = 0) => open(`/supplies/${records().supplies[index].id}`);
const shown = (label: string) => field(label).props.value;

/** "Medicine", on Monday 4 January at 09:00. */
async function treating(treatment = {}, schedule = null) {
  await launch();
  await given(addTreatment(treatmentDraft(treatment)));
  if (schedule) await addSchedule(schedule);
}

const took = (amount = 1, unit: DoseUnit = 'mg', at?: Date) =>
  given(recordOneOff(treatmentId(), { status: 'taken', amount, unit, site: null, note: '', at }));

async function takeTodays() {
  await backToToday();
  await press('Taken, Medicine');
  await press('Save');
}

async function addUntouched(quantity: string) {
  await openForm();
  await fill('Quantity on hand', quantity);
  await press('Save');
}

describe('the form, with only a quantity typed', () => {
  it.each([
    [2, 'Each dose of 2 tablets uses 2 tablets', 28],
    [0.5, 'Each dose of 0.5 tablets uses 0.5 tablets', 29.5],
  ])('follows a dose of %d tablets', async (amount, sentence, left) => {
    await treating(TABLETS, { amount, unit: 'tablet' });
    await openForm();
    sees(new RegExp(`^${sentence}`));
    await fill('Quantity on hand', '30');
    await press('Save');
    await takeTodays();
    expect(stock()).toBe(left);
  });

  it('works out the volume from the concentration', async () => {
    await treating(AT_200, { amount: 50, pattern: 'weekdays', weekdays: [1, 4] });
    await openForm();
    sees(/^Each 50 mg dose uses 0.25 mL\./);
    await fill('Quantity on hand (mL)', '10');
    expect([shown('Used per dose (mL)'), shown('Low threshold')]).toEqual(['0.25', '0.5']);
    await press('Save');
    await openSupply();
    sees('140 days left');
  });

  it('is right for a schedule that is added afterwards', async () => {
    await treating(AT_200);
    await addUntouched('10');
    await addSchedule({ amount: 50 });
    await takeTodays();
    expect(stock()).toBe(9.75);
  });

  it('is not drawn on by a dose from before its day', async () => {
    await treating(TABLETS);
    await addUntouched('30');
    await took(1, 'tablet', new Date('2026-12-28T08:00'));
    expect(stock()).toBe(30);
  });
});

describe('the form', () => {
  it('follows the unit until a field is typed in', async () => {
    await treating(AT_200, { amount: 50, ...WEEKLY });
    await openForm();
    await press('mg', 'checkbox');
    expect([shown('Used per dose (mg)'), shown('Low threshold')]).toEqual(['50', '100']);
    await fill('Used per dose', '60');
    await press('mL', 'checkbox');
    expect([shown('Used per dose (mL)'), shown('Low threshold')]).toEqual(['60', '120']);
    await press('Count 0.25 mL instead');
    expect([shown('Used per dose (mL)'), shown('Low threshold')]).toEqual(['0.25', '0.5']);
  });

  it('takes a use typed before any schedule as that of every dose', async () => {
    await treating(AT_200);
    await openForm();
    await fill('Quantity on hand', '10');
    await fill('Used per dose', '0.25');
    sees('Each dose uses 0.25 mL.');
    await press('Save');
    await took(50);
    expect(stock()).toBe(9.75);
  });

  it('says that a dose would use up a whole vial, and offers to count spares', async () => {
    await treating(AT_200, { amount: 50 });
    await stocked(10, { unit: 'mL' });
    await openForm();
    sees('Choose a unit to see what each dose uses.');
    await press('vials', 'checkbox');
    sees(/^Each dose will use up a whole vial/);
    await press('Count them as spares');
    lacks(/^Each dose will use up/);
    await fill('Quantity on hand', '2');
    await press('Save');
    await took(50);
    expect(records().supplies[1]).toMatchObject({ name: 'Spare vials', quantity: 2 });
  });

  it('says plainly what a dose of tablets uses before there is a schedule', async () => {
    await treating(TABLETS);
    await openForm();
    sees('Each dose takes its own amount from this supply.');
  });

  it('shows each wrong field, and saves nothing', async () => {
    await treating();
    await openForm();
    await fill('Used per dose', '1e3');
    await press('Add a use-by date');
    await pick('Opened or mixed on (optional)', '2027-01-05T12:00');
    await fill('Days to use it within', '2.5');
    await press('Save');
    for (const error of [/required/, /^Enter a number/, /in the future/, /whole/]) sees(error);
    expect(records().supplies).toEqual([]);
  });

  it('says that a new unit converts nothing, and starts the rate over', async () => {
    await treating(AT_200, { amount: 50 });
    await stocked(40, { unit: 'doses' });
    await openSupply();
    await press('Edit supply');
    expect(screen.queryByLabelText(/^Quantity on hand/)).toBeNull();
    await press('mL', 'checkbox');
    sees(/^The quantity is not converted: it was 40 doses/);
    await fill('Quantity on hand (mL)', '10');
    sees(/^Each 50 mg dose uses 0.25 mL/);
    await press('vials', 'checkbox');
    expect(shown('Used per dose')).toBe('');
    await press('doses', 'checkbox');
    expect(shown('Used per dose')).toBe('1');
    await press('mL', 'checkbox');
    await press('Save');
    await took(50);
    expect(stock()).toBe(9.75);
  });

  it('never takes the old quantity for one in a new unit', async () => {
    await treating(AT_200, { amount: 50 });
    await stocked(40, { unit: 'doses' });
    await openSupply();
    await press('Edit supply');
    await press('mL', 'checkbox');
    await press('Save');
    sees('This is required');
    expect(records().supplies).toMatchObject([{ quantity: 40, unit: 'doses' }]);
  });

  it.each([
    ['boxes', ['boxe', 'box']],
    ['click', ['clicks']],
    ['clicks', ['click', 'clic', 'click']],
  ])('keeps what was entered in %s while the unit is retyped as %j', async (unit, keystrokes) => {
    await treating({}, {});
    await stocked(10, { unit: 'boxes' });
    await openSupply();
    await press('Edit supply');
    await fill('Unit', unit);
    await fill('Used per dose', '4');
    await fill('Low threshold', '9');
    for (const text of keystrokes) await fill('Unit', text);
    expect([shown('Used per dose'), shown('Low threshold')]).toEqual(['4', '9']);
  });

  it('keeps the keyboard from respelling a name or a unit', async () => {
    await treating();
    await openForm();
    for (const label of ['Name', 'Unit']) expect(field(label).props.autoCorrect).toBe(false);
  });

  it('keeps a stored rate that disagrees with the units until its correction is taken', async () => {
    await treating(AT_200, { amount: 50 });
    await stocked(10, { unit: 'mL' });
    await openSupply();
    sees('A dose of 50 mg comes to 0.25 mL, but takes 1 mL from this supply.');
    await press('Count 0.25 mL instead');
    lacks(/^A dose of 50 mg/);
    await took(100);
    expect(stock()).toBe(9.5);
  });
});

describe('the forecast', () => {
  const steps = [step('2027-02-01', 5), step('2027-03-01', 7.5)];

  it.each([
    [
      40,
      BY_THE_MG,
      { ...WEEKLY, amount: 2.5, steps },
      [/^Covers 9 doses, through .*Mar/, /^63 days/],
    ],
    [0.2, { perDoseUse: 0.25 }, WEEKLY, ['Too little for the next dose', '0 days left', 'Low']],
    [30, {}, { endDate: '2027-01-10' }, ['Enough for the course']],
  ])('for %d of %j on %j', async (quantity, supply, schedule, texts) => {
    await treating({}, schedule);
    await stocked(quantity, supply);
    await openSupply();
    texts.forEach(sees);
    await open(`/treatments/${treatmentId()}`);
    sees(texts[0]);
  });

  it('keeps its date while no dose is due', async () => {
    await treating({}, WEEKLY);
    await stocked(4);
    await takeTodays();
    await openSupply();
    for (const now of ['2027-01-04T12:00', '2027-01-10T12:00']) {
      await moveClockTo(now);
      sees(/^Covers 3 doses, through .*25/);
    }
  });
});

it.each([
  [1, 'patches', '1 patch left'],
  [2, 'Pen', '2 pens left'],
  [0.333334, 'pens', '0.333 pens left'],
  [1.000001, 'pens', '1 pen left'],
  [0.000004, 'mg', '0.000004 mg left'],
  [1, 'sachets', '1 sachet left'],
  [1, 'suppositories', '1 suppository left'],
])('%d of "%s" reads "%s"', async (quantity, unit, text) => {
  await treating();
  await stocked(quantity, { unit });
  await open(`/treatments/${treatmentId()}`);
  sees(text);
});

describe('Adjust', () => {
  it('asks whether doses that fell short came out of a restock', async () => {
    await treating();
    await stocked(1, { unit: 'tablets' });
    for (let dose = 0; dose < 4; dose++) await took();
    await openSupply();
    await press('Adjust');
    await fill('Quantity added', '30');
    await press('Save');
    screen.getByLabelText('3 doses found too little stock. Did they come out of this?');
    sees('No, 30 tablets left');
    expect(stock()).toBe(0);
    await choose('Yes, 27 tablets left');
    await press('Save');
    expect(stock()).toBe(27);
  });

  it.each([
    [false, 7],
    [true, 0],
  ])('offers a threshold that the opening stock was too small for', async (declines, threshold) => {
    await treating(TABLETS, { amount: 1, unit: 'tablet' });
    await addUntouched('2');
    await openSupply();
    await press('Adjust');
    await fill('Quantity added', '30');
    sees('Warn me at 7 tablets');
    if (declines) await press('Warn me at 7 tablets', 'checkbox');
    await press('Save');
    expect(records().supplies).toMatchObject([{ quantity: 32, lowThreshold: threshold }]);
  });

  it('shows the quantity before and after, and logs the note', async () => {
    await treating();
    await stocked(10);
    await openSupply();
    await press('Adjust');
    await fill('Quantity added', '7');
    sees('17 pens');
    await choose('Correction');
    sees('7 pens');
    await fill('Note', 'Three were damaged');
    await press('Save');
    ['Correction', '−3', 'Three were damaged'].forEach(sees);
    expect(stock()).toBe(7);
  });
});

it('names the dose in the ledger, and opens it', async () => {
  await treating({}, {});
  await stocked(10);
  await takeTodays();
  await moveClockTo('2027-01-06T10:00');
  await openSupply();
  await press('Dose taken');
  await press('Delete');
  await press('Delete');
  expect(stock()).toBe(10);
  sees('Dose deleted');
  sees(/^For the dose of .*4.*9:00/);
  expect(() => control('Dose taken')).toThrow();
});

it('opens a new vial from the spares, which doses leave alone', async () => {
  await treating({}, WEEKLY);
  await stocked(5, { ...BY_THE_MG, name: 'Mixed', openedOn: '2027-01-01', useWithinDays: 28 });
  await openSupply();
  await press('Add spares');
  await fill('Quantity on hand', '2');
  await press('Save');
  await took();
  await press('Open a new one');
  sees('What is left of the old one, 4 mg, is logged as thrown away.');
  await press('Save');
  expect(records().supplies).toMatchObject([
    { quantity: 5, openedOn: '2027-01-04' },
    { name: 'Spare vials', quantity: 1 },
  ]);
  ['Thrown away', 'New one opened', '1 vial left'].forEach(sees);
});

describe('a new one, with several kinds of spares', () => {
  async function saveNewOne(...spareUnits: string[]) {
    await treating({}, WEEKLY);
    await stocked(5, BY_THE_MG);
    for (const unit of spareUnits) await stocked(3, { name: unit, unit, perDoseUse: 0 });
    await openSupply();
    await press('Open a new one');
    await press('Save');
  }
  const quantities = () => records().supplies.map(({ quantity }) => quantity);

  it('comes from the vials, not the needles', async () => {
    await saveNewOne('needles', 'vials');
    expect(quantities()).toEqual([5, 3, 2]);
  });

  it.each([
    ['pens', [5, 3, 2]],
    ['Not from spares', [5, 3, 3]],
  ])('asks when it could be either, and follows "%s"', async (answer, left) => {
    await saveNewOne('vials', 'pens');
    sees('Choose one of the options');
    await choose(answer);
    await press('Save');
    sees('New one opened');
    expect(quantities()).toEqual(left);
  });
});

describe('Today', () => {
  it('shows the banner once a dose takes 3 down to a threshold of 2', async () => {
    await treating({}, {});
    await openForm();
    await fill('Quantity on hand', '3');
    await fill('Low threshold', '2');
    await press('Save');
    await backToToday();
    lacks(/^Low supply/);
    await takeTodays();
    sees(/^Low supply: Medicine, 2 doses left/);
  });

  it('says that none is left of a pen of three doses', async () => {
    await treating();
    await stocked(1, { perAmount: { amount: 0.9, unit: 'mg' } });
    for (let dose = 0; dose < 3; dose++) await took(0.3);
    sees('Low supply: Pens (Medicine), none left');
    await openSupply();
    sees(/· 0.667 left$/);
    lacks(/\.\d{4}/);
  });

  it('gives the forecast of one low supply, and one line for several', async () => {
    await treating({}, WEEKLY);
    await stocked(2, { lowThreshold: 2 });
    sees(/^Low supply: Pens \(Medicine\), 2 pens left · Covers 2 doses, through .*11/);
    for (const name of ['Needles', 'Swabs']) await stocked(0, { name });
    await press('Low supply: 3 supplies');
    await press('Swabs (Medicine)');
    sees('Opening stock');
  });

  it('states a use-by date from three days before, as does the sheet', async () => {
    await treating({}, {});
    await stocked(10, { openedOn: '2027-01-01', useWithinDays: 7 });
    lacks(/Use by/);
    await moveClockTo('2027-01-05T09:00');
    sees(/^Pens \(Medicine\): Use by .*8/);
    await press('Taken, Medicine');
    expect(screen.getAllByText(/Use by .*8/, { includeHiddenElements: true })).toHaveLength(2);
  });

  it('says in the sheet when there is too little, and still records the dose', async () => {
    await treating({}, { amount: 2 });
    await stocked(3, BY_THE_MG);
    await press('Taken, Medicine');
    lacks(/^Too little for this dose/);
    await fill('Amount', '4');
    sees('Too little for this dose: Pens (Medicine) has 3 mg left, and it uses 4 mg.');
    await press('Save');
    expect([records().doses.length, stock()]).toEqual([1, 0]);
  });
});
