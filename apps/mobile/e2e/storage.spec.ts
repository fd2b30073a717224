import storedV1 from '../test/fixtures/stored-v1.json';
import { expect, test } from './user';

/** Changes the browser's stored values while the app is closed, and returns what they then are. */
async function editStored(page, edit = (values) => values) {
  await page.goto('/metadata.json');
  const transact = (entries) =>
    page.evaluate(async (next) => {
      const done = (request) =>
        new Promise((end) => (request.onsuccess = () => end(request.result)));
      const database = await done(indexedDB.open('treatment-log'));
      const store = database.transaction('records', 'readwrite').objectStore('records');
      if (next) store.clear();
      for (const [key, text] of next ?? []) store.put(text, key);
      const [keys, texts] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      await new Promise((end) => (store.transaction.oncomplete = end));
      return keys.map((key, index) => [key, texts[index]]);
    }, entries);
  return transact(edit(await transact(null)));
}

/** Runs in the page. */
async function fillQuota() {
  const opening = indexedDB.open('treatment-log');
  await new Promise((end) => (opening.onsuccess = end));
  for (let size = 65_536, key = 0; size >= 64; key++) {
    const store = opening.result.transaction('records', 'readwrite').objectStore('records');
    store.put(crypto.getRandomValues(new Uint8Array(size)), `filler-${key}`);
    const { type } = await new Promise((end) => {
      Object.assign(store.transaction, { oncomplete: end, onabort: end });
    });
    if (type === 'abort') size /= 4;
  }
}

async function openVersion1(page, user) {
  await user.start('2027-01-09T14:00Z');
  await editStored(page, () => Object.entries(storedV1));
  await user.reopen();
  await user.tab('Log');
  await user.sees('Nausea');
}

for (const subtle of [true, false]) {
  test(`version 1 is upgraded, and a change to a page is then noticed, ${subtle ? 'with' : 'without'} Web Crypto`, async ({
    page,
    user,
  }) => {
    if (!subtle) await page.addInitScript(() => delete Crypto.prototype.subtle);
    await openVersion1(page, user);
    await editStored(page, (values) =>
      values.map(([key, text]) => [key, text.replace('"severity":3', '"severity":7')]),
    );
    await user.reopen();
    await user.sees('Some stored records could not be read (symptoms)');
  });
}

test('the records are rebuilt when both roots are gone', async ({ page, user }) => {
  await openVersion1(page, user);
  await editStored(page, (values) => values.filter(([key]) => !key.includes('root')));
  await user.reopen();
  await expect(user.rows).toHaveText([/Medicine/]);
  await expect(page.getByText('could not be read')).toHaveCount(0);
});

test('with storage full, saving says why, and deleting and exporting work', async ({
  page,
  context,
  user,
  baseURL,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 800_000 });
  await openVersion1(page, user);
  await page.evaluate(fillQuota);

  await user.press('Nausea');
  await user.fill('Notes', 'After lunch');
  await user.press('Save');
  await user.sees('Storage is full');

  await user.reopen();
  await user.tab('Log');
  await user.press('Nausea');
  await user.press('Delete');
  await user.press('Delete');
  await user.sees('Nothing logged yet');

  await user.press('Settings');
  await user.press('Export');
  await user.sees('Last shared');
});
