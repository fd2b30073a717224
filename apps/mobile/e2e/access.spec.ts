import { writeBackup } from '@treatment-log/domain';

import { startWithHistory } from './history';
import { expect, test } from './user';

const LONG_NAME = 'Methylprednisoloneacetatesuspension extended release, from the second pharmacy';

/** Opens every screen and sheet in turn. */
async function tour(page, user, inspect) {
  await page.goto('/');
  await user.sees('Educational only');
  await inspect('welcome');
  const records = await startWithHistory(user, (all) => ({
    ...all,
    treatments: all.treatments.map((one, index) => (index ? one : { ...one, name: LONG_NAME })),
  }));
  const [{ id }] = records.treatments;
  const stops = {
    today: ['/'],
    take: ['/', 'Taken, Methyl'],
    inject: ['/', 'Taken, Insulin'],
    skip: ['/', 'Skip'],
    recordAll: ['/', 'Record all'],
    pickDate: ['/', 'January'],
    oneOff: ['/doses/new', 'Save'],
    log: ['/log'],
    progress: ['/progress'],
    subject: ['/progress', 'Choose'],
    tools: ['/tools'],
    ...Object.fromEntries(
      ['concentration', 'volume', 'converter', 'bmi', 'daysLeft'].map((tool) => [
        tool,
        [`/tools/${tool}`],
      ]),
    ),
    learn: ['/learn'],
    guide: ['/guides/tb-500'],
    settings: ['/settings'],
    erase: ['/settings', 'Delete all data'],
    treatments: ['/treatments'],
    treatmentErrors: ['/treatments/new', 'Save'],
    treatment: [`/treatments/${id}`],
    deleteTreatment: [`/treatments/${id}`, 'Delete'],
    schedule: [`/schedules/${records.schedules[0].id}`],
    step: [`/schedules/${records.schedules[1].id}`, 'Add step', 'Save'],
    fillIn: [`/treatments/${id}/fill-in`],
    discard: [`/schedules/${records.schedules[0].id}`, 'Add time', 'Back'],
    dose: [`/doses/${records.doses.at(-1).id}`],
    supply: [`/supplies/${records.supplies[0].id}`],
    adjust: [`/supplies/${records.supplies[0].id}`, 'Adjust'],
    supplyForm: [`/supplies/new?treatmentId=${id}`],
    symptom: ['/symptoms/new'],
    metric: ['/metrics/new'],
    missing: ['/nowhere'],
  };
  for (const [name, [route, ...buttons]] of Object.entries(stops)) {
    await page.goto(route);
    await expect(page.getByRole('heading').first()).toBeVisible();
    for (const button of buttons) await user.press(button);
    await inspect(name);
  }

  await page.goto(`/schedules/new?treatmentId=${id}`);
  await user.fill('Amount', '1');
  await user.choose('Weekly');
  await user.press('Save');
  await user.sees('Keep both');
  await inspect('overlap');
  await page.goto('/settings');
  await user.pickImport(writeBackup(records, new Date()));
  await user.sees('Exported on');
  await inspect('import');
}

test.describe.configure({ timeout: 400_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation, ${colorScheme}`, async ({ page, user }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, user, user.look);
  });
}

test('no text runs off a screen 320 wide when doubled', async ({ page, user }, info) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await tour(page, user, async (name) => {
    await page.screenshot({ path: info.outputPath(`${name}.png`) });
    const clipped = await page.evaluate(() => {
      // Icons and tab labels keep their size on a phone too.
      const texts = [...document.querySelectorAll('[dir="auto"]')].filter(
        (node) =>
          !node.closest('[role="tab"]') && getComputedStyle(node).fontFamily.includes('Inter'),
      );
      const sizes = texts.map((node) => parseFloat(getComputedStyle(node).fontSize));
      texts.forEach((node, index) =>
        Object.assign(node.style, { fontSize: `${sizes[index] * 2}px`, lineHeight: '1.3' }),
      );
      return texts
        .filter(
          (node) =>
            node.getBoundingClientRect().right > 321 || node.getBoundingClientRect().left < -1,
        )
        .map((node) => node.textContent);
    });
    expect.soft(clipped, name).toEqual([]);
  });
});
