import { newId } from '@/device/ids';

test('ids are 32 hex digits and do not repeat', () => {
  const ids = new Set(Array.from({ length: 1000 }, newId));
  expect(ids.size).toBe(1000);
  expect([...ids].filter((id) => !/^[0-9a-f]{32}$/.test(id))).toEqual([]);
});
