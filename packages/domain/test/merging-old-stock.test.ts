import { countSupply, restockSupply } from './support/domain';
import { asVersion1, merged, twoPhones } from './support/two-phones';
import type { World } from './support/world';

/** What version 1 could leave behind, given a dose that drew 1 of 10. Each leaves 10. */
const HISTORIES = {
  'a dose that remembers a draw which was returned': ({ adjustments, doses }) => ({
    adjustments: [
      ...adjustments,
      { ...adjustments[1], id: 'back', delta: 1, reason: 'doseEdit', doseId: doses[0].id },
    ],
  }),
  "a correction by version 1's merge": ({ adjustments }) => {
    const { doseId, ...line } = adjustments[1];
    const correction = { ...line, id: 'old', delta: 1, reason: 'correction', detail: 'merge' };
    return { adjustments: [...adjustments, correction] };
  },
  'a dose that never drew': ({ adjustments, doses }) => ({
    adjustments: adjustments.slice(0, 1),
    doses: [{ ...doses[0], draws: [] }],
  }),
};

describe.each(Object.entries(HISTORIES))('stock from version 1, with %s,', (_what, leftBehind) => {
  function upgraded() {
    const { a, supply } = twoPhones();
    a.takeOnTime('01-04 08:00');
    const old = asVersion1(a);
    const supplies = [{ ...old.supply(), quantity: 10 }];
    old.records = { ...old.records, ...leftBehind(old.records), supplies };
    return { a: old.copy('x'), b: old.copy('y'), supply };
  }
  const restock = (phone: World, moment: string, added: number) =>
    phone.at(moment).run(restockSupply(phone.supply().id, added));

  test('moves only by what differs, merge after merge', () => {
    const { a, b } = upgraded();
    restock(a, '01-05 07:00', 10);
    b.takeOnTime('01-05 08:00');
    a.takeOnTime('01-05 08:00');
    const phone = merged(a, b, '01-05 09:00');
    expect(phone.stock()).toBe(19);
    restock(b, '01-06 07:00', 100);
    expect(merged(phone, b, '01-06 09:00').stock()).toBe(119);
  });

  test('gives way to a later count', () => {
    const { a, b, supply } = upgraded();
    a.at('01-05 07:00').run(countSupply(supply, 7));
    b.takeOnTime('01-05 08:00');
    expect(merged(a, b, '01-05 09:00').stock()).toBe(6);
  });
});
