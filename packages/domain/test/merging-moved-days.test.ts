import { merged } from './support/two-phones';
import { World } from './support/world';

function movedOnOnePhone() {
  const a = new World();
  a.addTreatment();
  a.addSchedule({ pattern: 'weekly' });
  const b = a.copy();
  a.at('01-06 09:00').take('01-04 08:00');
  a.editSchedule(a.records.schedules[0].id, { startDate: '2027-01-06' });
  b.takeOnTime('01-11 08:00');
  return { a, b };
}

test('a dose for a day that the other device had removed covers the nearest one', () => {
  const { a, b } = movedOnOnePhone();
  const phone = merged(a, b, '01-13 09:00');
  expect(phone.rows()).toEqual(['08:00 taken']);
  expect(phone.at('01-20 09:00').rows()).toEqual(['08:00 due']);
});

test('it stays a dose of its own if the nearest one was recorded too', () => {
  const { a, b } = movedOnOnePhone();
  a.takeOnTime('01-13 08:00');
  expect(merged(a, b, '01-13 09:00').records.doses).toHaveLength(3);
});

test('changed to a skip, it stays on the row that showed it', () => {
  const { a, b } = movedOnOnePhone();
  const phone = merged(a, b, '01-13 09:00');
  phone.editDose(phone.occurrence('01-13 08:00').dose.id, { status: 'skipped' });
  expect(phone.rows()).toEqual(['08:00 skipped']);
});
