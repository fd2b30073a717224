import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './user';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Takes the dose of each of these days of 2027, at 09:00. */
async function takeOn(user, name, days) {
  for (const day of days) {
    await user.reopen(`2027-${day}T09:00Z`);
    await user.take(name);
  }
}

test('a mixed 5 mg vial with two spares, over eight weeks', async ({ page, user }) => {
  // 5 mg in 2 mL. Each 0.5 mg dose is 0.2 mL, so a vial holds ten, but keeps for only nine.
  await user.start();
  await user.press('Add treatment');
  await user.fill('Name', 'Peptide');
  await user.fill('Concentration', '2.5');
  await user.save();
  await user.openTreatment('Peptide');
  await user.addSchedule('0.5', 'Specific weekdays', async () => {
    for (const weekday of ['Monday', 'Thursday']) await user.press(weekday, 'checkbox');
  });
  await user.press('Add supply');
  await user.fill('Name', 'Mixed vial');
  await user.fill('Quantity on hand (mL)', '2');
  await user.sees('Each 0.5 mg dose uses 0.2 mL');
  await user.press('Add a use-by date');
  await user.fill('Days to use it within', '28');
  await expectAccessible(page);
  await user.save();
  await user.press('Mixed vial');
  await user.sees('Covers 9 doses by its use-by date, through Mon 1 Feb');
  await user.press('Add spares');
  await user.fill('Quantity on hand', '2');
  await user.save();

  await takeOn(user, 'Peptide', ['01-04', '01-07', '01-11', '01-14', '01-18', '01-21', '01-25']);
  await expect(user.text(/Low supply|Use by/)).toBeHidden();
  await takeOn(user, 'Peptide', ['01-28']);
  await user.sees('Low supply: Mixed vial (Peptide), 0.4 mL left · Covers 1 dose');
  await takeOn(user, 'Peptide', ['02-01']);

  await user.reopen('2027-02-04T08:30Z');
  await user.sees('Use-by date was Mon 1 Feb');
  await user.press('Low supply');
  await user.press('Open a new one');
  await user.sees('What is left of the old one, 0.2 mL, is logged as thrown away.');
  await user.sees('Use by Thu 4 Mar');
  await expectAccessible(page);
  await user.save();
  await takeOn(user, 'Peptide', ['02-04', '02-08', '02-11', '02-15', '02-18', '02-22', '02-25']);

  await user.openTreatment('Peptide');
  await user.sees('0.6 mL left · 11 days left');
  await user.sees('Covers 2 doses by its use-by date, through Thu 4 Mar');
  await user.sees('1 vial left');
  await user.press('Mixed vial');
  await user.sees('Thrown away');
  await expectAccessible(page);
});

test('a three-step pen with needles, until both run out', async ({ page, user }) => {
  // Four doses of 2.5 mg, four of 5 and one of 7.5 leave 2.5 of the 40 mg, and one needle of ten.
  await user.start();
  await user.addTreatment('Tirzepatide');
  await user.addSchedule('2.5', 'Weekly', async () => {
    for (const [step, amount] of [
      [2, '5'],
      [3, '7.5'],
    ]) {
      await user.press('Add step');
      await user.fill(`Step ${step} amount`, amount);
      await user.fill(`Weeks until step ${step}`, '4');
    }
  });
  await user.addSupply({ Name: 'Pen', Unit: 'mg', 'Quantity on hand': '40' });
  await user.addSupply({ Unit: 'needles', 'Quantity on hand': '10' });
  await user.sees('40 mg left · 63 days left');
  await user.sees('Covers 9 doses, through Mon 1 Mar');
  await user.sees('10 needles left · 70 days left');

  await takeOn(user, 'Tirzepatide', [
    '01-04',
    '01-11',
    '01-18',
    '01-25',
    '02-01',
    '02-08',
    '02-15',
  ]);
  await expect(user.text('Low supply')).toBeHidden();
  await takeOn(user, 'Tirzepatide', ['02-22']);
  await user.sees('Low supply: Needles (Tirzepatide), 2 needles left · Covers 2 doses');
  await takeOn(user, 'Tirzepatide', ['03-01']);
  await user.press('Low supply: Pen (Tirzepatide), Needles (Tirzepatide)');
  await user.sees('2.5 mg left · 0 days left');
  await user.sees('1 needle left');
  await expectAccessible(page);

  await user.reopen('2027-03-08T09:00Z');
  await user.press('Taken, Tirzepatide');
  await user.sees('Pen (Tirzepatide) has 2.5 mg left, and it uses 7.5 mg.');
  await user.save();
  await user.openTreatment('Tirzepatide');
  await user.sees('0 needles left');
  await user.press('Pen');
  await user.press('Adjust');
  await user.fill('Quantity added', '30');
  await user.choose('Yes, 25 mg left');
  await expectAccessible(page);
  await user.save();
  await user.sees('Covers 3 doses, through Mon 29 Mar');
});
