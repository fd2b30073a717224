import {
  countSupply,
  deleteSchedule,
  deleteSupply,
  deleteTreatment,
  editTreatment,
  finish,
  previewMerge,
  restockSupply,
} from './support/domain';
import { afterMerging } from './support/devices';
import { treatmentDraft } from './support/drafts';
import { merged, mergedInAnyOrder, twoPhones } from './support/two-phones';
import type { World } from './support/world';

const preview = (ours, theirs, choices = {}) =>
  finish(previewMerge(ours.records, theirs.exported(), ours.now, choices));

test('the preview names a deleted treatment that the other device has used since', () => {
  const { a, b } = twoPhones();
  const { name } = a.records.treatments[0];
  a.run(deleteTreatment(a.treatmentId));
  expect(preview(a, b).returning).toEqual([]);
  b.takeOnTime('01-05 08:00');
  expect(preview(a.at('01-05 09:00'), b).returning).toEqual([name]);
});

test('bringing back leaves a newer entry for the same occurrence', () => {
  const { a } = twoPhones();
  a.takeOnTime('01-04 08:00');
  const file = a.copy();
  a.at('01-04 09:00').deleteDose(a.records.doses[0].id);
  a.skip('01-04 08:00');
  a.run(deleteSchedule(a.records.schedules[0].id));
  a.run(preview(a, file, { bringBack: true }).command);
  expect([a.rows(), a.stock()]).toEqual([['08:00 skipped'], 10]);
});

describe('a treatment that B last used before A deleted it, and C after,', () => {
  function threePhones() {
    const { a } = twoPhones({ times: ['08:00', '10:00', '20:00'] });
    const first = a.takeOnTime('01-04 08:00');
    const [b, c] = [a.copy('b'), a.copy('c')];
    b.takeOnTime('01-04 10:00');
    b.editDose(first, { note: 'Sore' });
    b.run(editTreatment(b.treatmentId, treatmentDraft({ name: 'Renamed' })));
    a.at('01-04 12:00').run(deleteTreatment(a.treatmentId));
    c.takeOnTime('01-04 20:00');
    return [a, b, c].map((phone) => phone.at('01-04 21:00'));
  }
  const shown = (phone: World) => [
    phone.history.treatment.name,
    phone.records.doses[0].note,
    phone.unrecorded('01-04'),
    phone.stock(),
  ];

  test('is as C has it, in any order', () => {
    const phone = mergedInAnyOrder(threePhones(), '01-04 21:00');
    expect(shown(phone)).toEqual(['Medicine', '', ['10:00'], 8]);
  });

  test.each([
    ["B's file", ([a, b, c]) => [afterMerging(a, [c]), b]],
    ['a file into B', ([a, b, c]) => [b, afterMerging(a, [c])]],
    ["A's file last", ([a, b, c]) => [afterMerging(b, [c]), a]],
  ])("offers B's part back on merging %s, and then keeps it", (_what, sidesOf) => {
    const phones = threePhones();
    const [ours, file] = sidesOf(phones);
    expect(preview(ours, file).stayDeleted).toEqual({ treatments: 1, doses: 2 });
    ours.run(preview(ours, file, { bringBack: true }).command);
    expect(shown(afterMerging(ours, phones))).toEqual(['Renamed', 'Sore', [], 7]);
    expect(preview(ours, file).stayDeleted).toEqual({});
  });

  test("keeps B's part once C has used it with that part", () => {
    const [a, b, c] = threePhones();
    c.merge(b);
    c.takeOnTime('01-05 08:00');
    expect(shown(mergedInAnyOrder([a, b, c], '01-05 09:00'))).toEqual(['Renamed', 'Sore', [], 6]);
  });

  test("stays although C's dose is then deleted elsewhere", () => {
    const [a, , c] = threePhones();
    const d = c.copy('d');
    d.deleteDose(d.records.doses[1].id);
    expect(mergedInAnyOrder([a, c, d], '01-04 22:00').stock()).toBe(9);
  });
});

test('a supply restocked after two deletions stays, and a count from before them is offered back', () => {
  const { a, b, supply } = twoPhones();
  const [c, d] = [a.copy('c'), a.copy('d')];
  b.at('01-04 09:00').run(countSupply(supply, 7));
  a.at('01-04 10:00').run(deleteSupply(supply));
  d.at('01-04 11:00').run(deleteSupply(supply));
  c.at('01-04 12:00').run(restockSupply(supply, 30));
  c.merge(a);
  const phone = mergedInAnyOrder([b, c, d], '01-04 13:00');
  expect([phone.stock(), preview(phone, b).stayDeleted]).toEqual([40, { adjustments: 1 }]);
  phone.run(preview(phone, b, { bringBack: true }).command);
  expect(phone.stock()).toBe(37);
});

test("deleting one's own entry for a dose leaves the other side's, once merged and edited too", () => {
  const { a, b } = twoPhones();
  const own = a.takeOnTime('01-04 08:00');
  b.at('01-04 08:10').take('01-04 08:00');
  b.merge(a);
  b.editDose(own, { note: 'Sore' });
  a.at('01-04 09:00').deleteDose(own);
  const phone = merged(a, b, '01-04 10:00');
  expect([phone.rows(), phone.stock()]).toEqual([['08:00 taken'], 9]);
});

test("undoing a treatment's deletion after a merge leaves no deletion of what is back", () => {
  const { a } = twoPhones();
  const dose = a.takeOnTime('01-04 08:00');
  const b = a.copy();
  b.deleteDose(dose);
  const { undo } = a.at('01-04 09:00').run(deleteTreatment(a.treatmentId));
  a.merge(b);
  a.run(undo);
  expect([a.records.deletions, afterMerging(a, [a]).stock()]).toEqual([[], 9]);
});
