import { deleteSchedule, deleteTreatment, finish, previewMerge } from './support/domain';
import { twoPhones } from './support/two-phones';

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
