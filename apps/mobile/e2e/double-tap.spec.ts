import { expect, test } from './user';

async function tapTwice(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  for (const offset of [0, 4]) {
    await page.mouse.click(x + width / 2 + offset, y + height / 2);
    await page.waitForTimeout(offset ? 600 : 120);
  }
}

test('a double tap acts once, whatever comes to lie under the finger', async ({ page, user }) => {
  await user.start();
  await user.press('Add treatment');
  await user.fill('Name', 'Semaglutide');
  await tapTwice(page, user.control('Save'));
  await expect(page).toHaveURL(/\/treatments$/);
  await user.press('Semaglutide');
  await user.addSchedule('0.25');

  await user.reopen();
  await tapTwice(page, user.control('Taken, Semaglutide'));
  await tapTwice(page, user.control('Save'));
  await expect(user.control('Today', 'tab')).toHaveAttribute('aria-selected', 'true');
  await expect(user.rows).toHaveText([/Taken 09:0/]);

  await user.press('Semaglutide, 08:00');
  await tapTwice(page, user.control('Delete'));
  await user.sees('Delete this dose?');
  await tapTwice(page, page.locator('[aria-modal]').getByRole('button', { name: 'Delete' }));
  await user.sees('Dose deleted');
  await expect(user.rows).toHaveText([/Due/]);
});

test('a snackbar lies over no button, and shows all of its words', async ({ page, user }) => {
  const name = 'A treatment with a very long name, '.repeat(3).trim();
  await page.setViewportSize({ width: 320, height: 640 });
  await user.start();
  await user.addTreatment(name);
  await user.addSchedule('1', 'Daily', () => user.press('Add time'));
  await user.reopen();
  await user.take('A treatment');
  const bar = page.getByRole('status');
  const words = bar.getByText('recorded as taken');
  await expect(words).toBeInViewport({ ratio: 1 });
  expect(await words.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);

  const [list, top] = [
    await page.locator('[tabindex="0"]:has([role="radiogroup"])').boundingBox(),
    (await bar.boundingBox()).y,
  ];
  expect(list.y + list.height).toBeLessThanOrEqual(top);
  const undo = await user.control('Undo').boundingBox();
  expect(undo.y + undo.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
});
