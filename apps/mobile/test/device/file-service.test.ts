import { fileService } from '@/device/files';

import { files, resetPhone } from '../support/doubles';

beforeEach(resetPhone);

test('shares a JSON file, also a second time under the same name', async () => {
  await fileService.share('log.json', '{"a":1}');
  await fileService.share('log.json', '{}');
  expect(files.shared).toEqual([
    { name: 'log.json', text: '{"a":1}', mimeType: 'application/json' },
    { name: 'log.json', text: '{}', mimeType: 'application/json' },
  ]);
});

test('shares nothing if the file cannot be written', async () => {
  files.full = true;
  await expect(fileService.share('log.json', '{}')).rejects.toThrow();
  expect(files.shared).toEqual([]);
});

test('gives the size of a picked file before reading it, and then its bytes', async () => {
  files.willPick('\uFEFF"é"');
  const picked = await fileService.pick();
  expect([picked?.size, files.reads]).toEqual([7, 0]);
  expect([...(await picked.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x22, 0xc3, 0xa9, 0x22]);
});

test('gives null when the user cancels', async () => {
  expect(await fileService.pick()).toBeNull();
});

test('clears exports and picked copies, and nothing else', async () => {
  files.cache.set('file:///cache/font.ttf', '');
  await fileService.clearCache();
  await fileService.share('log.json', '{}');
  files.willPick('{}');
  await fileService.pick();
  await fileService.clearCache();
  expect([...files.cache.keys()]).toEqual(['file:///cache/font.ttf']);
});
