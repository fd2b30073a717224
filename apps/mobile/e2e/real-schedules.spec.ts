import { expect, test } from './user';

/** Starts on Monday 4 January, and ends in the new treatment's first schedule form. */
async function begin(user, name, form, amount, pattern) {
  await user.start('2027-01-04T07:00Z');
  user.taps = 0;
  await user.press('Add treatment');
  await user.fill('Name', name);
  if (form !== 'Injection') await user.choose(form);
  await user.save();
  await user.press(`Add schedule, ${name}`);
  await user.fill('Amount', amount);
  await user.choose(pattern);
}

async function addStep(user, number, amount, wait) {
  await user.press('Add step');
  await user.fill(`Step ${number} amount`, amount);
  await user.fill(...wait);
}

async function takeOn(user, date, name, row) {
  await user.reopen(`2027-${date}T08:05Z`);
  await expect(user.rows).toHaveText([row]);
  await user.take(name);
}

for (const [width, height] of [
  [390, 844],
  [320, 640],
]) {
  test.describe(`${width} wide`, () => {
    test.use({ viewport: { width, height }, colorScheme: width === 320 ? 'dark' : 'light' });

    test('a weekly injection in three steps is taken late once, and moved', async ({ user }) => {
      await begin(user, 'Tirzepatide', 'Injection', '2.5', 'Weekly');
      await user.look('form');
      await addStep(user, 2, '5', ['Weeks until step 2', '4']);
      await addStep(user, 3, '7.5', ['Weeks until step 3', '4']);
      await user.sees('Begins on Mon 1 Mar');
      await user.look('steps');
      await user.save();
      expect(user.taps).toBe(9);
      await user.press('Tirzepatide');
      await user.sees('Then 7.5 mg from Mon 1 Mar');
      await user.look('treatment');

      for (const date of ['01-04', '01-11', '01-18']) {
        await takeOn(user, date, 'Tirzepatide', /2.5 mg/);
      }
      await user.reopen('2027-01-27T19:00Z');
      await user.look('earlier');
      await user.press('Taken, Tirzepatide');
      await user.choose('Now');
      await user.look('late');
      await user.save();
      await user.look('offer');
      await user.press('Count from this dose');
      await user.sees('Then 5 mg from Wed 3 Feb');
      await user.look('move');
      await user.press('Count from this dose');
      await user.sees('Next dose: Wed 3 Feb 08:00 · 5 mg');

      await user.reopen('2027-02-01T09:00Z');
      await user.sees('No doses today');
      await takeOn(user, '02-03', 'Tirzepatide', /5 mg.*changed from 2.5 mg/);
      for (const date of ['02-10', '02-17', '02-24']) {
        await takeOn(user, date, 'Tirzepatide', /· 5 mg(?!.*changed)/);
      }
      await takeOn(user, '03-03', 'Tirzepatide', /7.5 mg.*changed from 5 mg/);
      await user.tab('Progress');
      await user.sees('0 skipped · 0 missed');
    });

    test('a capsule is taken for 12 days and left for 16', async ({ user }) => {
      await begin(user, 'Progesterone', 'Capsule', '1', 'Days on, days off');
      await user.choose('capsule');
      await user.fill('Days on', '12');
      await user.fill('Days off', '16');
      await user.fill('Quantity on hand', '24');
      await user.sees('12 doses every 28 days');
      await user.look('form');
      await user.save();
      expect(user.taps).toBe(10);

      await takeOn(user, '01-04', 'Progesterone', /1 capsule/);
      await user.reopen('2027-01-16T09:00Z');
      await user.sees('Next: Progesterone, Mon 1 Feb 08:00');
      await user.press('10 doses unrecorded');
      await user.press('Select all');
      await user.press('Taken at the scheduled times');
      await user.press('Taken, Progesterone');
      await user.choose('Scheduled time');
      await user.save();
      await user.openTreatment('Progesterone');
      await user.sees('Starts again on Mon 1 Feb');
      await user.sees('12 capsules left');
      await user.choose('Friday 15 January');
      await user.look('calendar');
      await takeOn(user, '02-01', 'Progesterone', /1 capsule/);
    });

    test('a monthly injection on the 31st returns to its day', async ({ user }) => {
      await begin(user, 'Fremanezumab', 'Injection', '225', 'Monthly');
      await user.fill('Start date', '2027-01-31');
      await user.sees('Sun 31 Jan · Sun 28 Feb · Wed 31 Mar · Fri 30 Apr');
      await user.look('form');
      await user.save();
      expect(user.taps).toBe(6);
      for (const date of ['01-31', '02-28']) await takeOn(user, date, 'Fremanezumab', /225 mg/);
      await user.reopen('2027-03-28T09:00Z');
      await user.sees('Next: Fremanezumab, Wed 31 Mar 08:00');
    });

    test('a nine-day taper runs out with its tablets, and says so once', async ({ user }) => {
      await begin(user, 'Prednisolone', 'Tablet', '4', 'Daily');
      await user.choose('tablet');
      await user.fill('Quantity on hand', '21');
      await user.fill('End date', '2027-01-12');
      await addStep(user, 2, '2', ['Days until step 2', '3']);
      await addStep(user, 3, '1', ['Days until step 3', '3']);
      await user.save();
      expect(user.taps).toBe(13);
      for (const [day, amount] of [4, 4, 4, 2, 2, 2, 1, 1, 1].entries()) {
        const date = `01-${String(day + 4).padStart(2, '0')}`;
        await takeOn(user, date, 'Prednisolone', new RegExp(`· ${amount} tablet`));
      }
      await user.look('ended');
      await user.press('Dismiss, Prednisolone: that was the last dose');
      await expect(user.text('that was the last dose')).toBeHidden();
      await user.reopen('2027-01-13T09:00Z');
      await user.openTreatment('Prednisolone');
      await user.sees('Ended schedules');
    });
  });
}

test('eight daily tablets with stock are set up in at most 60 taps', async ({ user }) => {
  await user.start('2027-01-04T07:00Z');
  user.taps = 0;
  for (const number of [1, 2, 3, 4, 5, 6, 7, 8]) {
    await user.press('Add treatment');
    await user.fill('Name', `Medicine ${number}`);
    if (number === 1) await user.choose('Tablet');
    await user.choose('tablet');
    await user.save();
    if (number === 8) await user.look('list');
    await user.press(`Add schedule, Medicine ${number}`);
    await user.fill('Amount', '1');
    await user.choose('Daily');
    await user.fill('Quantity on hand', '30');
    await user.save();
  }
  expect(user.taps).toBe(57);

  await user.reopen('2027-01-04T08:05Z');
  await user.press('Record all');
  await user.save();
  await user.sees('8 of 8 recorded');
  await user.press('Treatments');
  await expect(user.control('Medicine').filter({ hasText: '29 tablets left' })).toHaveCount(8);
});
