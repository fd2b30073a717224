import { startWithHistory } from './history';
import { expect, test } from './user';

test('take the pictures in the README', async ({ page, user }) => {
  const shoot = async (name, colorScheme) => {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(500);
    await page.screenshot({ path: `../../docs/screenshots/${name}-${colorScheme}.png` });
  };
  await startWithHistory(user, (records) => ({
    ...records,
    schedules: records.schedules.map((schedule) => ({ ...schedule, reminders: false })),
  }));
  await user.press('Taken');
  await shoot('record', 'light');
  await user.save();
  await user.reopen();
  await shoot('today', 'light');
  await shoot('today', 'dark');
  await user.tab('Progress');
  await expect(page.getByRole('img', { name: /Line chart/ })).toBeVisible();
  await shoot('progress', 'light');
});
