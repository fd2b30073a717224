import { readFile, rm, writeFile } from 'node:fs/promises';

import { readBackup } from '@treatment-log/domain';

import {
  acceptedMangledFiles,
  editedFile,
  EXTREME_FILES,
  sampleFile,
} from '../../../packages/domain/test/support/odd-files';
import config from '../playwright.config';
import { expect, test } from './user';

// A tab that needs more memory crashes, and a step that hangs meets the tests' time limits.
test.use({
  launchOptions: { ...config.use.launchOptions, args: ['--js-flags=--max-old-space-size=384'] },
});

async function importUseAndExport({ page, user }, text) {
  await user.start('2027-01-09T13:30Z');
  await user.press('Settings');
  await user.pickImport(text);
  await user.press('Replace');
  await user.sees('Import finished');

  await user.reopen();
  await user.tab('Log');
  await user.tab('Progress');
  await user.sees('Adherence');
  await page.goto('/symptoms/new');
  await user.fill('Symptom', 'Headache');
  await user.save();

  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await user.press('Export');
  const { records } = readBackup(await readFile(await (await download).path(), 'utf8'));
  expect(records.symptoms).toContainEqual(expect.objectContaining({ name: 'Headache' }));
}

for (const [name, edit] of EXTREME_FILES.filter(([, , refusal]) => !refusal)) {
  test(`the app works on a file with ${name}`, ({ page, user }) =>
    importUseAndExport({ page, user }, editedFile(edit)));
}

for (const [index, text] of acceptedMangledFiles(6).entries()) {
  test(`the app works on mangled file ${index + 1}`, ({ page, user }) =>
    importUseAndExport({ page, user }, text));
}

test('a 198 MB file of empty records is refused at the first, in view', async ({
  page,
  user,
}, info) => {
  const file = info.outputPath('empty-records.json');
  await writeFile(file, sampleFile().replace('"doses":[', `"doses":[${'{},'.repeat(66_000_000)}`));
  await user.start();
  await user.press('Settings');
  const chooser = page.waitForEvent('filechooser');
  await user.press('Import');
  await (await chooser).setFiles(file);
  await expect(user.text('Nothing was imported. In dose 1, the field')).toBeInViewport();
  await rm(file);
});
