import { readFile } from 'node:fs/promises';

import { expect, test } from './user';

test('records survive export, delete all and import through a Windows editor', async ({
  page,
  user,
}) => {
  await user.start();
  await user.addTreatment('Crème <b>{{name}}</b>');
  await user.addSchedule('1');
  await user.addSupply({ 'Quantity on hand': '10' });
  await user.reopen();
  await user.sees('Reminders need the phone app');
  await user.take('Crème');
  await user.press('Settings');
  const download = page.waitForEvent('download');
  await user.press('Export');
  const exported = await readFile(await (await download).path(), 'utf8');

  await user.press('Delete all data');
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }),
  ).toBeDisabled();
  await user.fill('Type DELETE', 'DELETE');
  await user.press('Delete all data');
  await user.sees('No treatments yet');
  await user.reopen();
  await user.sees('No treatments yet');

  await user.press('Settings');
  await user.pickImport(exported.slice(0, -20));
  await user.sees('Nothing was imported. The file is not valid JSON');
  await user.press('Close');
  await user.pickImport(
    `\uFEFF${JSON.stringify(JSON.parse(exported), null, 4).replaceAll('\n', '\r\n')}`,
  );
  await user.sees('Added: 1 treatment, 1 schedule, 1 dose');
  await user.press('Replace');
  await user.sees('Import finished');
  await user.reopen();
  await expect(user.rows).toHaveText([/Crème <b>\{\{name\}\}<\/b>.*Taken/]);
  await user.openTreatment('Crème');
  await user.sees('9 doses left');
});

test('a second tab cannot touch the records until the first closes', async ({
  page,
  context,
  user,
}) => {
  await user.start();
  await user.addTreatment('Semaglutide');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByText('Semaglutide has no schedule yet.')).toBeVisible();
});
