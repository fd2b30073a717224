import { countSupply, deleteSupply, editSupply, restockSupply } from './support/domain';
import { afterMerging, ORDERS } from './support/devices';
import { supplyDraft } from './support/drafts';
import { merged, twoPhones } from './support/two-phones';
import { local, type World } from './support/world';

const twoCopies = (stock = 10) => twoPhones({ times: ['08:00', '20:00'] }, stock);

/** The doses' statuses and the stock. */
function outcome(ours: World, theirs: World) {
  const phone = merged(ours, theirs, '01-04 23:00');
  return [phone.records.doses.map(({ status }) => status).join(' '), phone.stock()];
}

describe('merging two copies', () => {
  test('that each recorded a different dose leaves 8 of 10', () => {
    const { a: ours, b: theirs } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.takeOnTime('01-04 20:00');
    expect(outcome(ours, theirs)).toEqual(['taken taken', 8]);
  });

  test('that both recorded the same dose leaves 9, with a logged adjustment', () => {
    const { a: ours, b: theirs } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.at('01-04 08:10').take('01-04 08:00');
    expect(outcome(ours, theirs)).toEqual(['taken', 9]);
    ours.at('01-04 09:00').merge(theirs);
    expect(ours.records.adjustments.at(-1)).toMatchObject({ delta: 1, detail: 'merge' });
  });

  test('lets taken beat a newer skip', () => {
    const { a: ours, b: theirs } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.at('01-04 11:00').skip('01-04 08:00');
    expect(outcome(ours, theirs)).toEqual(['taken', 9]);
  });

  test('keeps one entry for an occurrence even if an edited file moves a dose onto it', () => {
    const { a: ours } = twoCopies();
    const dose = ours.takeOnTime('01-04 08:00');
    const theirs = ours.copy();
    ours.takeOnTime('01-04 20:00');
    theirs.editDose(dose, { note: 'Edited' });
    const file = theirs.exported();
    file.doses[0].occurrence.time = '20:00';
    ours.merge(file);
    expect([ours.exported().doses.length, ours.stock()]).toEqual([1, 9]);
  });

  test('returns the stock of a dose since corrected to skipped', () => {
    const { a: ours } = twoCopies();
    const dose = ours.takeOnTime('01-04 08:00');
    const theirs = ours.copy();
    theirs.editDose(dose, { status: 'skipped' });
    expect(outcome(ours, theirs)).toEqual(['skipped', 10]);
  });

  test('sees one occurrence in a time that one side moved', () => {
    const { a: ours, b: theirs, schedule } = twoCopies();
    ours.takeOnTime('01-04 08:00');
    theirs.editSchedule(schedule, { times: ['09:00', '20:00'] });
    theirs.takeOnTime('01-04 09:00');
    expect(outcome(ours, theirs)).toEqual(['taken', 9]);
    ours.at('01-04 23:00').merge(theirs);
    expect(ours.unrecorded()).toEqual(['20:00']);
  });

  test.each([
    ['08:00', 7],
    ['20:00', 6],
  ])("with one side's count of 7 at noon and the other's dose at %s leaves %i", (time, stock) => {
    const { a: ours, b: theirs, supply } = twoCopies();
    ours.at('01-04 12:00').run(countSupply(supply, 7));
    theirs.takeOnTime(`01-04 ${time}`);
    expect(outcome(ours, theirs)).toEqual(['taken', stock]);
  });

  test('starts from the later of two counts, and adds the restocks since', () => {
    const { a: ours, b: theirs, supply } = twoCopies();
    ours.at('01-04 09:00').run(countSupply(supply, 7));
    ours.run(restockSupply(supply, 100));
    theirs.at('01-04 12:00').run(countSupply(supply, 4));
    ours.at('01-04 13:00').run(restockSupply(supply, 5));
    expect(outcome(ours, theirs)).toEqual(['', 9]);
  });

  test('keeps what the user chose to draw despite a count', () => {
    const { a: ours, b: theirs, supply } = twoCopies();
    ours.at('01-04 12:00').run(countSupply(supply, 7));
    ours.take('01-04 08:00', { at: local('01-04 08:00'), despiteCount: true });
    theirs.takeOnTime('01-04 20:00');
    expect(outcome(ours, theirs)).toEqual(['taken taken', 5]);
  });

  test('keeps what the user chose to return despite a count', () => {
    const { a: ours, b: theirs, supply } = twoCopies();
    const dose = ours.takeOnTime('01-04 08:00');
    ours.at('01-04 12:00').run(countSupply(supply, 7));
    ours.deleteDose(dose, { despiteCount: true });
    theirs.at('01-04 13:00').run(restockSupply(supply, 10));
    expect(outcome(ours, theirs)).toEqual(['', 18]);
  });

  test('that both took the last one stops at 0', () => {
    const { a: ours, b: theirs } = twoCopies(1);
    ours.takeOnTime('01-04 08:00');
    theirs.takeOnTime('01-04 20:00');
    expect(outcome(ours, theirs)).toEqual(['taken taken', 0]);
  });

  test('draws on a supply that only one side had, for doses since it was added', () => {
    const { a: ours, supply } = twoCopies();
    ours.run(deleteSupply(supply));
    const theirs = ours.copy();
    theirs.takeOnTime('01-04 08:00');
    ours.at('01-04 12:00').addSupply(5);
    theirs.takeOnTime('01-04 20:00');
    expect(outcome(ours, theirs)).toEqual(['taken taken', 4]);
  });

  test("keeps one side's edit of a supply through the other's later dose", () => {
    const { a: ours, b: theirs, supply } = twoCopies();
    theirs.run(editSupply(supply, supplyDraft({ name: 'New pens' })));
    ours.takeOnTime('01-04 08:00');
    ours.at('01-04 23:00').merge(theirs);
    expect(ours.supply()).toMatchObject({ name: 'New pens', quantity: 9 });
  });

  test('draws a dose that found nothing on its side from what the other had counted by then', () => {
    const { a: ours, b: theirs, supply } = twoCopies(0);
    ours.run(countSupply(supply, 30));
    theirs.takeOnTime('01-04 08:00');
    expect(outcome(ours, theirs)).toEqual(['taken', 29]);
  });
});

