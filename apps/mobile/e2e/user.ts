import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

export { expect };

const startingWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** Drives the app by role and name. Within an open sheet, it sees only that sheet. */
function userOn(page, info) {
  // Resolved anew on each retry, since a sheet may still be opening.
  const scope = page.locator('[aria-modal], body:not(:has([aria-modal]))').last();
  const user = {
    /** Presses, and taps into a field that did not have the focus already. */
    taps: 0,
    control: (name, role = 'button') => page.getByRole(role, { name: startingWith(name) }),
    text: (text) => page.getByText(text).filter({ visible: true }).first(),
    sees: (text) => expect(user.text(text)).toBeVisible(),
    rows: page.getByTestId('occurrence').filter({ visible: true }),
    async press(name, role = 'button') {
      user.taps++;
      await scope
        .getByRole(role, { name: startingWith(name) })
        .first()
        .click();
    },
    choose: (name) => user.press(name, 'radio'),
    tab: (name) => user.press(name, 'tab'),
    async fill(label, text) {
      const field = scope
        .getByLabel(startingWith(label))
        .and(page.locator('input:visible, textarea:visible'))
        .first();
      if (await field.evaluate((node) => node !== document.activeElement)) user.taps++;
      await field.fill(text);
    },
    /** Has axe check the screen, and leaves a picture of it among the test's results. */
    async look(name) {
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(found, name).toEqual([]);
    },
    /** Saves, and waits for the form or sheet to close. */
    async save() {
      await user.press('Save');
      await expect(user.control('Save')).toHaveCount(0);
    },
    async start(at = '2027-01-04T09:00Z') {
      await page.clock.install({ time: new Date(at) });
      await page.goto('/');
      await user.press('I am 18 or older', 'checkbox');
      await user.press('Continue');
      await user.sees('No treatments yet');
    },
    /** Reopens the app on Today, later if a time is given. */
    async reopen(at = undefined) {
      if (at) await page.clock.setSystemTime(new Date(at));
      await page.goto('/');
      await expect(user.control('Today', 'tab')).toBeVisible();
    },
    async openTreatment(name) {
      await user.reopen();
      await user.press('Treatments');
      await user.press(name);
    },
    /** Ends on the treatment's own screen. */
    async addTreatment(name, form = 'Injection') {
      await page.goto('/treatments');
      await user.press('Add treatment');
      await user.fill('Name', name);
      await user.choose(form);
      await user.save();
      await user.press(name);
    },
    async addSchedule(amount, pattern = 'Daily', more = async () => {}) {
      await user.press('Add schedule');
      await user.fill('Amount', amount);
      await user.choose(pattern);
      await more();
      await user.save();
    },
    async addSupply(fields) {
      await user.press('Add supply');
      for (const [label, text] of Object.entries(fields)) await user.fill(label, text);
      await user.save();
    },
    async take(name) {
      await user.press(`Taken, ${name}`);
      await user.save();
    },
    async pickImport(text) {
      const chooser = page.waitForEvent('filechooser');
      await user.press('Import');
      await (
        await chooser
      ).setFiles({ name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    },
  };
  return user;
}

/** Every test fails on an uncaught error, and on any request that leaves the app's origin. */
export const test = base.extend({
  user: async ({ page, context, baseURL }, run, info) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(request.url());
    });
    await run(userOn(page, info));
    expect(faults).toEqual([]);
  },
});
