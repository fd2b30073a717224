import { expect, test } from './user';

test('blood pressure needs systolic above diastolic', async ({ user }) => {
  await user.start();
  await user.tab('Log');
  await user.choose('Metrics');
  await user.sees('Nothing logged yet');
  await user.press('Add metric');
  await user.choose('Blood pressure');
  await user.fill('Systolic', '80');
  await user.fill('Diastolic', '90');
  await user.press('Save');
  await user.sees('Systolic must be higher than diastolic');
  await user.fill('Systolic', '120');
  await user.fill('Diastolic', '80');
  await user.save();
  await user.sees('120/80');
});

test('editing an entry fixes the trend', async ({ user }) => {
  await user.start();
  await user.tab('Log');
  await user.choose('Metrics');
  for (const weight of ['90', '88']) {
    await user.press('Add metric');
    await user.fill('Weight', weight);
    await user.save();
  }
  await user.press('Weight');
  await user.fill('Weight', '87');
  await user.save();
  await user.tab('Progress');
  await user.sees('−3 kg');
});

test('the volume calculator shows mL and syringe units', async ({ user }) => {
  await user.start();
  await user.tab('Tools');
  await user.press('Volume to draw');
  await user.fill('Drug amount', '10');
  await user.fill('Diluent volume', '2');
  await user.fill('Entered amount', '2.5');
  await user.sees('0.5 mL');
  await user.sees('50 units');
  await user.fill('Diluent volume', '0');
  await user.sees('Enter a value greater than zero');
  await expect(user.text('50 units')).toBeHidden();
});

test('a research-only guide opens offline, with a red badge', async ({ context, user }) => {
  await user.start();
  await context.setOffline(true);
  await user.tab('Learn');
  await user.press('TB-500');
  await user.sees('Inclusion is not a recommendation to use or buy');
  await expect(user.text(/^Research only$/)).toHaveCSS('color', 'rgb(200, 30, 36)');
});