describe('when two sides each took the last one', () => {
  function lastOneTakenTwice() {
    const { a, b, supply } = twoCopies(1);
    const c = a.copy('c');
    a.takeOnTime('01-04 08:00');
    b.takeOnTime('01-04 20:00');
    return { a, b, c, supply };
  }

  test("a third side's restock covers both, in any order", () => {
    const { a, b, c, supply } = lastOneTakenTwice();
    c.run(restockSupply(supply, 30));
    const phones = [a, b, c].map((phone) => phone.at('01-04 23:00'));
    for (const [first, ...others] of ORDERS.map((order) => order.map((at) => phones[at]))) {
      expect(afterMerging(first, others).stock()).toBe(29);
    }
  });

  test('a restock after the merge stays whole through the next one', () => {
    const { a, b, supply } = lastOneTakenTwice();
    const phone = merged(a, b, '01-04 21:00');
    phone.run(restockSupply(supply, 30));
    b.at('01-04 22:00').run(restockSupply(supply, 5));
    expect(merged(phone, b, '01-04 23:00').stock()).toBe(35);
  });

  test('so does what a deleted dose returns', () => {
    const { a, b, supply } = lastOneTakenTwice();
    const phone = merged(a, b, '01-04 21:00');
    phone.deleteDose(phone.records.doses[0].id);
    b.at('01-04 22:00').run(restockSupply(supply, 5));
    expect([phone.stock(), merged(phone, b, '01-04 23:00').stock()]).toEqual([1, 6]);
  });
});

describe("between a supply's deletion and its undo", () => {
  test.each([
    ['recorded', (a: World) => a.takeOnTime('01-04 20:00'), 8],
    ['deleted', (a: World, dose) => a.deleteDose(dose), 10],
    ['skipped', (a: World, dose) => a.editDose(dose, { status: 'skipped' }), 10],
    ['annotated', (a: World, dose) => a.editDose(dose, { note: 'Sore' }), 9],
  ])('a dose %s counts the same before and after a merge', (_, meanwhile, stock) => {
    const { a, b, supply } = twoCopies();
    const dose = a.takeOnTime('01-04 08:00');
    const { undo } = a.run(deleteSupply(supply));
    meanwhile(a, dose);
    a.run(undo);
    b.at('01-04 22:00').run(restockSupply(supply, 100));
    expect([a.stock(), merged(a, b, '01-04 23:00').stock()]).toEqual([stock, stock + 100]);
  });

  test('a dose deleted draws again if it is put back afterwards', () => {
    const { a, supply } = twoCopies();
    const dose = a.takeOnTime('01-04 08:00');
    const { undo } = a.run(deleteSupply(supply));
    const putBack = a.deleteDose(dose);
    a.run(undo);
    a.run(putBack);
    expect(a.stock()).toBe(9);
  });
});

describe('a dose that found nothing does not draw on a later restock', () => {
  function afterRestocks(phone: World, supply: string) {
    const other = phone.copy('other');
    phone.at('01-04 22:00').run(restockSupply(supply, 10));
    other.at('01-04 22:30').run(restockSupply(supply, 100));
    return merged(phone, other, '01-04 23:00').stock(supply);
  }

  test('when a merge had given the last one to another dose', () => {
    const { a, b } = twoCopies();
    const supply = b.addSupply(1);
    a.takeOnTime('01-04 08:00');
    a.takeOnTime('01-04 20:00');
    expect(afterRestocks(merged(a, b, '01-04 21:00'), supply)).toBe(110);
  });

  test('when both sides had returned the same dose', () => {
    const { a, supply } = twoCopies(1);
    const dose = a.takeOneOff();
    const b = a.copy();
    for (const phone of [a, b]) phone.deleteDose(dose);
    const phone = merged(a, b, '01-04 07:30');
    phone.takeOnTime('01-04 08:00');
    phone.takeOnTime('01-04 20:00');
    expect(afterRestocks(phone, supply)).toBe(110);
  });
});

test('a new rate leaves what an earlier merge had a dose draw', () => {
  const { a, b } = twoCopies();
  const supply = b.addSupply(10);
  a.takeOnTime('01-04 08:00');
  const phone = merged(a, b, '01-04 09:00');
  phone.run(editSupply(supply, { perDoseUse: 2 }));
  b.at('01-04 10:00').run(restockSupply(supply, 100));
  expect(merged(phone, b, '01-04 11:00').stock(supply)).toBe(109);
});
