import { expect, test } from './user';

test('no route gets past Welcome until the box is ticked', async ({ page, user }) => {
  for (const route of ['/settings', '/treatments/new', '/nowhere', '/']) {
    await page.goto(route);
    await expect(user.control('Continue')).toBeDisabled();
  }
  await user.press('I am 18 or older', 'checkbox');
  await user.press('Continue');
  await user.sees('No treatments yet');
  await page.goto('/doses/gone');
  await user.sees('Not found');
});

test('a schedule lists a dose, and stock follows it through delete and undo', async ({ user }) => {
  await user.start();
  await user.addTreatment('Semaglutide');
  await user.addSchedule('0.25');
  await user.addSupply({ 'Quantity on hand': '10' });
  await user.reopen();
  await expect(user.rows).toHaveText([/08:00 · 0.25 mg.*Due/]);
  await user.take('Semaglutide');
  await user.openTreatment('Semaglutide');
  await user.sees('9 doses left');

  const remove = async () => {
    await user.press('Semaglutide, Today');
    await user.press('Delete');
    await user.press('Delete');
    await user.sees('10 doses left');
  };
  await remove();
  await user.press('Undo');
  await user.sees('9 doses left');
  await remove();
  await user.reopen();
  await expect(user.rows).toHaveText([/Due/]);
});

test('a dose dated tomorrow is refused, and leaving asks first', async ({ user }) => {
  await user.start();
  await user.addTreatment('Semaglutide');
  await user.reopen();
  await user.press('Log one-off dose');
  await user.fill('Date', '2027-01-05');
  await user.sees('more than 5 minutes in the future');
  await user.fill('Amount', '1');
  await user.press('Save');
  await user.sees('Not saved yet');
  await user.press('Back');
  await user.press('Keep editing');
  await user.fill('Date', '2027-01-03');
  await user.save();
  await user.tab('Log');
  await user.choose('Doses');
  await user.sees(/Yesterday 09:\d\d · 1 mg/);
});

test('a dose that reaches the threshold brings the banner, by keyboard alone', async ({
  page,
  user,
}) => {
  await user.start();
  await user.addTreatment('Vitamin D', 'Tablet');
  await user.addSchedule('1');
  await user.addSupply({ 'Quantity on hand': '3', 'Low threshold': '2' });
  await user.reopen();
  await expect(user.text('Low supply')).toBeHidden();
  const tabTo = async (control) => {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate((node) => node === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  };
  await tabTo(user.control('Taken, Vitamin D, 08:00'));
  await tabTo(user.control('Save'));
  await user.sees('Low supply: Vitamin D, 2 tablets left');
});

test('a weekly injection is stepped up, and a gap keeps its old amount', async ({ user }) => {
  await user.start('2027-01-18T07:00Z');
  await user.addTreatment('Semaglutide');
  await user.addSchedule('0.25', 'Weekly', () => user.sees('1 dose a week'));
  await user.addSupply({
    Name: 'Pens',
    'Quantity on hand': '2',
    Unit: 'pens',
    'Used per dose': '0.25',
  });
  await user.addSupply({ Name: 'Needles', 'Quantity on hand': '8', Unit: 'needles' });
  await user.reopen();
  await user.take('Semaglutide');
  await user.reopen('2027-01-27T07:00Z');
  await expect(user.rows).toHaveText([/Mon 25 Jan 08:00.*Overdue.*Last taken 9 days ago/]);

  await user.reopen('2027-02-01T07:00Z');
  await user.openTreatment('Semaglutide');
  await user.sees('1.75 pens left');
  await user.sees('7 needles left');
  await user.press('0.25 mg');
  await user.fill('Amount', '0.5');
  await user.save();
  await user.reopen();
  await expect(user.rows).toHaveText([/0.5 mg/]);
  await user.press('Previous week');
  await user.press('Taken, Semaglutide');
  await user.press('Save');
  await user.sees('Choose one of the options');
  await user.choose('Scheduled time');
  await user.save();
  await expect(user.rows).toHaveText([/0.25 mg.*Taken 08:00/]);
});

test('a vial is drawn on in proportion, and a replacement schedule does not ask again', async ({
  user,
}) => {
  await user.start();
  await user.addTreatment('Testosterone');
  await user.addSchedule('50', 'Specific weekdays', async () => {
    await user.press('Monday', 'checkbox');
    await user.press('Thursday', 'checkbox');
  });
  await user.press('Add supply');
  await user.fill('Quantity on hand', '10');
  await user.fill('Unit', 'mL');
  await user.fill('Used per dose', '0.25');
  await user.press('Tie this to a dose amount');
  await user.fill('For a dose', '50');
  await user.save();
  await user.sees('140 days left');
  await user.reopen();
  await user.press('Taken, Testosterone');
  await user.fill('Amount', '60');
  await user.save();
  await user.openTreatment('Testosterone');
  await user.sees('9.7 mL left');

  await user.press('Add schedule');
  await user.fill('Amount', '60');
  await user.choose('Weekly');
  await user.fill('Time 1', '20:00');
  await user.press('Save');
  await user.press('Replace the other');
  await user.sees('Every Monday · 20:00');
  await user.reopen();
  await expect(user.rows).toHaveText([/20:00.*Taken/]);
});

test.describe('on a narrow phone that uses a comma', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

  test('a two-week pause misses nothing', async ({ user }) => {
    await user.start('2027-01-04T07:00Z');
    await user.addTreatment('Liraglutide');
    await user.addSchedule('1.125', 'Daily', async () => {
      await user.press('Save');
      await user.sees('This could mean 1,125 or 1125');
      await user.fill('Amount', '0,6');
    });
    await user.press('Pause');
    await expect(user.control('Resume')).toBeVisible();
    await user.reopen('2027-01-18T07:00Z');
    await expect(user.rows).toHaveCount(0);
    await user.openTreatment('Liraglutide');
    await user.press('Resume');
    await expect(user.control('Pause')).toBeVisible();
    await user.reopen();
    await expect(user.rows).toHaveText([/0,6 mg/]);
    await user.take('Liraglutide');
    await user.tab('Progress');
    await user.sees('1 taken · 0 skipped · 0 missed');
  });
});

test('a count stands when an older dose is deleted', async ({ user }) => {
  await user.start();
  await user.addTreatment('Semaglutide');
  await user.addSchedule('0.25');
  await user.addSupply({ Name: 'Pens', 'Quantity on hand': '10' });
  await user.reopen();
  await user.take('Semaglutide');
  await user.openTreatment('Semaglutide');
  await user.press('Pens');
  await user.press('Adjust');
  await user.choose('Correction');
  await user.fill('Quantity counted', '7');
  await user.save();
  await user.press('Back');
  await user.press('Semaglutide, Today');
  await user.press('Delete');
  await user.sees('Change the stock too');
  await user.press('Delete');
  await user.sees('Dose deleted');
  await user.sees('7 doses left');
});

test('an archived treatment lists no doses until it is restored', async ({ user }) => {
  await user.start();
  await user.addTreatment('Semaglutide');
  await user.addSchedule('0.25');
  await user.press('Delete');
  await user.press('Keep history as archived');
  await user.sees('Semaglutide archived');
  await user.reopen();
  await user.sees('No doses today');
  await user.openTreatment('Semaglutide');
  await user.press('Restore');
  await expect(user.control('Pause')).toBeVisible();
  await user.reopen();
  await expect(user.rows).toHaveCount(1);
});
